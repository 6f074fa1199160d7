const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const STAMP = /^\[?(\d\d)[/-](\w{3})[/-](\d{4})[: ](\d\d:\d\d:\d\d) ([\w/+:-]+)\]?$/;

const clocks = new Map<string, Intl.DateTimeFormat>();

const asUtc = (year = '', month: number | string = '', day = '', time = '') =>
  Date.parse(`${year}-${String(month).padStart(2, '0')}-${day}T${time}Z`);

/** How far ahead of UTC a zone such as "+0100" or "Europe/Madrid" is at that moment, in ms. */
function offsetOf(zone: string, at: number): number {
  const [, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)$/.exec(zone) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  if (zone === 'UTC') return 0;
  const two = '2-digit';
  const fields = {
    year: 'numeric',
    month: two,
    day: two,
    hour: two,
    minute: two,
    second: two,
  } as const;
  try {
    const clock =
      clocks.get(zone) ?? new Intl.DateTimeFormat('en-GB', { ...fields, timeZone: zone });
    clocks.set(zone, clock);
    const [day, month, year, time] = clock.format(at).match(/[\d:]+/g) ?? [];
    return asUtc(year, month, day, time) - at;
  } catch {
    return NaN;
  }
}

/** Apache's "07/Jan/2027:06:20:11 +0100", or PHP's "07-Jan-2027 06:20:11 Europe/Madrid". */
export function parseLogTime(stamp: string): Date | null {
  const [, day, month = '', year, time, zone] = STAMP.exec(stamp) ?? [];
  if (!zone) return null;
  const shown = asUtc(year, MONTHS.indexOf(month) + 1, day, time);
  // Twice, since the first guess can fall on the other side of a change to summer time.
  const moment = shown - offsetOf(zone, shown - offsetOf(zone, shown));
  return Number.isNaN(moment) ? null : new Date(moment);
}
