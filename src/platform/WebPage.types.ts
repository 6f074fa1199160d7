import type { Ref } from 'react';

import type { Visit } from '@/domain/browser';

export interface PageState {
  url: string;
  /** From 0 to 1. */
  progress: number;
  canGoBack: boolean;
  failed: boolean;
}

export interface WebPageHandle {
  goBack(): void;
  /** Always a GET. A browser's own reload would post a login again. */
  load(url: string): void;
  /** Visits `logoutUrl`, if any, and forgets the cookies. Never takes long. */
  close(logoutUrl: string | null): Promise<void>;
}

export interface WebPageProps {
  ref: Ref<WebPageHandle>;
  title: string;
  /** Sent once, on mount. */
  visit: Visit;
  /** Asked before the page moves on to another address. */
  mayFollow(url: string): boolean;
  onChange(change: Partial<PageState>): void;
  onHttpError(url: string): void;
}

export const LOGOUT_WAIT_MS = 2000;
