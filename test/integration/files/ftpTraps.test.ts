import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { Client } from 'basic-ftp';

import { createFolder, move, setPermissions } from '@/services/files/changes';
import { deleteFiles, emptyFolder } from '@/services/files/deletion';
import { outcomeOf } from '@/services/files/fileStore';
import { scanTree } from '@/services/files/scan';
import { openText, saveText } from '@/services/files/text';
import { upload } from '@/services/files/upload';
import { handToFtpUser } from '@dev/ftp';
import { expectFailure, inPieces, onDisk } from '@test/support/files';
import { describeWith, FTP_PASSWORD, onEachFtpServer, withFtpHost } from '@test/support/ftpHost';
import { tapSockets } from '@test/support/tappedSockets';

const numbered = (prefix: string, count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`${prefix}${at}`, 'x']));

onEachFtpServer((kind) => {
  describe('over quota', () => {
    const host = withFtpHost(kind, { quotaBytes: 1024 * 1024 });

    test('a save names the cause and keeps the original, and works after a delete', async () => {
      host.add({ 'index.php': 'old', 'backup.zip': { megabytes: 3 } });
      await host.server.recountQuotas();
      const store = host.connect();
      const opened = await openText(store, '/index.php');
      await expect(saveText(store, opened, 'new')).rejects.toThrow('out of space, so index.php');
      await expectFailure(upload(store, '/b', inPieces(Buffer.alloc(5e6))), 'accountFull');
      expect(Object.keys(onDisk(host.folder))).toEqual(['backup.zip', 'index.php']);
      expect(onDisk(host.folder)['index.php']).toBe('old');
      const report = await deleteFiles(store, [(await store.stat('/backup.zip'))!]);
      expect(report.freedBytes).toBe(3 * 1024 * 1024);
      await saveText(store, opened, 'new');
      const tooMuch = upload(store, '/index.php', inPieces(Buffer.alloc(5e6)), { overwrite: true });
      await expectFailure(tooMuch, 'accountFull');
      expect(onDisk(host.folder)).toEqual({ 'index.php': 'new' });
    });
  });

  describe('in a zone with daylight saving', () => {
    const host = withFtpHost(kind, { timeZone: 'ACST-9:30ACDT,M10.1.0,M4.1.0/3' });

    test('times are right on both sides of a change of clocks', async () => {
      const ages = [400, ...Array.from({ length: 175 }, (_, days) => days + 0.01)];
      // Near midnight UTC, away from the one local hour a year that happens twice.
      const aged = (days: number) => ({ daysOld: days + ((Date.now() / 86_400_000) % 1) });
      host.add(Object.fromEntries(ages.map((days) => [`d/${days}`, aged(days)])));
      host.add({ 'd/': { daysOld: 400 } });
      const errors = async (options = {}) =>
        (await host.connect().list('/d', options)).files
          .filter(({ path, modifiedAt }) => {
            const { mtimeMs } = fs.statSync(join(host.folder, path));
            return Math.abs(mtimeMs - +modifiedAt) >= 60_000;
          })
          .map(({ name }) => name);
      expect((await errors()).filter((name) => name !== '400')).toEqual([]);
      expect(await errors({ times: 'exact' })).toEqual([]);
    });
  });

  describe('names and links', () => {
    const host = withFtpHost(kind);

    test('a Latin-1 name keeps its bytes beside its UTF-8 twin', async () => {
      const raw = (path: string) => Buffer.from(join(host.folder, path), 'latin1');
      fs.mkdirSync(raw('d\xe9'));
      fs.writeFileSync(raw('d\xe9/caf\xe9'), 'latin');
      fs.writeFileSync(raw('d\xe9/caf\xc3\xa9'), 'utf');
      fs.writeFileSync(raw('d\xe9/\xff.txt'), 'y');
      handToFtpUser(host.folder);
      const store = host.connect();
      const [folder] = (await store.list('/')).files;
      const files = (await store.list(folder.path)).files.sort((a, b) => b.size - a.size);
      expect([folder, ...files].map(({ name }) => name)).toEqual(['dé', 'café', 'café', 'ÿ.txt']);
      await saveText(store, await openText(store, files[0].path), 'edited');
      expect(fs.readFileSync(raw('d\xe9/caf\xe9'), 'utf8')).toBe('edited');
      expect((await deleteFiles(store, [files[0], files[2]])).deleted).toBe(2);
      expect(await scanTree(store, '/')).toMatchObject({ bytes: 3, incomplete: false });
      await move(store, folder.path, '/renamed');
    });

    test('a name that the server would take for another is acted on exactly, or refused', async () => {
      const bystanders = { t_x: '1', tw: '2', tw_: '3', 'a b': '4', new_: '5', 'q x': '6' };
      host.add({ ...bystanders, 't\tx': '', 'tw ': '', 'a  b': '', 'q "x"': '', source: '' });
      const store = host.connect();
      const outcomes = [
        await outcomeOf(store.client.delete('/t\tx')),
        await outcomeOf(setPermissions(store, '/tw ', '600')),
        await outcomeOf(setPermissions(store, '/a  b', '600')),
        await outcomeOf(setPermissions(store, '/q "x"', '600')),
        await outcomeOf(saveText(store, await openText(store, '/tw '), 'edited')),
        await outcomeOf(move(store, '/source', '/new ')),
        await outcomeOf(createFolder(store, '/dir ')),
      ];
      expect(new Set(outcomes.map((failure) => failure?.kind))).toEqual(
        new Set([undefined, 'nameUnsafe']),
      );
      expect(onDisk(host.folder)).toMatchObject(bystanders);
      for (const name of Object.keys(bystanders))
        expect(await store.stat(`/${name}`)).toMatchObject({ mode: '0644' });
      expect(await store.stat('/dir_')).toBeNull();
    });

    test('a name that holds a line break cannot pose as an entry or a reply', async () => {
      const row = ' drwxr-xr-x   2 site     site        4096 Jan  6  2020 link';
      host.add({ 'site/page': 'kept', 'd/link': { linkTo: '../site' }, [`d/x\r\n${row}`]: '' });
      host.add({ 'e/x\r\n212 End\r\n250 Deleted': '', 'e/plain': '' });
      const store = host.connect();
      await emptyFolder(store, '/d');
      expect(onDisk(host.folder)['site/page']).toBe('kept');
      expect((await store.list('/e')).files.map(({ name }) => name)).toContain('plain');
    });

    test('a save through links changes the real file and keeps the links', async () => {
      host.add({
        'real/config': { content: 'old', mode: 0o600 },
        'real/sub/link': { linkTo: '../config' },
        config: 'bystander',
        shortcut: { linkTo: 'real/sub' },
        broken: { linkTo: 'nowhere' },
      });
      const store = host.connect();
      await saveText(store, await openText(store, '/shortcut/link'), 'new');
      expect(onDisk(host.folder)).toEqual({ config: 'bystander', 'real/config': 'new' });
      expect(await store.stat('/real/sub/link')).toMatchObject({ linkTarget: '/real/config' });
      await expectFailure(move(store, '/config', '/broken'), 'cannotReplace');
    });

    test('a cut upload keeps the original, and the retry clears what it left', async () => {
      host.add({ a: 'old' });
      let [written, down] = [0, false];
      const sockets = tapSockets(host.sockets, ({ text }) => {
        if (text.length > 30_000 && ++written === 3) down = true;
        if (down) sockets.cutAll();
      });
      const store = host.connect({ sockets });
      const send = () => upload(store, '/a', inPieces(Buffer.alloc(2e5, 'n')), { overwrite: true });
      await expectFailure(send(), 'connectionLost');
      expect(onDisk(host.folder).a).toBe('old');
      down = false;
      await send();
      expect(onDisk(host.folder)).toEqual({ a: 'n'.repeat(2e5) });
    });

    test('a folder that cannot be read is an error, not an empty folder', async () => {
      host.add({ 'd/locked/secret': 'x', 'd/locked/': { mode: 0o311 }, 'd/file': 'xx' });
      const store = host.connect();
      await expectFailure(store.list('/d/locked'), 'permissionDenied');
      expect(await scanTree(store, '/d')).toMatchObject({ bytes: 2, incomplete: true });
      expect(await emptyFolder(store, '/d')).toMatchObject({
        deleted: 1,
        failed: [{ file: { name: 'locked' }, failure: { kind: 'permissionDenied' } }],
      });
    });
  });
});

describeWith('pure-ftpd')('Pure-FTPd with a listing limit', () => {
  const host = withFtpHost('pure-ftpd', { listingLimit: 100 });

  test('a cut listing says so, and one that just fits does not', async () => {
    host.add({ ...numbered('fits/', 98), ...numbered('cut/', 99) });
    const store = host.connect();
    expect(await store.list('/fits')).toMatchObject({ incomplete: false, files: { length: 98 } });
    expect(await store.list('/cut')).toMatchObject({ incomplete: true });
    expect(await scanTree(store, '/')).toMatchObject({ incomplete: true });
    await expectFailure(move(store, '/fits/0', '/cut/98'), 'alreadyExists');
    const noStat = tapSockets(host.sockets, ({ text }) => text.replace('STAT -a', 'NONE'));
    expect((await host.connect({ sockets: noStat }).list('/cut')).incomplete).toBe(true);
  });

  test('emptying finishes although every listing is cut', async () => {
    host.add({ ...numbered('d/', 350), ...numbered('d/sub/', 250) });
    const report = await emptyFolder(host.connect(), '/d');
    expect(report).toEqual({ deleted: 601, freedBytes: 600, failed: [], stoppedBy: null });
    expect(fs.readdirSync(join(host.folder, 'd'))).toEqual([]);
  });

  test('a mode that the server quietly widens is reported, and does not block a save', async () => {
    host.add({ a: '', '.htaccess': { content: 'old', mode: 0o444 } });
    const store = host.connect();
    await expect(setPermissions(store, '/a', '444')).rejects.toThrow('to 644 instead of 444');
    const saved = await saveText(store, await openText(store, '/.htaccess'), 'new');
    expect(saved.file.mode).toBe('0644');
  });
});

describeWith('proftpd')('the development ProFTPD without a chroot', () => {
  const host = withFtpHost('proftpd', { chroot: false });

  test('denies everything outside the home, to any client', async () => {
    const outside = dirname(host.folder);
    host.add({ '../own/file': 'mine', '../own/empty/': {}, inside: 'x' });
    const before = onDisk(outside);
    const client = new Client();
    await client.access({ ...host.endpoint, user: 'site', password: FTP_PASSWORD });
    for (const own of [`${outside}/own`, '../own']) {
      await client.send('RNFR inside');
      const onFile = ['RNTO', 'STOR', 'RETR', 'DELE', 'RNFR', 'SITE CHMOD 600'].map(
        (verb) => `${verb} ${own}/file`,
      );
      for (const command of [...onFile, `MKD ${own}/new`, `RMD ${own}/empty`, `CWD ${own}`])
        await expect(client.send(command)).rejects.toHaveProperty('code', 550);
    }
    client.close();
    expect(onDisk(outside)).toEqual(before);
  });
});
