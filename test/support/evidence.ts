import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LoggedCall } from '@dev/sandbox/dispatch';

// The sandbox can share our mistakes, so tests also answer to data that others published.
const folder = process.env.HOSTKEEL_EVIDENCE ?? '';
export const hasEvidence = folder !== '';

type Rules = Record<string, { required: boolean; oneOf?: (string | number)[] }>;
const documented: Record<string, Rules> = hasEvidence
  ? JSON.parse(readFileSync(join(folder, 'uapi-parameters.json'), 'utf8'))
  : {};

export const recordingNames = () =>
  readdirSync(join(folder, 'panel-recordings')).flatMap(
    (file) => /(.*)\.json$/.exec(file)?.[1] ?? [],
  );

/** A real server's reply, by a name such as `Cron.listcron`. */
export const recording = (name: string) =>
  readFileSync(join(folder, 'panel-recordings', `${name}.json`), 'utf8');

/** Where the logged UAPI requests depart from cPanel's own parameter list. */
export function undocumentedRequests(requests: LoggedCall[]): string[] {
  return requests.flatMap(({ api, name, params }) => {
    const rules = api === 'uapi' && documented[name];
    if (!rules) return [];
    const sent = Object.entries(params).flatMap(([field, values]) =>
      [values].flat().map((value) => ({ field: field.replace(/-\d+$/, ''), value })),
    );
    const missing = Object.keys(rules).filter(
      (field) => rules[field]?.required && !sent.some((each) => each.field === field),
    );
    const wrong = sent.filter(
      ({ field, value }) =>
        !rules[field] || rules[field].oneOf?.map(String).includes(value) === false,
    );
    return [
      ...missing.map((field) => `${name} needs ${field}`),
      ...wrong.map(({ field, value }) => `${name} does not take ${field}=${value}`),
    ];
  });
}
