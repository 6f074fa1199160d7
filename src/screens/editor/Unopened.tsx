import { Button } from '@/components/Button';
import { TransferStrip } from '@/components/files/TransferStrip';
import { Body } from '@/components/screen/Body';
import { Notice } from '@/components/state/Notice';
import { NoData, type Loadable } from '@/components/state/QueryState';
import { failedWith } from '@/domain/failure';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { requireEntry } from '@/services/files/lookups';
import { onFiles } from '@/stores/fileQueries';
import { startDownload } from '@/stores/transfers';

export const downloadAt = async (path: string) =>
  startDownload(await onFiles((store) => requireEntry(store, path)));

export function DownloadOnly({ path, ...words }: { path: string; title: string; message: string }) {
  const download = useTask(() => downloadAt(path));
  return (
    <Body>
      <Notice icon="document-outline" {...words}>
        <Button
          needsServer
          icon="download-outline"
          label={t('editor.download')}
          busy={download.busy}
          onPress={download.run}
        />
      </Notice>
      <TransferStrip />
    </Body>
  );
}

/** Why a file is not shown: it could not be read, or only a download will do. */
export function Unopened({ path, query }: { path: string; query: Loadable<unknown> }) {
  const { error } = query;
  if (error && failedWith(error, 'fileTooLarge', 'binaryFile')) {
    const title = t(error.kind === 'binaryFile' ? 'editor.notText' : 'editor.tooLarge');
    return <DownloadOnly path={path} title={title} message={error.message} />;
  }
  return (
    <Body>
      <NoData query={query} />
    </Body>
  );
}
