import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { verifyLogin } from '@/services/panel/account';
import { uapi } from '@/services/panel/call';
import type { PanelClient } from '@/services/panel/client';
import { changeMailboxPassword, deleteMailbox, listMailboxes } from '@/services/panel/mailboxes';
import { writeTree } from '@dev/sandbox/disk';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });

async function download(
  panel: PanelClient,
  path = 'public_html/hero.png',
  chunks: Uint8Array[] = [],
) {
  await panel.download(`/home/bakery/${path}`, { write: async (chunk) => void chunks.push(chunk) });
  return Buffer.concat(chunks);
}
const hero = () => readFileSync(`${sandbox.accounts.bakery.folder}/public_html/hero.png`);
const cookieLogins = () => sandbox.signInAttempts.filter(({ method }) => method === 'login');

describe.each(['panelPort', 'trustedPort'] as const)('on the %s', (port) => {
  const open = () => connect('bakery', { address: { panelPort: sandbox[port] } }).panel;

  test('a write whose reply is lost on a kept connection is sent once', async () => {
    const panel = open();
    await verifyLogin(panel);
    sandbox.loseReply('Email::delete_pop');

    await expect(deleteMailbox(panel, 'info@example.com')).rejects.toMatchObject({
      kind: 'outcomeUnknown',
      message: expect.stringContaining('may still finish'),
    });
    expect(await listMailboxes(panel)).toHaveLength(13);
    expect(sent('Email::delete_pop')).toEqual([{ email: 'info', domain: 'example.com' }]);
  });

  test('downloads share one login, and log in again when its cookie dies', async () => {
    const panel = open();
    writeTree(sandbox.accounts.bakery, { 'a+b & 100% é#?.txt': 'odd name' });
    const files = await Promise.all([download(panel), download(panel, 'a+b & 100% é#?.txt')]);
    expect(files).toEqual([hero(), Buffer.from('odd name')]);
    await expect(download(panel, 'gone.txt')).rejects.toThrow('gone.txt is no longer there');
    expect(cookieLogins()).toHaveLength(1);

    sandbox.endSessions();
    expect(await download(panel)).toEqual(hero());
    expect(cookieLogins()).toHaveLength(2);
  });
});

test('a write that is cut short by closing may still finish', async () => {
  const connection = connect();
  const { arrived } = sandbox.hold('Email::delete_pop');
  void arrived.then(connection.close);
  await expect(deleteMailbox(connection.panel, 'info@example.com')).rejects.toMatchObject({
    kind: 'outcomeUnknown',
  });
});

test('a two-factor page is never saved as the file', async () => {
  sandbox.demandTwoFactor('123456', { forApi: false });
  const { panel } = connect();
  const chunks: Uint8Array[] = [];
  const asked = [1, 2, 3, 4, 5].map(() => download(panel, undefined, chunks));
  expect(await Promise.allSettled(asked)).toMatchObject(
    asked.map(() => ({ reason: { kind: 'downloadRefused' } })),
  );
  expect(chunks).toEqual([]);
  expect(cookieLogins()).toHaveLength(1);
  await verifyLogin(panel);

  expect(await download(connect('bakery', { twoFactorCode: '123456' }).panel)).toEqual(hero());
});

test('a download on a dead two-factor cookie asks for a new code', async () => {
  sandbox.demandTwoFactor('123456');
  const { panel } = connect('bakery', { twoFactorCode: '123456' });
  await download(panel);
  sandbox.endSessions();
  await expect(download(panel)).rejects.toMatchObject({ kind: 'signInRefused' });
  expect(cookieLogins()).toHaveLength(1);
});

test('neither a token nor a closed connection downloads', async () => {
  await expect(download(connect('club').panel)).rejects.toMatchObject({ kind: 'needsPassword' });
  const connection = connect();
  await download(connection.panel);
  connection.close();
  await expect(download(connection.panel)).rejects.toMatchObject({ kind: 'cancelled' });
});

test('all of a refusal is shown, as plain text and without the secrets in it', async () => {
  sandbox.refuse(
    'Email::passwd_pop',
    `<b>Login</b> bakery:${sandbox.accounts.bakery.password} may not do this.`,
    'Neither New<b>&pass 1 nor New&lt;b&gt;&amp;pass 1 nor New%3Cb%3E%26pass+1',
  );
  await expect(
    changeMailboxPassword(connect().panel, 'info@example.com', 'New<b>&pass 1'),
  ).rejects.toMatchObject({
    kind: 'refused',
    message: 'Login bakery:•••••• may not do this.\nNeither •••••• nor •••••• nor ••••••',
  });
});

function upload(panel: PanelClient, signal?: AbortSignal) {
  const pieces = [Buffer.from('bread')];
  const file = { name: 'new.txt', source: { size: 5, read: async () => pieces.pop() ?? null } };
  return panel.upload(uapi('Fileman::upload_files', { dir: 'tmp' }), file, z.unknown(), { signal });
}

test('a slow upload holds up nothing, not even a password change', async () => {
  const { panel, changePassword } = connect();
  const { arrived, release } = sandbox.hold('Fileman::upload_files');
  const uploading = upload(panel);
  await arrived;
  await changePassword(sandbox.accounts.bakery.password, 'Another-password-1');
  release();
  await uploading;
  expect(readFileSync(`${sandbox.accounts.bakery.folder}/tmp/new.txt`, 'utf8')).toBe('bread');
});

test('an upload can be cancelled', async () => {
  const stop = new AbortController();
  void sandbox.hold('Fileman::upload_files').arrived.then(() => stop.abort());
  await expect(upload(connect().panel, stop.signal)).rejects.toMatchObject({ kind: 'cancelled' });
});

test('uploads with a wrong password cost one attempt', async () => {
  const { panel } = connect('bakery', { secrets: { secret: 'wrong' } });
  await Promise.allSettled([upload(panel), upload(panel), download(panel)]);
  expect(sandbox.signInAttempts).toHaveLength(1);
});
