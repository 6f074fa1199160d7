import { existsSync, symlinkSync } from 'node:fs';
import { createConnection } from 'node:net';

import { Client } from 'basic-ftp';

import { uapi } from '@/services/panel/call';
import { deleteMailbox } from '@/services/panel/mailboxes';
import { availableFtpServers } from '@dev/ftp';
import { nodeNetwork } from '@dev/nodeNetwork';
import { loadModules } from '@dev/sandbox';
import { mailboxes } from '@dev/sandbox/calls/mailboxes';
import { realPath, writeTree } from '@dev/sandbox/disk';
import { logins } from '@dev/sandbox/logins';
import { undocumentedRequests } from '@test/support/evidence';
import { testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

test.each(['uapi', 'api2', 'pages'] as const)('no two modules declare the same %s', (part) => {
  const names = loadModules().flatMap((module) => Object.keys(module[part] ?? {}));
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

testWithEvidence('the parameter check finds what is missing, unknown or out of range', () => {
  const params = { email: 'a', colour: 'red', send_welcome_email: 'true' };
  expect(
    undocumentedRequests([{ username: 'u', api: 'uapi', name: 'Email::add_pop', params }]),
  ).toEqual([
    'Email::add_pop needs password',
    'Email::add_pop does not take colour=red',
    'Email::add_pop does not take send_welcome_email=true',
  ]);
});

describe('the panel', () => {
  const { sandbox, connect } = withSandbox({ ftp: false });

  test.each([
    [uapi('Email::dance'), 'could not find the function'],
    [uapi('Email::delete_pop'), 'Provide the ‘email’ argument'],
    [uapi('Email::delete_pop', { email: 'info', colour: 'red' }), '“colour” argument is not known'],
  ])('refuses a call that it does not know (%#)', async (call, words) => {
    await expect(connect().panel.write(call)).rejects.toThrow(words);
    // Wrong on purpose, so it is kept from the parameter check.
    sandbox.requests.pop();
  });

  test('a reset restores everything, and a held call does no work after it', async () => {
    const { bakery } = sandbox.accounts;
    const { arrived } = sandbox.hold('Email::delete_pop');
    const deleting = deleteMailbox(connect().panel, 'info@example.com').catch(({ kind }) => kind);
    await arrived;
    writeTree(bakery, { 'locked/extra.txt': 'extra', 'locked/': { mode: 0o100 } });
    mailboxes(bakery).pop();
    bakery.diskLimitMB = 1;

    await sandbox.reset();
    expect(await deleting).toBe('outcomeUnknown');
    expect(mailboxes(bakery)).toHaveLength(14);
    expect(bakery.diskLimitMB).toBe(10240);
    expect(existsSync(`${bakery.folder}/locked`)).toBe(false);
  });

  test.each(['../photos', '/home/bakery2', 'out/public_html', 'out/new'])(
    '%s is outside the home',
    (path) => {
      const { bakery, photos } = sandbox.accounts;
      symlinkSync(photos.folder, `${bakery.folder}/out`);
      expect(() => realPath(bakery, path)).toThrow('do not have permission');
    },
  );

  test('its login form leads to the page that was asked for', async () => {
    const { fetch } = nodeNetwork({ ca: sandbox.ca });
    const origin = `https://${sandbox.host}:${sandbox.trustedPort}`;
    const { headers } = await fetch(`${origin}/login/`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/x-www-form-urlencoded',
        Origin: 'http://localhost:8081',
      },
      body: `user=bakery&pass=${logins.bakery.password}&goto_uri=/`,
      redirect: 'manual',
    });
    expect(headers.get('access-control-allow-origin')).toBe('http://localhost:8081');
    const page = origin + headers.get('location');
    const Cookie = headers.get('set-cookie')!.split(';')[0]!;
    expect(await (await fetch(page, { headers: { Cookie } })).text()).toContain(
      'Signed in as bakery',
    );
    expect((await fetch(page)).status).toBe(401);
  });
});

for (const ftp of availableFtpServers()) {
  describe(ftp, () => {
    const { sandbox } = withSandbox({ ftp });

    async function upload(user: string, password: string) {
      const client = new Client();
      try {
        await client.access({ host: sandbox.host, port: sandbox.ftpPort!, user, password });
        // By hand, since `uploadFrom` can hang when a refusal resets the data connection.
        const dataPort = Number((await client.send('EPSV')).message.split('|')[3]);
        createConnection(dataPort, sandbox.host)
          .on('error', () => {})
          .end('new');
        return await client.ftp.handle('STOR new.txt', (reply, task) => {
          if (!('code' in reply)) task.reject(reply);
          else if (reply.code >= 200) task.resolve(reply.code);
        });
      } finally {
        client.close();
      }
    }

    test('follows the account’s password, and goes back on a reset', async () => {
      await sandbox.accounts.bakery.setPassword('Another-password-1');
      expect(await upload('bakery', 'Another-password-1')).toBe(226);
      await sandbox.reset();
      expect(await upload('bakery', logins.bakery.password)).toBe(226);
    });

    test('refuses an upload to the account that is over quota', async () => {
      expect(await upload('photos', logins.photos.password)).toBe(552);
    });
  });
}
