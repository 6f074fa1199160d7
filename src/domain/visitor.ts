import { startOfDay } from 'date-fns/startOfDay';

export interface Visitor {
  ip: string;
  time: Date;
  url: string;
  referrer: string;
  agent: string;
  /** These two are '' when the server leaves them out. */
  method: string;
  status: string;
}

export interface Tally {
  name: string;
  count: number;
  /** Of the busiest one's count. */
  share: number;
  latest: Visitor;
}

export const addressOf = ({ ip }: Visitor) => ip;
export const pageOf = ({ url }: Visitor) => url.replace(/\?.*/, '');

/** Busiest first, from visitors that are newest first. */
export function busiest(
  visitors: readonly Visitor[],
  nameOf: (visitor: Visitor) => string,
): Tally[] {
  const tallies = new Map<string, Omit<Tally, 'share'>>();
  for (const latest of visitors) {
    const name = nameOf(latest);
    const tally = tallies.get(name);
    if (tally) tally.count += 1;
    else tallies.set(name, { name, count: 1, latest });
  }
  const ranked = [...tallies.values()].sort((a, b) => b.count - a.count);
  return ranked.map((tally) => ({ ...tally, share: tally.count / (ranked[0]?.count ?? 1) }));
}

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const ROUND_SPANS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720].map((span) => span * MINUTE);
const MOST_SLOTS = 30;

/** Requests counted in equal slots of a round length, oldest first, from visitors that are newest first. */
export function requestsOverTime(visitors: readonly Visitor[]): { start: Date; count: number }[] {
  const [newest, oldest] = [visitors[0]?.time.getTime(), visitors.at(-1)?.time.getTime()];
  if (newest === undefined || oldest === undefined) return [];
  const shortest = (newest - oldest) / (MOST_SLOTS - 1);
  const span = ROUND_SPANS.find((it) => it >= shortest) ?? Math.ceil(shortest / DAY) * DAY;
  const first = oldest - ((oldest - startOfDay(oldest).getTime()) % span);
  const slotOf = (time: number) => Math.floor((time - first) / span);

  const slots = Array.from({ length: slotOf(newest) + 1 }, (_, index) => ({
    start: new Date(first + index * span),
    count: 0,
  }));
  for (const { time } of visitors) {
    const slot = slots[slotOf(time.getTime())];
    if (slot) slot.count += 1;
  }
  return slots;
}
