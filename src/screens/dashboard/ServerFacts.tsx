import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AccountInfo } from '@/domain/account';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

/** The strip of main facts, which leads to all the others. */
export function ServerFacts({ info, onGradient }: { info: AccountInfo; onGradient?: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const ink = useOnline() ? 'ink' : 'muted';
  const isNarrow = useIsNarrow();
  const quiet = onGradient ? 'onFill' : 'muted';
  const facts = [
    { label: t('dashboard.ip'), value: info.ip },
    { label: t('dashboard.server'), value: info.serverName, style: styles.yielding },
    { label: t('dashboard.php'), value: info.phpVersion },
  ];

  return (
    <Touchable
      accessibilityHint={t('account.details.title')}
      onPress={() => navigation.navigate('ServerDetails')}
      style={[styles.strip, onGradient && styles.shaded]}
    >
      <View style={[styles.facts, !isNarrow && styles.line]}>
        {facts.map(({ label, value, style }) => (
          <View key={label} style={isNarrow ? styles.line : style}>
            <Text variant="detail" color={quiet} style={styles.label}>
              {label}
            </Text>
            <Text variant="label" color={onGradient ? 'onFill' : ink} numberOfLines={1}>
              {value || '—'}
            </Text>
          </View>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} color={quiet} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: radius.card,
    backgroundColor: palette.well,
  },
  shaded: { backgroundColor: palette.shade },
  facts: { flex: 1, rowGap: 6 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: 12 },
  label: { flexShrink: 0 },
  yielding: { flexShrink: 1 },
}));
