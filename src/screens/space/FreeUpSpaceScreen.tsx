import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { confirmDeleteFiles, confirmEmptyFolder, totalSize } from '@/components/files/deleteFlows';
import { useTreeScan } from '@/components/files/useTreeScan';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { showActions } from '@/components/overlay/showActions';
import { Pills } from '@/components/Pills';
import { Body } from '@/components/screen/Body';
import { Footer } from '@/components/screen/Footer';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Notice } from '@/components/state/Notice';
import { NoData, StaleBanner } from '@/components/state/QueryState';
import { MAIL_FOLDER } from '@/domain/folderRisk';
import { HOME, showName, showPath } from '@/domain/remotePath';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';

import { RankedRow } from './RankedRow';
import { keepPlaces, rank, RANKINGS, type Ranked, type Ranking } from './ranking';
import { SpaceSummary } from './SpaceSummary';
import { useQuotaBanner } from './useQuotaBanner';

const SCAN_KEPT_MS = 60_000;

export function FreeUpSpaceScreen({ navigation }: ScreenProps<'FreeUpSpace'>) {
  const online = useOnline();
  const quotaBanner = useQuotaBanner();
  const scan = useTreeScan(HOME, { keptMs: SCAN_KEPT_MS });
  const [ranking, setRanking] = useState<Ranking>('largestFiles');
  const [ticked, setTicked] = useState<string[]>([]);
  const [held, setHeld] = useState<Ranked[]>([]);

  const latest = scan.data ? rank(scan.data, ranking) : [];
  const rows = keepPlaces(held, latest);
  const isOutOfOrder = latest.some(({ amount }, at) => amount !== rows[at]?.amount);
  const most = Math.max(...rows.map(({ amount }) => amount));
  const chosen = rows.flatMap(({ file }) => (file && ticked.includes(file.path) ? file : []));

  // From the first touch on a row, what the scan finds goes below, so no row moves under a finger.
  const holdRows = () => void (scan.running && setHeld(rows));
  const releaseRows = () => setHeld([]);

  async function scanAgain() {
    releaseRows();
    setTicked([]);
    void scan.refetch();
  }

  async function deleteChosen() {
    if ((await confirmDeleteFiles(chosen)).length === 0) return;
    releaseRows();
    setTicked([]);
  }

  function cleanUpMail() {
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      scanAgain();
    });
    navigation.navigate('Email');
  }

  function choose({ path, file }: Ranked) {
    holdRows();
    if (file) {
      const others = ticked.filter((other) => other !== path);
      return setTicked(ticked.includes(path) ? others : [...others, path]);
    }
    releaseRows();
    if (path === MAIL_FOLDER) return cleanUpMail();
    const open = () => navigation.navigate('Files', { path });
    const empty = () => confirmEmptyFolder({ path });
    showActions({
      title: showName(path),
      subtitle: showPath(path),
      actions: [
        { label: t('space.openInFiles'), icon: 'folder-open-outline', onPress: open },
        {
          label: t('space.empty.action'),
          icon: 'trash-outline',
          destructive: true,
          onPress: empty,
        },
      ],
    });
  }

  const action = scan.running ? (
    <IconButton icon="stop" label={t('space.scan.stop')} onPress={scan.stop} />
  ) : (
    <IconButton
      icon="refresh"
      label={t('space.scan.again')}
      disabled={!online}
      onPress={scanAgain}
    />
  );
  if (!scan.data) {
    return (
      <Screen title={t('space.title')}>
        <Body>
          {quotaBanner}
          <NoData query={scan} />
        </Body>
      </Screen>
    );
  }
  return (
    <Screen title={t('space.title')} actions={action}>
      <View style={styles.fill}>
        <List
          items={rows}
          keyOf={({ path }) => path}
          renderRow={(row) => (
            <View onStartShouldSetResponderCapture={() => holdRows() ?? false}>
              <RankedRow
                {...{ row, ranking, most }}
                checked={ticked.includes(row.path)}
                onPress={() => choose(row)}
              />
            </View>
          )}
          onRefresh={scanAgain}
          header={
            <>
              <StaleBanner query={scan} />
              {quotaBanner}
              <SpaceSummary scan={scan.data} running={scan.running} />
              <Pills
                scrolls
                label={t('space.rankBy')}
                options={RANKINGS.map((value) => ({ value, label: t(`space.rankings.${value}`) }))}
                value={ranking}
                onChange={(value) => {
                  releaseRows();
                  setRanking(value);
                }}
              />
            </>
          }
          whenEmpty={
            !scan.running && (
              <Notice
                icon="sparkles-outline"
                title={t('space.nothing.title')}
                message={t(
                  scan.data.files > 0 || scan.data.stopped
                    ? 'space.nothing.listed'
                    : 'space.nothing.stored',
                )}
              />
            )
          }
        />
      </View>
      {(isOutOfOrder || chosen.length > 0) && (
        <Footer>
          {isOutOfOrder && (
            <Button
              variant="tinted"
              icon="arrow-up"
              label={t('space.sortAgain')}
              onPress={releaseRows}
            />
          )}
          {chosen.length > 0 && (
            <Button
              needsServer
              tone="danger"
              label={t('space.deleteChosen', {
                count: chosen.length,
                size: formatBytes(totalSize(chosen)),
              })}
              onPress={deleteChosen}
            />
          )}
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
