import { parentPath, showPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import type { DeleteReport } from '@/services/files/deletion';
import { present } from '@/stores/overlays';

import { List } from '../List';
import { Sheet } from '../overlay/Sheet';
import { Row } from '../Row';
import { Text } from '../Text';

const MOST_WITHOUT_LIST = 5;

function renderItem({ file, failure }: DeleteReport['failed'][number]) {
  const hint = failure.kind === 'folderNotEmpty' ? `. ${t('space.delete.emptyFirst')}` : '';
  return (
    <Row
      key={file.path}
      icon={file.isDir ? 'folder-outline' : 'document-outline'}
      tone="danger"
      title={file.name}
      detail={showPath(parentPath(file.path))}
      mono="detail"
    >
      <Text variant="detail" color="danger">
        {failure.message}
        {hint}
      </Text>
    </Row>
  );
}

/** Lists each item that a delete left behind, and why. */
export function showUndeleted({ failed, deleted, freedBytes }: DeleteReport) {
  const isLong = failed.length > MOST_WITHOUT_LIST;
  const done = t('space.delete.doneSome', { count: deleted, size: formatBytes(freedBytes) });
  present((close) => (
    <Sheet
      title={t('space.delete.left', { count: failed.length })}
      subtitle={deleted > 0 ? done : undefined}
      tall={isLong}
      onClose={close}
    >
      {isLong ? (
        <List items={failed} keyOf={(_, at) => `${at}`} renderRow={renderItem} whenEmpty={null} />
      ) : (
        failed.map(renderItem)
      )}
    </Sheet>
  ));
}
