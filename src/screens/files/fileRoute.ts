import type { HeaderProps } from '@/components/screen/Header';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';
import { useSession } from '@/stores/session';

/** The route in use, and its name. It is found with the first listing, and changes with the profile. */
export function useFileRoute() {
  const ftpName = useOpenProfile()?.ftpTls ? 'ftps' : 'plainFtp';
  const route = useSession(({ connection }) => connection?.files.route() ?? null);
  return { route, ftpName } as const;
}

export function useRouteNote(): HeaderProps['note'] {
  const { route, ftpName } = useFileRoute();
  if (!route) return undefined;
  const name = route === 'ftp' ? ftpName : route;
  const text = t(`files.route.${name}`);
  return name === 'plainFtp'
    ? { text, icon: 'lock-open', tone: 'warning' }
    : { text, icon: 'lock-closed', tone: 'success' };
}
