import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

import { sourceOf } from '@/services/files/upload';
import { contentOf, expectFailure, inPieces, namesIn, onDisk, textOf } from '@test/support/files';
import { onEachFtpServer, withFtpHost } from '@test/support/ftpHost';
import { networks } from '@test/support/networks';
import { freezeTimeouts, tapSockets, type Traffic } from '@test/support/tappedSockets';

afterEach(() => jest.useRealTimers());

onEachFtpServer((kind) => {
  const host = withFtpHost(kind);

  describe.each(networks)('on %s', (_, network) => {
    function connect(intercept?: (traffic: Traffic) => unknown, options = {}) {
      const sockets = tapSockets(network({ ca: host.ca }).sockets, intercept);
      const logins = () => sockets.dialled.filter(({ port }) => port === host.endpoint.port).length;
      return { store: host.connect({ sockets, ...options }), sockets, logins };
    }

    describe.each(['passive', 'active'])('%s', (mode) => {
      const passive = mode === 'passive';

      test.each([true, false])('runs every command, with TLS %s', async (tls) => {
        const { store, sockets } = connect(undefined, { passive, tls });
        await store.mkdir('/d');
        for (const size of [0, 1, 1_500_000]) {
          const bytes = randomBytes(size);
          await store.put('/d/a', inPieces(bytes, 200_000));
          expect((await contentOf(store, '/d/a')).equals(bytes)).toBe(true);
        }
        await expectFailure(contentOf(store, '/d/missing', 5), 'notFound');
        await expectFailure(contentOf(store, '/d'), 'notAFile');
        expect(await contentOf(store, '/d/a', 1_499_000)).toHaveLength(1000);
        await store.rename('/d/a', '/d/b');
        await store.chmod('/d/b', '0640');
        expect((await store.list('/d')).files).toMatchObject([{ name: 'b', mode: '0640' }]);
        await store.client.check();
        await store.client.delete('/d/b');
        await store.client.rmdir('/d');
        expect(await namesIn(store, '/')).toEqual([]);
        store.client.close();
        expect(sockets.openCount()).toBe(0);
        await expectFailure(store.list('/'), 'cancelled');
      });

      test('moves many files at once over at most four connections', async () => {
        const { store, logins } = connect(undefined, { passive });
        const names = Array.from({ length: 12 }, (_, index) => `/file-${index}`);
        await Promise.all(names.map((name) => store.put(name, sourceOf(Buffer.from(name)))));
        expect(await Promise.all(names.map((name) => textOf(store, name)))).toEqual(names);
        expect(logins()).toBe(4);
      });

      test('suggests the other mode when no data connection opens in 15 s', async () => {
        host.add({ a: 'text' });
        let blocked = true;
        const { store } = connect(
          ({ text }) =>
            blocked && text.startsWith('RETR') && (jest.advanceTimersByTime(15_000), ''),
          { passive },
        );
        await store.client.signIn();
        freezeTimeouts();
        await expect(textOf(store, '/a')).rejects.toThrow(`passive mode ${passive ? 'off' : 'on'}`);
        jest.useRealTimers();
        blocked = false;
        expect(await textOf(store, '/a')).toBe('text');
      });
    });

    test('without EPSV, dials the control address whatever the 227 names', async () => {
      host.add({ a: 'text' });
      const { store, sockets } = connect(({ text }) =>
        text.replace('EPSV', 'XPSV').replace('(127,0,0,1,', '(127,0,0,9,'),
      );
      expect([await textOf(store, '/a'), await textOf(store, '/a')]).toEqual(['text', 'text']);
      expect(sockets.sent.join('').match(/PASV/g)).toHaveLength(2);
      expect(sockets.dialled.map((endpoint) => endpoint.host)).toEqual(Array(3).fill('127.0.0.1'));
    });

    test('in active mode, takes data from the server alone', async () => {
      host.add({ a: 'text' });
      const { store } = connect(
        async ({ text }) => {
          const [, high, low] = /PORT 127,0,0,1,(\d+),(\d+)/.exec(text) ?? [];
          if (!high) return;
          const port = Number(high) * 256 + Number(low);
          const stranger = net.connect({ host: '127.0.0.1', port, localAddress: '127.0.0.9' });
          await once(stranger.on('error', () => {}).end('forged'), 'connect');
        },
        { passive: false, tls: false },
      );
      expect(await textOf(store, '/a')).toBe('text');
    });

    test('reconnects after an idle close, a dead connection and a return from the background', async () => {
      let dying = false;
      const { store, sockets, logins } = connect(({ cut }) => dying && ((dying = false), cut()));
      for (const lose of [() => {}, sockets.cutAll, () => (dying = true), store.client.dropIdle]) {
        lose();
        expect(await namesIn(store, '/')).toEqual([]);
      }
      expect(logins()).toBe(4);
    });
  });

  const disturbed = (intercept?: (traffic: Traffic) => unknown) => {
    const sockets = tapSockets(host.sockets, intercept);
    return { store: host.connect({ sockets }), sockets };
  };
  const isData = ({ port }: Traffic) => port !== host.endpoint.port;

  test('a download fails unless the data and the reply agree', async () => {
    host.add({ a: 'whole' });
    const short = disturbed((traffic) => isData(traffic) && 'who');
    await expectFailure(textOf(short.store, '/a'), 'transferIncomplete');
    const denied = disturbed(({ text }) => text.replace(/^226/gm, '451'));
    await expect(textOf(denied.store, '/a')).rejects.toThrow();
  });

  test('a change whose reply is lost is sent once, and reported as unknown', async () => {
    host.add({ a: 'x' });
    const { store, sockets } = disturbed(({ text, cut }) => text.startsWith('250') && (cut(), ''));
    await expectFailure(store.client.delete('/a'), 'outcomeUnknown');
    expect(sockets.sent.join('').match(/DELE/g)).toHaveLength(1);
  });

  test('line breaks and nulls never enter a command', async () => {
    host.add({ a: 'kept' });
    const { store, sockets } = disturbed();
    for (const path of ['/x\r\nDELE a', '/x\nDELE a', '/a\r', '/a\0x'])
      await expect(store.client.delete(path)).rejects.toHaveProperty('name', 'Failure');
    expect(sockets.sent.join('')).not.toContain('DELE');
    expect(onDisk(host.folder)).toEqual({ a: 'kept' });
  });

  test('a failed CWD never yields another folder, however many listings share the wire', async () => {
    host.add({ 'a/in-a': '', 'b/in-b': '' });
    const store = host.connect();
    const listings = ['/a', '/no', '/b'].map((path) => namesIn(store, path).catch((e) => e.kind));
    expect(await Promise.all(listings)).toEqual([['in-a'], 'notFound', ['in-b']]);
  });

  test('a listing is one write with no data connection, and 2,000 deletes do not stall', async () => {
    host.add(Object.fromEntries(Array.from({ length: 2000 }, (_, at) => [`d/file-${at}`, ''])));
    const { store, sockets } = disturbed();
    await store.client.signIn();
    sockets.sent.length = 0;
    await store.list('/');
    expect(sockets.sent).toHaveLength(1);
    expect(await store.remove((await store.list('/d')).files)).toEqual(Array(2000).fill(null));
    expect(sockets.dialled).toHaveLength(1);
  });

  test.each([/STAT -a/, /STAT -a|MLS[TD]/g])('lists on a server that lacks %s', async (lacking) => {
    host.add({ 'a b/.dot': '123', 'a b/link': { linkTo: '.dot' } });
    const { store } = disturbed(({ text }) => text.replace(lacking, 'NONE'));
    expect(await namesIn(store, '/a b')).toEqual(['.dot', 'link']);
    expect(await store.stat('/a b/.dot')).toMatchObject({ size: 3, mode: '0644' });
    expect(await store.stat('/a b/link')).toMatchObject({ isLink: true });
    expect(await store.stat('/')).toMatchObject({ isDir: true });
  });

  test('browsing goes on while long transfers wait', async () => {
    host.add({ a: 'text' });
    const store = host.connect();
    let resume = () => {};
    const paused = new Promise<void>((resolve) => (resume = resolve));
    const transfers = Array.from({ length: 6 }, () => store.get('/a', { write: () => paused }));
    for (let times = 0; times < 5; times++) expect(await namesIn(store, '/')).toEqual(['a']);
    resume();
    await Promise.all(transfers);
  });
});
