import { isValid } from 'date-fns/isValid';

import { formatDateAs } from '@/i18n/format';
import { radius, usePalette } from '@/theme';

import type { CalendarProps } from './Calendar.types';

export function Calendar({ label, value, onChange }: CalendarProps) {
  const palette = usePalette();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={formatDateAs(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        const typed = new Date(target.value);
        if (isValid(typed)) onChange(typed);
      }}
      style={{
        padding: 14,
        font: '16px system-ui, sans-serif',
        border: `1px solid ${palette.outline}`,
        borderRadius: radius.card,
        color: palette.ink,
        background: palette.raised,
        colorScheme: palette.isDark ? 'dark' : 'light',
      }}
    />
  );
}
