import { randomInt, randomUUID } from 'node:crypto';

import { WebSocket } from 'ws';

import { feedbackForm } from '@/domain/feedback';
import { sendFeedback } from '@/services/feedback';
import { announcedSupabase } from '@dev/localSupabase';
import { callDatabase, feedbackRows } from '@test/support/feedbackRows';

import {
  HOURLY_LIMIT_PER_SENDER,
  MAX_BODY_BYTES,
  MAX_MESSAGE_LENGTH,
} from '../../supabase/functions/submit-feedback/limits';

// Phones have one, and Supabase's client will not start without it.
Object.assign(globalThis, { WebSocket });

const supabase = announcedSupabase()!;

const entry = (changes = {}) => ({
  message: 'Please add SFTP',
  reply_email: null,
  app_version: '1.0.0',
  platform: 'ios',
  created_at: '2027-01-07T08:00:00.000Z',
  ...changes,
});

async function submit(body: unknown, headers = {}) {
  const reply = await fetch(`${supabase.url}/functions/v1/submit-feedback`, {
    method: 'POST',
    headers: { apikey: supabase.key, ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: reply.status, ...(await reply.json()) };
}

const call = (key: string, method: string, path: string, body?: object) =>
  callDatabase(supabase.url, key, path, { method, body: body && JSON.stringify(body) });

const send = (message: string, replyEmail: string) =>
  sendFeedback(supabase, {
    ...feedbackForm.parse({ message, replyEmail }),
    appVersion: '1.0.0',
    platform: 'android',
    createdAt: new Date('2027-01-07T08:00:00Z'),
  });

(supabase ? describe : describe.skip)('submit-feedback on the local Supabase', () => {
  test('stores what the form sends, as text', async () => {
    const marker = randomUUID();
    const message = `${marker} ¿SFTP? 🙏\n'); drop table feedback; --`;
    await send(` ${message}\n`, ' Ana@Example.com ');

    const [row, ...others] = await feedbackRows(supabase, marker);
    expect(others).toEqual([]);
    expect({ ...row, created_at: new Date(row.created_at).toISOString() }).toEqual({
      ...entry({ message, reply_email: 'ana@example.com', platform: 'android' }),
      id: expect.anything(),
    });
  });

  test.each(['語', '\u0001', '🙏'])(
    'takes the longest run of %j that the form allows',
    async (letter) => {
      const marker = randomUUID();
      const fits = (message: string) => feedbackForm.safeParse({ message, replyEmail: '' }).success;
      let message: string = marker;
      while (fits(message + letter)) message += letter;
      await send(message, '');
      expect(await feedbackRows(supabase, marker)).toMatchObject([{ message, reply_email: null }]);
    },
  );

  test.each([
    ['an empty message', entry({ message: ' \n' }), 400, /^message: must not be empty/],
    ['a message that is no text', entry({ message: 7 }), 400, /^message:/],
    ['a null character', entry({ message: 'a\0b' }), 400, /^message: must be plain text/],
    ['half an emoji', entry({ message: '\ud83d' }), 400, /^message: must be plain text/],
    ['a long message', entry({ message: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }), 400, /at most/],
    ['a bad address', entry({ reply_email: 'ana' }), 400, /^reply_email:/],
    ['a bad time', entry({ created_at: 'today' }), 400, /^created_at:/],
    ['the year zero', entry({ created_at: '0000-01-01T00:00:00Z' }), 400, /^created_at:/],
    ['a sixth field', entry({ host: 'localhost' }), 400, /host/],
    ['no body', '', 400, /must be JSON/],
    ['cut JSON', '{"message":', 400, /must be JSON/],
    ['a list', [], 400, /^body:/],
    ['an oversized body', entry({ message: 'a'.repeat(MAX_BODY_BYTES) }), 413, /at most/],
  ])('refuses %s', async (_, body, status, words) => {
    expect(await submit(body)).toEqual({ status, error: expect.stringMatching(words) });
  });

  test('holds a burst from one address to its allowance, and keeps no address', async () => {
    const marker = randomUUID();
    const [busy, quiet] = [1, 2].map(
      () => `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
    );
    const from = (address: string) =>
      submit(entry({ message: marker }), { 'cf-connecting-ip': address });

    const replies = await Promise.all(
      Array.from({ length: HOURLY_LIMIT_PER_SENDER + 5 }, () => from(busy)),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
    expect(await feedbackRows(supabase, marker)).toHaveLength(HOURLY_LIMIT_PER_SENDER);
    expect(await from(quiet)).toEqual({ status: 200, stored: true });

    const senders = await (await call(supabase.serviceKey, 'GET', 'feedback_senders')).json();
    expect(senders).toContainEqual(expect.objectContaining({ sent: HOURLY_LIMIT_PER_SENDER }));
    expect(JSON.stringify(senders)).not.toContain(busy);
  });

  const storing = (message: string, total_limit: number) => ({
    entry: entry({ message }),
    sender_hash: randomUUID(),
    sender_limit: 1,
    total_limit,
  });

  test('refuses a new sender once the allowance of all is used up', async () => {
    await submit(entry());
    const marker = randomUUID();
    const reply = await call(supabase.serviceKey, 'POST', 'rpc/store_feedback', storing(marker, 1));
    expect(await reply.json()).toBe(false);
    expect(await feedbackRows(supabase, marker)).toEqual([]);
  });

  test.each([
    ['GET', 'feedback', undefined],
    ['POST', 'feedback', entry()],
    ['PATCH', 'feedback?platform=eq.ios', { message: 'changed' }],
    ['DELETE', 'feedback?platform=eq.ios', undefined],
    ['GET', 'feedback_senders', undefined],
    ['DELETE', 'feedback_senders?sent=gt.0', undefined],
    ['POST', 'rpc/store_feedback', storing('direct', 1e6)],
  ])('denies the public key %s %s', async (method, path, body) => {
    const reply = await call(supabase.key, method, path, body);
    expect(await reply.json()).toMatchObject({
      message: expect.stringMatching(/permission denied/),
    });
  });
});
