import { parseLogTime } from './logTime';
import { fromServerPath, resolvePath } from './remotePath';

export interface LogEntry {
  time: Date | null;
  text: string;
}

/** An entry with its repeats. `time` and `text` are the newest one's. */
export interface SiteError extends LogEntry {
  /** The first line, without the date, the visitor and whatever else differs between repeats. */
  message: string;
  count: number;
  /** Likely to have stopped a page, unlike a warning or a missing file. */
  serious: boolean;
}

const LONGEST_MESSAGE = 1000;
const PHP_STAMP = /^\[(\d\d-\w{3}-\d{4} [^\]]*)\]/;
const PREAMBLE = /^(?:\d{4}-\d\d-\d\d [\d:.]+ )?(?:\[.*?\]:? )*(?:AH\d+: )?/;
const SERIOUS = /PHP (?:Fatal|Parse) error|\[(?:\w*:)?(?:emerg|alert|crit)\]/;

/** PHP's error_log, where the lines of a stack trace belong to the dated line above them. */
export function phpLogEntries(lines: readonly string[], startsMidLog: boolean): LogEntry[] {
  const undated: LogEntry[] = [];
  const dated: LogEntry[] = [];
  // A log that was emptied while open starts with a run of null bytes.
  for (const text of lines.map((line) => line.replaceAll('\0', '').trimEnd()).filter(Boolean)) {
    const [, stamp] = PHP_STAMP.exec(text) ?? [];
    const above = dated.at(-1);
    if (stamp) dated.push({ time: parseLogTime(stamp), text });
    else if (above) above.text += `\n${text}`;
    else undated.push({ time: null, text });
  }
  return startsMidLog && dated.length > 0 ? dated : [...undated, ...dated];
}

const messageOf = (text: string) =>
  text
    .slice(0, LONGEST_MESSAGE)
    .replace(/\n[^]*|, referer:? [^]*/, '')
    .replace(PREAMBLE, '')
    .replace(/\s+/g, ' ');

/** Newest first. Among entries of one time, or of none, the later in its log comes first. */
export function groupErrors(entries: readonly LogEntry[]): SiteError[] {
  const errors = new Map<string, SiteError>();
  for (const entry of [...entries].reverse().sort((a, b) => Number(b.time) - Number(a.time))) {
    const message = messageOf(entry.text);
    const known = errors.get(message);
    if (known) known.count += 1;
    else errors.set(message, { ...entry, message, count: 1, serious: SERIOUS.test(entry.text) });
  }
  return [...errors.values()];
}

export interface Culprit {
  path: string;
  line?: number;
  /** The message without the words that name the file. */
  problem: string;
}

const PHP_PLACE =
  / in (\/(?:(?! in \/).)+?|\S+\.php)(?: on line |:)(\d+)(?=$|\\n|'$|; PHP message)/;
const HTACCESS_PLACE = /(?:^| )(\/(?:(?! \/).)*?\/\.htaccess)(?::|(?= pcfg_openfile))/;

/** The account's file that a message blames. `home` is the server's path of the home, if known. */
export function findCulprit(message: string, home: string, docRoot: string | null): Culprit | null {
  const [place, named, line] = HTACCESS_PLACE.exec(message) ?? PHP_PLACE.exec(message) ?? [];
  if (!place || !named) return null;
  const path = named.startsWith('/')
    ? home && fromServerPath(home, named)
    : docRoot && resolvePath(docRoot, named);
  if (!path || named.endsWith("'d code")) return null;
  return {
    path,
    ...(Number(line) > 0 && { line: Number(line) }),
    problem: message.replace(place, '').trim(),
  };
}
