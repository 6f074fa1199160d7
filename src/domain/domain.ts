import { toUnicode } from 'punycode/punycode.js';

import { cleanHostName } from './rules';

export type DomainKind = 'main' | 'sub' | 'parked' | 'addon';

/** The kinds that an owner can add and delete. */
export type ExtraKind = Exclude<DomainKind, 'main'>;

export interface Domain {
  name: string;
  kind: DomainKind;
  /** From the account's home, such as `/public_html`. Null when it lies outside the home. */
  docRoot: string | null;
}

/** An international name in its own letters, provided that typing those gives the same name. */
export function readableName(name: string): string {
  if (!name.includes('xn--')) return name;
  try {
    const readable = toUnicode(name);
    return cleanHostName(readable) === name ? readable : name;
  } catch {
    return name;
  }
}

export const domainOptions = (names: readonly string[]) =>
  names
    .filter((name) => !isWildcard(name))
    .map((name) => ({ value: name, label: readableName(name) }));

/** True for the domain itself too. */
export const isUnder = (name: string, domain: string) => `.${name}`.endsWith(`.${domain}`);

/** `shop` for `shop.example.com` under `example.com`; '' for the domain itself. */
export const partBefore = (name: string, domain: string) => name.slice(0, -domain.length - 1);

/** `*.example.com` catches other names, and is no address itself. */
export const isWildcard = (name: string) => name.startsWith('*.');

/** A subdomain has no zone of its own. */
export const zoneNames = (domains: readonly Domain[]) =>
  domains.filter(({ kind }) => kind !== 'sub').map(({ name }) => name);

/** The zone that holds the records of `name`. */
export const zoneOf = (name: string, domains: readonly Domain[]): string | undefined =>
  zoneNames(domains)
    .filter((zone) => isUnder(name, zone))
    .sort((a, b) => b.length - a.length)[0];
