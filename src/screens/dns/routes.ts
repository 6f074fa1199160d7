import type { ScreensOf } from '@/components/screen/routes';

export type DnsRoutes = { Dns: { zone: string } | undefined };

export const dnsScreens: ScreensOf<DnsRoutes> = {};
