import { onlineManager, queryOptions } from '@tanstack/react-query';

import { Failure, toFailure } from '@/domain/failure';
import type { Connection } from '@/services/connection';

import { reviewCertificateOnce } from './certificateReview';
import { queryClient } from './queryClient';
import { useSession } from './session';

/** Names a query, or every query whose key starts the same way. */
interface Keyed {
  key: readonly unknown[];
}

export interface ServerQuery<T> extends Keyed {
  read(connection: Connection): Promise<T>;
}

export const serverQuery = <T>(
  key: Keyed['key'],
  read: ServerQuery<T>['read'],
): ServerQuery<T> => ({ key, read });

const openProfileId = () => useSession.getState().profileId;

/** The one door to the open server. Offline it refuses, so nothing ever waits to be sent later. */
export async function onServer<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
  const { connection } = useSession.getState();
  if (!onlineManager.isOnline()) throw new Failure('offline');
  if (!connection) throw new Failure('cancelled');
  try {
    return await work(connection);
  } catch (error) {
    const failure = toFailure(error);
    const { question } = failure.detail;
    if (question && useSession.getState().connection === connection)
      reviewCertificateOnce(question);
    throw failure;
  }
}

export const optionsFor = <T>({ key, read }: ServerQuery<T>, profileId = openProfileId()) =>
  queryOptions({
    queryKey: [profileId, ...key],
    queryFn: (): Promise<T> =>
      profileId === openProfileId() ? onServer(read) : Promise.reject(new Failure('cancelled')),
  });

/** Fresh enough data from the cache, or else from the server. */
export const readServer = <T>(query: ServerQuery<T>) =>
  queryClient.fetchQuery({ ...optionsFor(query), networkMode: 'always' });

export const refreshServerData = (queries: Keyed[]) =>
  Promise.all(
    queries.map(({ key }) =>
      queryClient.invalidateQueries({ queryKey: [openProfileId(), ...key] }),
    ),
  );

/** Shows a change that the server has confirmed, without waiting for the list to be read again. */
export function patchServerData<T>(query: ServerQuery<T>, patch: (data: T) => T) {
  queryClient.setQueryData<T>([openProfileId(), ...query.key], (data) => data && patch(data));
}

/** Sends a change once. What it affects is read again even on failure, since it may have happened. */
export const changeServer = <T>(change: (connection: Connection) => Promise<T>, affects: Keyed[]) =>
  onServer(change).finally(() => void refreshServerData(affects));
