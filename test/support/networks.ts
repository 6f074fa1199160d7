import type { Network } from '@/platform/network.types';

import { phoneNetwork } from './phone';

/** For `describe.each`: the two phones, each down to a double of its native socket module. */
export const networks: [string, (options?: { ca?: string }) => Network][] = [
  ['Android', (options) => phoneNetwork('android', options)],
  ['iOS', (options) => phoneNetwork('ios', options)],
];
