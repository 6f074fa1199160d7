import { z } from 'zod';

import { says } from '@/i18n';

import {
  NO_MAIL,
  readableValue,
  RECORD_TYPES,
  toZoneName,
  type RecordContent,
  type RecordType,
} from './dns';
import { pastedText } from './dnsText';
import { isUnder, readableName } from './domain';
import { cleanHostName, isHostName, isIpAddress, isIpv4, requiredText, wholeNumber } from './rules';

const typedRecord = z.object({
  type: z.enum(RECORD_TYPES),
  name: z.string(),
  value: z.string(),
  priority: z.string(),
  ttl: z.string(),
});
type TypedRecord = z.infer<typeof typedRecord>;

const DEFAULT_TTL = 14_400;
const DEFAULT_PRIORITY = 10;
const ttl = wholeNumber(60, 2 ** 31 - 1, says('dns.errors.ttl'));
const priority = wholeNumber(0, 65_535);

export const blankRecord = (type: RecordType): TypedRecord => ({
  type,
  name: '',
  value: '',
  priority: String(DEFAULT_PRIORITY),
  ttl: String(DEFAULT_TTL),
});

export const asTyped = (record: RecordContent, zone: string): TypedRecord => ({
  type: record.type,
  name: record.name === zone ? '@' : readableName(toZoneName(record.name, zone)),
  value: readableValue(record),
  priority: String(record.priority ?? DEFAULT_PRIORITY),
  ttl: String(record.ttl),
});

/** `@` or nothing is the zone itself. A name that does not end in the zone goes under it. */
export const recordName = (zone: string) =>
  z
    .string()
    .trim()
    .transform((typed) => {
      if (typed === '' || typed === '@') return zone;
      const name = cleanHostName(typed);
      return isUnder(name, zone) || typed.endsWith('.') ? name : `${name}.${zone}`;
    })
    .refine((name) => isHostName(name.replace(/^\*\./, '')), says('dns.errors.name'))
    .refine(
      (name) => isUnder(name, zone),
      says('dns.errors.outside', { zone: readableName(zone) }),
    );

/** Providers print a mail server as "10 mail.example.com". */
export function splitMailServer(typed: string) {
  const [, priority, value] = /^(\d+)\s+(\S+)$/.exec(typed.trim()) ?? [];
  return priority && value ? { priority, value } : null;
}

function targetHost(type: 'MX' | 'CNAME', zone: string) {
  const isMx = type === 'MX';
  return requiredText
    .refine((typed) => !isIpAddress(typed), says('dns.errors.notAddress'))
    .refine((typed) => !/[/:]/.test(typed), says('rules.hostOnly'))
    .refine((typed) => !(isMx && splitMailServer(typed)), says('dns.errors.priorityInValue'))
    .transform((typed) => {
      if (typed === '@') return zone;
      const host = cleanHostName(typed) || NO_MAIL;
      return typed.includes('.') || host.includes('.') ? host : `${host}.${zone}`;
    })
    .refine((host) => isHostName(host) || (isMx && host === NO_MAIL), says('dns.errors.host'));
}

function valueRule(type: RecordType, name: string, zone: string): z.ZodType<string, string> {
  if (type === 'A') return requiredText.refine(isIpv4, says('dns.errors.ipv4'));
  if (type === 'TXT') return pastedText;
  return targetHost(type, zone).refine(
    (host) => type === 'MX' || host !== name,
    says('dns.errors.itself'),
  );
}

/** A name or value that is left as it was in `original` is neither cleaned nor judged. */
export const recordForm = (zone: string, original?: RecordContent) =>
  typedRecord.transform((typed, context): RecordContent => {
    function read<T>(field: keyof TypedRecord, rule: z.ZodType<T, string>): T {
      const { success, data, error } = rule.safeParse(typed[field]);
      if (success) return data;
      context.addIssue({ code: 'custom', path: [field], message: error.issues[0]?.message });
      return z.NEVER;
    }
    const { type } = typed;
    const shown = original && asTyped(original, zone);
    const untouched = (...fields: (keyof TypedRecord)[]) =>
      fields.every((field) => typed[field] === shown?.[field]) ? original : undefined;

    const name = untouched('name')?.name ?? read('name', recordName(zone));
    return {
      name,
      type,
      value: untouched('type', 'value')?.value ?? read('value', valueRule(type, name, zone)),
      priority: type === 'MX' ? read('priority', priority) : null,
      ttl: read('ttl', ttl),
    };
  });
