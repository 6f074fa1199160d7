import { type Failure, failedWith } from '@/domain/failure';
import { fileFailure } from '@/domain/file';

import { deletePath, fileop, fitsFileop } from '../panel/fileman';
import { freshLook } from './lookups';
import { outcomeOf, type Outcomes, type Removable } from './fileStore';
import type { PanelFolders } from './panelFolders';

/** The panel's delete takes a folder's contents with it, so each item is looked at first. */
export async function removeThroughPanel(
  folders: PanelFolders,
  files: Removable[],
  { withContents }: { withContents: boolean },
): Promise<Outcomes> {
  const { panel, locate, list } = folders;
  const [before, after] = [freshLook(folders), freshLook(folders)];
  const cleared = new Map<string, string>();

  async function clear({ path, isDir }: Removable) {
    const serverPath = await locate(path);
    const current = await before(path);
    if (!current) throw fileFailure('notFound', path);
    if (current.isDir !== isDir) throw fileFailure(isDir ? 'notAFolder' : 'notAFile', path);
    if (isDir && !withContents && (await list(path)).files.length > 0)
      throw fileFailure('folderNotEmpty', path);
    cleared.set(path, serverPath);
  }

  const objections = await Promise.all(files.map((file) => outcomeOf(clear(file))));
  const batch = [...cleared.values()].filter(fitsFileop);
  const batchFailure: Failure | null =
    batch.length > 0 ? await outcomeOf(fileop(panel, 'unlink', batch)) : null;

  async function settle(path: string) {
    const serverPath = await locate(path);
    if (!fitsFileop(serverPath)) return deletePath(panel, serverPath);
    if (!batchFailure) return;
    if (batch.length === 1 || !failedWith(batchFailure, 'refused')) throw batchFailure;
    // A refused batch does not say which items stayed, or why.
    if (await after(path)) await deletePath(panel, serverPath);
  }

  return Promise.all(files.map(({ path }, at) => objections[at] ?? outcomeOf(settle(path))));
}
