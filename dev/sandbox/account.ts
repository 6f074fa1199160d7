import type { AuthMode } from '@/domain/profile';

import type { AccountName } from './logins';

/** A limit of null is unlimited. */
export interface Plan {
  domain: string;
  plan: string;
  ip: string;
  serverName: string;
  phpPackage: string;
  diskLimitMB: number | null;
  filesLimit: number | null;
  bandwidthUsedMB: number;
  bandwidthLimitMB: number | null;
  mailboxCapMB: number | null;
  hasFtp: boolean;
}

/** Tests may change any field; `reset()` puts it back. */
export interface SandboxAccount extends Plan {
  readonly username: AccountName;
  readonly authMode: AuthMode;
  readonly password: string;
  token: string;
  /** The home as the panel names it, such as `/home/bakery`. */
  readonly home: string;
  /** The real temporary folder behind `home`. */
  readonly folder: string;
  /** Changes it for the panel and for FTP. */
  setPassword(password: string): Promise<void>;
}

const states = new WeakMap<SandboxAccount, Map<unknown, unknown>>();

/** A module's own data for each account: seeded on first use, and again after `reset()`. */
export function accountState<T extends object>(seed: (account: SandboxAccount) => T) {
  return (account: SandboxAccount): T => {
    const own = states.get(account) ?? new Map();
    states.set(account, own);
    if (!own.has(seed)) own.set(seed, seed(account));
    return own.get(seed);
  };
}

export const forgetState = (account: SandboxAccount) => states.delete(account);
