import { Buffer } from 'buffer';

import { Failure } from '@/domain/failure';

import type { Socket, Sockets } from '../network.types';
import {
  BRIDGE_PATH,
  type BridgeCalls,
  type BridgedSocket,
  type BridgeReply,
  type BridgeRequest,
} from './bridgeProtocol';

type Ask = <Call extends keyof BridgeCalls>(
  call: Call,
  ...args: Parameters<BridgeCalls[Call]>
) => ReturnType<BridgeCalls[Call]>;

function askOver(link: WebSocket): Ask {
  const pending = new Map<number, (reply: Omit<BridgeReply, 'id'>) => void>();
  const lost = { kind: 'connectionLost', detail: { values: { host: location.host } } } as const;
  let nextId = 0;

  link.addEventListener('message', ({ data }) => {
    const reply: BridgeReply = JSON.parse(data);
    pending.get(reply.id)?.(reply);
    pending.delete(reply.id);
  });
  link.addEventListener('close', () => pending.forEach((settle) => settle({ failure: lost })));

  return (async (call: keyof BridgeCalls, ...args: unknown[]) => {
    const { result, failure } = await new Promise<Omit<BridgeReply, 'id'>>((settle) => {
      if (link.readyState !== link.OPEN) return settle({ failure: lost });
      const request: BridgeRequest = { id: nextId++, call, args };
      pending.set(request.id, settle);
      link.send(JSON.stringify(request));
    });
    if (failure) throw new Failure(failure.kind, failure.detail);
    return result;
  }) as Ask;
}

let bridge: Promise<Ask> | undefined;

function openBridge(): Promise<Ask> {
  return (bridge ??= new Promise((resolve, reject) => {
    const link = new WebSocket(location.origin.replace(/^http/, 'ws') + BRIDGE_PATH);
    link.addEventListener('open', () => resolve(askOver(link)));
    for (const event of ['error', 'close']) {
      link.addEventListener(event, () => {
        bridge = undefined;
        reject(new Failure('needsFullBuild'));
      });
    }
  }));
}

// A bridge that is gone has already closed everything.
const release = (ask: Ask, handle: number) => void ask('release', handle).catch(() => {});

function toSocket(ask: Ask, { handle, ...addresses }: BridgedSocket): Socket {
  return {
    ...addresses,
    async read() {
      const bytes = await ask('read', handle);
      return bytes === null ? null : Buffer.from(bytes, 'base64');
    },
    write: (bytes) => ask('write', handle, Buffer.from(bytes).toString('base64')),
    async upgrade(name) {
      const { der, systemTrusted } = await ask('upgrade', handle, name);
      return { der: Buffer.from(der, 'base64'), systemTrusted };
    },
    end: () => ask('end', handle),
    destroy: () => release(ask, handle),
  };
}

/** A browser has no TCP, so the server of the preview lends it sockets over a WebSocket. */
export const bridgeSockets: Sockets = {
  async connect({ host, port }, timeoutMs) {
    const ask = await openBridge();
    return toSocket(ask, await ask('connect', { host, port }, timeoutMs));
  },
  async listen(localAddress) {
    const ask = await openBridge();
    const { handle, port } = await ask('listen', localAddress);
    return {
      port,
      accept: async () => toSocket(ask, await ask('accept', handle)),
      close: () => release(ask, handle),
    };
  },
};
