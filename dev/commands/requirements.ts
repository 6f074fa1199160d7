import { spawnSync } from 'node:child_process';

import { installFtpServers } from '../ftp';
import { isRoot } from '../ftp/owner';
import { ensureLocalSupabase } from '../localSupabase';
import { buildPreview } from '../preview/build';
import { findChromium } from '../preview/chromium';
import { runQuietly } from './programs';

export interface Requirement {
  name: string;
  neededBy: string;
  installWith: string;
  /** Installs or starts it where that is possible. Falsy or rejecting when it cannot be had. */
  provide(): Promise<unknown>;
}

function fromApt(packages: string[], find: () => unknown) {
  const install = ['install', '-y', '--no-install-recommends', ...packages];
  return {
    installWith: `sudo apt-get ${install.join(' ')}`,
    async provide() {
      if (find() || !isRoot) return find();
      console.log(`Installing ${packages.join(', ')}…`);
      // One unreachable source fails the update, yet leaves the lists of the others.
      await runQuietly('apt-get', ['update']).catch(() => {});
      await runQuietly('apt-get', install, { env: { DEBIAN_FRONTEND: 'noninteractive' } });
      return find();
    },
  };
}

export const requirements = {
  chromium: {
    name: 'Chromium',
    neededBy: 'the browser tests',
    ...fromApt(['chromium', 'fonts-liberation'], findChromium),
  },
  jdk: {
    name: 'A JDK',
    neededBy: "the tests of the socket patch's Java class",
    ...fromApt(['default-jdk-headless'], () => spawnSync('javac', ['-version']).status === 0),
  },
  ftp: {
    name: 'An FTP server',
    neededBy: 'the tests over FTP',
    installWith: 'npm test, on Debian or Ubuntu with a network',
    provide: () => installFtpServers().then(() => true),
  },
  supabase: {
    name: 'The local Supabase',
    neededBy: "the feedback function's tests",
    installWith: 'brew install supabase/tap/supabase (it needs Docker)',
    provide: ensureLocalSupabase,
  },
} satisfies Record<string, Requirement>;

export const absenceOf = ({ name, neededBy, installWith }: Requirement) =>
  `${name} is missing, so ${neededBy} did not run. Get it with: ${installWith}`;

export const meet = ({ provide }: Requirement): Promise<boolean> =>
  provide().then(Boolean, (error: Error) => {
    console.warn(error.message);
    return false;
  });

/** All that is needed to drive the app in a browser. */
export async function prepareBrowser() {
  if (!(await meet(requirements.chromium))) throw new Error(absenceOf(requirements.chromium));
  await meet(requirements.ftp);
  await buildPreview(await ensureLocalSupabase());
}
