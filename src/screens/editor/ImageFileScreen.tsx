import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCancellable } from '@/components/files/useCancellable';
import { IconButton } from '@/components/IconButton';
import { Meter } from '@/components/Meter';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { MAX_IMAGE_BYTES, type TransferOptions } from '@/domain/file';
import { showName } from '@/domain/remotePath';
import { useOnline } from '@/hooks/useOnline';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { formatBytes, formatDate } from '@/i18n/format';
import { readBytes } from '@/services/files/download';
import type { FileStore } from '@/services/files/fileStore';
import { requireEntry } from '@/services/files/lookups';
import { serverQuery } from '@/stores/serverData';

import { DownloadOnly, downloadAt, Unopened } from './Unopened';
import { ZoomableImage } from './ZoomableImage';

async function readImage(store: FileStore, path: string, options: TransferOptions) {
  const file = await requireEntry(store, path);
  const bytes = await readBytes(store, file, MAX_IMAGE_BYTES, options);
  // Decoders tell the formats apart by their bytes, whichever type is named.
  return {
    uri: `data:image/png;base64,${bytes.toString('base64')}`,
    caption: `${formatBytes(bytes.length)} · ${formatDate(file.modifiedAt)}`,
  };
}

export function ImageFileScreen({ route }: ScreenProps<'ImageFile'>) {
  const { path } = route.params;
  const name = showName(path);
  const online = useOnline();
  const job = useCancellable();
  const download = useTask(() => downloadAt(path));
  const [percent, setPercent] = useState(0);
  const [undecodable, setUndecodable] = useState<string>();
  const onProgress = (done: number, total: number) => setPercent(Math.floor((100 * done) / total));
  const image = useServerQuery(
    serverQuery(['image', path], async ({ files }) => {
      const signal = job.begin();
      return readImage(await files.store(), path, { signal, onProgress });
    }),
    { staleTime: Infinity, gcTime: 0 },
  );

  if (!image.data) {
    return (
      <Screen title={name}>
        {image.isFetching && percent > 0 ? (
          <View style={styles.progress}>
            <Meter share={percent / 100} label={t('common.loading')} />
          </View>
        ) : (
          <Unopened path={path} query={image} />
        )}
      </Screen>
    );
  }
  if (undecodable === path) {
    return (
      <Screen title={name}>
        <DownloadOnly
          path={path}
          title={t('editor.image.undecodable')}
          message={t('editor.image.undecodableWhy')}
        />
      </Screen>
    );
  }
  const actions = (
    <IconButton
      icon="download-outline"
      label={t('editor.download')}
      disabled={!online || download.busy}
      onPress={download.run}
    />
  );
  return (
    <Screen title={name} actions={actions}>
      <ZoomableImage {...image.data} name={name} onError={() => setUndecodable(path)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, width: 200, alignSelf: 'center', justifyContent: 'center' },
});
