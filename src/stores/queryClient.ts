import { QueryClient } from '@tanstack/react-query';

import type { Failure } from '@/domain/failure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
  }
}

// Nothing is retried unasked: a repeated sign-in can get the owner's address banned.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { staleTime: 30_000, gcTime: 30 * 60_000, retry: false } },
});
