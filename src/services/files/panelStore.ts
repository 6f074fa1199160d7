import { failedWith } from '@/domain/failure';
import { fileFailure, type GetOptions, throwIfCancelled } from '@/domain/file';
import { parentPath } from '@/domain/remotePath';
import { BYTES_PER_MB } from '@/i18n/format';
import type { ByteSink } from '@/platform/bytes.types';

import { fileop, makeFolder, readFileBytes, uploadFile } from '../panel/fileman';
import type { FileStore } from './fileStore';
import { explainWrite, type PanelFolders } from './panelFolders';
import { removeThroughPanel } from './panelRemoval';
import { createPanelRename } from './panelRename';
import { type RandomBytes, temporaryPaths } from './temporaryPath';

// The panel has no ranges, and hands a token a file only whole, inside one JSON reply.
const MAX_WHOLE_READ_BYTES = 20 * BYTES_PER_MB;

function skipping(bytes: number, sink: ByteSink): ByteSink {
  let left = bytes;
  return {
    async write(chunk) {
      const rest = chunk.subarray(left);
      left = Math.max(0, left - chunk.length);
      if (rest.length > 0) await sink.write(rest);
    },
  };
}

export function createPanelStore(folders: PanelFolders, randomBytes: RandomBytes): FileStore {
  const { panel, locate, list, stat } = folders;
  const { rename, recover } = createPanelRename(folders);

  async function readWithToken(path: string) {
    const file = await stat(path);
    if (!file || file.isDir) throw fileFailure(file ? 'notAFile' : 'notFound', path);
    const tooLarge = fileFailure('tokenDownloadLimit', path);
    if (file.size > MAX_WHOLE_READ_BYTES) throw tooLarge;
    const bytes = await readFileBytes(panel, await locate(path), MAX_WHOLE_READ_BYTES).catch(
      (error) => {
        throw failedWith(error, 'replyTooLarge') ? tooLarge : error;
      },
    );
    if (!file.isLink && bytes.length < file.size) throw fileFailure('transferIncomplete', path);
    return bytes;
  }

  async function get(path: string, sink: ByteSink, { offset = 0, signal }: GetOptions = {}) {
    if (offset > MAX_WHOLE_READ_BYTES) throw fileFailure('tailNeedsFtp', path);
    const wanted = skipping(offset, sink);
    if (panel.authMode === 'password')
      return panel.download(await locate(path), wanted, { signal });
    const bytes = await readWithToken(path);
    throwIfCancelled(signal);
    await wanted.write(bytes);
  }

  const store: FileStore = {
    concurrency: 4,
    temporaryBeside: temporaryPaths(randomBytes),
    list: (folder) => recover().then(() => list(folder)),
    stat: (path) => recover().then(() => stat(path)),
    get,
    rename: (from, to) => rename(store, from, to),
    remove: (files) => removeThroughPanel(folders, files, { withContents: false }),
    removeWhole: (files) => removeThroughPanel(folders, files, { withContents: true }),
    async put(path, source, options) {
      // The panel would create a missing folder, and so bring back one that was just deleted.
      if (!(await stat(parentPath(path)))) throw fileFailure('notFound', parentPath(path));
      await uploadFile(panel, await locate(path), source, options).catch(explainWrite(path));
    },
    mkdir: async (path) => makeFolder(panel, await locate(path)).catch(explainWrite(path)),
    chmod: async (path, mode) => fileop(panel, 'chmod', [await locate(path)], { metadata: mode }),
  };
  return store;
}
