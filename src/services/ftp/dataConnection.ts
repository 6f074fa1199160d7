import ipaddr from 'ipaddr.js';

import { Failure } from '@/domain/failure';
import type { Socket, Sockets } from '@/platform/network.types';

import type { Watchdog } from '../transport/watchdog';
import { isSuccess, passivePort } from './replies';
import type { Session } from './session';

export const DATA_TIMEOUT_MS = 15_000;

/** One way of getting a data connection. */
export interface DataMode {
  /** Calls `start` at the moment when the transfer's command should go out. */
  open(session: Session, start: () => void, watchdog: Watchdog): Promise<Socket>;
  /** Suggests the other mode. */
  failure(): Failure;
}

export function passiveMode(sockets: Sockets): DataMode {
  const failure = () => new Failure('passiveDataFailed');
  let provenVerb: string | undefined;

  async function negotiate({ control }: Session) {
    for (const verb of ['EPSV', 'PASV']) {
      const reply = await control.send(verb);
      if (isSuccess(reply)) return { verb, reply };
    }
    throw failure();
  }

  async function askForPort(session: Session, start: () => void) {
    if (provenVerb) {
      // Known to work, so the transfer's command rides along and saves a round trip.
      const asking = session.control.send(provenVerb);
      start();
      return asking;
    }
    const { verb, reply } = await negotiate(session);
    provenVerb = verb;
    start();
    return reply;
  }

  return {
    failure,
    async open(session, start) {
      const reply = await askForPort(session, start);
      if (!isSuccess(reply)) throw failure();
      const endpoint = { host: session.remoteAddress, port: passivePort(reply) };
      return sockets.connect(endpoint, DATA_TIMEOUT_MS);
    },
  };
}

const plainAddress = (address: string) => ipaddr.process(address.replace(/%.*/, '')).toString();

function portCommand(address: string, port: number): string {
  if (address.includes(':')) return `EPRT |2|${address}|${port}|`;
  return `PORT ${[...address.split('.'), port >> 8, port & 255].join(',')}`;
}

export function activeMode(sockets: Sockets): DataMode {
  const failure = () => new Failure('activeDataFailed');
  return {
    failure,
    async open({ control, localAddress, remoteAddress }, start, watchdog) {
      const listener = await sockets.listen(localAddress);
      watchdog.onStop(() => listener.close());
      const reply = await control.send(portCommand(plainAddress(localAddress), listener.port));
      if (!isSuccess(reply)) throw failure();
      start();
      for (;;) {
        const socket = await listener.accept();
        if (plainAddress(socket.remoteAddress) === plainAddress(remoteAddress)) return socket;
        socket.destroy();
      }
    },
  };
}
