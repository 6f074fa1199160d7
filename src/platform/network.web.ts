import type { Network } from './network.types';
import { bridgeSockets } from './sockets/bridgeSockets';

export const network: Network = {
  sockets: bridgeSockets,
  fetch: (url, init) => fetch(url, init),
};
