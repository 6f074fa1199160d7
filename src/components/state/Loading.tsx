import { ActivityIndicator } from 'react-native';

import { t } from '@/i18n';
import { usePalette } from '@/theme';

export function Loading() {
  return (
    <ActivityIndicator
      size="large"
      accessible
      accessibilityLabel={t('common.loading')}
      color={usePalette().tones.accent.text}
      style={{ flexGrow: 1, padding: 40 }}
    />
  );
}
