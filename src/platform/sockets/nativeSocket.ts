import { Buffer } from 'buffer';
import type TcpSockets from 'react-native-tcp-socket';

import type { Endpoint } from '@/domain/certificate';
import { Failure } from '@/domain/failure';

import type { Socket } from '../network.types';

/**
 * The app's `Socket` over a connected one of the patched library. The library loses callbacks when
 * a socket closes, and Android crashes on a write to a closed one, so the state is kept here.
 */
export function nativeSocket(tcp: TcpSockets.Socket, { host, port }: Endpoint): Socket {
  const lost = () => new Failure('connectionLost', { values: { host } });
  const onceOver = new Set<() => void>();
  let outcome: 'closed' | 'broken' | undefined;
  let [writable, peerEnded] = [true, false];
  let deliver: ((chunk: Uint8Array | null) => void) | undefined;

  function conclude(how: 'closed' | 'broken') {
    outcome ??= how;
    writable = false;
    onceOver.forEach((settle) => settle());
    onceOver.clear();
  }

  /** Settles like `start()`, or like `instead()` when the socket is over first. */
  function whileOpen<T>(start: () => Promise<T>, instead: () => Promise<T>): Promise<T> {
    if (outcome) return instead();
    return new Promise((resolve, reject) => {
      const settle = () => instead().then(resolve, reject);
      onceOver.add(settle);
      start()
        .then(resolve, reject)
        .finally(() => onceOver.delete(settle));
    });
  }

  const fail = () => Promise.reject(lost());
  const nullIfClosed = () => (outcome === 'closed' ? Promise.resolve(null) : fail());

  const readOnce = () =>
    new Promise<Uint8Array | null>((resolve) => {
      deliver = resolve;
      if (peerEnded) resolve(null);
      else tcp.read();
    });

  const writeOnce = (bytes: Uint8Array) =>
    new Promise<void>((resolve, reject) => {
      if (!writable) reject(lost());
      // iOS never acknowledges an empty write.
      else if (bytes.length === 0) resolve();
      else tcp.write(bytes, undefined, (error) => (error ? reject(lost()) : resolve()));
    });

  tcp.on('data', (chunk) => deliver?.(chunk as Uint8Array));
  // The library answers by ending our side too. iOS goes straight to 'close'.
  tcp.on('end', () => {
    [writable, peerEnded] = [false, true];
    deliver?.(null);
  });
  tcp.on('error', () => conclude('broken'));
  tcp.on('close', () => conclude('closed'));
  tcp.setNoDelay(true);

  return {
    localAddress: tcp.localAddress ?? '',
    remoteAddress: tcp.remoteAddress ?? '',
    read: () => whileOpen(readOnce, nullIfClosed),
    write: (bytes) => whileOpen(() => writeOnce(bytes), fail),
    async upgrade(name) {
      try {
        const { der, systemTrusted } = await whileOpen(() => tcp.upgrade(name), fail);
        return { der: Buffer.from(der, 'base64'), systemTrusted };
      } catch {
        writable = false;
        throw new Failure('tlsFailed', { values: { host, port } });
      }
    },
    async end() {
      if (writable) tcp.end();
      writable = false;
      await whileOpen(() => new Promise(() => {}), nullIfClosed);
    },
    destroy() {
      if (!outcome) tcp.destroy();
      outcome = 'broken';
      conclude(outcome);
    },
  };
}
