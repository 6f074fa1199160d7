import { writeFile } from 'node:fs/promises';

import { run } from './install';
import { ftpOwner } from './owner';
import type { Recipe } from './types';

const CPANEL_LISTING_LIMIT = 10_000;
const { uid, gid } = ftpOwner;

export const pureFtpd: Recipe = {
  async writeUsers({ users, folder }, hashes) {
    const lines = users.map(
      ({ name, home, quotaBytes = '' }) =>
        `${name}:${hashes.get(name)}:${uid}:${gid}::${home}/./:::::::${quotaBytes}:::::\n`,
    );
    await writeFile(`${folder}/passwd`, lines.join(''));
    await run('pure-pw', ['mkdb', `${folder}/users.pdb`, '-f', `${folder}/passwd`]);
  },

  async countQuotas({ users }) {
    for (const { home, quotaBytes } of users)
      if (quotaBytes) await run('pure-quotacheck', ['-u', `${uid}`, '-g', `${gid}`, '-d', home]);
  },

  async configure({ folder, port, passivePorts, pem, requireTls, listingLimit, connectionLimit }) {
    return [
      'pure-ftpd',
      `--bind=127.0.0.1,${port}`,
      `--passiveportrange=${passivePorts.join(':')}`,
      `--login=puredb:${folder}/users.pdb`,
      `--pidfile=${folder}/server.pid`,
      `--limitrecursion=${listingLimit ?? CPANEL_LISTING_LIMIT}:8`,
      '--chrooteveryone',
      '--customerproof',
      '--noanonymous',
      '--dontresolve',
      '--syslogfacility=none',
      ...(pem ? [`--tls=${requireTls ? 2 : 1}`, `--certfile=${pem}`] : []),
      ...(connectionLimit ? [`--maxclientsperip=${connectionLimit}`] : []),
    ];
  },
};
