import DateTimePicker from '@react-native-community/datetimepicker';

import { currentLanguage } from '@/i18n';
import { usePalette } from '@/theme';

import type { CalendarProps } from './Calendar.types';

/** The calendar and clock of iOS. */
export function Calendar({ label, value, onChange }: CalendarProps) {
  const palette = usePalette();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="inline"
      value={value}
      onValueChange={(_, date) => onChange(date)}
      locale={currentLanguage()}
      themeVariant={palette.isDark ? 'dark' : 'light'}
      accentColor={palette.tones.accent.text}
      style={{ alignSelf: 'center' }}
    />
  );
}
