import { Failure } from '@/domain/failure';
import { HOME, resolvePath, showPath } from '@/domain/remotePath';
import { deleteFiles, type DeleteReport, emptyFolder } from '@/services/files/deletion';
import { freshLook, requireEntry } from '@/services/files/lookups';
import { scanTree } from '@/services/files/scan';
import { upload } from '@/services/files/upload';

import { defineVerbs } from '../commands';
import { fromLocalFile, intoLocalFile } from '../localFiles';

function remote(typed: string): string {
  const path = resolvePath(HOME, typed);
  if (!path) throw new Failure('outsideHome');
  return path;
}

/** Fails in the words of the first failure, followed by every other item that stayed. */
function totalsOf({ deleted, freedBytes, failed }: DeleteReport) {
  const first = failed[0]?.failure;
  if (!first) return { deleted, freedBytes };
  if (deleted + failed.length === 1) throw first;
  const serverText = failed.map(
    ({ file, failure }) => `${showPath(file.path)}: ${failure.message}`,
  );
  throw new Failure(first.kind, { ...first.detail, serverText });
}

export default defineVerbs({
  async 'ls PATH'({ files }, path) {
    const listing = await (await files.store()).list(remote(path), { times: 'exact' });
    return { result: listing.files, incomplete: listing.incomplete || undefined };
  },

  async 'get PATH LOCAL'({ files }, path, local) {
    await intoLocalFile(local, async (sink) => (await files.store()).get(remote(path), sink));
    return { result: null };
  },

  'save LOCAL PATH': ({ files }, local, path) =>
    fromLocalFile(local, async (source) => ({
      result: await upload(await files.store(), remote(path), source, { overwrite: true }),
    })),

  async 'rm PATH…'({ files }, ...typed) {
    const store = await files.store();
    const lookUp = freshLook(store);
    const paths = [...new Set(typed.map(remote))];
    const chosen = await Promise.all(
      paths.map(async (path) => (await lookUp(path)) ?? requireEntry(store, path)),
    );
    return { result: totalsOf(await deleteFiles(store, chosen)) };
  },

  async 'rmtree PATH'({ files }, path) {
    const store = await files.store();
    const folder = await requireEntry(store, remote(path));
    const inside = totalsOf(await emptyFolder(store, folder.path));
    const { deleted } = totalsOf(await deleteFiles(store, [folder]));
    return { result: { ...inside, deleted: inside.deleted + deleted } };
  },

  async 'du PATH'({ files }, path) {
    const scan = await scanTree(await files.store(), remote(path));
    const result = { bytes: scan.bytes, files: scan.files };
    return { result, incomplete: scan.incomplete || undefined };
  },
});
