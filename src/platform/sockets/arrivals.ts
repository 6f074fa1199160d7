import { Failure } from '@/domain/failure';

import type { Socket } from '../network.types';

/** Pairs a listener's incoming connections with calls to `accept`, whichever comes first. */
export function createArrivals(host: string) {
  const arrived: Socket[] = [];
  const waiting: ((socket?: Socket) => void)[] = [];
  let closed = false;
  const next = () => new Promise<Socket | undefined>((resolve) => waiting.push(resolve));

  return {
    add(socket: Socket) {
      const deliver = waiting.shift();
      if (deliver) deliver(socket);
      else if (closed) socket.destroy();
      else arrived.push(socket);
    },
    async accept(): Promise<Socket> {
      const socket = closed ? undefined : (arrived.shift() ?? (await next()));
      if (!socket) throw new Failure('connectionLost', { values: { host } });
      return socket;
    },
    close() {
      closed = true;
      arrived.splice(0).forEach((socket) => socket.destroy());
      waiting.splice(0).forEach((deliver) => deliver());
    },
  };
}
