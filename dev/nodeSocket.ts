import net from 'node:net';
import tls from 'node:tls';

import type { Endpoint } from '@/domain/certificate';
import { Failure } from '@/domain/failure';
import type { Handshake, Socket } from '@/platform/network.types';

/** The app's `Socket` over a connected one of Node's. */
export function nodeSocket(
  raw: net.Socket,
  { host, port }: Endpoint,
  secureContext: () => tls.SecureContext,
): Socket {
  let stream = raw;
  let destroyed = false;
  const waiting = new Set<() => void>();
  const lost = () => new Failure('connectionLost', { values: { host } });
  const nextEvent = () => new Promise<void>((resolve) => waiting.add(resolve));

  function wake() {
    waiting.forEach((resolve) => resolve());
    waiting.clear();
  }

  function watch() {
    for (const event of ['readable', 'end', 'finish', 'error', 'close']) stream.on(event, wake);
  }

  function upgrade(name: string) {
    return new Promise<Handshake>((resolve, reject) => {
      const fail = () => reject(new Failure('tlsFailed', { values: { host, port } }));
      if (raw.destroyed) return fail();
      const secure = tls.connect({
        socket: raw,
        host: name,
        servername: net.isIP(name) ? undefined : name,
        secureContext: secureContext(),
        // The verdict goes to the trust gate, which decides.
        rejectUnauthorized: false,
      });
      stream = secure;
      watch();
      secure.once('error', fail).once('close', fail);
      secure.once('secureConnect', () =>
        resolve({ der: secure.getPeerCertificate().raw, systemTrusted: secure.authorized }),
      );
    });
  }

  raw.setNoDelay(true);
  watch();

  return {
    localAddress: raw.localAddress ?? '',
    remoteAddress: raw.remoteAddress ?? '',
    upgrade,
    async read() {
      while (!destroyed) {
        const chunk: Buffer | null = stream.read();
        if (chunk) return chunk;
        if (stream.readableEnded) return null;
        if (stream.destroyed) break;
        await nextEvent();
      }
      throw lost();
    },
    write: (bytes) =>
      new Promise((resolve, reject) => {
        stream.write(bytes, (error) => (error || destroyed ? reject(lost()) : resolve()));
      }),
    async end() {
      stream.end();
      while (!stream.writableFinished) {
        if (stream.destroyed) throw lost();
        await nextEvent();
      }
    },
    destroy() {
      destroyed = true;
      stream.destroy();
      wake();
    },
  };
}
