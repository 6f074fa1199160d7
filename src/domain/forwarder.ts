import { z } from 'zod';

import { says, t } from '@/i18n';

import { bareAddress, ownAddress, wholeAddress } from './mailAddress';
import { readMailTarget, type MailTarget } from './mailTarget';
import { domainName, emailAddress, requiredText } from './rules';

const MAX_TARGETS = 20;

export const FORWARDER_FEATURES = { email: 'forwarders', domain: 'emaildomainfwd' };

export interface Forwarder {
  kind: keyof typeof FORWARDER_FEATURES;
  source: string;
  /** Exactly as the server has it, since deleting needs that. */
  destination: string;
}

/** A source with all of its destinations. */
export interface Forwarding extends Omit<Forwarder, 'destination'> {
  destinations: string[];
}

export const forwardersOf = ({ destinations, ...rest }: Forwarding): Forwarder[] =>
  destinations.map((destination) => ({ ...rest, destination }));

export function groupBySource(forwarders: readonly Forwarder[]): Forwarding[] {
  const groups = new Map<string, Forwarding>();
  for (const { kind, source, destination } of forwarders) {
    const group = groups.get(source) ?? { kind, source, destinations: [] };
    group.destinations.push(destination);
    groups.set(source, group);
  }
  return [...groups.values()]
    .map((group) => ({ ...group, destinations: [...new Set(group.destinations)] }))
    .sort((a, b) => (a.source < b.source ? -1 : 1));
}

export const targetOf = ({ kind, destination }: Forwarder): MailTarget =>
  kind === 'domain' ? { kind: 'address', text: destination } : readMailTarget(destination);

/** One stored destination can itself be a list of addresses. */
export const deliversTo = ({ destinations }: Forwarding, email: string) =>
  destinations
    .flatMap((destination) => destination.split(','))
    .some((address) => address.trim().toLowerCase() === email.toLowerCase());

/** Leaves out the name of a pasted "Name <address>", but no other word. */
const splitAddresses = (text: string) =>
  text
    .split(/[,;\n]|(?<=>)/)
    .flatMap((part) => {
      const words = part.split(/\s+|(?=<)/);
      return part.includes('<') ? words.filter((word) => /[<@]/.test(word)) : words;
    })
    .map(bareAddress)
    .filter(Boolean);

const addressList = requiredText
  .transform(splitAddresses)
  .refine((all) => all.length > 0, says('rules.email'))
  .refine(
    (all) => all.length <= MAX_TARGETS,
    says('email.forwarders.tooMany', { count: MAX_TARGETS }),
  )
  .transform((all, context) => {
    const clean = all.map((address) => {
      const { data } = emailAddress.safeParse(address);
      if (!data) context.addIssue(t('email.forwarders.notAddress', { address }));
      return data ?? address;
    });
    return [...new Set(clean)];
  });

export const newForwarderForm = (domains: readonly string[]) => {
  const typed = z.object({
    name: z.string(),
    domain: requiredText,
    addresses: z.string(),
    targetDomain: z.string(),
  });
  return typed
    .extend({ kind: z.enum(['email', 'domain']) })
    .pipe(
      z.discriminatedUnion('kind', [
        typed.extend({
          kind: z.literal('email'),
          name: ownAddress(domains),
          addresses: addressList,
        }),
        typed.extend({ kind: z.literal('domain'), targetDomain: domainName }),
      ]),
    )
    .transform((form): Forwarding =>
      form.kind === 'email'
        ? { kind: form.kind, source: wholeAddress(form), destinations: form.addresses }
        : { kind: form.kind, source: form.domain, destinations: [form.targetDomain] },
    )
    .superRefine(({ kind, source, destinations }, context) => {
      if (!destinations.includes(source)) return;
      const path = [kind === 'email' ? 'addresses' : 'targetDomain'];
      context.addIssue({ code: 'custom', path, message: t('email.forwarders.itself', { source }) });
    });
};
