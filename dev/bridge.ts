import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

import { WebSocketServer, type WebSocket } from 'ws';

import { Failure, toFailure } from '@/domain/failure';
import type { Socket, SocketListener, Sockets } from '@/platform/network.types';
import {
  BRIDGE_PATH,
  type BridgeCalls,
  type BridgeReply,
  type BridgeRequest,
} from '@/platform/sockets/bridgeProtocol';

import { loopbackAddress } from './loopback';
import { nodeNetwork } from './nodeNetwork';

interface BridgeOptions {
  allowsPort(port: number): boolean;
  /** An authority that counts as one of the system's. */
  ca?: string;
}

function comesFromOwnPage({ headers: { host = '', origin }, socket }: IncomingMessage): boolean {
  const ownOrigin = `${'encrypted' in socket ? 'https' : 'http'}://${host}`;
  const parties = [host.replace(/:\d+$/, ''), socket.remoteAddress ?? ''];
  return origin === ownOrigin && parties.every(loopbackAddress);
}

function servePage(link: WebSocket, network: Sockets, { allowsPort }: BridgeOptions) {
  const sockets = new Map<number, Socket>();
  const listeners = new Map<number, SocketListener>();
  let nextHandle = 0;

  function release(handle: number) {
    sockets.get(handle)?.destroy();
    listeners.get(handle)?.close();
    sockets.delete(handle);
    listeners.delete(handle);
  }

  function hold<T>(held: Map<number, T>, item: T): number {
    const handle = nextHandle++;
    held.set(handle, item);
    if (link.readyState !== link.OPEN) release(handle);
    return handle;
  }

  function find<T>(held: Map<number, T>, handle: number): T {
    const item = held.get(handle);
    if (!item) throw new Failure('connectionLost', { values: { host: 'localhost' } });
    return item;
  }

  const lend = (socket: Socket) => ({
    handle: hold(sockets, socket),
    localAddress: socket.localAddress,
    remoteAddress: socket.remoteAddress,
  });

  const calls: BridgeCalls = {
    async connect({ host, port }, timeoutMs) {
      const address = loopbackAddress(host);
      const values = { host, port };
      if (!address) throw new Failure('unknownHost', { values });
      if (!allowsPort(port)) throw new Failure('portClosed', { values });
      return network.connect({ host: address, port }, timeoutMs).then(lend, (error) => {
        throw new Failure(toFailure(error).kind, { values });
      });
    },
    async read(handle) {
      const chunk = await find(sockets, handle).read();
      return chunk && Buffer.from(chunk).toString('base64');
    },
    write: (handle, bytes) => find(sockets, handle).write(Buffer.from(bytes, 'base64')),
    async upgrade(handle, name) {
      const { der, systemTrusted } = await find(sockets, handle).upgrade(name);
      return { der: Buffer.from(der).toString('base64'), systemTrusted };
    },
    end: (handle) => find(sockets, handle).end(),
    async listen(localAddress) {
      const address = loopbackAddress(localAddress);
      if (!address) throw new Failure('cannotListen');
      const listener = await network.listen(address);
      return { handle: hold(listeners, listener), port: listener.port };
    },
    accept: async (handle) => lend(await find(listeners, handle).accept()),
    release: async (handle) => release(handle),
  };

  async function answer(message: string): Promise<BridgeReply> {
    const { id, call, args }: BridgeRequest = JSON.parse(message);
    try {
      return { id, result: await Reflect.apply(calls[call], calls, args) };
    } catch (error) {
      const { kind, detail } = toFailure(error);
      return { id, failure: { kind, detail } };
    }
  }

  const hangUp = () => link.terminate();
  link.on('message', (message) =>
    answer(String(message)).then((reply) => link.send(JSON.stringify(reply)), hangUp),
  );
  link.on('error', hangUp);
  link.on('close', () => [...sockets.keys(), ...listeners.keys()].forEach(release));
}

/** Lends TCP sockets to the pages that `httpServer` serves, for loopback hosts and allowed ports. */
export function attachBridge(httpServer: Server, options: BridgeOptions): { close(): void } {
  const { sockets } = nodeNetwork({ ca: options.ca });
  const links = new WebSocketServer({ noServer: true });

  function onUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
    if (request.url === BRIDGE_PATH && comesFromOwnPage(request)) {
      links.handleUpgrade(request, stream, head, (link) => servePage(link, sockets, options));
    } else {
      stream.on('error', () => stream.destroy());
      stream.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n', () => stream.destroy());
    }
  }

  httpServer.on('upgrade', onUpgrade);
  return {
    close() {
      httpServer.off('upgrade', onUpgrade);
      links.clients.forEach((link) => link.terminate());
      links.close();
    },
  };
}
