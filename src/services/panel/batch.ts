import { z } from 'zod';

import { Failure, failedWith } from '@/domain/failure';

import { type PanelCall, uapi } from './call';
import type { PanelClient } from './client';
import { readEnvelope } from './envelopes';

type Read<T> = readonly [call: PanelCall, schema: z.ZodType<T>];

/** Keeps a failure that concerns one call; any other concerns them all, and is thrown. */
function ownFailure(error: unknown): Failure {
  if (failedWith(error, 'refused', 'replyNotUnderstood', 'serverError')) return error as Failure;
  throw error;
}

const commandFor = ({ module, func, fields }: PanelCall) =>
  JSON.stringify([module, func, Object.fromEntries(fields)]);

/**
 * Makes UAPI reads (without list parameters) in one round trip, or two when one fails: a batch
 * stops there, so the rest go out side by side. A read that fails gives null, unless all do.
 */
export async function readTogether<T extends unknown[]>(
  panel: PanelClient,
  ...reads: { [K in keyof T]: Read<T[K]> }
): Promise<{ [K in keyof T]: T[K] | null }> {
  const commands = reads.map(([call], index) => [`command-${index}`, commandFor(call)]);
  const replies = await panel
    .read(uapi('Batch::strict', Object.fromEntries(commands)), z.array(z.unknown()))
    .catch(ownFailure);

  const results = await Promise.all(
    reads.map(async ([call, schema], index) => {
      const envelope = replies instanceof Failure ? null : readEnvelope(replies[index]);
      const parsed = envelope?.ok ? schema.safeParse(envelope.data) : null;
      return parsed?.success ? parsed.data : panel.read(call, schema).catch(ownFailure);
    }),
  );
  if (results.length > 0 && results.every((result) => result instanceof Failure)) throw results[0];
  return results.map((result) => (result instanceof Failure ? null : result)) as T;
}
