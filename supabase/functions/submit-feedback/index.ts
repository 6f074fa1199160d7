import { createHmac } from 'node:crypto';
import { createClient } from 'npm:@supabase/supabase-js@2.109.0';
import { corsHeaders } from 'npm:@supabase/supabase-js@2.109.0/cors';
import { z } from 'npm:zod@4.7.3';

import {
  HOURLY_LIMIT_IN_ALL,
  HOURLY_LIMIT_PER_SENDER,
  MAX_BODY_BYTES,
  MAX_EMAIL_LENGTH,
  MAX_MESSAGE_LENGTH,
} from './limits.ts';

const serviceKey = Deno.env.get('SUPABASE_SERVICE_ROLE_KEY')!;
const database = createClient(Deno.env.get('SUPABASE_URL')!, serviceKey, {
  auth: { persistSession: false, autoRefreshToken: false },
});

// PostgreSQL can store neither a null nor half a surrogate pair.
const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .max(maxLength, `must be at most ${maxLength} characters`)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'must be plain text');

const entrySchema = z.strictObject({
  message: text(MAX_MESSAGE_LENGTH),
  reply_email: text(MAX_EMAIL_LENGTH)
    .regex(/^[^\s@]+@[^\s@]+$/, 'must be an email address')
    .nullish(),
  app_version: text(40),
  platform: text(20),
  created_at: z.iso
    .datetime({ offset: true })
    .transform((time) => new Date(time))
    .pipe(z.date().min(new Date('1970')).max(new Date('9999'))),
});

const answer = (status: number, body: object) =>
  Response.json(body, { status, headers: corsHeaders });
const refuse = (status: number, error: string) => answer(status, { error });

/** Counts as it reads, since Content-Length can be absent. */
function readJson(request: Request): Promise<unknown> {
  let size = 0;
  const limit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      size += chunk.length;
      if (size > MAX_BODY_BYTES) throw new RangeError();
      output.enqueue(chunk);
    },
  });
  return new Response(request.body?.pipeThrough(limit)).json();
}

function senderAllowance(request: Request) {
  const hour = new Date().toISOString().slice(0, 13);
  // Supabase's edge sets this itself, whereas a caller can write into X-Forwarded-For.
  const address = request.headers.get('cf-connecting-ip');
  return {
    sender_hash: createHmac('sha256', serviceKey).update(`${hour} ${address}`).digest('hex'),
    // Senders that cannot be told apart must not share one person's allowance.
    sender_limit: address ? HOURLY_LIMIT_PER_SENDER : HOURLY_LIMIT_IN_ALL,
  };
}

Deno.serve(async (request) => {
  if (request.method === 'OPTIONS') return new Response(null, { headers: corsHeaders });
  if (request.method !== 'POST') return refuse(405, 'Use POST.');

  let body: unknown;
  try {
    body = await readJson(request);
  } catch (error) {
    return error instanceof RangeError
      ? refuse(413, `The body must be at most ${MAX_BODY_BYTES} bytes.`)
      : refuse(400, 'The body must be JSON.');
  }

  const entry = entrySchema.safeParse(body);
  if (!entry.success) {
    const [{ path, message }] = entry.error.issues;
    return refuse(400, `${path.join('.') || 'body'}: ${message}`);
  }

  const { data: stored, error } = await database.rpc('store_feedback', {
    entry: entry.data,
    ...senderAllowance(request),
    total_limit: HOURLY_LIMIT_IN_ALL,
  });
  if (error) {
    console.error('store_feedback failed:', error.code, error.message);
    return refuse(500, 'The message could not be stored.');
  }
  return stored ? answer(200, { stored }) : refuse(429, 'Too many messages. Try again in an hour.');
});
