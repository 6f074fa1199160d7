import type { Dialect } from './dialect';
import type { Entry } from './entries';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
// No zone changes its offset and back again within this time.
const STEADY_SPAN = 90 * DAY;

interface Sample {
  listed: number;
  offset: number;
}

/** The same number for all of May to August, or of December to February: no clock changes then. */
function steadySeason(listed: number): number {
  const date = new Date(listed);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  if (month >= 4 && month <= 7) return year + 0.5;
  return month <= 1 ? year : month === 11 ? year + 1 : NaN;
}

/** The oldest and the newest entry of each span of time. */
function edges(entries: Entry[], span: number): Entry[] {
  const spanOf = (entry?: Entry) => entry && Math.floor(entry.time / span);
  return [...entries]
    .sort((a, b) => a.time - b.time)
    .filter((entry, at, all) => [-1, 1].some((step) => spanOf(all[at + step]) !== spanOf(entry)));
}

/** Listings are in the server's time zone, which FTP never names. This learns it from samples. */
export class ServerClock {
  private readonly hasOneOffset: boolean;
  private samples: Sample[] = [];

  constructor(dialect: Dialect) {
    // It shows every time, in any season, with the offset that held when it started.
    this.hasOneOffset = dialect === 'pure-ftpd';
  }

  learn(listed: Entry, exact: Entry | null) {
    if (!exact || listed.precision !== 'minute') return;
    const offset = listed.time - Math.floor(exact.time / MINUTE) * MINUTE;
    const isZone = offset % (15 * MINUTE) === 0 && Math.abs(offset) <= 14 * HOUR;
    if (!isZone || this.knownOffset(listed.time) === offset) return;
    if (this.hasOneOffset) this.samples = [];
    this.samples.push({ listed: listed.time, offset });
    this.samples.sort((a, b) => a.listed - b.listed);
  }

  /** Asks for as few exact times as settle all of `entries`, closing in on a change of clocks. */
  async calibrate(entries: Entry[], exactly: (entry: Entry) => Promise<Entry | null>) {
    let unsure = entries.filter(({ precision, kind }) => precision === 'minute' && kind !== 'link');
    for (const span of [30 * DAY, DAY, HOUR]) {
      unsure = unsure.filter(({ time }) => this.knownOffset(time) === undefined);
      await Promise.all(
        edges(unsure, span).map(async (entry) => this.learn(entry, await exactly(entry))),
      );
    }
  }

  timeOf({ time, precision }: Entry): Date {
    if (precision !== 'minute') return new Date(time);
    const [before, after] = this.around(time);
    return new Date(time - (this.knownOffset(time) ?? (before ?? after)?.offset ?? 0));
  }

  private around(listed: number) {
    const later = this.samples.findIndex((sample) => sample.listed > listed);
    const next = later < 0 ? this.samples.length : later;
    return [this.samples[next - 1], this.samples[next]];
  }

  private knownOffset(listed: number): number | undefined {
    if (this.hasOneOffset) return this.samples[0]?.offset;
    const [before, after] = this.around(listed);
    if (before && before.offset === after?.offset && after.listed - before.listed <= STEADY_SPAN)
      return before.offset;
    const covers = (sample?: Sample) =>
      sample &&
      (Math.floor(sample.listed / HOUR) === Math.floor(listed / HOUR) ||
        steadySeason(sample.listed) === steadySeason(listed));
    return [before, after].find(covers)?.offset;
  }
}
