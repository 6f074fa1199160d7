import { Failure } from '@/domain/failure';

export type Watchdog = ReturnType<typeof createWatchdog>;

/** Stops one request or transfer: at its deadline, on the caller's signal, or on demand. */
export function createWatchdog(timeoutMs: number, expire: () => Failure, caller?: AbortSignal) {
  const controller = new AbortController();
  const cleanUps = new Set<(reason: Failure) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reason: Failure | undefined;

  const pause = () => clearTimeout(timer);
  const cancel = () => stop(new Failure('cancelled'));

  function stop(failure: Failure) {
    if (reason) return;
    reason = failure;
    pause();
    caller?.removeEventListener('abort', cancel);
    cleanUps.forEach((cleanUp) => cleanUp(failure));
    controller.abort();
  }

  function onStop(cleanUp: (reason: Failure) => void) {
    if (reason) cleanUp(reason);
    else cleanUps.add(cleanUp);
  }

  caller?.addEventListener('abort', cancel);
  if (caller?.aborted) cancel();

  return {
    signal: controller.signal,
    pause,
    stop,
    cancel,
    onStop,
    restart(extraMs = 0) {
      pause();
      if (!reason) timer = setTimeout(() => stop(expire()), timeoutMs + extraMs);
    },
    /** Settles like `work`, or rejects as soon as the watchdog stops. */
    guard: <T>(work: Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        onStop(reject);
        work.then(resolve, reject).finally(() => cleanUps.delete(reject));
      }),
  };
}
