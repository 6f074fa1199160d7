import { z } from 'zod';

import { says } from '@/i18n';

import { bareAddress } from './mailAddress';
import { readMailTarget, type MailTarget } from './mailTarget';
import { emailAddress, singleLine } from './rules';

export interface DefaultAddress {
  domain: string;
  action: 'forward' | 'fail' | 'blackhole';
  /** For `forward` an address, the account's name or a pipe; for `fail` the message. */
  target: string | null;
}

export const DEFAULT_ADDRESS_CHOICES = ['fail', 'address', 'system', 'blackhole'] as const;

export const defaultTargetOf = ({ action, target }: DefaultAddress): MailTarget =>
  action === 'forward' ? readMailTarget(target ?? '') : { kind: action, text: target ?? '' };

const typed = z.object({ address: z.string(), message: z.string() });

export const defaultAddressForm = (domain: string, username: string) =>
  typed
    .extend({
      choice: z.string().pipe(z.enum(DEFAULT_ADDRESS_CHOICES, says('email.default.choose'))),
    })
    .pipe(
      z.discriminatedUnion('choice', [
        typed.extend({ choice: z.literal('fail'), message: singleLine }),
        typed.extend({
          choice: z.literal('address'),
          address: z.string().transform(bareAddress).pipe(emailAddress),
        }),
        typed.extend({ choice: z.literal(['system', 'blackhole']) }),
      ]),
    )
    .transform(({ choice, address, message }): DefaultAddress => {
      if (choice === 'fail') return { domain, action: choice, target: message };
      if (choice === 'blackhole') return { domain, action: choice, target: null };
      return { domain, action: 'forward', target: choice === 'system' ? username : address };
    });
