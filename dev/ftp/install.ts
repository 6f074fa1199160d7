import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { homedir, machine } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { isRoot } from './owner';
import type { FtpServerKind } from './types';

const PACKAGES = ['pure-ftpd', 'pure-ftpd-common', 'proftpd-core', 'proftpd-mod-crypto', 'openssl'];

const cache = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'hostkeel');
export const packageRoot = join(cache, 'ftp-servers');

export const packageEnvironment = {
  ...process.env,
  PATH: `${packageRoot}/usr/sbin:${packageRoot}/usr/bin:${process.env.PATH}`,
  LD_LIBRARY_PATH: ['usr/lib', 'lib']
    .map((folder) => join(packageRoot, folder, `${machine()}-linux-gnu`))
    .join(':'),
};

export async function run(program: string, args: string[], cwd?: string): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, { cwd, env: packageEnvironment });
  return stdout;
}

/** Pure-FTPd refuses every login unless it runs as root. */
export function availableFtpServers(): FtpServerKind[] {
  if (!existsSync(packageRoot)) return [];
  return isRoot ? ['pure-ftpd', 'proftpd'] : ['proftpd'];
}

async function unpack(work: string, target: string) {
  await mkdir(join(work, 'lists/partial'), { recursive: true });
  const ownState = ['-o', `Dir::State::Lists=${work}/lists`, '-o', `Dir::Cache=${work}`];
  const apt = (...args: string[]) => run('apt-get', [...ownState, ...args], work);

  // One unreachable third-party source fails the update, yet leaves the lists that we need.
  await apt('update').catch(() => {});
  // The two servers conflict, so each gets its own plan.
  const plans = await Promise.all(
    ['pure-ftpd', 'proftpd-mod-crypto'].map((name) =>
      apt('install', '--simulate', '--no-install-recommends', name),
    ),
  );
  const missingLibraries = plans.join('').match(/(?<=^Inst )lib\S+/gm) ?? [];
  await apt('download', ...new Set([...PACKAGES, ...missingLibraries]));

  for (const name of await readdir(work))
    if (name.endsWith('.deb')) await run('dpkg', ['-x', name, target], work);
}

/** Unpacks the distribution's packages into the user's cache. Needs apt, but not root. */
export async function installFtpServers(): Promise<void> {
  if (existsSync(packageRoot)) return;
  await mkdir(cache, { recursive: true });
  const work = await mkdtemp(join(cache, 'unpacking-'));
  try {
    await unpack(work, join(work, 'root'));
    await rename(join(work, 'root'), packageRoot);
  } catch (cause) {
    const anotherCallFinishedFirst = existsSync(packageRoot);
    if (!anotherCallFinishedFirst)
      throw new Error('The FTP servers could not be fetched. They need Debian or Ubuntu.', {
        cause,
      });
  } finally {
    await rm(work, { recursive: true, force: true });
  }
}
