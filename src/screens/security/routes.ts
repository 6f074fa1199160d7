import type { ScreensOf } from '@/components/screen/routes';

import { BlockAddressScreen } from './BlockAddressScreen';
import { SecurityScreen } from './SecurityScreen';

export type SecurityRoutes = { Security: undefined; BlockAddress: { entry: string } | undefined };

export const securityScreens: ScreensOf<SecurityRoutes> = {
  Security: SecurityScreen,
  BlockAddress: BlockAddressScreen,
};
