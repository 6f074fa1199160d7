import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { t } from '@/i18n';
import { isActive, useTransfers, type Transfer } from '@/stores/transfers';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Meter } from '../Meter';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ShareButton, showTransfers } from './showTransfers';

/** The open server's transfers in one line, which opens their list. Nothing when there are none. */
export function TransferStrip({ style }: { style?: StyleProp<ViewStyle> }) {
  const transfers = useTransfers((state) => state.transfers);
  const latest = transfers[transfers.length - 1];
  if (!latest) return null;
  const current = transfers.find(isActive);
  const failures = transfers.filter(({ failure }) => failure).length;

  return (
    <Card style={[styles.strip, style]}>
      <Touchable
        accessibilityHint={t('transfers.show')}
        onPress={showTransfers}
        style={styles.body}
      >
        {current ? (
          <Progress current={current} batch={transfers.filter(({ inBatch }) => inBatch)} />
        ) : (
          <View style={styles.line}>
            <Icon
              name={failures ? 'alert-circle' : 'checkmark-circle'}
              color={failures ? 'danger' : 'success'}
            />
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
              {failures
                ? t('transfers.failed', { count: failures })
                : t('transfers.ready', { name: latest.name })}
            </Text>
          </View>
        )}
      </Touchable>
      {!current && !failures && <ShareButton transfer={latest} />}
    </Card>
  );
}

function Progress({ current, batch }: { current: Transfer; batch: Transfer[] }) {
  const left = batch.filter(isActive);
  const total = batch.reduce((sum, { totalBytes }) => sum + totalBytes, 0);
  const toGo = left.reduce((sum, { totalBytes, doneBytes }) => sum + totalBytes - doneBytes, 0);
  const share = total > 0 ? 1 - toGo / total : 0;
  const count = left.filter(({ direction }) => direction === current.direction).length;
  return (
    <>
      <View style={styles.line}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {t(`transfers.running.${current.direction}`, { count, name: current.name })}
        </Text>
        <Text variant="detail" color="muted">
          {t('transfers.percent', { count: Math.floor(share * 100) })}
        </Text>
      </View>
      <Meter share={share} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  body: {
    flex: 1,
    minHeight: 52,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
