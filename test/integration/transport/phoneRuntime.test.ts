import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { availableFtpServers } from '@dev/ftp';
import { memoryTrust } from '@dev/memoryTrust';
import { loadAsOnPhone } from '@test/support/phone/runtime';
import { withSandbox } from '@test/support/sandbox';

const { sandbox } = withSandbox();

const everyService = readdirSync(join(__dirname, '../../../src/services'), { recursive: true })
  .filter((file) => file.endsWith('.ts'))
  .map((file) => `import '@/services/${file}';`);

const app = loadAsOnPhone(`
  ${everyService.join('\n')}
  export { Buffer } from 'buffer';
  export { network } from '@/platform/network';
  export { openConnection } from '@/services/connection';
  export { readAccountInfo, verifyLogin } from '@/services/panel/account';
  export { listMailboxes } from '@/services/panel/mailboxes';
  export { openText, saveText } from '@/services/files/text';
`);

let connection;
afterEach(() => connection?.close());

async function connect(fileRoute) {
  const { host, panelPort, fingerprint, accounts } = sandbox;
  const { username, password } = accounts.bakery;
  const ftpPort = sandbox.ftpPort ?? 1;
  const trust = memoryTrust([{ host, port: ftpPort, fingerprint }]);
  const ftp = { ftpHost: null, ftpPort, ftpPassive: true, ftpTls: true };
  connection = app.openConnection({
    address: { host, panelPort, username, authMode: 'password', fileRoute, ...ftp },
    secrets: { secret: password, ftpPassword: null },
    network: app.network,
    trust,
    randomBytes,
  });
  const { detail } = await app.verifyLogin(connection.panel).catch((failure) => failure);
  expect(detail.question.certificate.names).toContain('localhost');
  await trust.keep({ ...detail.question, trustedBy: 'owner' });
  return connection;
}

describe('with only what Hermes and Expo provide', () => {
  test('a part of a Buffer is no Buffer, as on a phone', () => {
    expect(String(app.Buffer.from('ab').subarray(0))).toBe('97,98');
  });

  test('the account and its mailboxes are read', async () => {
    const { panel } = await connect(null);
    expect((await app.readAccountInfo(panel)).diskUsedMB).toBeGreaterThan(0);
    expect((await app.listMailboxes(panel))[0].email).toContain('@');
  });

  const routes = availableFtpServers().length > 0 ? ['panel', 'ftp'] : ['panel'];

  test.each(routes)('a file is made, listed, edited and read by %s', async (route) => {
    const store = await (await connect(route)).files.store();
    const pieces = [app.Buffer.from('año')];
    await store.put('/menú.txt', { size: 4, read: async () => pieces.pop() ?? null });
    const { files } = await store.list('/');
    const { path } = files.find(({ name }) => name === 'menú.txt');
    const opened = await app.openText(store, path);
    await app.saveText(store, opened, `${opened.text} 🙂`);
    expect((await app.openText(store, path)).text).toBe('año 🙂');
    expect(connection.files.route()).toBe(route);
  });
});
