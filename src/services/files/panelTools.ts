import { fileFailure } from '@/domain/file';
import { isWithin } from '@/domain/remotePath';

import { copyPath, fileop } from '../panel/fileman';
import { checkDestination } from './lookups';
import type { FileStore } from './fileStore';
import { explainWrite, type PanelFolders } from './panelFolders';

/** Jobs that the server does by itself. Each fails with `alreadyExists` rather than overwrite. */
export interface PanelTools {
  copy(from: string, to: string): Promise<void>;
  /** Makes a tar.gz when `archive` ends so, and otherwise a zip. */
  compress(paths: string[], archive: string): Promise<void>;
  /** Unpacks into a new folder, because the panel would overwrite without asking in any other. */
  extract(archive: string, newFolder: string): Promise<void>;
}

export function createPanelTools({ panel, locate }: PanelFolders, store: FileStore): PanelTools {
  async function checkOutside(sources: string[], destination: string) {
    await checkDestination(store, destination);
    const enclosing = sources.find((source) => isWithin(destination, source));
    if (enclosing) throw fileFailure('intoItself', enclosing);
  }

  return {
    async copy(from, to) {
      await checkOutside([from], to);
      await copyPath(panel, await locate(from), await locate(to)).catch(explainWrite(to));
    },

    async compress(paths, archive) {
      await checkOutside(paths, archive);
      await fileop(panel, 'compress', await Promise.all(paths.map(locate)), {
        destfiles: await locate(archive),
        metadata: /\.(tar\.gz|tgz)$/i.test(archive) ? 'tar.gz' : 'zip',
      }).catch(explainWrite(archive));
    },

    async extract(archive, newFolder) {
      await checkDestination(store, newFolder);
      const [source, destfiles] = await Promise.all([locate(archive), locate(newFolder)]);
      await store.mkdir(newFolder);
      await fileop(panel, 'extract', [source], { destfiles }).catch(async (error) => {
        // After a lost answer the server may still be filling the folder.
        if (error.kind !== 'outcomeUnknown') await store.remove([{ path: newFolder, isDir: true }]);
        explainWrite(archive)(error);
      });
    },
  };
}
