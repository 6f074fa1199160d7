import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { folderRisk } from '@/domain/folderRisk';
import { showName, showPath } from '@/domain/remotePath';
import { useOnline } from '@/hooks/useOnline';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useTask } from '@/hooks/useTask';
import { formatNumber, t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import type { DeleteReport } from '@/services/files/deletion';
import type { TreeScan } from '@/services/files/scan';
import { domainsQuery } from '@/stores/accountQueries';
import { emptyOnServer } from '@/stores/fileDeletion';
import { folderQuery } from '@/stores/fileQueries';
import { usePalette } from '@/theme';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { TextBox } from '../form/TextBox';
import { Meter } from '../Meter';
import { Sheet } from '../overlay/Sheet';
import { NoData } from '../state/QueryState';
import { Text } from '../Text';
import { useCancellable } from './useCancellable';
import { useTreeScan } from './useTreeScan';

const SITES_NAMED = 3;

interface Props {
  path: string;
  answer: (report?: DeleteReport) => void;
}

function contentsOf(usage: TreeScan) {
  const files = t('space.files', { count: usage.files });
  const folders = t('space.folders', { count: usage.folders });
  const contents = usage.folders > 0 ? t('space.empty.holds', { files, folders }) : files;
  return usage.incomplete ? t('space.empty.atLeast', { contents }) : contents;
}

/** Counts what a folder holds, asks for its name, and then shows the deleting. */
export function EmptyFolderSheet({ path, answer }: Props) {
  const name = showName(path);
  const online = useOnline();
  const spinnerColor = usePalette().tones.accent.text;
  const scan = useTreeScan(path, { keptMs: 0 });
  const job = useCancellable();
  const [typed, setTyped] = useState('');
  const [deleted, setDeleted] = useState(0);
  const emptying = useTask(
    async () =>
      answer(
        await emptyOnServer(path, {
          measured: scan.data,
          signal: job.begin(),
          onProgress: (progress) => setDeleted(progress.deleted),
        }),
      ),
    { showsFailure: true },
  );

  const usage = scan.data;
  const items = usage ? usage.files + usage.folders : 0;
  // A scan counts no links, so only the listing can tell that nothing is there.
  const seemsEmpty = usage !== undefined && items === 0;
  const listing = useServerQuery(folderQuery(path), { enabled: seemsEmpty, staleTime: 0 });
  const isEmpty = seemsEmpty && !listing.data?.files.length;
  const isNamed = typed.trim().normalize() === name.trim().normalize();
  const close = () => !emptying.busy && answer();

  const footer = emptying.busy ? (
    <Button variant="tinted" tone="neutral" label={t('space.stop')} onPress={job.cancel} />
  ) : (
    <>
      <TextBox
        label={t('space.empty.typeName', { name })}
        enterKeyHint="done"
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        tone="danger"
        label={t('space.empty.confirm')}
        disabled={!isNamed || scan.running || !online}
        onPress={emptying.run}
      />
    </>
  );

  return (
    <Sheet
      title={t(emptying.busy ? 'space.empty.deleting' : 'space.empty.title', { name })}
      subtitle={showPath(path)}
      onClose={close}
      footer={usage && !isEmpty && footer}
    >
      {!usage ? (
        <NoData query={scan} />
      ) : isEmpty ? (
        <Banner message={t('space.empty.already')} />
      ) : (
        <>
          {emptying.failure && <Banner tone="danger" message={emptying.failure.message} />}
          {!emptying.busy && <RiskBanner path={path} />}
          <Card>
            <View style={styles.figures}>
              <View style={styles.texts}>
                <Text variant="figure">{formatBytes(usage.bytes)}</Text>
                <Text color="muted">{contentsOf(usage)}</Text>
              </View>
              {scan.running && (
                <ActivityIndicator
                  accessibilityLabel={t('space.empty.counting')}
                  color={spinnerColor}
                />
              )}
            </View>
            {emptying.busy && (
              <Meter share={deleted / items} label={t('space.empty.deleting', { name })} />
            )}
            <Text variant="detail" color="muted">
              {emptying.busy
                ? t('space.empty.progress', {
                    count: deleted,
                    total: formatNumber(Math.max(items, deleted)),
                  })
                : t('space.empty.message')}
            </Text>
          </Card>
        </>
      )}
    </Sheet>
  );
}

function RiskBanner({ path }: { path: string }) {
  const risk = folderRisk(path, useServerQuery(domainsQuery).data);
  if (!risk) return null;
  const { kind, sites = [] } = risk;
  const named = sites.slice(0, SITES_NAMED).join(', ') + (sites.length > SITES_NAMED ? ', …' : '');
  return (
    <Banner
      tone={kind === 'unchecked' ? 'warning' : 'danger'}
      title={t(`space.risk.${kind}.title`)}
      message={t(`space.risk.${kind}.message`, { sites: named })}
    />
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
