import { useMemo, useState } from 'react';

import { failedWith } from '@/domain/failure';
import { sortFiles } from '@/domain/fileOrder';
import { HOME, parentPath } from '@/domain/remotePath';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { folderQuery } from '@/stores/fileQueries';
import { ask } from '@/stores/overlays';

import { Button } from '../Button';
import { List } from '../List';
import { Sheet } from '../overlay/Sheet';
import { Row } from '../Row';
import { Body } from '../screen/Body';
import { Notice } from '../state/Notice';
import { NoData } from '../state/QueryState';
import { Breadcrumbs } from './Breadcrumbs';
import { fileIcon } from './fileIcon';

interface Request {
  title: string;
  /** If it does not exist, the picker opens on the nearest folder above that does. */
  start: string;
}

/** The chosen folder's path from the home, or undefined when the sheet was closed. */
export const pickFolder = (request: Request) =>
  ask<string>((answer) => <FolderSheet {...request} answer={answer} />);

function FolderSheet({ title, start, answer }: Request & { answer: (path?: string) => void }) {
  const [path, setPath] = useState(start);
  const query = useServerQuery(folderQuery(path), { structuralSharing: false });
  const files = query.data?.files;
  const folders = useMemo(
    () => sortFiles(files?.filter(({ isDir }) => isDir) ?? [], 'name'),
    [files],
  );
  if (path !== HOME && !query.isFetching && failedWith(query.error, 'notFound', 'notAFolder'))
    setPath(parentPath(path));

  return (
    <Sheet
      tall
      title={title}
      onClose={() => answer()}
      footer={
        <Button label={t('files.picker.choose')} disabled={!files} onPress={() => answer(path)} />
      }
    >
      <Breadcrumbs path={path} onOpen={setPath} />
      {files ? (
        <List
          items={folders}
          viewKey={path}
          keyOf={(folder) => folder.path}
          renderRow={(folder) => (
            <Row title={folder.name} {...fileIcon(folder)} onPress={() => setPath(folder.path)} />
          )}
          whenEmpty={
            <Notice
              icon="folder-open-outline"
              tone="warning"
              title={t('files.picker.emptyTitle')}
              message={t('files.picker.emptyMessage')}
            />
          }
        />
      ) : (
        <Body>
          <NoData isList query={query} />
        </Body>
      )}
    </Sheet>
  );
}
