import { useRef, useState } from 'react';

import { failedWith, toFailure, type Failure } from '@/domain/failure';
import { toast } from '@/stores/toasts';

import { useIsMounted } from './useIsMounted';

/**
 * Work that a tap starts; a second tap meanwhile does nothing. A failure becomes a toast, unless
 * the caller shows `failure` itself and is still on screen.
 */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { showsFailure = false } = {},
) {
  const running = useRef(false);
  const isMounted = useIsMounted();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work(...args);
    } catch (error) {
      if (!showsFailure || !isMounted()) toast.failed(error);
      else if (!failedWith(error, 'cancelled')) setFailure(toFailure(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure };
}
