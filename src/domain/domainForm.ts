import { z } from 'zod';

import { says } from '@/i18n';

import { isUnder, type ExtraKind } from './domain';
import { HOME, resolvePath } from './remotePath';
import { cleanHostName, domainName, requiredText } from './rules';

export interface NewDomain {
  kind: ExtraKind;
  name: string;
  /** What a subdomain goes under. For the other kinds, the main domain. */
  parent: string;
  docRoot: string;
}

// Serving one of these would publish the account's mail, keys or passwords.
const PRIVATE_FOLDER = /^\/(\.|$|(etc|logs|mail|ssl|tmp)(\/|$))/;

/** The whole ASCII name. A subdomain may be typed in full, and a domain pasted as its web address. */
export function wholeName(kind: ExtraKind, typed: string, parent: string): string {
  const name = cleanHostName(typed.trim().replace(/^https?:\/\/|\/$/gi, ''));
  if (kind !== 'sub') return name.replace(/^www\.(?=.*\.)/, '');
  return isUnder(name, parent) ? name : `${name}.${parent}`;
}

export const isValidDomain = (name: string) => domainName.safeParse(name).data === name;

/** Inside `public_html`, since many hosts allow document roots nowhere else. */
export const suggestedDocRoot = (name: string) =>
  isValidDomain(name) ? `/public_html/${name}` : '';

const docRoot = requiredText
  .transform((typed) => resolvePath(HOME, typed) ?? HOME)
  .refine((path) => !PRIVATE_FOLDER.test(path), says('domains.form.privateFolder'));

export const domainForm = (kind: ExtraKind, taken: readonly string[]) =>
  z
    .object({
      name: requiredText,
      parent: requiredText,
      docRoot: kind === 'parked' ? z.string() : docRoot,
    })
    .refine(({ name, parent }) => isValidDomain(wholeName(kind, name, parent)), {
      path: ['name'],
      // A bad name leaves the suggested folder blank, and that must not hide the cause.
      when: () => true,
      ...says(kind === 'sub' ? 'domains.form.labelInvalid' : 'rules.domain'),
    })
    .transform((typed): NewDomain => {
      return { ...typed, kind, name: wholeName(kind, typed.name, typed.parent) };
    })
    .refine(({ name }) => !taken.includes(name), { path: ['name'], ...says('domains.form.taken') });
