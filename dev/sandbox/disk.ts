import fs from 'node:fs';
import { dirname, join, posix, sep } from 'node:path';

import { BYTES_PER_MB } from '@/i18n/format';

import { ftpOwner } from '../ftp/owner';
import type { SandboxAccount } from './account';
import { Refusal } from './module';

const DAY_MS = 86_400_000;

export interface Entry {
  content?: string | Buffer;
  /** Pads the file to this size with a hole, which takes no real space. */
  megabytes?: number;
  /** The last bytes of a padded file, after the hole. */
  ending?: string;
  linkTo?: string;
  mode?: number;
  daysOld?: number;
}

/** By path from the home. A path that ends in `/` is a folder, and a string is a file's text. */
export type Tree = Record<string, string | Entry>;

const handOver = (path: string) => fs.lchownSync(path, ftpOwner.uid, ftpOwner.gid);

/** Adds files to an account's home, with any folders that they need. FTP can change them too. */
export function writeTree(account: Pick<SandboxAccount, 'folder'>, tree: Tree) {
  function makeFolder(path: string) {
    if (fs.existsSync(path)) return;
    makeFolder(dirname(path));
    fs.mkdirSync(path, 0o755);
    handOver(path);
  }

  for (const [name, value] of Object.entries(tree)) {
    const entry: Entry = typeof value === 'string' ? { content: value } : value;
    const path = join(account.folder, name);
    makeFolder(dirname(path));
    if (name.endsWith('/')) makeFolder(path);
    else if (entry.linkTo) fs.symlinkSync(entry.linkTo, path);
    else fs.writeFileSync(path, entry.content ?? '', { mode: 0o644 });
    handOver(path);
    if (entry.megabytes) {
      const size = Math.round(entry.megabytes * BYTES_PER_MB);
      fs.truncateSync(path, size - Buffer.byteLength(entry.ending ?? ''));
      if (entry.ending) fs.appendFileSync(path, entry.ending);
    }
    if (entry.mode) fs.chmodSync(path, entry.mode);
    if (entry.daysOld) {
      const modified = new Date(Date.now() - entry.daysOld * DAY_MS);
      fs.lutimesSync(path, modified, modified);
    }
  }
}

/** Works whatever permissions a test has left behind. */
export function emptyFolder(folder: string) {
  fs.chmodSync(folder, 0o755);
  for (const entry of fs.readdirSync(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) emptyFolder(path);
    fs.rmSync(path, { recursive: true, force: true });
  }
}

/** The size of the files under a real folder, and the count of all its entries. */
export function diskUsage(folder: string, total = { bytes: 0, entries: 0 }) {
  for (const entry of fs.readdirSync(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name);
    const stats = fs.lstatSync(path, { throwIfNoEntry: false });
    total.entries += 1;
    if (stats?.isFile()) total.bytes += stats.size;
    if (stats?.isDirectory() && (stats.mode & 0o500) === 0o500) diskUsage(path, total);
  }
  return total;
}

export const isOverQuota = ({ folder, diskLimitMB }: SandboxAccount) =>
  diskLimitMB !== null && diskUsage(folder).bytes >= diskLimitMB * BYTES_PER_MB;

/** The real path behind a panel path, absolute or from the home. None leads out of the home. */
export function realPath({ home, folder }: SandboxAccount, panelPath: string): string {
  const absolute = posix.resolve(home, panelPath);
  const path = join(folder, absolute.slice(home.length));
  let existing = path;
  while (!fs.existsSync(existing)) existing = dirname(existing);
  const inside =
    `${absolute}/`.startsWith(`${home}/`) &&
    (fs.realpathSync(existing) + sep).startsWith(folder + sep);
  if (!inside) throw new Refusal(`You do not have permission to access “${panelPath}”.`);
  return path;
}
