import type { Readable } from 'node:stream';

import type { SandboxAccount } from './account';
import type { Tree } from './disk';

/** Throw it from a call: the reply is then that API's failure envelope, with this text. */
export class Refusal extends Error {}

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** What a call can know of the server as a whole. */
export interface HostFacts {
  ftp: { kind: string; port: number } | null;
  featuresOff: ReadonlySet<string>;
}

export interface CallExtras extends HostFacts {
  json: unknown;
  uploads: Upload[];
}

type ParamsOf<R extends string, O extends string, L extends string> = Record<
  Exclude<R, L>,
  string
> &
  Partial<Record<O, string>> &
  Record<L, string[]>;

interface CallRules<R, O, L> {
  /** The call is refused while the host has this feature switched off. */
  feature?: string;
  required?: R[];
  optional?: O[];
  /** Parameters that may be repeated or numbered (`add`, `add-1`). They arrive as arrays. */
  lists?: L[];
}

export interface SandboxCall extends CallRules<string, string, string> {
  run(account: SandboxAccount, params: object, extras: CallExtras): unknown;
}

/** `run` gives the envelope's `data`. Parameters that are not declared are refused. */
export const call = <R extends string = never, O extends string = never, L extends string = never>(
  definition: CallRules<R, O, L> & {
    run(account: SandboxAccount, params: NoInfer<ParamsOf<R, O, L>>, extras: CallExtras): unknown;
  },
) => definition as SandboxCall;

/** Gives HTML, a file's bytes, or null for 404. */
export type Page = (account: SandboxAccount, url: URL) => string | Readable | null;

/** The default export of each file in calls/. */
export interface SandboxModule {
  uapi?: Record<string, SandboxCall>;
  api2?: Record<string, SandboxCall>;
  /** By path after `/cpsess…`. A path that ends in `*` takes all that start with it. */
  pages?: Record<string, Page>;
  /** What this subject keeps in an account's home. */
  files?(account: SandboxAccount): Tree;
}

export const defineModule = (module: SandboxModule) => module;
