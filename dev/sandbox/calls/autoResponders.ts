import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';
import { startOfToday } from 'date-fns/startOfToday';

import { accountState } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule } from '../module';
import { ownSite } from './siteDomains';

const feature = 'autoresponders';

const inDays = (days?: number) =>
  days === undefined ? null : getUnixTime(addDays(startOfToday(), days));

export const responder = (subject: string, body: string, startDay?: number, stopDay?: number) => ({
  from: 'Front desk',
  subject,
  body: `${body}\n`,
  interval: 24,
  is_html: 0,
  charset: 'utf-8',
  start: inDays(startDay),
  stop: inDays(stopDay),
});

const seeds: Partial<Record<AccountName, () => [string, ReturnType<typeof responder>][]>> = {
  bakery: () => [
    ['orders@example.com', responder('We have your order', 'Thank you!\nWe confirm within a day.')],
    ['catering@example.com', responder('Closed for the refit', 'We are back soon.', 12, 26)],
    [
      'wholesale-enquiries-and-standing-orders-northern-region@example.com',
      {
        ...responder(
          'Holiday delivery times for wholesale customers in the northern region',
          '<p>Deliveries leave at <b>5 am</b>.</p>',
          -30,
          -5,
        ),
        is_html: 1,
        charset: 'iso-8859-1',
      },
    ],
  ],
  agency: () =>
    Array.from({ length: 100 }, (_, n) => [
      `lead-${n + 1}@example.net`,
      responder('Thanks for writing', 'We answer within a day.'),
    ]),
};

export const autoResponders = accountState(({ username }) => new Map(seeds[username]?.()));

export default defineModule({
  uapi: {
    'Email::list_auto_responders': call({
      feature,
      required: ['domain'],
      run: (account, { domain }) =>
        [...autoResponders(account)]
          .filter(([email]) => email.endsWith(`@${domain}`))
          .map(([email, { subject }]) => ({ email, subject })),
    }),

    'Email::get_auto_responder': call({
      feature,
      required: ['email'],
      run: (account, { email }) => autoResponders(account).get(email) ?? { charset: 'utf-8' },
    }),

    // Overwrites without warning.
    'Email::add_auto_responder': call({
      feature,
      required: ['email', 'domain', 'from', 'subject', 'body', 'is_html', 'interval'],
      optional: ['start', 'stop', 'charset'],
      run(account, params) {
        ownSite(account, params.domain);
        autoResponders(account).set(`${params.email}@${params.domain}`, {
          from: params.from.replace(/<.*>/, '').trim(),
          subject: params.subject,
          body: params.body.replace(/\n*$/, '\n'),
          interval: Number(params.interval),
          is_html: Number(params.is_html),
          charset: params.charset ?? 'utf-8',
          start: Number(params.start) || null,
          stop: Number(params.stop) || null,
        });
      },
    }),

    'Email::delete_auto_responder': call({
      feature,
      required: ['email'],
      run: (account, { email }) => void autoResponders(account).delete(email),
    }),
  },
});
