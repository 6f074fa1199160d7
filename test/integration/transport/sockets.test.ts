import { randomBytes, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';

import { WebSocket } from 'ws';

import { network as webNetwork } from '@/platform/network.web';
import { readAll } from '@/services/transport/body';
import { attachBridge } from '@dev/bridge';
import { makeCertificate, testAuthority } from '@dev/certificates';
import { nodeNetwork } from '@dev/nodeNetwork';
import { serve } from '@test/support/httpsHost';
import { networks } from '@test/support/networks';

let ca;
const links = [];
beforeAll(async () => ({ cert: ca } = await testAuthority()));
beforeEach(() => Promise.all(links.splice(0)));

/** Makes this process a page of a server that may have the bridge. */
async function openPage(bridge) {
  const server = http.createServer((_request, response) => response.writeHead(404).end());
  if (bridge) attachBridge(server, { ca, ...bridge });
  const page = new URL(`http://127.0.0.1:${(await serve(server)).endpoint.port}`);
  globalThis.location = page;
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url, { origin: page.origin });
      links.push(new Promise((closed) => this.on('close', closed)));
    }
  };
  return page;
}

const browser = () => openPage({ allowsPort: () => true }).then(() => webNetwork);

describe.each([...networks, ['Node', nodeNetwork], ['the bridge', browser]])(
  'a socket on %s',
  (_name, makeNetwork) => {
    async function connectTo(server) {
      const { sockets } = await makeNetwork({ ca });
      return sockets.connect((await serve(server)).endpoint, 20_000);
    }

    test('reads every byte, then null', async () => {
      const bytes = randomBytes(500_000);
      const socket = await connectTo(net.createServer((peer) => peer.end(bytes)));
      expect([socket.localAddress, socket.remoteAddress]).toEqual(['127.0.0.1', '127.0.0.1']);
      expect((await readAll(socket)).equals(bytes)).toBe(true);
      expect(await socket.read()).toBeNull();
    });

    test('ends only after every write has gone out', async () => {
      const server = net.createServer();
      const received = once(server, 'connection').then(([peer]) => buffer(peer));
      const socket = await connectTo(server);
      const chunks = [1, 0, 1_000_000, 20].map((size) => randomBytes(size));
      await Promise.all([...chunks.map(socket.write), socket.end()]);
      expect((await received).equals(Buffer.concat(chunks))).toBe(true);
      await expect(socket.write(chunks[0])).rejects.toMatchObject({ kind: 'connectionLost' });
    });

    test.each([
      ['localhost', true],
      ['127.0.0.2', true],
      ['other.localhost', false],
    ])('starts TLS midway as %s, with the verdict %s', async (name, verdict) => {
      const certificate = await makeCertificate('valid', { keyType: 'ec' });
      const secure = tls.createServer(certificate, (peer) => peer.end('secret'));
      const socket = await connectTo(
        net.createServer((peer) => peer.write('!', () => secure.emit('connection', peer))),
      );
      await socket.read();
      const { der, systemTrusted } = await socket.upgrade(name);
      expect(new X509Certificate(der).fingerprint256).toBe(certificate.fingerprint);
      expect(systemTrusted).toBe(verdict);
      expect(String(await readAll(socket))).toBe('secret');
    });

    test.each(['read', 'upgrade'])(
      'rejects a pending %s, and all later calls, once destroyed',
      async (call) => {
        const socket = await connectTo(net.createServer());
        const pending = socket[call]('localhost');
        socket.destroy();
        socket.destroy();
        await expect(pending).rejects.toMatchObject({ name: 'Failure' });
        for (const later of [socket.read, () => socket.write(Buffer.from('x')), socket.end])
          await expect(later()).rejects.toMatchObject({ kind: 'connectionLost' });
      },
    );

    test('does not mistake a reset for the end', async () => {
      const socket = await connectTo(
        net.createServer((peer) => peer.on('data', () => peer.resetAndDestroy())),
      );
      await socket.write(Buffer.from('x'));
      await expect(socket.read()).rejects.toMatchObject({ kind: 'connectionLost' });
    });

    test('accepts a connection, until the listener closes', async () => {
      const listener = await (await makeNetwork()).sockets.listen('127.0.0.1');
      net.connect(listener.port, '127.0.0.1').end('hello');
      expect(String(await readAll(await listener.accept()))).toBe('hello');
      const pending = listener.accept();
      listener.close();
      listener.close();
      await expect(pending).rejects.toMatchObject({ kind: 'connectionLost' });
    });
  },
);

test.each(networks)(
  'an active transfer on %s leaves no socket or listener behind',
  async (_name, makeNetwork) => {
    const { sockets, leftOpen } = makeNetwork();
    const listener = await sockets.listen('127.0.0.1');
    net.connect(listener.port, '127.0.0.1').resume();
    const socket = await listener.accept();
    listener.close();
    await socket.end();
    expect(leftOpen()).toEqual({ sockets: 0, events: [] });
  },
);

describe('the bridge', () => {
  const { connect, listen } = webNetwork.sockets;

  test('when missing, leaves the page like a phone without sockets', async () => {
    const { port } = await openPage(null);
    const asked = connect({ host: '127.0.0.1', port: Number(port) }, 20_000);
    await expect(asked).rejects.toMatchObject({ kind: 'needsFullBuild' });
  });

  test('dials no port that it was not given', async () => {
    const other = await serve(net.createServer());
    await openPage({ allowsPort: () => false });
    await expect(connect(other.endpoint, 20_000)).rejects.toMatchObject({ kind: 'portClosed' });
    expect(other.sockets).toEqual([]);
  });

  // A resolver would turn this name into 127.0.0.1, so reaching the server would show a look-up.
  test('looks no name up', async () => {
    const { endpoint } = await serve(net.createServer());
    await openPage({ allowsPort: () => true });
    const asked = connect({ ...endpoint, host: '127.1' }, 20_000);
    await expect(asked).rejects.toMatchObject({ kind: 'unknownHost' });
    await expect(listen('127.1')).rejects.toMatchObject({ kind: 'cannotListen' });
  });

  test.each([
    ['no origin', {}],
    ['another origin', { origin: 'http://localhost:1' }],
    ['a foreign host name', { origin: 'http://site.invalid', headers: { Host: 'site.invalid' } }],
  ])('refuses a page with %s', async (_case, options) => {
    const { host } = await openPage({ allowsPort: () => true });
    const [error] = await once(new WebSocket(`ws://${host}/socket-bridge`, options), 'error');
    expect(error.message).toContain('403');
  });
});
