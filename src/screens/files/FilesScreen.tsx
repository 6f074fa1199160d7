import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Breadcrumbs } from '@/components/files/Breadcrumbs';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import type { HeaderProps } from '@/components/screen/Header';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { SearchField } from '@/components/SearchField';
import { StaleBanner } from '@/components/state/QueryState';
import { HOME } from '@/domain/remotePath';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { t } from '@/i18n';
import { GUTTER } from '@/theme';

import { AddBar } from './AddBar';
import { useRouteNote } from './fileRoute';
import { FileRow } from './FileRow';
import { EmptyFolder, NoListing } from './folderStates';
import { SelectionBar } from './SelectionBar';
import { showViewOptions } from './showViewOptions';
import { useFileMenu } from './useFileMenu';
import { useFolder } from './useFolder';
import { useOpening } from './useOpening';
import { useSelection } from './useSelection';

export function FilesScreen({ route }: ScreenProps<'Files'>) {
  const path = route.params?.path ?? HOME;
  return <FolderScreen key={path} path={path} />;
}

function FolderScreen({ path }: { path: string }) {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<string | null>(null);
  const folder = useFolder(path, filter ?? '');
  const { query, shown } = folder;
  const selection = useSelection(shown);
  const menu = useFileMenu(folder, selection);
  const { goUpTo } = useOpening();
  const note = useRouteNote();
  const isFiltering = filter !== null;

  useAndroidBack(
    () => (selection.isOn ? selection.end() : setFilter(null)),
    useIsFocused() && (selection.isOn || isFiltering),
  );

  const browsing: HeaderProps = {
    title: t('files.title'),
    actions: (
      <>
        <IconButton
          icon={isFiltering ? 'close' : 'search-outline'}
          label={t(isFiltering ? 'files.filter.close' : 'files.filter.open')}
          disabled={!query.data}
          onPress={() => setFilter(isFiltering ? null : '')}
        />
        <IconButton
          icon="options-outline"
          label={t('files.view.title')}
          onPress={() =>
            showViewOptions(path, {
              select: shown.length > 0 ? selection.start : null,
              freeUpSpace: () => navigation.navigate('FreeUpSpace'),
            })
          }
        />
      </>
    ),
  };
  const selecting: HeaderProps = {
    title: t('files.selection.count', { count: selection.files.length }),
    onBack: selection.end,
    actions: (
      <IconButton
        icon={selection.hasAll ? 'square-outline' : 'checkmark-done-outline'}
        label={t(selection.hasAll ? 'files.selection.none' : 'files.selection.all')}
        onPress={selection.toggleAll}
      />
    ),
  };

  return (
    <Screen {...(selection.isOn ? selecting : browsing)} note={note}>
      <View style={styles.trail}>
        <Breadcrumbs
          path={path}
          note={query.data && t('space.items', { count: shown.length })}
          onOpen={goUpTo}
        />
      </View>
      {query.data ? (
        <>
          <View style={styles.tools}>
            <StaleBanner query={query} />
            {isFiltering && (
              <SearchField
                autoFocus
                value={filter}
                placeholder={t('files.filter.open')}
                onChange={setFilter}
              />
            )}
            {query.data.incomplete && (
              <Banner
                tone="warning"
                title={t('files.cut.title')}
                message={t('files.cut.message')}
              />
            )}
            {/* Gives the gap below only when something is above. */}
            <View />
          </View>
          <List
            items={shown}
            keyOf={(file) => file.path}
            viewKey={`${folder.order}/${filter}`}
            onRefresh={query.refetch}
            whenEmpty={<EmptyFolder folder={folder} />}
            renderRow={(file) => (
              <FileRow
                {...{ file, selection, menu }}
                isProtected={file.isDir && folder.protectedNames?.includes(file.name)}
              />
            )}
          />
        </>
      ) : (
        <NoListing query={query} />
      )}
      {selection.isOn ? (
        <SelectionBar path={path} selection={selection} panelIsDown={folder.panelIsDown} />
      ) : (
        <AddBar path={path} listing={query.data} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  trail: { marginTop: -10 },
  tools: { gap: 8, paddingHorizontal: GUTTER },
});
