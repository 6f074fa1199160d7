import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { availableFtpServers } from '@dev/ftp';
import { probe } from '@dev/probe/probe';
import { writeTree } from '@dev/sandbox/disk';
import { onDisk } from '@test/support/files';
import { withSandbox } from '@test/support/sandbox';

const { sandbox } = withSandbox();
const folder = fs.mkdtempSync(join(tmpdir(), 'hostkeel-probe-'));
const local = join(folder, 'file');
afterAll(() => fs.rmSync(folder, { recursive: true }));

const routes = availableFtpServers().length > 0 ? ['ftp', 'panel'] : ['panel'];

test.each(routes)('the file verbs work on the %s route', async (route) => {
  const { host, panelPort, ftpPort, fingerprint, accounts } = sandbox;
  const flags = `--host ${host} --user fresh --panel-port ${panelPort} --ftp-port ${ftpPort ?? 1}`;
  const run = (...words: string[]) =>
    probe(
      [...flags.split(' '), '--trust', fingerprint, '--route', route, ...words],
      accounts.fresh.password,
    );
  writeTree(accounts.fresh, { 't/a': { content: 'old', mode: 0o600 }, 't/sub/b': '12345' });

  expect(await run('ls', 't/sub/')).toMatchObject({ result: [{ path: '/t/sub/b', size: 5 }] });
  expect(await run('du', '/t')).toEqual({ ok: true, result: { bytes: 8, files: 2 } });
  expect(await run('get', '/t/sub/b', local)).toMatchObject({ ok: true });
  expect(await run('get', '/t/missing', local)).toMatchObject({ error: 'notFound' });
  expect(onDisk(folder)).toEqual({ file: '12345' });
  expect(await run('save', local, '/t/a')).toMatchObject({ result: { size: 5, mode: '0600' } });
  expect(await run('save', `${local}-missing`, '/t/a')).toMatchObject({ error: 'usage' });
  expect(await run('ls', '/../other')).toMatchObject({ error: 'outsideHome' });
  expect(await run('rm', '/t/sub')).toMatchObject({ message: 'Folder is not empty' });
  expect(await run('rm', '/t/a')).toMatchObject({ result: { deleted: 1, freedBytes: 5 } });
  expect(await run('rmtree', '/t')).toMatchObject({ result: { deleted: 3, freedBytes: 5 } });
  expect(fs.existsSync(join(accounts.fresh.folder, 't'))).toBe(false);
  expect(sandbox.requests.length > 0).toBe(route === 'panel');
});
