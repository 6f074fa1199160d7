import type { Socket, Sockets } from '@/platform/network.types';

export interface Traffic {
  direction: 'out' | 'in';
  /** Before encryption, one byte per character. */
  text: string;
  port: number;
  cut(): void;
  /** Settles when the client gives up on this connection. */
  abandoned: Promise<void>;
}

/** May delay the bytes, or give others to pass on in their place. */
type Intercept = (traffic: Traffic) => unknown;

/** Real sockets whose traffic a test can see and disturb. */
export function tapSockets(sockets: Sockets, intercept: Intercept = () => {}) {
  const open = new Set<Socket>();

  function tap(socket: Socket, port: number): Socket {
    let abandon = () => {};
    const abandoned = new Promise<void>((resolve) => (abandon = resolve));
    async function pass(direction: Traffic['direction'], bytes: Uint8Array) {
      const text = Buffer.from(bytes).toString('latin1');
      if (direction === 'out') tapped.sent.push(text);
      const other = await intercept({
        direction,
        text,
        port,
        abandoned,
        cut: () => socket.destroy(),
      });
      return typeof other === 'string' ? Buffer.from(other, 'latin1') : bytes;
    }
    open.add(socket);
    return {
      localAddress: socket.localAddress,
      remoteAddress: socket.remoteAddress,
      upgrade: (name) => socket.upgrade(name),
      end: () => socket.end(),
      read: () => socket.read().then((chunk) => chunk && pass('in', chunk)),
      write: async (bytes) => socket.write(await pass('out', bytes)),
      destroy() {
        open.delete(socket);
        socket.destroy();
        abandon();
      },
    };
  }

  const tapped = {
    /** One item for each write. */
    sent: [] as string[],
    dialled: [] as { host: string; port: number }[],
    openCount: () => open.size,
    cutAll: () => open.forEach((socket) => socket.destroy()),
    listen: (address: string) => sockets.listen(address),
    async connect(endpoint: { host: string; port: number }, timeoutMs: number) {
      tapped.dialled.push(endpoint);
      return tap(await sockets.connect(endpoint, timeoutMs), endpoint.port);
    },
  };
  return tapped;
}

/** From here on, timeouts fire only when the test advances them. Sockets work as before. */
export const freezeTimeouts = () =>
  jest.useFakeTimers({
    doNotFake: [
      ...(['Date', 'hrtime', 'performance', 'nextTick', 'queueMicrotask'] as const),
      ...(['setImmediate', 'clearImmediate', 'setInterval', 'clearInterval'] as const),
    ],
  });
