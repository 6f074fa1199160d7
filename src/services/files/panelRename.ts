import { failedWith } from '@/domain/failure';
import { fileFailure } from '@/domain/file';
import { showName } from '@/domain/remotePath';

import { movePath } from '../panel/fileman';
import { type FileStore, outcomeOf } from './fileStore';
import { clearLeftovers } from './leftovers';
import type { PanelFolders } from './panelFolders';
import { renameSurely } from './upload';

/** Renaming over a file, on a panel that may refuse to do so in one step. */
export function createPanelRename({ panel, locate, stat }: PanelFolders) {
  /** By path, where its original may be waiting since the link failed. */
  const stranded = new Map<string, string>();
  let recovery: Promise<unknown> | undefined;

  const move = async (from: string, to: string) =>
    movePath(panel, await locate(from), await locate(to));
  const moveSurely = (from: string, to: string) => renameSurely({ stat, rename: move }, from, to);

  function strand(path: string, aside: string) {
    stranded.set(path, aside);
    return fileFailure('originalSetAside', path, { values: { aside: showName(aside) } });
  }

  async function putBack() {
    for (const [path, aside] of stranded) {
      if (!(await stat(path))) await moveSurely(aside, path);
      stranded.delete(path);
    }
  }

  async function swap(store: FileStore, from: string, to: string) {
    const aside = store.temporaryBeside(to);
    await moveSurely(to, aside).catch((error) => {
      throw failedWith(error, 'outcomeUnknown') ? strand(to, aside) : error;
    });
    await moveSurely(from, to).catch(async (error) => {
      throw (await outcomeOf(moveSurely(aside, to))) ? strand(to, aside) : error;
    });
    await clearLeftovers(store, aside);
  }

  return {
    /** Puts stranded originals back, if the server can be reached again. */
    recover: () => (recovery ??= outcomeOf(putBack()).finally(() => (recovery = undefined))),

    async rename(store: FileStore, from: string, to: string) {
      try {
        await move(from, to);
      } catch (error) {
        if (!failedWith(error, 'refused')) throw error;
        const [source, obstacle] = await Promise.all([stat(from), stat(to)]);
        if (!source) throw fileFailure('notFound', from);
        if (!obstacle || obstacle.isDir || source.isDir) throw error;
        await swap(store, from, to);
      }
    },
  };
}
