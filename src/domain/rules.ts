import ipaddr from 'ipaddr.js';
import { toASCII } from 'punycode/punycode.js';
import { z } from 'zod';

import { says } from '@/i18n';

// Rules that several forms share. Each takes text as typed and gives the clean value.

const MIN_PASSWORD_LENGTH = 8;
const MAX_NAME_LENGTH = 253;
const LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;

export const isIpv4 = (text: string) => ipaddr.IPv4.isValidFourPartDecimal(text);
export const isIpAddress = (text: string) => isIpv4(text) || ipaddr.IPv6.isValid(text);

/** Lower case, no final dot, and international names in their ASCII form. */
export function cleanHostName(text: string): string {
  const name = text.trim().normalize('NFKC').toLowerCase().replace(/\.$/, '');
  return name.length > MAX_NAME_LENGTH ? name : toASCII(name);
}

export function isHostName(name: string): boolean {
  return (
    name.length <= MAX_NAME_LENGTH &&
    name.split('.').every((label) => LABEL.test(label)) &&
    !/(^|\.)\d+$/.test(name)
  );
}

const isDomainName = (name: string) => name.includes('.') && isHostName(name);

export const requiredText = z.string().trim().min(1, says('rules.required'));

export const hasControlCharacter = (text: string) => /[\0-\x1f\x7f]/.test(text);

/** For text that ends up in a mail header, or on a line of one of the server's files. */
export const singleLine = requiredText.refine(
  (text) => !hasControlCharacter(text),
  says('rules.oneLine'),
);

export const domainName = requiredText
  .transform(cleanHostName)
  .refine(isDomainName, says('rules.domain'));

export const hostAddress = requiredText
  .transform((text) => cleanHostName(text.replace(/^\[(.*)\]$/, '$1')))
  .refine((host) => isIpAddress(host) || !/[/:]/.test(host), {
    ...says('rules.hostOnly'),
    abort: true,
  })
  .refine((host) => isIpAddress(host) || isHostName(host), says('rules.host'));

export const emailAddress = requiredText
  .transform((text) =>
    text.toLowerCase().replace(/@([^@]*)$/, (_, host) => `@${cleanHostName(host)}`),
  )
  .refine((address) => {
    const [, domain] =
      /^[\w!#$%&'*+/=?^`{}~-]+(?:\.[\w!#$%&'*+/=?^`{}~-]+)*@(.+)$/.exec(address) ?? [];
    return domain !== undefined && isDomainName(domain);
  }, says('rules.email'));

export const wholeNumber = (
  min: number,
  max: number,
  message = says('rules.between', { min, max }),
) =>
  z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, message)
    .transform(Number);

export const portNumber = wholeNumber(1, 65535);

/** Never trimmed. Counted in characters, so four emoji are not eight. */
export const newPassword = z
  .string()
  .refine(
    (text) => [...text].length >= MIN_PASSWORD_LENGTH,
    says('rules.passwordLength', { count: MIN_PASSWORD_LENGTH }),
  );

/** Typed megabytes, or null for unlimited. */
export function quotaMegabytes(capMB: number | null = null) {
  const message =
    capMB === null ? says('rules.quota') : says('rules.between', { min: 1, max: capMB });
  return wholeNumber(1, capMB ?? 2 ** 32, message)
    .nullable()
    .refine((quota) => quota !== null || capMB === null, message);
}

/** Blank gives null; anything else must pass `rule`. */
export const optional = <T>(rule: z.ZodType<T, string>) =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(rule.nullable());
