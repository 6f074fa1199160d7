import type { Failure } from '@/domain/failure';

/** Stops one request, at its deadline or on demand. */
export function createWatchdog(timeoutMs: number, expire: () => Failure) {
  const controller = new AbortController();
  const cleanUps = new Set<(reason: Failure) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reason: Failure | undefined;

  const pause = () => clearTimeout(timer);

  function stop(failure: Failure) {
    if (reason) return;
    reason = failure;
    pause();
    cleanUps.forEach((cleanUp) => cleanUp(failure));
    controller.abort();
  }

  function onStop(cleanUp: (reason: Failure) => void) {
    if (reason) cleanUp(reason);
    else cleanUps.add(cleanUp);
  }

  return {
    signal: controller.signal,
    pause,
    stop,
    onStop,
    restart() {
      pause();
      if (!reason) timer = setTimeout(() => stop(expire()), timeoutMs);
    },
    /** Settles like `work`, or rejects as soon as the request is stopped. */
    guard: <T>(work: Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        onStop(reject);
        work.then(resolve, reject).finally(() => cleanUps.delete(reject));
      }),
  };
}

export type Watchdog = ReturnType<typeof createWatchdog>;
