import { type Failure, failedWith } from '@/domain/failure';
import { fileFailure, type Listing, type RemoteFile } from '@/domain/file';
import {
  fromServerPath,
  hasRawBytes,
  HOME,
  isEntryName,
  joinPath,
  parentPath,
  showName,
  toServerPath,
} from '@/domain/remotePath';
import { hasControlCharacter } from '@/domain/rules';

import { readHome } from '../panel/account';
import { type PanelClient, unlessRefused } from '../panel/client';
import { describeFile, type FileRow, listFiles } from '../panel/fileman';

// The panel can report a link to a folder as a folder. These two are links on every account.
const STANDARD_LINKS = new Set(['/www', '/access-logs']);

function toFile(row: FileRow, path: string): RemoteFile {
  const isLink = row.type === 'link' || (row.type === 'dir' && STANDARD_LINKS.has(path));
  return {
    path,
    name: showName(path),
    isDir: row.type === 'dir' && !isLink,
    isLink,
    linkTarget: null,
    size: row.type === 'dir' ? 0 : row.size,
    modifiedAt: row.mtime,
    mode: row.nicemode,
  };
}

export type PanelFolders = ReturnType<typeof createPanelFolders>;

/** Reading folders through the panel, and turning remote paths into the panel's own. */
export function createPanelFolders(panel: PanelClient) {
  let knownHome: Promise<string> | undefined;
  const home = () =>
    (knownHome ??= readHome(panel).catch((error) => {
      knownHome = undefined;
      throw error;
    }));

  async function locate(path: string): Promise<string> {
    // JSON cannot carry a name that is not UTF-8: it arrives with U+FFFD for the bytes it lost.
    if (hasControlCharacter(path) || hasRawBytes(path) || path.includes('\ufffd'))
      throw fileFailure('nameUnsafe', path);
    return toServerPath(await home(), path);
  }

  async function list(folder: string): Promise<Listing> {
    const rows = await listFiles(panel, await locate(folder)).catch(async (error) => {
      if (!failedWith(error, 'refused') || folder === HOME) throw error;
      const entry = await findInParent(folder);
      if (entry?.isDir || entry?.isLink) throw error;
      throw fileFailure(entry ? 'notAFolder' : 'notFound', folder);
    });
    const entries = rows.filter(({ file }) => isEntryName(file));
    const files = entries.map((row) => toFile(row, joinPath(folder, row.file)));
    const realPath = entries[0]?.fullpath;
    return { files, incomplete: false, behindLink: await isElsewhere(folder, realPath) };
  }

  async function isElsewhere(folder: string, pathOfEntry?: string) {
    if (!pathOfEntry || folder === HOME) return false;
    const real = parentPath(pathOfEntry);
    const inHome = fromServerPath(await home(), real);
    // The home itself may be a link, as from /home to /home2.
    return inHome === null ? !real.endsWith(`/${panel.username}${folder}`) : inHome !== folder;
  }

  /** Refusals come in the account's language, so only a listing shows that a file is missing. */
  async function findInParent(path: string): Promise<RemoteFile | null> {
    try {
      return (await list(parentPath(path))).files.find((file) => file.path === path) ?? null;
    } catch (error) {
      if (failedWith(error, 'notFound', 'notAFolder')) return null;
      throw error;
    }
  }

  async function stat(path: string): Promise<RemoteFile | null> {
    const row = await unlessRefused(describeFile(panel, await locate(path)));
    return row ? toFile(row, path) : findInParent(path);
  }

  return { panel, home, locate, list, stat };
}

/** Names a full account as the cause, where the panel's words show it. */
export const explainWrite = (path: string) => (error: Failure) => {
  const isFull = failedWith(error, 'refused') && /disk quota|no space left/i.test(error.message);
  throw isFull ? fileFailure('accountFull', path) : error;
};
