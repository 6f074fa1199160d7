import { confirmReplace } from '@/components/files/confirmReplace';
import { showActions } from '@/components/overlay/showActions';
import type { Listing, RemoteFile } from '@/domain/file';
import { joinPath, showPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/localFiles.types';
import { pickDocuments, pickPhotos } from '@/platform/pickers';
import { createFile, createFolder } from '@/services/files/changes';
import type { FileStore } from '@/services/files/fileStore';
import { changeFiles, showInListing } from '@/stores/fileQueries';
import { toast } from '@/stores/toasts';
import { startUpload } from '@/stores/transfers';

import { askPlace } from './askPlace';
import { action } from './menuActions';

type Create = (store: FileStore, path: string) => Promise<RemoteFile | void>;

const askNew = (title: string, folder: string, create: Create) =>
  askPlace({
    title,
    subtitle: showPath(folder),
    submitLabel: t('common.create'),
    folder,
    name: { label: t('files.name'), initial: '' },
    async save({ name }) {
      const entry = await changeFiles((store) => create(store, joinPath(folder, name)));
      if (entry) showInListing(entry);
      toast.done(t('common.created', { name }));
    },
  });

/** A name that was taken after the listing was read stops its upload, which then asks in turn. */
async function uploadAsking(picked: PickedFile[], folder: string, listing: Listing) {
  const taken = new Set(listing.files.filter(({ isDir }) => !isDir).map(({ path }) => path));
  const isTaken = ({ name }: PickedFile) => taken.has(joinPath(folder, name));
  for (const file of picked) if (!isTaken(file)) startUpload(file, folder);

  const clashing = picked.filter(isTaken);
  const overwrite = clashing.length > 0 && (await confirmReplace(clashing));
  for (const file of clashing) {
    if (overwrite) startUpload(file, folder, { overwrite });
    else file.discard();
  }
}

export const showAddMenu = (folder: string, listing: Listing) =>
  showActions({
    title: t('files.add.title'),
    subtitle: showPath(folder),
    actions: [
      action('uploadFiles', async () => uploadAsking(await pickDocuments(), folder, listing)),
      action('uploadPhotos', async () => uploadAsking(await pickPhotos(), folder, listing)),
      action('newFolder', () => askNew(t('files.add.folder'), folder, createFolder)),
      action('newFile', () => askNew(t('files.add.file'), folder, createFile)),
    ],
  });
