import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

import { accountState } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';

const feature = 'ipdeny';

const seeds: Partial<Record<AccountName, () => string[]>> = {
  bakery: () => [
    '198.51.100.23',
    '192.0.2.128/26',
    '2001:0db8:85a3:08d3:1319:8a2e:0370:7348',
    '2001:0db8:0bad:0000:0000:0000:0000:0000/48',
    'crawler-17.datacentre-north.aggressive-price-scraper.example',
  ],
  agency: () => blockedAddresses(1000),
};

export const blockedAddresses = (count: number) =>
  Array.from({ length: count }, (_, n) => `198.18.${n >> 8}.${n & 255}`);

export const denyList = accountState((account) => seeds[account.username]?.() ?? []);

function numberOf(text: string): bigint {
  if (!isIP(text)) throw new Refusal(`“${text}” is not a valid IP address.`);
  return BigInt(`0x${Buffer.from(ipaddr.parse(text).toByteArray()).toString('hex')}`);
}

/** IPv6 is written out in full. */
function spell(value: bigint, bits: number): string {
  const hex = value.toString(16).padStart(bits / 4, '0');
  return bits === 32 ? Buffer.from(hex, 'hex').join('.') : hex.replace(/.{4}(?!$)/g, '$&:');
}

function boundsOf(entry: string) {
  const bits = entry.includes(':') ? 128 : 32;
  const [range = '', prefix = bits] = entry.split('/');
  const [start = '', end = start] = range.split('-');
  const hostMask = (1n << BigInt(bits - Number(prefix))) - 1n;
  return { bits, first: numberOf(start) & ~hostMask, last: numberOf(end) | hostMask };
}

/** The fewest CIDR blocks that cover an entry. */
function asStored(entry: string): string[] {
  const { bits, first, last } = boundsOf(entry);
  if (first > last) throw new Refusal(`“${entry}” is not a valid range.`);
  const blocks = [];
  for (let start = first; start <= last;) {
    let [size, prefix] = [1n, bits];
    while (start % (size * 2n) === 0n && start + size * 2n - 1n <= last)
      [size, prefix] = [size * 2n, prefix - 1];
    blocks.push(spell(start, bits) + (prefix < bits ? `/${prefix}` : ''));
    start += size;
  }
  return blocks;
}

function listRow(ip: string) {
  if (!isIP(ip.split('/')[0] ?? '')) return { ip, start: ip, end: ip, range: ip };
  const { bits, first, last } = boundsOf(ip);
  const [start, end] = [spell(first, bits), spell(last, bits)];
  return { ip, start, end, range: start === end ? start : `${start}-${end}` };
}

export default defineModule({
  uapi: {
    'BlockIP::add_ip': call({
      feature,
      required: ['ip'],
      run(account, { ip }) {
        const [list, stored] = [denyList(account), asStored(ip)];
        list.push(...stored.filter((entry) => !list.includes(entry)));
        return stored;
      },
    }),

    'BlockIP::remove_ip': call({
      feature,
      required: ['ip'],
      run(account, { ip }) {
        const index = denyList(account).indexOf(ip);
        if (index < 0) throw new Refusal(`“${ip}” is not blocked.`);
        return denyList(account).splice(index, 1);
      },
    }),
  },
  api2: {
    'DenyIp::listdenyips': call({ feature, run: (account) => denyList(account).map(listRow) }),
  },
});
