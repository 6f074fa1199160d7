import { z } from 'zod';

import { says } from '@/i18n';

import { emailAddress, optional } from './rules';

export interface ContactInfo {
  /** Blank when there is none. */
  email: string;
  secondEmail: string;
  notifications: { name: string; description: string; enabled: boolean }[];
}

/** Only what the owner edited, so that a change made elsewhere meanwhile is kept. */
export interface ContactChange {
  email?: string;
  secondEmail?: string;
  notifications: Record<string, boolean>;
}

export const changesAddress = ({ email, secondEmail }: ContactChange) =>
  email !== undefined || secondEmail !== undefined;

const address = optional(emailAddress).transform((text) => text ?? '');
const ifEdited = (typed: string, before: string) =>
  typed === before.toLowerCase() ? undefined : typed;

export const contactForm = (before: ContactInfo, { asksPassword }: { asksPassword: boolean }) =>
  z
    .object({
      email: address,
      secondEmail: address,
      notify: z.array(z.boolean()),
      password: z.string(),
    })
    .refine(({ email, secondEmail }) => email !== '' || secondEmail === '', {
      ...says('account.contact.firstMissing'),
      path: ['email'],
    })
    .transform(({ email, secondEmail, notify, password }) => ({
      password,
      change: {
        email: ifEdited(email, before.email),
        secondEmail: ifEdited(secondEmail, before.secondEmail),
        notifications: Object.fromEntries(
          before.notifications
            .filter(({ enabled }, index) => enabled !== notify[index])
            .map(({ name, enabled }) => [name, !enabled]),
        ),
      },
    }))
    .refine(({ change, password }) => !asksPassword || !changesAddress(change) || password !== '', {
      ...says('rules.required'),
      path: ['password'],
    });

export const providerForm = z.object({ address: emailAddress });
