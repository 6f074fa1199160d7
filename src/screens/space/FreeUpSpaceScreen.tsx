import { useIsFocused } from '@react-navigation/native';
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
import type { HeaderProps } from '@/components/screen/Header';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Notice } from '@/components/state/Notice';
import { NoData, StaleBanner } from '@/components/state/QueryState';
import { MAIL_FOLDER } from '@/domain/folderRisk';
import { HOME, showName, showPath } from '@/domain/remotePath';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import type { Scan } from '@/stores/scans';

import { RankedRow } from './RankedRow';
import { RANKINGS, type Ranked } from './ranking';
import { SpaceSummary } from './SpaceSummary';
import { useQuotaBanner } from './useQuotaBanner';
import { useRankedRows } from './useRankedRows';

const SCAN_KEPT_MS = 60_000;

function noteOn({ stopped, incomplete }: Scan, running: boolean): HeaderProps['note'] {
  if (running) return { text: t('space.scan.running') };
  if (!stopped && !incomplete) return undefined;
  const text = t(stopped ? 'space.scan.stopped' : 'space.scan.incomplete');
  return { text, icon: 'warning', tone: 'warning' };
}

export function FreeUpSpaceScreen({ navigation }: ScreenProps<'FreeUpSpace'>) {
  const online = useOnline();
  const quotaBanner = useQuotaBanner();
  const scan = useTreeScan(HOME, { keptMs: SCAN_KEPT_MS, enabled: useIsFocused() });
  const list = useRankedRows(scan.data, scan.running);
  const { rows, ranking } = list;
  const [ticked, setTicked] = useState<string[]>([]);
  const most = Math.max(...rows.map(({ amount }) => amount));
  const chosen = rows.flatMap(({ file }) => (file && ticked.includes(file.path) ? file : []));

  async function scanAgain() {
    list.release();
    setTicked([]);
    void scan.refetch();
  }

  async function deleteChosen() {
    if ((await confirmDeleteFiles(chosen)).length === 0) return;
    list.release();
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
    list.hold();
    if (file) {
      const others = ticked.filter((other) => other !== path);
      return setTicked(ticked.includes(path) ? others : [...others, path]);
    }
    list.release();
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
          <NoData isList query={scan} />
        </Body>
      </Screen>
    );
  }
  return (
    <Screen title={t('space.title')} note={noteOn(scan.data, scan.running)} actions={action}>
      <View style={styles.fill}>
        <List
          items={rows}
          keyOf={({ path }) => path}
          renderRow={(row) => (
            <View onStartShouldSetResponderCapture={() => list.hold() ?? false}>
              <RankedRow
                {...{ row, ranking, most }}
                checked={ticked.includes(row.path)}
                onPress={() => choose(row)}
              />
            </View>
          )}
          viewKey={list.viewKey}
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
                onChange={list.rankBy}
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
      {(list.isOutOfOrder || chosen.length > 0) && (
        <Footer>
          {list.isOutOfOrder && (
            <Button
              variant="tinted"
              icon="arrow-up"
              label={t('space.sortAgain')}
              onPress={list.sortAgain}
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
