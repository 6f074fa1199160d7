import pLimit from 'p-limit';

import { fileIcon } from '@/components/files/fileIcon';
import { ListSheet } from '@/components/files/ListSheet';
import { Row } from '@/components/Row';
import { Failure, failedWith } from '@/domain/failure';
import type { RemoteFile } from '@/domain/file';
import { t } from '@/i18n';
import type { DeleteReport } from '@/services/files/deletion';
import { outcomeOf } from '@/services/files/fileStore';
import { concernsOneItem } from '@/services/files/treeRules';
import { present } from '@/stores/overlays';
import { toast } from '@/stores/toasts';

import { nameFiles } from './describeFile';

type LeftOut = DeleteReport['failed'];

const sparesOthers = (failure: Failure) =>
  concernsOneItem(failure) || failedWith(failure, 'alreadyExists', 'cannotReplace', 'intoItself');

/** Gives each file that failed, and why. It stops at a failure that would strike all the rest. */
export async function forEachFile(
  files: RemoteFile[],
  atOnce: number,
  work: (file: RemoteFile) => Promise<unknown>,
): Promise<LeftOut> {
  let stopped = false;
  const outcomes = await pLimit(atOnce).map(files, async (file) => {
    const failure = stopped ? new Failure('notTried') : await outcomeOf(work(file));
    if (failure && !sparesOthers(failure)) stopped = true;
    return failure ? [{ file, failure }] : [];
  });
  return outcomes.flat();
}

/** Says how a job went. One reason for all is thrown, so that the form stays open to be put right. */
export function reportJob(job: 'move' | 'copy', files: RemoteFile[], leftOut: LeftOut) {
  const [first] = leftOut;
  if (!first)
    return toast.done(t(`files.${job}.done`, { count: files.length, name: nameFiles(files) }));
  const alike = leftOut.filter(({ failure }) => failure.message === first.failure.message);
  if (alike.length === files.length) throw first.failure;
  present((close) => (
    <ListSheet
      title={t(`files.${job}.left`, { count: leftOut.length })}
      items={leftOut}
      keyOf={({ file }) => file.path}
      renderRow={({ file, failure }) => (
        <Row {...fileIcon(file)} title={file.name} detail={failure.message} lines={0} />
      )}
      onClose={close}
    />
  ));
}
