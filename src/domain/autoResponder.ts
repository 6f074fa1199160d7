import { z } from 'zod';

import { says } from '@/i18n';

import { ownAddress, wholeAddress } from './mailAddress';
import { requiredText, singleLine, wholeNumber } from './rules';

const MAX_INTERVAL_HOURS = 365 * 24;

export interface AutoResponder {
  email: string;
  from: string;
  subject: string;
  body: string;
  start: Date | null;
  stop: Date | null;
  intervalHours: number;
}

export function responderStatus({ start, stop }: AutoResponder, now = new Date()) {
  if (stop && stop <= now) return 'ended';
  return start && start > now ? 'scheduled' : 'active';
}

const reply = z.object({
  name: z.string(),
  domain: z.string(),
  // The server would drop the part in angle brackets without a word.
  from: singleLine.regex(/^[^<>]*$/, says('email.responders.nameOnly')),
  subject: singleLine,
  body: z
    .string()
    .refine((body) => body.trim() !== '', says('rules.required'))
    .overwrite((body) => body.replace(/\r\n?/g, '\n')),
  start: z.date().nullable(),
  stop: z.date().nullable(),
  intervalHours: wholeNumber(0, MAX_INTERVAL_HOURS),
});

type ResponderForm = z.ZodType<AutoResponder, z.input<typeof reply>>;

const inOrder = (form: ResponderForm) =>
  form.refine(({ start, stop }) => !start || !stop || start < stop, {
    ...says('email.responders.stopBeforeStart'),
    path: ['stop'],
  });

export const newResponderForm = (domains: readonly string[]) =>
  inOrder(
    reply
      .extend({ name: ownAddress(domains), domain: requiredText })
      .transform(({ name, domain, ...rest }) => ({
        ...rest,
        email: wholeAddress({ name, domain }),
      })),
  );

export const changedResponderForm = (email: string) =>
  inOrder(reply.transform(({ name, domain, ...rest }) => ({ ...rest, email })));
