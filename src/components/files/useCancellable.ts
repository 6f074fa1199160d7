import { useEffect, useRef } from 'react';

/** Gives each job a signal, which is aborted by `cancel`, by the next job and by leaving. */
export function useCancellable() {
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);
  return {
    begin() {
      current.current?.abort();
      current.current = new AbortController();
      return current.current.signal;
    },
    cancel: () => current.current?.abort(),
  };
}
