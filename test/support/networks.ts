import type { Network } from '@/platform/network.types';
import { nodeNetwork } from '@dev/nodeNetwork';

/** For `describe.each`: every network that the services must work on. */
export const networks: [string, (options?: { ca?: string }) => Network][] = [['Node', nodeNetwork]];
