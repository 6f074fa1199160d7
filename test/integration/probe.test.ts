import { execFile } from 'node:child_process';

import { z } from 'zod';

import { uapi } from '@/services/panel/call';
import { inspect } from '@dev/probe/inspector';
import { probe } from '@dev/probe/probe';
import { logins } from '@dev/sandbox/logins';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect } = withSandbox({ ftp: false });

const flags = (user = 'bakery') =>
  `--host ${sandbox.host} --user ${user} --panel-port ${sandbox.panelPort} --trust ${sandbox.fingerprint}`.split(
    ' ',
  );
const run = (...words: string[]) => probe([...flags(), ...words], logins.bakery.secret);

const inTerminal = (HOSTKEEL_SECRET: string) =>
  new Promise((resolve) =>
    execFile(
      'npm',
      ['run', '-s', 'probe', '--', ...flags(), 'account'],
      { env: { ...process.env, HOSTKEEL_SECRET } },
      (error, stdout) =>
        resolve({ status: error?.code ?? 0, output: stdout && JSON.parse(stdout) }),
    ),
  );

test('prints one JSON object, and exits with 1 on a failure', async () => {
  expect(await inTerminal(logins.bakery.secret)).toEqual({
    status: 0,
    output: {
      ok: true,
      result: {
        diskUsedMB: expect.any(Number),
        diskLimitMB: 10240,
        bandwidthUsedMB: 21504,
        bandwidthLimitMB: 102400,
        ip: '192.0.2.7',
        serverName: 'web7.example.net',
        phpVersion: '8.3',
        plan: 'Starter',
        contactEmail: 'bakery-owner@example.net',
        fetchedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      },
    },
  });
  expect(await inTerminal('wrong')).toEqual({
    status: 1,
    output: { ok: false, error: 'signInRefused', message: expect.stringContaining('not accept') },
  });
});

test('lists with a token', async () => {
  expect(
    await probe([...flags('club'), '--token', 'list', 'mailboxes'], logins.club.secret),
  ).toEqual({
    ok: true,
    result: [
      { email: 'secretary@club.example', domain: 'club.example', quotaMB: 250, usedMB: 48 },
      { email: 'walks@club.example', domain: 'club.example', quotaMB: 250, usedMB: 7 },
    ],
  });
});

test.each([
  ['dance', /one of: .*account/],
  ['list teapots', /one of: .*mailboxes/],
  ['account extra', /Expected: account/],
  ['--panel-port 0 account', /--panel-port: /],
  ['--trust AB account', /--trust: .*SHA-256/],
  ['--colour account', /--colour/],
])('“%s” is explained, and sends nothing', async (line, words) => {
  expect(await run(...line.split(' '))).toEqual({
    ok: false,
    error: 'usage',
    message: expect.stringMatching(words),
  });
  expect(sandbox.signInAttempts).toEqual([]);
});

test('check finds that every read fits the sandbox, and prints no value', async () => {
  const { result } = (await run('check')) as { result: { call: string; fits: boolean }[] };

  expect(result.filter(({ fits }) => !fits)).toEqual([]);
  expect(result.find(({ call }) => call === 'Email::list_pops_with_disk')).toMatchObject({
    fields: { 'data[]._diskquota': 'null|string', 'data[].email': 'string' },
  });
  expect(result.map(({ call }) => call)).toContain('Quota::get_quota_info');
  expect(JSON.stringify(result)).not.toMatch(/bakery|example|192\.0/);
});

test('check names the field that does not fit, and cannot write', async () => {
  const { panel, report } = inspect(connect().panel);
  const schema = z.array(z.object({ domain: z.number() }));
  await expect(panel.read(uapi('Email::list_mail_domains'), schema)).rejects.toThrow();
  await expect(panel.write(uapi('Email::delete_pop', { email: 'info' }))).rejects.toThrow();

  expect(report()).toMatchObject([{ fits: false, misfits: ['data[].domain'] }]);
  expect(sandbox.requests).toHaveLength(1);
});
