import { z } from 'zod';

import { Failure } from '@/domain/failure';

// One field can be a number in one row, a string in the next, and missing from the third.

/** 12, "12" or "12.00". */
export const number = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?(e[+-]?\d+)?$/i)
    .transform(Number),
]);

/** 1 or "1" is true; 0, "0", "", null and a missing field are false. */
export const flag = z
  .union([number, z.boolean(), z.literal('')])
  .nullish()
  .transform(Boolean);

const noLimit = z
  .string()
  .regex(/^(unlimited|none|∞|)$/i)
  .transform(() => 0);

/** A positive number, or null for every spelling of "unlimited", zero included. */
export const limit = z
  .union([number, noLimit])
  .nullish()
  .transform((value) => (value && value > 0 ? value : null));

/** Seconds since 1970. */
export const unixTime = number.transform((seconds) => new Date(seconds * 1000)).pipe(z.date());

/** A string or a number as it is; null and a missing field give ''. */
export const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? ''));

export function parseReply<T>(schema: z.ZodType<T>, data: unknown): T {
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw new Failure('replyNotUnderstood');
  return parsed.data;
}
