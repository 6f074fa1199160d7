import { join } from 'node:path';

import { setPermissions } from '@/services/files/changes';
import { deleteFiles } from '@/services/files/deletion';
import { openText, saveText } from '@/services/files/text';
import { verifyLogin } from '@/services/panel/account';
import { memoryTrust } from '@dev/memoryTrust';
import { type Tree, writeTree } from '@dev/sandbox/disk';
import { contentOf, expectFailure, namesIn, onDisk } from '@test/support/files';
import { describeWith } from '@test/support/ftpHost';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox();

describeWith('proftpd')('choosing a route', () => {
  async function open(overrides = {}) {
    const [onFileRoute, onStopped] = [jest.fn(), jest.fn()];
    const { files } = connect('fresh', { onFileRoute, onStopped, ...overrides });
    expect(await namesIn(await files.store(), '/')).toContain('public_html');
    expect(onStopped).not.toHaveBeenCalled();
    return { files, remembered: () => onFileRoute.mock.calls.flat() };
  }

  test('FTP comes first and needs no panel call, and the owner can switch', async () => {
    const { files, remembered } = await open();
    await files.checkFtp();
    expect([files.route(), sandbox.requests]).toEqual(['ftp', []]);
    await files.switchRoute('panel');
    expect([files.route(), remembered()]).toEqual(['panel', ['ftp', 'panel']]);
  });

  test('with FTP off the panel takes over, and a failed switch changes nothing', async () => {
    const { files, remembered } = await open({ address: { ftpHost: '127.0.0.9' } });
    await expectFailure(files.switchRoute('ftp'), 'portClosed');
    expect([files.route(), remembered()]).toEqual(['panel', ['panel']]);
  });

  test('when FTP refuses a password that the panel took, the next sign-in leaves FTP alone', async () => {
    const [onFileRoute, onStopped] = [jest.fn(), jest.fn()];
    const address = { authMode: 'password', fileRoute: 'ftp' } as const;
    const { panel, files } = connect('club', { address, onFileRoute, onStopped });
    await verifyLogin(panel);
    await expectFailure(files.checkFtp(), 'signInRefused');
    expect(onStopped).toHaveBeenCalledTimes(1);
    expect(onFileRoute.mock.calls).toEqual([['panel']]);
  });

  test.each([
    [null, 'ftpNoPassword'],
    ['wrong', 'ftpPasswordRefused'],
  ] as const)('a token whose FTP password is %s uses the panel', async (ftpPassword, kind) => {
    const address = { authMode: 'token', fileRoute: 'ftp' };
    const { files, remembered } = await open({ address, secrets: { ftpPassword } });
    await expectFailure(files.checkFtp(), kind);
    expect([files.route(), remembered()]).toEqual(['panel', []]);
  });

  test('a question about the FTP certificate is put to the owner, not bypassed', async () => {
    const { host, panelPort: port, fingerprint } = sandbox;
    const { files } = connect('fresh', { trust: memoryTrust([{ host, port, fingerprint }]) });
    await expectFailure(files.store(), 'certificateUntrusted');
    expect([files.route(), sandbox.requests]).toEqual([null, []]);
  });
});

describe('the panel route', () => {
  async function open(tree: Tree, authMode: 'password' | 'token' = 'password') {
    const folder = join(sandbox.accounts.fresh.folder, 't');
    writeTree({ folder }, tree);
    const { files } = connect('fresh', { address: { authMode, fileRoute: 'panel' } });
    return { store: await files.store(), tools: files.tools, disk: () => onDisk(folder) };
  }

  test('a comma never reaches a call that would split at it', async () => {
    const { store, tools } = await open({ 'a,public_html': 'x' });
    const { files } = await store.list('/t');
    await expectFailure(setPermissions(store, files[0].path, '600'), 'nameUnsafe');
    await expectFailure(tools.compress([files[0].path], '/a.zip'), 'nameUnsafe');
    const upgrade = sandbox.removeCall('Fileman::delete_file');
    expect(await store.remove(files)).toMatchObject([{ kind: 'nameUnsafe' }]);
    upgrade();
    expect(await store.remove(files)).toEqual([null]);
    expect(sent('Fileman::fileop')).toEqual([]);
  });

  test('over quota a save keeps the original, and one call deletes many files', async () => {
    const { store, disk } = await open({ page: 'old', a: { megabytes: 2 }, b: { megabytes: 1 } });
    sandbox.accounts.fresh.diskLimitMB = 2;
    const opened = await openText(store, '/t/page');
    await expect(saveText(store, opened, 'new')).rejects.toThrow('out of space, so page');
    expect([disk().page, Object.keys(disk())]).toEqual(['old', ['a', 'b', 'page']]);
    const large = (await store.list('/t')).files.filter(({ size }) => size > 3);
    sandbox.requests.length = 0;
    await deleteFiles(store, large);
    expect(sent('Fileman::fileop')).toHaveLength(1);
    await saveText(store, opened, 'new');
    expect(disk()).toEqual({ page: 'new' });
  });

  test('a save gets through when both renames of a swap lose their replies', async () => {
    const { store, disk } = await open({ page: 'old' });
    const opened = await openText(store, '/t/page');
    const held = sandbox.hold('Fileman::fileop');
    const saving = saveText(store, opened, 'new');
    await held.arrived;
    const looking = sandbox.hold('Fileman::get_file_information');
    held.release();
    await looking.arrived;
    sandbox.loseReply('Fileman::fileop');
    looking.release();
    await saving;
    expect(disk()).toEqual({ page: 'new' });
  });

  test('a link, whose target the panel does not tell, is never replaced by a file', async () => {
    const { store, disk } = await open({ real: 'old', link: { linkTo: 'real' } });
    await expectFailure(saveText(store, await openText(store, '/t/link'), 'new'), 'linkUnresolved');
    expect(disk()).toEqual({ real: 'old' });
  });

  test('a token reads a binary file that swells to six times its size in the reply', async () => {
    const { store } = await open({ zeros: { megabytes: 6 } }, 'token');
    expect((await contentOf(store, '/t/zeros')).equals(Buffer.alloc(6 * 1024 ** 2))).toBe(true);
  });

  test('a token is told what it needs for a large file', async () => {
    const { store } = await open({ large: { megabytes: 21 } }, 'token');
    await expectFailure(contentOf(store, '/t/large'), 'tokenDownloadLimit');
    expect(sent('Fileman::get_file_content')).toEqual([]);
  });

  test.each(['zip', 'tar.gz'])(
    'copies, packs and unpacks a %s, never overwriting',
    async (type) => {
      const { store, tools, disk } = await open({ 'd/a': 'A', b: 'B' });
      const archive = `/t/all.${type}`;
      await tools.copy('/t/d', '/t/copy');
      await tools.compress(['/t/d', '/t/b'], archive);
      await tools.extract(archive, '/t/out');
      await expectFailure(tools.copy('/t/d/a', '/t/b'), 'alreadyExists');
      await expectFailure(tools.copy('/t/d', '/t/d/in'), 'intoItself');
      await expectFailure(tools.compress(['/t/b'], archive), 'alreadyExists');
      await expectFailure(tools.extract(archive, '/t/d'), 'alreadyExists');
      await expectFailure(tools.extract('/t/missing.zip', '/t/none'), 'refused');
      expect(disk()).toMatchObject({ b: 'B', 'copy/a': 'A', 'out/d/a': 'A', 'out/b': 'B' });
      expect(await store.stat('/t/none')).toBeNull();
    },
  );
});
