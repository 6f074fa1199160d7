import { fetch } from 'expo/fetch';

import { Failure } from '@/domain/failure';

import type { Network } from './network.types';

const refuse = () => Promise.reject(new Failure('needsFullBuild'));

export const network: Network = {
  sockets: { connect: refuse, listen: refuse },
  fetch: fetch as Network['fetch'],
};
