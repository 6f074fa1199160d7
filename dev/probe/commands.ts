import { join } from 'node:path';

import type { Connection } from '@/services/connection';
import type { PanelClient } from '@/services/panel/client';

import { discover } from '../discover';

export class UsageError extends Error {}

/** Keyed by usage, such as `get PATH LOCAL` or `rm PATH…`, which sets how many arguments it takes. */
type Commands<Subject, Result> = Record<
  string,
  (subject: Subject, ...args: string[]) => Promise<Result>
>;

/** The default export of each file in verbs/. What a verb gives is printed beside `"ok": true`. */
type Verbs = Commands<Connection, { result: unknown; incomplete?: boolean }>;

/** The default export of each file in kinds/. */
interface Kinds {
  /** What `list` offers. `check` runs these too, with the main domain as any argument. */
  lists?: Commands<PanelClient, unknown[]>;
  /** The subject's further reads, for `check`. */
  checks?: ((panel: PanelClient, mainDomain: string) => Promise<unknown>)[];
}

export const defineVerbs = (verbs: Verbs) => verbs;
export const defineKinds = (kinds: Kinds) => kinds;

export const loadVerbs = () => discover<Verbs>(join(__dirname, 'verbs'));
export const loadKinds = () => discover<Kinds>(join(__dirname, 'kinds'));

export function runCommand<Subject, Result>(
  tables: Commands<Subject, Result>[],
  subject: Subject,
  [name, ...args]: string[],
) {
  const commands = tables.flatMap((table) => Object.entries(table));
  const found = commands.find(([usage]) => usage.split(' ')[0] === name);
  if (!found)
    throw new UsageError(`Expected one of: ${commands.map(([usage]) => usage).join(', ')}.`);
  const [usage, command] = found;
  const surplus = args.length - (usage.split(' ').length - 1);
  if (surplus < 0 || (surplus > 0 && !usage.endsWith('…')))
    throw new UsageError(`Expected: ${usage}`);
  return command(subject, ...args);
}
