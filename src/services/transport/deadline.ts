import type { Failure } from '@/domain/failure';

/** Rejects with what `expire` returns once `ms` have passed. `expire` should also stop the work. */
export function withDeadline<T>(work: Promise<T>, ms: number, expire: () => Failure): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(expire()), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
