import { showPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { formatBytes } from '@/i18n/format';
import type { DeleteReport } from '@/services/files/deletion';
import { present } from '@/stores/overlays';

import { Row } from '../Row';
import { fileIcon } from './fileIcon';
import { ListSheet } from './ListSheet';

function renderRow({ file, failure }: DeleteReport['failed'][number]) {
  const hint = failure.kind === 'folderNotEmpty' ? `. ${t('space.delete.emptyFirst')}` : '';
  const title = showPath(file.path).slice(1);
  return <Row {...fileIcon(file)} title={title} detail={failure.message + hint} lines={0} />;
}

/** Lists each item that a delete left behind, and why. */
export function showUndeleted({ failed, deleted, freedBytes }: DeleteReport) {
  const done = t('space.delete.doneSome', { count: deleted, size: formatBytes(freedBytes) });
  present((close) => (
    <ListSheet
      title={t('space.delete.left', { count: failed.length })}
      subtitle={deleted > 0 ? done : undefined}
      items={failed}
      keyOf={(_, at) => `${at}`}
      renderRow={renderRow}
      onClose={close}
    />
  ));
}
