import { View } from 'react-native';

import { t } from '@/i18n';
import { themedStyles } from '@/theme';

import { Card } from './Card';
import { copyText } from './copyText';
import { IconButton } from './IconButton';
import { Text, type Ink } from './Text';

export interface Fact {
  label: string;
  value: string;
  mono?: boolean;
  color?: Ink;
}

/** Labelled values in one card. Blank ones are left out. */
export function FactList({ facts, copyable = true }: { facts: Fact[]; copyable?: boolean }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {facts
        .filter(({ value }) => value !== '')
        .map(({ label, value, mono, color }, index) => (
          <View key={label} style={[styles.fact, index > 0 && styles.divided]}>
            <View accessible style={styles.texts}>
              <Text variant="detail" color="muted">
                {label}
              </Text>
              <Text variant={mono ? 'body' : 'label'} mono={mono} color={color} selectable>
                {value}
              </Text>
            </View>
            {copyable && (
              <IconButton
                variant="plain"
                icon="copy-outline"
                label={t('common.copy', { name: label })}
                onPress={() => copyText(value)}
              />
            )}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, padding: 0 },
  fact: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
  texts: { flex: 1, gap: 2, paddingVertical: 10, paddingRight: 8 },
}));
