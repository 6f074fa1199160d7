import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { basename, dirname, join, posix } from 'node:path';

import { unzipSync, type Zippable, zipSync } from 'fflate';

import { BYTES_PER_MB } from '@/i18n/format';

import { handToFtpUser } from '../ftp';
import type { SandboxAccount } from './account';
import { diskUsage, realPath } from './disk';
import { Refusal } from './module';

type Sources = [string, ...string[]];
type Operation = (account: SandboxAccount, from: Sources, to: string, metadata: string) => void;

/** The system's words for an error, without the temporary folder's real path. */
export function reasonOf(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const words = /E[A-Z]+: ([^,]+)/.exec(String(error))?.[1] ?? 'the operation failed';
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function worded<T>(work: () => T): T {
  try {
    return work();
  } catch (error) {
    throw new Refusal(reasonOf(error));
  }
}

/** The real path of an entry itself, wherever it may link to. */
export function entryPath(account: SandboxAccount, panelPath: string): string {
  const absolute = posix.resolve(account.home, panelPath);
  if (absolute === account.home) return account.folder;
  return join(realPath(account, dirname(absolute)), basename(absolute));
}

export function requireRoom({ folder, diskLimitMB }: SandboxAccount, bytes: number) {
  if (diskLimitMB !== null && diskUsage(folder).bytes + bytes > diskLimitMB * BYTES_PER_MB)
    throw new Refusal('Disk quota exceeded');
}

function requireFree(path: string) {
  if (fs.lstatSync(path, { throwIfNoEntry: false })) throw new Refusal('File exists');
}

function zippable(paths: string[]): Zippable {
  const contentOf = (path: string) =>
    fs.statSync(path).isDirectory()
      ? zippable(fs.readdirSync(path).map((name) => join(path, name)))
      : fs.readFileSync(path);
  const real = paths.filter((path) => !fs.lstatSync(path).isSymbolicLink());
  return Object.fromEntries(real.map((path) => [basename(path), contentOf(path)]));
}

function unzip(archive: string, folder: string) {
  for (const [name, bytes] of Object.entries(unzipSync(fs.readFileSync(archive)))) {
    const path = join(folder, posix.resolve('/', name));
    fs.mkdirSync(name.endsWith('/') ? path : dirname(path), { recursive: true });
    if (!name.endsWith('/')) fs.writeFileSync(path, bytes);
  }
}

const tar = (...args: string[]) => execFileSync('tar', args, { stdio: 'pipe', maxBuffer: 2 ** 30 });

function untar(archive: string, folder: string) {
  // A link could lead an unconfined FTP server out of the sandbox.
  if (/^[lh]/m.test(tar('-tvf', archive).toString()))
    throw new Refusal('The sandbox does not unpack links.');
  tar('-xf', archive, '-C', folder, '--no-same-owner', '--no-same-permissions');
}

/** What `fileop` does, on real paths. Deleting is recursive, and renaming never overwrites. */
export const operations = {
  unlink({ folder }, [path]) {
    if (path === folder) throw new Refusal('Permission denied');
    fs.rmSync(path, { recursive: true });
  },

  rename(_, [from], to) {
    requireFree(to);
    fs.renameSync(from, to);
  },

  copy(account, [from], to) {
    const stats = fs.lstatSync(from);
    requireFree(to);
    requireRoom(account, stats.isDirectory() ? diskUsage(from).bytes : stats.size);
    fs.cpSync(from, to, { recursive: true, verbatimSymlinks: true });
    handToFtpUser(to);
  },

  chmod(account, [path], _, mode) {
    fs.chmodSync(realPath(account, `.${path.slice(account.folder.length)}`), parseInt(mode, 8));
  },

  compress(account, sources, archive, type) {
    const members = sources.flatMap((path) => ['-C', dirname(path), `./${basename(path)}`]);
    const bytes =
      type === 'zip' ? zipSync(zippable(sources), { level: 1 }) : tar('-czf', '-', ...members);
    requireRoom(account, bytes.length);
    fs.rmSync(archive, { force: true });
    fs.writeFileSync(archive, bytes);
    handToFtpUser(archive);
  },

  extract(account, [archive], folder) {
    requireRoom(account, fs.statSync(archive).size);
    (/\.zip$/i.test(archive) ? unzip : untar)(archive, folder);
    handToFtpUser(folder);
  },
} satisfies Record<string, Operation>;
