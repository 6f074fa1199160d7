import { useEffect, useState } from 'react';

import { useServerQuery } from '@/hooks/useServerQuery';
import { queryClient } from '@/stores/queryClient';
import { scanQuery, type Scan } from '@/stores/scans';
import { optionsFor } from '@/stores/serverData';

import { useCancellable } from './useCancellable';

/**
 * Measures a folder. `data` fills in while the scan runs, and `stop` keeps what it has found.
 * A scan costs the server much, so a finished one is kept for `keptMs`, or until files change.
 */
export function useTreeScan(
  folder: string,
  { keptMs, enabled }: { keptMs: number; enabled?: boolean },
) {
  const job = useCancellable();
  const [soFar, setSoFar] = useState<Scan>();

  const query = scanQuery(folder, () => {
    setSoFar(undefined);
    return { signal: job.begin(), onProgress: setSoFar };
  });
  const { data, error, dataUpdatedAt, refetch, isFetching } = useServerQuery(query, {
    enabled,
    staleTime: Infinity,
    gcTime: keptMs,
    structuralSharing: false,
  });

  // A scan that was left half-way is not kept for the next visit.
  useEffect(() => () => void queryClient.cancelQueries(optionsFor(scanQuery(folder))), [folder]);

  return {
    data: isFetching ? (soFar ?? data) : data,
    error: isFetching ? null : error,
    dataUpdatedAt,
    refetch,
    running: isFetching,
    stop: job.cancel,
  };
}
