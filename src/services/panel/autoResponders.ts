import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

import type { AutoResponder } from '@/domain/autoResponder';
import { Failure } from '@/domain/failure';
import { t } from '@/i18n';

import { uapi } from './call';
import type { PanelClient } from './client';
import { addressParams } from './mailboxes';
import { readEach } from './readEach';
import { flag, limit, text } from './values';

const moment = limit.transform((seconds) => (seconds === null ? null : fromUnixTime(seconds)));

const details = z.object({
  from: text,
  subject: text,
  body: text,
  interval: limit,
  start: moment.pipe(z.date().nullable()),
  stop: moment.pipe(z.date().nullable()),
  is_html: flag,
  charset: text,
});
type Details = z.infer<typeof details>;

const detailsCall = (email: string) => uapi('Email::get_auto_responder', { email });

/** For an address without one, the call succeeds with nothing but a charset. */
const exists = ({ from, subject, body }: Details) => Boolean(from || subject || body);

async function readResponders(panel: PanelClient, emails: string[]): Promise<AutoResponder[]> {
  const rows = await readEach(panel, emails.map(detailsCall), details);
  return emails.flatMap((email, index) => {
    const row = rows[index];
    if (!row || !exists(row)) return [];
    const { from, subject, body, start, stop, interval } = row;
    return { email, from, subject, body, start, stop, intervalHours: interval ?? 0 };
  });
}

export async function listAutoResponders(panel: PanelClient, domains: readonly string[]) {
  const calls = domains.map((domain) => uapi('Email::list_auto_responders', { domain }));
  const rows = await readEach(panel, calls, z.array(z.object({ email: z.string() })));
  return readResponders(panel, [...new Set(rows.flat().map(({ email }) => email))]);
}

/** One or none. */
export const listAutoRespondersOf = (panel: PanelClient, email: string) =>
  readResponders(panel, [email]);

/** The server has one call for both intents, which overwrites without warning. */
export async function saveAutoResponder(
  panel: PanelClient,
  { email, from, subject, body, start, stop, intervalHours }: AutoResponder,
  intent: 'create' | 'change',
) {
  const current = await panel.read(detailsCall(email), details);
  if (intent === 'create' && exists(current)) {
    throw new Failure('alreadyExists', { values: { name: t('email.responders.of', { email }) } });
  }
  await panel.write(
    uapi('Email::add_auto_responder', {
      ...addressParams(email),
      from,
      subject,
      body,
      interval: intervalHours,
      start: start ? getUnixTime(start) : undefined,
      stop: stop ? getUnixTime(stop) : undefined,
      is_html: current.is_html,
      charset: (exists(current) && current.charset) || 'utf-8',
    }),
  );
}

export const deleteAutoResponder = (panel: PanelClient, email: string) =>
  panel.write(uapi('Email::delete_auto_responder', { email }));
