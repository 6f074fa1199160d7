import type { z } from 'zod';

import { readTogether } from './batch';
import type { PanelCall } from './call';
import type { PanelClient } from './client';

/** Many reads of one kind in one round trip. If one fails so do all, as a part would pass for the whole. */
export async function readEach<T extends object>(
  panel: PanelClient,
  calls: PanelCall[],
  schema: z.ZodType<T>,
): Promise<T[]> {
  const reads = calls.map((call) => [call, schema] as const);
  const results = calls.length > 1 ? await readTogether<T[]>(panel, ...reads) : [];
  return Promise.all(calls.map((call, index) => results[index] ?? panel.read(call, schema)));
}
