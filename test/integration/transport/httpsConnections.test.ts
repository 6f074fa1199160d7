import { once } from 'node:events';
import https from 'node:https';
import net from 'node:net';
import { Readable } from 'node:stream';

import { makeCertificate, testAuthority } from '@dev/certificates';
import { clientFor, serve, sourceOf, startHost } from '@test/support/httpsHost';
import { networks } from '@test/support/networks';
import { phoneNetwork } from '@test/support/phone';

const PIECE = Buffer.alloc(64 * 1024);
const PIECES_IN_1_GB = 16_384;

/** Timers and the date move only when told to; sockets keep running. */
const holdTheClock = () =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] });

afterEach(() => jest.useRealTimers());

describe.each(networks)('the socket route on %s', (_name, makeNetwork) => {
  async function connect(answer) {
    const host = await startHost('selfSigned', answer);
    return { host, ...clientFor(host, makeNetwork(), { pinned: true }) };
  }

  test('reuses a connection, but not after 30 quiet seconds', async () => {
    const { host, read, write } = await connect();
    holdTheClock();
    for (const ask of [read, write, read]) await ask();
    expect(host.sockets).toHaveLength(1);
    jest.advanceTimersByTime(31_000);
    await write();
    expect(host.sockets).toHaveLength(2);
  });

  test('opens at most eight connections', async () => {
    const { host, read } = await connect();
    await Promise.all(Array.from({ length: 40 }, () => read()));
    expect(host.sockets).toHaveLength(8);
  });

  test('repeats a read that a kept connection lost, but not one that a new connection lost', async () => {
    const { host, read } = await connect(({ url, socket }, response) =>
      url === '/lost' || host.requests.length === 2 ? socket.destroy() : response.end('ok'),
    );
    await read();
    expect((await read()).text).toBe('ok');
    await expect(read({ path: '/lost' })).rejects.toMatchObject({ kind: 'connectionLost' });
    expect(host.requests.map(({ url }) => url)).toEqual(['/', '/', '/', '/lost', '/lost']);
  });

  test('gives up after 20 s, saying whether the request had left', async () => {
    const { host, write } = await connect(() => {});
    const silentServer = net.createServer();
    const silent = clientFor(await serve(silentServer), makeNetwork(), { pinned: true });
    holdTheClock();
    host.server.on('request', () => jest.advanceTimersByTime(20_000));
    silentServer.on('connection', () => jest.advanceTimersByTime(20_000));
    await expect(write()).rejects.toMatchObject({ kind: 'timeout' });
    await expect(silent.write()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test('lets a transfer take longer than 20 s while it moves', async () => {
    const { write } = await connect(({ body }, response) => response.end(body));
    holdTheClock();
    const source = sourceOf([PIECE, PIECE, PIECE]);
    const slowly = (step) => async (chunk) => {
      jest.advanceTimersByTime(15_000);
      return step(chunk);
    };
    let received = 0;
    const sink = { write: slowly((chunk) => (received += chunk.length)) };
    await write({ body: { size: source.size, read: slowly(source.read) }, sink });
    expect(received).toBe(source.size);
  });

  test('takes a download only as fast as the sink does', async () => {
    let [offered, taken, lead] = [0, 0, 0];
    function* pieces() {
      for (; offered < PIECES_IN_1_GB * PIECE.length; offered += PIECE.length) yield PIECE;
    }
    const { read } = await connect((_request, response) => Readable.from(pieces()).pipe(response));
    async function write(chunk) {
      for (let turn = 0; turn < 500; turn++) await new Promise(setImmediate);
      lead = Math.max(lead, offered - (taken += chunk.length));
    }
    await expect(read({ sink: { write }, maxBytes: 200_000 })).rejects.toThrow('larger than');
    expect(lead).toBeLessThan(48 * 1024 * 1024);
  });

  test('reads the refusal of an upload without sending the rest of it', async () => {
    const certificate = await makeCertificate('selfSigned');
    const server = https.createServer(certificate, (_request, response) =>
      response.writeHead(413).end('Too large'),
    );
    const host = { ...certificate, ...(await serve(server)) };
    const { write } = clientFor(host, makeNetwork(), { pinned: true });
    const body = { size: PIECES_IN_1_GB * PIECE.length, read: jest.fn(async () => PIECE) };
    expect(await write({ body })).toMatchObject({ status: 413, text: 'Too large' });
    expect(body.read.mock.calls.length).toBeLessThan(PIECES_IN_1_GB / 10);
  });
});

describe('a password on iOS, with a valid certificate', () => {
  const as = (password) => ({ path: '/api', headers: { Authorization: `Basic ${password}` } });

  async function connect({ hangs = false, answers = true, ...options } = {}) {
    const host = await startHost('valid', ({ url, headers }, response) => {
      const isLetIn = url === '/' || headers.authorization === `Basic ${host.password}`;
      // Leaving the 401 unsent looks, to the app, like iOS sitting on it.
      const isSwallowed = !isLetIn && hangs && headers['user-agent'] !== 'Hostkeel';
      if (isSwallowed || !answers) return jest.advanceTimersByTime(20_000);
      response.writeHead(isLetIn ? 200 : 401, { 'WWW-Authenticate': 'Basic realm="cPanel"' }).end();
    });
    host.password = 'right';
    const network = phoneNetwork('ios', { ca: (await testAuthority()).cert, ...options });
    holdTheClock();
    return { host, ...clientFor(host, network) };
  }

  test('costs one attempt when wrong, and moves to the system once accepted', async () => {
    const { host, read } = await connect();
    expect((await read(as('wrong'))).status).toBe(401);
    expect(host.requests).toHaveLength(1);
    await read(as('right'));
    await read(as('right'));
    const bySocket = host.requests.map(({ headers }) => headers['user-agent'] === 'Hostkeel');
    expect(bySocket).toEqual([true, true, false]);
    expect(host.requests[2].headers['cache-control']).toContain('no-store');
  });

  test('is proved again after silence, in case it was changed elsewhere', async () => {
    const { host, read } = await connect({ hangs: true });
    await read(as('right'));
    host.password = 'changed';
    await expect(read(as('right'))).rejects.toMatchObject({ kind: 'timeout' });
    expect((await read(as('right'))).status).toBe(401);
  });

  test('without sockets, counts as refused when only a request without it is answered', async () => {
    const { host, read } = await connect({ hangs: true, hasSockets: false });
    expect((await read(as('wrong'))).status).toBe(401);
    const sent = host.requests.map(({ headers }) => headers.authorization);
    expect(sent).toEqual(['Basic wrong', undefined]);
  });

  test('without sockets, is not blamed for a host that answers nothing', async () => {
    const { read } = await connect({ answers: false, hasSockets: false });
    await expect(read(as('right'))).rejects.toMatchObject({ kind: 'timeout' });
  });
});

test('closing the client closes its kept connections', async () => {
  const host = await startHost('selfSigned');
  const { read, close } = clientFor(host, phoneNetwork('android'), { pinned: true });
  await read();
  close();
  await once(host.sockets[0], 'close');
  expect(host.sockets.map(({ destroyed }) => destroyed)).toEqual([true]);
});
