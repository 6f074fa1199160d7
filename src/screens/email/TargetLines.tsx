import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { MailTarget } from '@/domain/mailTarget';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

export const TARGET_LOOKS: Record<MailTarget['kind'], { icon: IconName; tone: Tone }> = {
  address: { icon: 'arrow-forward-outline', tone: 'accent' },
  system: { icon: 'server-outline', tone: 'info' },
  fail: { icon: 'hand-left-outline', tone: 'success' },
  blackhole: { icon: 'trash-outline', tone: 'warning' },
  pipe: { icon: 'terminal-outline', tone: 'info' },
  file: { icon: 'document-outline', tone: 'info' },
  folder: { icon: 'folder-outline', tone: 'info' },
};

export const describeTarget = ({ kind, text }: MailTarget) =>
  t(kind === 'fail' && !text ? 'email.targets.failPlain' : `email.targets.${kind}`, { text });

/** What happens to the mail, a line for each of the first `most` targets. */
export function TargetLines({
  targets,
  most = Infinity,
}: {
  targets: MailTarget[];
  most?: number;
}) {
  return (
    <>
      {targets.slice(0, most).map((target, index) => (
        <View key={index} style={styles.line}>
          <Icon name={TARGET_LOOKS[target.kind].icon} size={14} color="muted" />
          <Text variant="detail" color="muted">
            {describeTarget(target)}
          </Text>
        </View>
      ))}
      {targets.length > most && (
        <Text variant="detail" color="muted">
          {t('email.andMore', { count: targets.length - most })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 6 } });
