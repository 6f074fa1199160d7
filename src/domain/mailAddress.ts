import { says, t } from '@/i18n';

import { cleanHostName, requiredText } from './rules';

const MAX_NAME_LENGTH = 64;

interface TypedAddress {
  name: string;
  /** Null when only the name was typed. */
  domain: string | null;
}

/** Drops what comes along when an address is copied from a mail app or a link. */
export const bareAddress = (text: string) =>
  (/<([^<>]*)>/.exec(text)?.[1] ?? text).trim().replace(/^mailto:/i, '');

export function readTypedAddress(text: string): TypedAddress {
  const address = bareAddress(text).toLowerCase();
  const at = address.lastIndexOf('@');
  if (at < 0) return { name: address, domain: null };
  return {
    name: address.slice(0, at).trim(),
    domain: cleanHostName(address.slice(at + 1)) || null,
  };
}

/** A name alone, or a whole address at one of the account's `domains`. */
export const ownAddress = (domains: readonly string[]) =>
  requiredText
    .transform(readTypedAddress)
    .refine(
      ({ name }) => name.length <= MAX_NAME_LENGTH,
      says('rules.tooLong', { count: MAX_NAME_LENGTH }),
    )
    .refine(({ name }) => /^[\w-]+(\.[\w-]+)*$/.test(name), says('email.address.invalid'))
    .superRefine(({ domain }, context) => {
      if (domain !== null && !domains.includes(domain))
        context.addIssue(t('email.address.foreign', { domain }));
    });

/** A domain that was typed wins over the picked one. */
export const wholeAddress = ({ name, domain }: { name: TypedAddress; domain: string }) =>
  `${name.name}@${name.domain ?? domain}`;

export const domainOf = (address: string) => address.slice(address.lastIndexOf('@') + 1);
