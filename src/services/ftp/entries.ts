// Parsers for the lines of a listing. Lines and names hold one byte per character.

export interface Entry {
  name: string;
  kind: 'file' | 'dir' | 'link';
  /** A link's text, where the line gives it. */
  target: string | null;
  size: number;
  modeBits: number;
  /** Milliseconds. Unless `precision` is `exact`, this is the server's local time read as UTC. */
  time: number;
  precision: 'exact' | 'minute' | 'day';
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const LONG_LINE = new RegExp(
  '^ ?([-dlbcps])([-rwxsStT]{9})[+.@]? +\\d+ +\\S+ +\\S+ +(\\d{1,18}) ' +
    `(${MONTHS.join('|')}) +(\\d\\d?) +(?:(\\d\\d):(\\d\\d)|(\\d{4})) ([^]+)$`,
);
const ARROW = ' -> ';

// A line gives the hour in place of the year for about six months back, and for the future.
const HOURS_SHOWN_FOR_MS = 190 * 24 * 3600_000;

function modeBitsOf(letters: string): number {
  let bits = 0;
  for (let index = 0; index < 9; index++) {
    const letter = letters.charAt(index);
    if ('rwxst'.includes(letter)) bits |= 0o400 >> index;
    if ('sStT'.includes(letter)) bits |= 0o4000 >> Math.floor(index / 3);
  }
  return bits;
}

/** Either half may hold an arrow. A link's size is its target's length, which settles it. */
function splitLink(text: string, size: number): [string, string] | null {
  const bySize = text.length - size - ARROW.length;
  const first = text.indexOf(ARROW);
  const onlyArrow = first === text.lastIndexOf(ARROW) ? first : -1;
  const at = bySize > 0 && text.startsWith(ARROW, bySize) ? bySize : onlyArrow;
  return at > 0 ? [text.slice(0, at), text.slice(at + ARROW.length)] : null;
}

/** A line of STAT or LIST, in the form of `ls -l`. */
export function parseLongLine(line: string, now: number): Entry | null {
  const match = LONG_LINE.exec(line);
  if (!match) return null;
  const [, type, letters = '', size, month = '', day, hour = 12, minute = 0, year, rest = ''] =
    match;
  const names = type === 'l' ? splitLink(rest, Number(size)) : ([rest, null] as const);
  if (!names) return null;

  const timeIn = (inYear: number) =>
    Date.UTC(inYear, MONTHS.indexOf(month), Number(day), Number(hour), Number(minute));
  const earliest = now - HOURS_SHOWN_FOR_MS;
  const firstYear = year ? Number(year) : new Date(earliest).getUTCFullYear();
  const time = timeIn(firstYear);
  return {
    name: names[0],
    kind: type === 'd' ? 'dir' : type === 'l' ? 'link' : 'file',
    target: names[1],
    size: Number(size),
    modeBits: modeBitsOf(letters),
    time: year || time >= earliest ? time : timeIn(firstYear + 1),
    precision: year ? 'day' : 'minute',
  };
}

/** A line of MLSD or MLST. */
export function parseFactsLine(line: string): Entry | null {
  const [, facts, name] = /^ ?([^ ]+;) ([^]+)$/.exec(line) ?? [];
  if (!facts || !name) return null;
  const fact = (pattern: RegExp) => pattern.exec(`;${facts}`)?.[1];
  const type = fact(/;type=([^;]+)/i);
  const stamp = fact(/;modify=(\d{14})/i) ?? '';
  const time = Date.parse(stamp.replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6Z'));
  if (!type || Number.isNaN(time)) return null;
  return {
    name,
    kind: /^[cp]?dir$/i.test(type) ? 'dir' : /^OS\.unix=s(ym)?link/i.test(type) ? 'link' : 'file',
    target: null,
    size: Number(fact(/;size=(\d{1,18});/i) ?? 0),
    modeBits: parseInt(fact(/;UNIX\.mode=([0-7]{1,7});/i) ?? '777', 8),
    time,
    precision: 'exact',
  };
}
