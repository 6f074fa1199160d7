import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { t } from '@/i18n';

import { isIpv4, requiredText } from './rules';

export interface IpDeny {
  /** As the server stores it, which is also how it must be named for removal. */
  entry: string;
}

type Address = ipaddr.IPv4 | ipaddr.IPv6;
type Problem = 'invalid' | 'leadingZero' | 'incomplete' | 'prefix' | 'mixed' | 'backwards';

export interface AddressSpan {
  /** In its shortest spelling. */
  entry: string;
  first: Address;
  last: Address;
}

const BITS = { ipv4: 32, ipv6: 128 };
// About what one internet provider holds: an IPv4 /16, an IPv6 /40.
const WIDE_FROM = { ipv4: 2 ** 16, ipv6: 2 ** 88 };

const valueOf = (address: Address) =>
  address.toByteArray().reduce((value, byte) => (value << 8n) + BigInt(byte), 0n);

/** Stricter than ipaddr.js, which reads `010.0.0.1` as octal and `10.1` as 10.0.0.1. */
function parseAddress(text: string): Address | Problem {
  if (isIpv4(text)) return ipaddr.IPv4.parse(text);
  if (/^[\da-f:]+$/i.test(text) && ipaddr.IPv6.isValid(text)) {
    const address = ipaddr.IPv6.parse(text);
    return address.isIPv4MappedAddress() ? 'invalid' : address;
  }
  if (!/^[\d.]+$/.test(text)) return 'invalid';
  if (/(^|\.)0\d/.test(text)) return 'leadingZero';
  return text.split('.').filter(Boolean).length < 4 ? 'incomplete' : 'invalid';
}

function parseNetwork(base: string, prefix: string): AddressSpan | Problem {
  const address = parseAddress(base);
  if (typeof address === 'string') return address;
  if (!/^(0|[1-9]\d*)$/.test(prefix) || Number(prefix) > BITS[address.kind()]) return 'prefix';
  const family = address.kind() === 'ipv4' ? ipaddr.IPv4 : ipaddr.IPv6;
  const first = family.networkAddressFromCIDR(`${base}/${prefix}`);
  const last = family.broadcastAddressFromCIDR(`${base}/${prefix}`);
  return { entry: `${first}/${prefix}`, first, last };
}

function parseRange(start: string, end: string): AddressSpan | Problem {
  const [first, last] = [parseAddress(start), parseAddress(end)];
  if (typeof first === 'string') return first;
  if (typeof last === 'string') return last;
  if (first.kind() !== last.kind()) return 'mixed';
  if (valueOf(first) > valueOf(last)) return 'backwards';
  return { entry: valueOf(first) === valueOf(last) ? `${first}` : `${first}-${last}`, first, last };
}

function parseEntry(typed: string): AddressSpan | Problem {
  // Some logs write an IPv4 visitor as ::ffff:203.0.113.9.
  const text = typed.trim().replace(/^::ffff:(?=\d+\.[\d.]+$)/i, '');
  const [start = '', sign, end = start, ...surplus] = text
    .split(/([-–—−/])/)
    .map((part) => part.trim());
  if (surplus.length > 0) return 'invalid';
  return sign === '/' ? parseNetwork(start, end) : parseRange(start, end);
}

/** What an address, CIDR block or range covers. Null for anything else, such as a host name. */
export function spanOf(entry: string): AddressSpan | null {
  const parsed = parseEntry(entry);
  return typeof parsed === 'string' ? null : parsed;
}

/** Rounded above 2⁵³. */
export const addressCount = ({ first, last }: AddressSpan) =>
  Number(valueOf(last) - valueOf(first) + 1n);

export const isVeryWide = (span: AddressSpan) => addressCount(span) >= WIDE_FROM[span.first.kind()];

export const covers = (outer: AddressSpan, inner: AddressSpan) =>
  outer.first.kind() === inner.first.kind() &&
  valueOf(outer.first) <= valueOf(inner.first) &&
  valueOf(inner.last) <= valueOf(outer.last);

/** The server writes IPv6 out in full. */
export const showEntry = (entry: string) => (entry.includes(':') && spanOf(entry)?.entry) || entry;

const isEveryone = (span: AddressSpan) => addressCount(span) === 2 ** BITS[span.first.kind()];

export const blockAddressForm = z.object({
  entry: requiredText.transform((typed, context) => {
    const parsed = parseEntry(typed);
    if (typeof parsed !== 'string' && !isEveryone(parsed)) return parsed.entry;
    context.addIssue(t(`security.problems.${typeof parsed === 'string' ? parsed : 'everyone'}`));
    return z.NEVER;
  }),
});
