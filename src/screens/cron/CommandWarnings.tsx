import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { escapePercents, lookalikesIn, withPlainTwins } from '@/domain/cron';
import { t } from '@/i18n';

const TRAPS = [
  { name: 'percent', fix: escapePercents },
  { name: 'lookalikes', fix: withPlainTwins },
] as const;

interface Props {
  command: string;
  onFix: (command: string) => void;
}

/** Either can be meant, so a command changes only when its owner says so. */
export function CommandWarnings({ command, onFix }: Props) {
  const characters = lookalikesIn(command)
    .map((kind) => t(`cron.lookalikes.kinds.${kind}`))
    .join(', ');

  return TRAPS.filter(({ fix }) => fix(command) !== command).map(({ name, fix }) => (
    <View key={name} style={styles.warning}>
      <Banner
        tone="warning"
        title={t(`cron.${name}.title`, { characters })}
        message={t(`cron.${name}.message`)}
      />
      <Button variant="tinted" label={t(`cron.${name}.fix`)} onPress={() => onFix(fix(command))} />
    </View>
  ));
}

const styles = StyleSheet.create({ warning: { gap: 8 } });
