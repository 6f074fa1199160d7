import { hasControlCharacter } from '@/domain/rules';
import { pathFromBytes } from '@/domain/remotePath';

import type { Reply } from './replies';

export type Dialect = 'pure-ftpd' | 'proftpd' | 'unknown';

export function dialectOf(greeting: Reply): Dialect {
  const text = greeting.lines.join('\n');
  if (text.includes('Pure-FTPd')) return 'pure-ftpd';
  return text.includes('ProFTPD') ? 'proftpd' : 'unknown';
}

/** It turns control characters into "_", and so too the final spaces of a name that it creates. */
const pureFtpdAlters = (verb: string, bytes: string) =>
  hasControlCharacter(bytes) || (/^(STOR|MKD|RNTO)$/.test(verb) && bytes.endsWith(' '));

/** It drops Telnet sequences, and splits a SITE command into words that it joins again. */
const proftpdAlters = (verb: string, bytes: string) =>
  /\xff([\xf0-\xff]|$)/.test(bytes) || (verb.startsWith('SITE') && /[\t\v\f]| ( |"|$)/.test(bytes));

/** Whether the server could act on another file than the one named. An unknown one may do either. */
export const altersPath = (dialect: Dialect, verb: string, bytes: string) =>
  (dialect !== 'proftpd' && pureFtpdAlters(verb, bytes)) ||
  (dialect !== 'pure-ftpd' && proftpdAlters(verb, bytes));

/** The folder in a PWD reply. Pure-FTPd does not double the quotes in it. */
export function workingFolder(dialect: Dialect, { code, lines }: Reply): string | null {
  const quoted = code === 257 ? /^257[ -]"(\/.*)"/s.exec(lines[0] ?? '')?.[1] : undefined;
  if (quoted === undefined) return null;
  return pathFromBytes(dialect === 'pure-ftpd' ? quoted : quoted.replace(/""/g, '"'));
}
