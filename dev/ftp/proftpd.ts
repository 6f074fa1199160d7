import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { packageRoot, run } from './install';
import { ftpOwner, isRoot } from './owner';
import type { FtpUser, Instance, Recipe } from './types';

const { uid, gid } = ftpOwner;

function tlsSettings({ certificate, pem, requireTls }: Instance): string {
  if (!certificate) return '';
  const keyType = createPrivateKey(certificate.key).asymmetricKeyType === 'ec' ? 'EC' : 'RSA';
  return `
    LoadModule mod_tls.c
    TLSEngine on
    TLSProtocol TLSv1.2 TLSv1.3
    TLSOptions NoSessionReuseRequired
    TLSRequired ${requireTls ? 'on' : 'off'}
    TLS${keyType}CertificateFile "${pem}"
    TLS${keyType}CertificateKeyFile "${pem}"`;
}

/**
 * Without a chroot, a login could otherwise delete the developer's own files. The limit goes by
 * path, so a home must hold no link that leads out of it. FTP itself cannot make links.
 */
function denyOutsideHomes(users: FtpUser[]): string {
  const limit = (folder: string, rule: string) => `
    <Directory "${folder}">
      <Limit ALL SITE_CHMOD SITE_CHGRP>
        ${rule}
        DenyAll
      </Limit>
    </Directory>`;
  return limit('/', '') + users.map(({ name, home }) => limit(home, `AllowUser ${name}`)).join('');
}

async function bytesIn(folder: string): Promise<number> {
  return parseInt(await run('du', ['--summarize', '--bytes', folder]), 10);
}

export const proftpd: Recipe = {
  async writeUsers({ users, folder }, hashes) {
    const lines = users.map(
      ({ name, home }) => `${name}:${hashes.get(name)}:${uid}:${gid}::${home}:/bin/sh\n`,
    );
    await writeFile(`${folder}/passwd`, lines.join(''), { mode: 0o600 });
  },

  async countQuotas({ users, folder }) {
    for (const type of ['limit', 'tally']) {
      const table = [`--type=${type}`, `--table-path=${folder}/${type}.tab`];
      const isNew = !existsSync(`${folder}/${type}.tab`);
      if (isNew) await run('ftpquota', ['--create-table', ...table]);
      else if (type === 'limit') continue;
      for (const { name, home, quotaBytes } of users) {
        if (!quotaBytes) continue;
        const bytes = type === 'limit' ? quotaBytes : await bytesIn(home);
        const record = [`--name=${name}`, '--quota-type=user', `--bytes-upload=${bytes}`];
        await run('ftpquota', [isNew ? '--add-record' : '--update-record', ...table, ...record]);
      }
    }
  },

  async configure(instance) {
    const { folder, port, passivePorts, users, connectionLimit, timeZone } = instance;
    const confined = isRoot && instance.chroot !== false;
    const settings = `
      ModulePath "${packageRoot}/usr/lib/proftpd"
      LoadModule mod_quotatab.c
      LoadModule mod_quotatab_file.c
      DefaultAddress 127.0.0.1
      SocketBindTight on
      UseIPv6 off
      UseReverseDNS off
      Port ${port}
      PassivePorts ${passivePorts.join(' ')}
      User ${await run('id', ['-nu', `${uid}`])}
      Group ${await run('id', ['-ng', `${uid}`])}
      PidFile "${folder}/server.pid"
      ScoreboardFile ${connectionLimit ? `"${folder}/scoreboard"` : 'off'}
      DelayTable none
      ControlsEngine off
      WtmpLog off
      TransferLog none
      AuthOrder mod_auth_file.c
      AuthUserFile "${folder}/passwd"
      RequireValidShell off
      AllowOverwrite on
      Umask 022
      TimesGMT ${timeZone ? 'off' : 'on'}
      QuotaEngine on
      QuotaLimitTable "file:${folder}/limit.tab"
      QuotaTallyTable "file:${folder}/tally.tab"
      ${connectionLimit ? `MaxClientsPerHost ${connectionLimit}` : ''}
      ${tlsSettings(instance)}
      ${confined ? 'DefaultRoot ~' : denyOutsideHomes(users)}\n`;
    await writeFile(`${folder}/proftpd.conf`, settings);
    return ['proftpd', '--nodaemon', '--config', `${folder}/proftpd.conf`];
  },
};
