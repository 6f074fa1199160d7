import type { HeaderProps } from '@/components/screen/Header';
import type { FileRoute } from '@/domain/profile';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';
import { allFolders } from '@/stores/fileQueries';
import { onServer, refreshServerData } from '@/stores/serverData';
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

export async function switchRoute(route: FileRoute) {
  await onServer(({ files }) => files.switchRoute(route));
  refreshServerData([allFolders]);
}
