import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Failure } from '@/domain/failure';
import { optionsFor, type ServerQuery } from '@/stores/serverData';
import { useSession } from '@/stores/session';

type Options<T> = { enabled?: boolean } & Pick<
  UseQueryOptions<T, Failure, T, unknown[]>,
  'staleTime' | 'gcTime' | 'refetchInterval' | 'structuralSharing'
>;

/** Reads from the open server. Its data is kept under that profile alone. */
export function useServerQuery<T>(
  query: ServerQuery<T>,
  { enabled = true, ...options }: Options<T> = {},
) {
  const profileId = useSession((session) => session.profileId);
  const connected = useSession((session) => session.connection !== null);
  return useQuery({ ...optionsFor(query, profileId), ...options, enabled: enabled && connected });
}
