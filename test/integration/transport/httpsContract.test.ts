import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { testAuthority } from '@dev/certificates';
import { nodeNetwork } from '@dev/nodeNetwork';
import { clientFor, sourceOf, startHost } from '@test/support/httpsHost';
import { networks } from '@test/support/networks';
import { phoneNetwork } from '@test/support/phone';

const withoutFetch = (make) => () => ({ ...make(), fetch: undefined });

const routes = [
  ['the system route alone', 'valid', ({ ca }) => phoneNetwork('ios', { ca, hasSockets: false })],
  ...[...networks, ['Node', nodeNetwork]].flatMap(([name, make]) => [
    [`the socket route alone on ${name}`, 'selfSigned', withoutFetch(make)],
    [`both routes on ${name}`, 'valid', make],
  ]),
];

function* endlessly(piece) {
  while (true) yield piece;
}

describe.each(routes)('HTTPS over %s', (_name, kind, makeNetwork) => {
  async function connect(answer, options = {}) {
    const host = await startHost(kind, answer);
    const network = makeNetwork({ ca: (await testAuthority()).cert });
    return { host, ...clientFor(host, network, { pinned: kind !== 'valid', ...options }) };
  }

  test('carries method, path, headers and text both ways', async () => {
    const { host, write } = await connect(({ body }, response) =>
      response.setHeader('X-Plan', 'Gold').end(body),
    );
    const body = 'año=🙂'.repeat(20_000);
    const reply = await write({
      path: '/a%20b?c=1',
      headers: { Authorization: 'cpanel u:T' },
      body,
    });
    expect(reply).toMatchObject({ status: 200, headers: { 'x-plan': 'Gold' }, text: body });
    const [{ method, url, headers }] = host.requests;
    expect([method, url, headers.authorization]).toEqual(['POST', '/a%20b?c=1', 'cpanel u:T']);
  });

  test('resolves any status, and follows no redirect', async () => {
    const { host, write } = await connect(({ url }, response) =>
      response.writeHead(Number(url.slice(1)), { Location: '/200' }).end(),
    );
    const statuses = [204, 302, 307, 401, 403, 500];
    for (const status of statuses)
      expect(await write({ path: `/${status}` })).toMatchObject({ status, text: '' });
    expect(host.requests).toHaveLength(statuses.length);
  });

  test('hands cookies over, but keeps neither them nor the reply', async () => {
    const cookies = ['a=1; Expires=Thu, 01 Jan 2099 00:00:00 GMT', 'cpsession=2; HttpOnly'];
    const { host, read } = await connect((_request, response) =>
      response.writeHead(200, { 'Set-Cookie': cookies, 'Cache-Control': 'max-age=999' }).end(),
    );
    expect((await read()).setCookies).toEqual(cookies);
    await read();
    await read({ usesCookies: true, headers: { Cookie: 'b=3' } });
    expect(host.requests.map(({ headers }) => headers.cookie)).toEqual([
      undefined,
      undefined,
      'b=3',
    ]);
  });

  test('unpacks gzip, up to the limit', async () => {
    const { host, read } = await connect((_request, response) =>
      response.setHeader('Content-Encoding', 'gzip').end(gzipSync('x'.repeat(3_000_000))),
    );
    expect((await read()).text).toHaveLength(3_000_000);
    expect(host.requests[0].headers['accept-encoding']).toContain('gzip');
    await expect(read({ maxBytes: 1024 * 1024 })).rejects.toThrow('larger than 1 MB');
  });

  test('refuses an endless reply, and hangs up', async () => {
    let closed;
    const { read } = await connect((_request, response) => {
      closed = once(response, 'close');
      Readable.from(endlessly(Buffer.alloc(65_536))).pipe(response);
    });
    await expect(read()).rejects.toThrow('larger than 32 MB');
    await closed;
  });

  test('runs reads side by side', async () => {
    const waiting = [];
    const { read } = await connect(({ url }, response) => {
      if (waiting.push(() => response.end(url)) === 6) waiting.forEach((answer) => answer());
    });
    const paths = ['/0', '/1', '/2', '/3', '/4', '/5'];
    const replies = await Promise.all(paths.map((path) => read({ path })));
    expect(replies.map(({ text }) => text)).toEqual(paths);
  });

  test('streams exact bytes up and down', async () => {
    const { write } = await connect(({ body }, response) => response.end(body));
    const [sent, received] = [[300_000, 0, 1, 70_000].map((size) => randomBytes(size)), []];
    await write({ body: sourceOf(sent), sink: { write: async (chunk) => received.push(chunk) } });
    expect(Buffer.concat(received).equals(Buffer.concat(sent))).toBe(true);
  });

  test('keeps an error page out of the sink', async () => {
    const { read } = await connect((_request, response) => response.writeHead(404).end('Gone'));
    const sink = { write: jest.fn() };
    expect((await read({ sink })).text).toBe('Gone');
    expect(sink.write).not.toHaveBeenCalled();
  });

  test.each([10, 30])('never completes an upload of 20 bytes announced as %i', async (size) => {
    const { host, read, write } = await connect();
    const body = sourceOf([Buffer.alloc(10), Buffer.alloc(10)], size);
    await expect(write({ body })).rejects.toMatchObject({ kind: 'sourceChanged' });
    await read();
    expect(host.requests.filter((request) => request.body?.length)).toEqual([]);
  });

  test('fails on a reply that is cut short', async () => {
    const { read } = await connect((_request, response) =>
      response.writeHead(200, { 'Content-Length': 9 }).write('half', () => response.socket.end()),
    );
    await expect(read()).rejects.toMatchObject({ kind: 'connectionLost' });
  });

  test('never sends a write twice', async () => {
    const { host, read, write } = await connect(({ url, socket }, response) =>
      url === '/lost' ? socket.destroy() : response.end(),
    );
    await read();
    await write();
    await expect(write({ path: '/lost' })).rejects.toMatchObject({ kind: 'connectionLost' });
    expect(host.requests.filter(({ url }) => url === '/lost')).toHaveLength(1);
  });

  test('does not call a write unsent when the server went down after taking it', async () => {
    const { host, write } = await connect(() => host.stop());
    await expect(write()).rejects.toMatchObject({ kind: 'connectionLost' });
  });

  test('stops on the caller’s signal, and on close', async () => {
    const { host, read, close } = await connect(() => {});
    const controller = new AbortController();
    host.server.once('request', () => controller.abort());
    await expect(read({ signal: controller.signal })).rejects.toMatchObject({ kind: 'cancelled' });
    await expect(read({ signal: controller.signal })).rejects.toMatchObject({ kind: 'cancelled' });
    host.server.once('request', close);
    await expect(read()).rejects.toMatchObject({ kind: 'cancelled' });
    expect(host.requests).toHaveLength(2);
  });

  test.each([
    { path: '/a HTTP/1.1\r\nX: 1' },
    { path: '@127.0.0.2/' },
    { headers: { Authorization: 'cpanel u:T\r\nX: 1' } },
    { headers: { Authorization: 'cpanel u:T\n' } },
    { headers: { 'X: 1\r\nY': '1' } },
  ])('refuses %j before connecting', async (request) => {
    const { host, read } = await connect();
    await expect(read(request)).rejects.toMatchObject({ kind: 'unsendable' });
    expect(host.sockets).toEqual([]);
  });
});

test('without sockets, an upload over 32 MB is refused before it is read', async () => {
  const host = await startHost('valid');
  const { write } = clientFor(host, phoneNetwork('ios', { hasSockets: false }));
  const body = { size: 32 * 1024 * 1024 + 1, read: jest.fn() };
  await expect(write({ body })).rejects.toThrow('larger than 32 MB need a full build');
  expect(body.read).not.toHaveBeenCalled();
});
