import type { Socket } from '@/platform/network.types';

/** One request's use of a connection. It ends with `keep` or `destroy`, whichever comes first. */
export interface Connection extends Pick<Socket, 'read' | 'write' | 'destroy'> {
  readonly reused: boolean;
  keep(): void;
}

interface Idle {
  socket: Socket;
  since: number;
  /** Pending while idle, so that a close is noticed; it then brings the next reply's first bytes. */
  nextChunk: Promise<Uint8Array | null>;
}

// Mobile networks drop a quiet connection without telling either end.
const MAX_IDLE_MS = 30_000;

export function createConnectionPool(connect: () => Promise<Socket>) {
  const idle = new Set<Idle>();

  function drop(entry: Idle) {
    if (idle.delete(entry)) entry.socket.destroy();
  }

  function rest(socket: Socket) {
    const entry = { socket, since: Date.now(), nextChunk: socket.read() };
    const dropIfIdle = () => drop(entry);
    idle.add(entry);
    entry.nextChunk.then(dropIfIdle, dropIfIdle);
  }

  function lend(socket: Socket, firstChunk?: Idle['nextChunk']): Connection {
    let lent = true;
    const endWith = (end: () => void) => () => {
      if (lent) end();
      lent = false;
    };
    return {
      reused: firstChunk !== undefined,
      read() {
        const chunk = firstChunk ?? socket.read();
        firstChunk = undefined;
        return chunk;
      },
      write: (bytes) => socket.write(bytes),
      keep: endWith(() => rest(socket)),
      destroy: endWith(() => socket.destroy()),
    };
  }

  return {
    async take(): Promise<Connection> {
      for (const entry of idle) if (Date.now() - entry.since > MAX_IDLE_MS) drop(entry);
      const freshest = [...idle].pop();
      if (!freshest) return lend(await connect());
      idle.delete(freshest);
      return lend(freshest.socket, freshest.nextChunk);
    },
    dropIdle: () => idle.forEach(drop),
  };
}
