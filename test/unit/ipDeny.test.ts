import fc from 'fast-check';

import {
  addressCount,
  blockAddressForm,
  covers,
  isVeryWide,
  showEntry,
  spanOf,
} from '@/domain/ipDeny';

const check = (entry: string) => blockAddressForm.safeParse({ entry });

test.each([
  [' 203.0.113.9\r\n', '203.0.113.9', 1],
  ['10.0.0.0/24', '10.0.0.0/24', 256],
  ['10.0.0.77 / 24', '10.0.0.0/24', 256],
  ['10.0.0.1 - 10.0.0.5', '10.0.0.1-10.0.0.5', 5],
  ['10.0.0.9–10.0.0.10', '10.0.0.9-10.0.0.10', 2],
  ['10.0.0.5-10.0.0.5', '10.0.0.5', 1],
  ['::ffff:203.0.113.9', '203.0.113.9', 1],
  ['2001:0DB8:0:0::1', '2001:db8::1', 1],
  ['2001:db8::1/64', '2001:db8::/64', 2 ** 64],
  ['2001:db8::1-2001:db8::f', '2001:db8::1-2001:db8::f', 15],
])('%j is sent as %s', (typed, entry, count) => {
  expect(check(typed).data).toEqual({ entry });
  expect(addressCount(spanOf(typed))).toBe(count);
});

test.each([
  ['10.0.0.5-10.0.0.1', 'ends before it starts'],
  ['010.0.0.1', 'leading zeros'],
  ['10.0.0.01/24', 'leading zeros'],
  ['10.1', 'all four numbers'],
  ['167772161', 'all four numbers'],
  ['10.0.0.1-20', 'all four numbers'],
  ['10.0.0.0/33', 'After the slash'],
  ['10.0.0.0/', 'After the slash'],
  ['10.0.0.1-2001:db8::1', 'Both ends'],
  ['0.0.0.0/0', 'every visitor'],
  ['0.0.0.0-255.255.255.255', 'every visitor'],
  ['::/0', 'every visitor'],
  ...[
    '0x0a.0.0.1',
    '10.0.0.256',
    '10.0.0.1 5',
    '10.0.0.1-',
    '10.0.0.1-10.0.0.9/24',
    '10.0.0.1\nallow from all',
    'fe80::1%eth0',
    '::1.2.3.4',
    '::ffff:10.0.0.1/24',
    'example.com',
  ].map((typed) => [typed, 'Enter one IP address']),
])('%j is refused: %s', (typed, words) => {
  expect(check(typed).error.issues[0].message).toContain(words);
});

test('a range is taken in ascending order only, and covers both its ends', () => {
  const dotted = (value: number) => [24, 16, 8, 0].map((by) => (value >>> by) & 255).join('.');
  const address = fc.integer({ min: 1, max: 2 ** 32 - 1 });
  fc.assert(
    fc.property(address, address, (a, b) => {
      const span = spanOf(`${dotted(a)}-${dotted(b)}`);
      if (a > b) return span === null;
      const holds = (value: number) => covers(span, spanOf(dotted(value)));
      return addressCount(span) === b - a + 1 && holds(a) && holds(b) && !holds(a - 1);
    }),
    { seed: 1 },
  );
});

test('whatever is typed, only a clean entry is sent, and it reads back the same', () => {
  const piece = fc.oneof(fc.ipV4Extended(), fc.ipV4(), fc.ipV6(), fc.nat(140).map(String));
  const typed = fc.tuple(piece, fc.constantFrom('-', ' – ', '/', '%', ' '), piece);
  fc.assert(
    fc.property(
      fc.oneof(
        piece,
        fc.string(),
        typed.map((parts) => parts.join('')),
      ),
      (text) => {
        const entry = check(text).data?.entry;
        return !entry || (/^[\da-f.:/-]+$/.test(entry) && check(entry).data.entry === entry);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a provider’s worth of addresses is very wide, and one household’s is not', () => {
  const entries = ['10.0.0.0/17', '10.0.0.0/16', '2001:db8::/48', '2001:db8::/32'];
  expect(entries.map((entry) => isVeryWide(spanOf(entry)))).toEqual([false, true, false, true]);
});

test('only IPv6 is respelled in the list', () => {
  const stored = ['2001:0db8:0000:0000:0000:0000:0000:0001', '10.0.0.5/24', '10.', 'bad.example'];
  expect(stored.map(showEntry)).toEqual(['2001:db8::1', ...stored.slice(1)]);
});
