import { randomBytes } from 'node:crypto';

import { MAX_TEXT_BYTES } from '@/domain/file';
import { createFile, createFolder, move, setPermissions } from '@/services/files/changes';
import { deleteFiles, emptyFolder } from '@/services/files/deletion';
import { download, lastLines } from '@/services/files/download';
import type { FileStore } from '@/services/files/fileStore';
import { followLink } from '@/services/files/links';
import { scanTree } from '@/services/files/scan';
import { openText, saveText, undoSave } from '@/services/files/text';
import { sourceOf, upload } from '@/services/files/upload';
import { emptyFolder as wipe, type Tree, writeTree } from '@dev/sandbox/disk';
import { memoryFileStore } from '@test/fakes/memoryFileStore';
import { contentOf, expectFailure, inPieces, namesIn, textOf } from '@test/support/files';
import { describeWith, type FtpHost, onEachFtpServer, withFtpHost } from '@test/support/ftpHost';
import { withSandbox } from '@test/support/sandbox';

const AWKWARD_NAMES = [
  ' lead',
  '-la',
  '.hidden',
  '226 done',
  '213 End.',
  'a -> b',
  '[a]',
  'g*',
  'glob',
]
  .concat(['two  spaces', 'q"uote', 'semi;colon', '~tilde', '100%s', 'a+b&c', 'a,b', 'café', '😀'])
  .sort();

function contract(storeWith: (tree: Tree) => FileStore | Promise<FileStore>) {
  const entry = async (store: FileStore, path: string) => (await store.stat(path))!;

  test('lists and describes entries, dotfiles included', async () => {
    const store = await storeWith({ 'a/.htaccess': { content: 'deny', mode: 0o640 }, 'a/b/': {} });
    const expected = [
      { path: '/a/.htaccess', name: '.htaccess', isDir: false, size: 4, mode: '0640' },
      { path: '/a/b', name: 'b', isDir: true, size: 0, mode: '0755' },
    ];
    const { files, incomplete } = await store.list('/a');
    expect(files.sort((a, b) => b.size - a.size)).toMatchObject(expected);
    expect(incomplete).toBe(false);
    expect(Math.abs(Date.now() - +files[0].modifiedAt)).toBeLessThan(180_000);
    expect(await Promise.all(expected.map(({ path }) => store.stat(path)))).toMatchObject(expected);
    expect((await store.list('/a/b')).files).toEqual([]);
  });

  test('tells what is missing, and stays inside the home', async () => {
    const store = await storeWith({ file: 'x' });
    for (const path of ['/no', '/no/deeper', '/file/x']) expect(await store.stat(path)).toBeNull();
    await expectFailure(store.list('/no'), 'notFound');
    await expectFailure(store.list('/file'), 'notAFolder');
    await expectFailure(contentOf(store, '/no'), 'notFound');
    await expectFailure(createFile(store, '/no/new'), 'notFound');
    await expectFailure(store.list('/..'), 'outsideHome');
    expect(await namesIn(store, '/')).toEqual(['file']);
  });

  test('carries every byte up and down, with progress', async () => {
    const store = await storeWith({});
    const [bytes, onProgress] = [randomBytes(300_000), jest.fn()];
    const file = await upload(store, '/photo.jpg', inPieces(bytes), { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(bytes.length, bytes.length);
    const chunks: Uint8Array[] = [];
    await download(store, file, { write: async (chunk) => void chunks.push(chunk) });
    expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
    expect(await contentOf(store, file.path, 299_990)).toEqual(bytes.subarray(-10));
    await createFile(store, '/empty');
    expect(await textOf(store, '/empty')).toBe('');
    expect(await namesIn(store, '/')).toEqual(['empty', 'photo.jpg']);
  });

  test('shows and acts on awkward names exactly', async () => {
    const store = await storeWith(Object.fromEntries(AWKWARD_NAMES.map((n) => [`${n}/${n}`, n])));
    expect(await namesIn(store, '/')).toEqual(AWKWARD_NAMES);
    for (const name of AWKWARD_NAMES) {
      const path = `/${name}/${name}`;
      expect(await textOf(store, path)).toBe(name);
      await move(store, path, `${path}2`);
      expect(await namesIn(store, `/${name}`)).toEqual([`${name}2`]);
      expect(await store.remove([{ path: `${path}2`, isDir: false }])).toEqual([null]);
    }
    expect((await deleteFiles(store, (await store.list('/')).files)).failed).toEqual([]);
    expect(await namesIn(store, '/')).toEqual([]);
  });

  test('overwrites only when told to, and never a folder', async () => {
    const store = await storeWith({ a: 'A', b: 'B', 'dir/c': 'C' });
    await expectFailure(upload(store, '/a', sourceOf(Buffer.from('new'))), 'alreadyExists');
    await expectFailure(createFile(store, '/a'), 'alreadyExists');
    await expectFailure(createFolder(store, '/dir'), 'alreadyExists');
    await expectFailure(move(store, '/b', '/a'), 'alreadyExists');
    await expectFailure(move(store, '/b', '/dir', { overwrite: true }), 'cannotReplace');
    await expectFailure(createFile(store, '/dir', { overwrite: true }), 'cannotReplace');
    await expectFailure(move(store, '/dir', '/dir/in'), 'intoItself');
    expect(await textOf(store, '/a')).toBe('A');
    await move(store, '/b', '/dir/c', { overwrite: true });
    await createFolder(store, '/new');
    await move(store, '/dir', '/new/dir');
    expect(await namesIn(store, '/new/dir')).toEqual(['c']);
    expect(await textOf(store, '/new/dir/c')).toBe('B');
  });

  test('sets permissions, keeps setgid, and reads the mode back', async () => {
    const store = await storeWith({ page: { mode: 0o600 }, 'shared/': { mode: 0o2775 } });
    expect((await setPermissions(store, '/page', '644')).mode).toBe('0644');
    expect((await setPermissions(store, '/shared', '0750')).mode).toBe('2750');
    await expectFailure(setPermissions(store, '/page', '648'), 'modeInvalid');
  });

  test('a save keeps the mark, the line ends and the mode, and can be undone', async () => {
    const content = '\ufeff<meta charset="latin1">\r\nb\n';
    const store = await storeWith({ 'a.html': { content, mode: 0o600 } });
    const opened = await openText(store, '/a.html');
    expect(opened.text).toBe(content.slice(1));
    const saved = await saveText(store, opened, `${opened.text}é`);
    expect(await textOf(store, '/a.html')).toBe(`${content}é`);
    expect((await store.list('/')).files).toMatchObject([{ name: 'a.html', mode: '0600' }]);
    expect((await undoSave(store, saved)).text).toBe(opened.text);
    expect(await textOf(store, '/a.html')).toBe(content);
  });

  test('a save notices a change of the same size, and a deletion', async () => {
    const store = await storeWith({ a: 'one' });
    const opened = await openText(store, '/a');
    await saveText(store, opened, 'two');
    await expectFailure(saveText(store, opened, 'mine'), 'changedMeanwhile');
    expect([await textOf(store, '/a'), await namesIn(store, '/')]).toEqual(['two', ['a']]);
    const forced = await saveText(store, opened, 'mine', { overwrite: true });
    expect(forced.previous?.toString()).toBe('two');
    await store.remove([forced.file]);
    await expectFailure(saveText(store, forced, 'again'), 'changedMeanwhile');
  });

  test('opens only text of up to 1 MB, and saves only UTF-8', async () => {
    const store = await storeWith({
      large: 'x'.repeat(MAX_TEXT_BYTES + 1),
      binary: `${'x'.repeat(8191)}\0`,
      latin: { content: Buffer.from('caf\xe9', 'latin1') },
    });
    await expectFailure(openText(store, '/large'), 'fileTooLarge');
    await expectFailure(openText(store, '/binary'), 'binaryFile');
    const latin = await openText(store, '/latin');
    expect(latin).toMatchObject({ text: 'café', isUtf8: false });
    await expectFailure(saveText(store, latin, 'x'), 'notUtf8');
  });

  test('reads the last lines of a long log', async () => {
    const log = Array.from({ length: 50_000 }, (_, line) => `line ${line}\r\n`).join('');
    expect(await lastLines(await storeWith({ error_log: log }), '/error_log', 2)).toMatchObject({
      lines: ['line 49998', 'line 49999'],
      hasEarlier: true,
    });
  });

  test('a cancelled upload leaves the original, and nothing else', async () => {
    const store = await storeWith({ a: 'old' });
    const stop = new AbortController();
    const onProgress = (done: number) => done > 100_000 && stop.abort();
    const options = { overwrite: true, signal: stop.signal, onProgress };
    await expectFailure(upload(store, '/a', inPieces(randomBytes(900_000)), options), 'cancelled');
    expect([await textOf(store, '/a'), await namesIn(store, '/')]).toEqual(['old', ['a']]);
  });

  test('a bulk delete says what it freed, and which items stayed and why', async () => {
    const store = await storeWith({ a: '12345', gone: 'x', 'full/.keep': 'x', 'empty/': {} });
    const chosen = await Promise.all(
      ['/a', '/gone', '/full', '/empty'].map((p) => entry(store, p)),
    );
    await store.remove([chosen[1]]);
    expect(await deleteFiles(store, chosen)).toMatchObject({
      deleted: 2,
      freedBytes: 5,
      stoppedBy: null,
      failed: [
        { file: { name: 'gone' }, failure: { kind: 'notFound' } },
        { file: { name: 'full' }, failure: { message: 'Folder is not empty' } },
      ],
    });
    // It was a file when it was listed.
    expect(await store.remove([{ path: '/full', isDir: false }])).not.toEqual([null]);
    expect(await namesIn(store, '/full')).toEqual(['.keep']);
  });

  const linked = {
    'site/index.html': 'precious',
    'cache/a/b/big': 'x'.repeat(1000),
    'cache/many/1': 'x',
    'cache/many/.2': 'xx',
    'cache/a/to-site': { linkTo: '../../site' },
    'cache/to-site': { linkTo: '../site' },
    'cache/to-file': { linkTo: '../site/index.html' },
    'cache/loop': { linkTo: '.' },
    www: { linkTo: 'site' },
  };

  test('a scan totals and ranks a tree without following links', async () => {
    const scan = await scanTree(await storeWith(linked), '/');
    expect(scan).toMatchObject({ bytes: 1011, files: 4, incomplete: false });
    expect(scan.topFolders).toMatchObject([
      { path: '/cache', bytes: 1003, files: 3 },
      { path: '/site', bytes: 8, files: 1 },
    ]);
    expect(scan.largestFiles.map(({ size }) => size)).toEqual([1000, 8, 2, 1]);
    expect(scan.largestFolders.map(({ name }) => name)).toEqual(['b', 'site', 'many']);
    expect(scan.mostFiles.slice(0, 2).map(({ name }) => name)).toEqual(['cache', 'many']);
  });

  test('a scan reports as it goes, and can be cancelled', async () => {
    const stop = new AbortController();
    const options = { signal: stop.signal, onProgress: jest.fn(() => stop.abort()) };
    await expectFailure(scanTree(await storeWith(linked), '/', options), 'cancelled');
    expect(options.onProgress.mock.calls).toMatchObject([[{ folders: 2 }]]);
  });

  test('emptying a folder deletes links but never what they lead to', async () => {
    const store = await storeWith(linked);
    await expectFailure(emptyFolder(store, '/www'), 'folderIsLink');
    await expectFailure(emptyFolder(store, '/cache/to-site'), 'folderIsLink');
    await expectFailure(emptyFolder(store, '/'), 'homeNotEmptied');
    const report = await emptyFolder(store, '/cache');
    expect(report).toMatchObject({ freedBytes: 1003, failed: [], stoppedBy: null });
    expect(await namesIn(store, '/cache')).toEqual([]);
    expect(await textOf(store, '/site/index.html')).toBe('precious');
  });

  test('a link opens as what it leads to, and deleting it spares that', async () => {
    const store = await storeWith(linked);
    const [www, toFile] = [await entry(store, '/www'), await entry(store, '/cache/to-file')];
    const folder = await followLink(store, www);
    expect([www.isDir, folder.isDir]).toEqual([false, true]);
    expect(await namesIn(store, folder.path)).toEqual(['index.html']);
    expect((await followLink(store, toFile)).isDir).toBe(false);
    expect((await openText(store, toFile.path)).text).toBe('precious');
    expect(await deleteFiles(store, [www, toFile])).toMatchObject({ deleted: 2, freedBytes: 0 });
    expect(await namesIn(store, '/site')).toEqual(['index.html']);
  });
}

const overFtp = (host: FtpHost) =>
  contract((tree) => {
    host.add(tree);
    return host.connect();
  });

onEachFtpServer((kind) => overFtp(withFtpHost(kind)));

describeWith('proftpd')('a login that is not confined to its home', () =>
  overFtp(withFtpHost('proftpd', { chroot: false })),
);

describe('the panel', () => {
  const { sandbox, connect } = withSandbox({ ftp: false });
  describe.each(['password', 'token'] as const)('with a %s', (authMode) =>
    contract((tree) => {
      wipe(sandbox.accounts.fresh.folder);
      writeTree(sandbox.accounts.fresh, tree);
      const address = { authMode, fileRoute: 'panel' as const };
      return connect('fresh', { address }).files.store();
    }),
  );
});

describe('the in-memory fake', () => contract(memoryFileStore));
