import { addDays } from 'date-fns/addDays';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';

import {
  SOFTWARE,
  type HealthCheck,
  type PlanLimit,
  type ServerDetails,
} from '@/domain/serverDetails';

import { readTogether } from './batch';
import { uapi } from './call';
import type { PanelClient } from './client';
import { number, text, unixTime } from './values';

const MONTHS_SHOWN = 6;
const UNITS: Record<string, PlanLimit['unit']> = {
  format_bytes: 'bytes',
  format_bytes_per_second: 'bytesPerSecond',
};

const figure = number.nullable().catch(null);
const statRow = z.object({ name: text, value: text });
const usageRow = z.object({
  id: text,
  description: text,
  formatter: text,
  usage: figure,
  maximum: figure,
});
const healthRow = z.object({ name: text, type: text, status: figure, value: text, version: text });
const trafficRow = z.object({ month_start: unixTime, bytes: number });

function limitOf({ formatter, usage, maximum, ...names }: z.infer<typeof usageRow>): PlanLimit[] {
  if (usage === null) return [];
  const unit = UNITS[formatter] ?? 'count';
  // Zero usually means unlimited, but a plan can also allow none of something.
  const allowsNone = maximum === 0 && usage === 0 && unit === 'count';
  return [{ ...names, unit, used: usage, limit: allowsNone ? 0 : maximum || null }];
}

const healthOf = ({ type, status, value, ...row }: z.infer<typeof healthRow>): HealthCheck => ({
  ...row,
  reading: type === 'service' ? '' : value,
  state: status === null ? 'unknown' : status ? 'up' : 'down',
});

/** The latest months in order, quiet ones included. */
function byMonth(rows: z.infer<typeof trafficRow>[]): ServerDetails['bandwidth'] {
  if (rows.length === 0) return [];
  const totals = new Map<number, number>();
  for (const { month_start, bytes } of rows) {
    // Months start in the server's time zone; their middle is in the same month everywhere.
    const month = startOfMonth(addDays(month_start, 14)).getTime();
    totals.set(month, (totals.get(month) ?? 0) + bytes);
  }
  const [first, last] = [Math.min(...totals.keys()), Math.max(...totals.keys())];
  return Array.from({ length: MONTHS_SHOWN }, (_, back) => startOfMonth(subMonths(last, back)))
    .filter((month) => month.getTime() >= first)
    .reverse()
    .map((month) => ({ month, bytes: totals.get(month.getTime()) ?? 0 }));
}

export async function readServerDetails(panel: PanelClient): Promise<ServerDetails> {
  // The two that a host can switch off go last, where they cut the batch short the least.
  const [stats, usages, traffic, health] = await readTogether(
    panel,
    [uapi('StatsBar::get_stats', { display: SOFTWARE.join('|') }), z.array(statRow)],
    [uapi('ResourceUsage::get_usages'), z.array(usageRow)],
    [uapi('Stats::get_bandwidth'), z.array(trafficRow)],
    [uapi('ServerInformation::get_information'), z.array(healthRow)],
  );
  return {
    software: SOFTWARE.flatMap((name) => {
      const value = stats?.find((row) => row.name === name)?.value;
      return value ? { name, value } : [];
    }),
    limits: usages?.flatMap(limitOf) ?? [],
    health: health?.map(healthOf) ?? [],
    bandwidth: byMonth(traffic ?? []),
  };
}
