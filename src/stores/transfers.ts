import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { create } from 'zustand';

import { Failure, toFailure } from '@/domain/failure';
import { fileFailure, type RemoteFile, type TransferOptions } from '@/domain/file';
import { joinPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { localFiles } from '@/platform/localFiles';
import type { PickedFile, ReceivedFile } from '@/platform/localFiles.types';
import { download } from '@/services/files/download';
import type { Overwriting } from '@/services/files/lookups';
import { upload } from '@/services/files/upload';

import { onFiles, refreshFiles, showInListing } from './fileQueries';
import { useSession } from './session';
import { toast } from './toasts';

// FTP keeps its fourth connection free for browsing.
const inTurn = pLimit(3);
const PROGRESS_INTERVAL_MS = 200;

interface Job extends Overwriting {
  direction: 'upload' | 'download';
  name: string;
  totalBytes: number;
  /** The copy on the phone: an upload's from the start, a download's once it is done. */
  copy?: PickedFile | ReceivedFile;
  move(options: TransferOptions & Overwriting): Promise<ReceivedFile | undefined>;
}

export interface Transfer extends Job {
  id: number;
  state: 'waiting' | 'running' | 'done' | 'failed';
  doneBytes: number;
  failure?: Failure;
  wasShared?: boolean;
  stopper: AbortController;
  /** It belongs to the batch under way, which shares one progress bar and one closing toast. */
  inBatch: boolean;
}

export const useTransfers = create<{ transfers: Transfer[] }>(() => ({ transfers: [] }));

export const isActive = ({ state }: Transfer) => state === 'waiting' || state === 'running';
export const isUnsaved = ({ state, direction, wasShared }: Transfer) =>
  state === 'done' && direction === 'download' && !wasShared;

const all = () => useTransfers.getState().transfers;
const keep = (transfers: Transfer[]) => useTransfers.setState({ transfers });
const update = (id: number, change: Partial<Transfer>) =>
  keep(all().map((transfer) => (transfer.id === id ? { ...transfer, ...change } : transfer)));

let nextId = 0;

function enqueue(job: Job) {
  const transfer: Transfer = {
    ...job,
    id: nextId++,
    state: 'waiting',
    doneBytes: 0,
    failure: undefined,
    stopper: new AbortController(),
    inBatch: true,
  };
  keep([...all(), transfer]);
  inTurn(run, transfer);
}

async function run({ id, direction, move, overwrite, stopper: { signal } }: Transfer) {
  if (signal.aborted) return;
  update(id, { state: 'running' });
  let shownAt = 0;
  function onProgress(doneBytes: number, totalBytes: number) {
    if (Date.now() - shownAt < PROGRESS_INTERVAL_MS) return;
    shownAt = Date.now();
    update(id, { doneBytes, totalBytes });
  }
  try {
    const copy = await move({ signal, onProgress, overwrite });
    if (signal.aborted) copy?.discard();
    update(id, { state: 'done', copy });
  } catch (error) {
    update(id, { state: 'failed', failure: toFailure(error) });
  }
  // A listing read meanwhile still shows the upload's temporary file.
  if (signal.aborted && direction === 'upload') refreshFiles();
  closeBatchIfOver();
}

function closeBatchIfOver() {
  const batch = all().filter(({ inBatch }) => inBatch);
  const [first] = batch;
  if (!first || batch.some(isActive)) return;
  // A finished upload shows in its folder. A finished download waits here to be shared.
  keep(
    all()
      .filter(({ state, direction }) => state !== 'done' || direction === 'download')
      .map((transfer) => ({ ...transfer, inBatch: false })),
  );
  if (batch.some(({ direction }) => direction === 'upload')) refreshFiles();

  const failure = batch.find((transfer) => transfer.failure)?.failure;
  if (failure) return toast.failed(failure);
  const kind = batch.every(({ direction }) => direction === first.direction)
    ? first.direction
    : 'mixed';
  toast.done(t(`transfers.finished.${kind}`, { count: batch.length, name: first.name }));
}

/** Queues it. `TransferStrip` shows its progress, and then offers to save or share it. */
export const startDownload = (file: RemoteFile) =>
  enqueue({
    direction: 'download',
    name: file.name,
    totalBytes: file.size,
    move: (options) =>
      onFiles((store) =>
        localFiles.receive(file.name, (sink) => download(store, file, sink, options)),
      ),
  });

const uploading = new Set<string>();

async function send(file: PickedFile, path: string, options: TransferOptions & Overwriting) {
  // Two uploads of one name would each find it free, and the second would replace the first.
  if (uploading.has(path)) throw fileFailure('alreadyExists', path);
  uploading.add(path);
  await onFiles((store) =>
    file.stream((source) => upload(store, path, source, options).then(showInListing)),
  ).finally(() => uploading.delete(path));
  file.discard();
}

export const startUpload = (file: PickedFile, folder: string, { overwrite }: Overwriting = {}) =>
  enqueue({
    direction: 'upload',
    name: file.name,
    totalBytes: file.size,
    copy: file,
    overwrite,
    move: async (options) => void (await send(file, joinPath(folder, file.name), options)),
  });

export function retryTransfer(transfer: Transfer, options?: Overwriting) {
  if (!all().some(({ id }) => id === transfer.id)) return;
  keep(all().filter(({ id }) => id !== transfer.id));
  enqueue({ ...transfer, ...options });
}

export async function shareTransfer({ id, copy }: Transfer) {
  if (copy && 'share' in copy) await copy.share();
  update(id, { wasShared: true });
}

/** Cancels those that are under way, and removes their copies from the phone. */
export function removeTransfers(isMeant: (transfer: Transfer) => boolean) {
  for (const { stopper, copy } of all().filter(isMeant)) {
    stopper.abort();
    copy?.discard();
  }
  keep(all().filter((transfer) => !isMeant(transfer)));
  closeBatchIfOver();
}

export function clearTransfers() {
  removeTransfers(() => true);
  localFiles.discardAll();
}

useSession.subscribe((now, before) => now.profileId !== before.profileId && clearTransfers());

// What was waiting must not start by itself, perhaps hours later, when the network returns.
onlineManager.subscribe((online) => {
  if (online) return;
  for (const { id, stopper } of all().filter(({ state }) => state === 'waiting')) {
    stopper.abort();
    update(id, { state: 'failed', failure: new Failure('offline') });
  }
  closeBatchIfOver();
});
