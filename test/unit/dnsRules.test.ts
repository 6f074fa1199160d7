import fc from 'fast-check';

import { asTyped, blankRecord, recordForm } from '@/domain/dnsForm';
import { pastedText, splitText } from '@/domain/dnsText';
import { routingFor } from '@/domain/mailRouting';

const ZONE = 'example.com';

function read(type, typed) {
  const { data, error } = recordForm(ZONE).safeParse({ ...blankRecord(type), ...typed });
  return data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

test.each([
  ['@', ZONE],
  ['', ZONE],
  ['Example.COM.', ZONE],
  [' WWW ', 'www.example.com'],
  ['www.example.com', 'www.example.com'],
  ['notexample.com', 'notexample.com.example.com'],
  ['s1._domainkey', 's1._domainkey.example.com'],
  ['*', '*.example.com'],
  ['2024', '2024.example.com'],
  ['café', 'xn--caf-dma.example.com'],
])('the name “%s” is %s', (typed, name) =>
  expect(read('A', { name: typed, value: '192.0.2.1' })).toMatchObject({ name }),
);

test.each([
  ['A', ' 192.0.2.1 ', '192.0.2.1'],
  ['CNAME', '@', ZONE],
  ['CNAME', 'Shops.Example.ORG.', 'shops.example.org'],
  ['MX', 'mail', 'mail.example.com'],
  ['MX', '.', '.'],
  ['TXT', '"v=spf1 +a ~all"\r\n', 'v=spf1 +a ~all'],
  ['TXT', '“v=spf1 -all”', 'v=spf1 -all'],
  ['TXT', 'say "hi" \\ +', 'say "hi" \\ +'],
  ['TXT', '"a\\;b \\"c\\" caf\\195\\169"', 'a;b "c" café'],
  ['TXT', '( "v=DKIM1; "\r\n\t"p=AB+"\n "/CD" )  ; ----- DKIM key', 'v=DKIM1; p=AB+/CD'],
  ['TXT', 'v=DKIM1; k=rsa;\r\n p=AB+\r\n /CD;', 'v=DKIM1; k=rsa; p=AB+/CD;'],
  ['TXT', 'v=DKIM1; n="a" "b"; p=AB" "CD', 'v=DKIM1; n="a" "b"; p=ABCD'],
])('the %s value %j is %j', (type, typed, value) =>
  expect(read(type, { name: 'a', value: typed })).toMatchObject({ value }),
);

test.each([
  ['A', 'value', 'abc', /IPv4/],
  ['A', 'value', '2001:db8::1', /IPv4/],
  ['A', 'name', 'a b', /Enter @/],
  ['A', 'name', 'www.example.org.', /must end in example.com/],
  ['A', 'ttl', '59', /at least 60/],
  ['MX', 'priority', '65536', /0 to 65535/],
  ['MX', 'value', '192.0.2.1', /goes in an A record/],
  ['MX', 'value', '10 mail.example.com', /Put the number in Priority/],
  ['CNAME', 'value', 'https://example.org/', /without https/],
  ['CNAME', 'value', '.', /host name/],
  ['CNAME', 'value', '@', /its own name/],
  ['TXT', 'value', '"v=spf1 -all', /quotes do not pair/],
  ['TXT', 'value', '""', /Fill this in/],
  ['TXT', 'value', 'v=spf1 a\nmx', /one line/],
  ['TXT', 'value', '_dmarc 300 IN TXT "v=DMARC1"', /whole record/],
  ['TXT', 'value', 'a'.repeat(16_001), /at most 16,000/],
])('a bad %s %s names its cause (%#)', (type, field, typed, words) =>
  expect(read(type, { [field]: typed })[field]).toMatch(words),
);

const anyText = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });

test('pieces hold at most 255 bytes of whole characters, and join to the text', () => {
  const property = fc.property(anyText, (text) => {
    const pieces = splitText(text).map((piece) => Buffer.from(piece));
    return pieces.every(({ length }) => length <= 255) && pieces.join('') === text;
  });
  fc.assert(property, { seed: 1 });
});

test('quoted pieces give back their text', () => {
  const property = fc.property(
    fc.array(fc.string({ minLength: 1 }), { minLength: 1 }),
    (pieces) => {
      const pasted = pieces.map((piece) => JSON.stringify(piece)).join('\r\n ');
      return pastedText.parse(pasted) === pieces.join('');
    },
  );
  fc.assert(property, { seed: 1 });
});

test('an edit of the TTL leaves any name and value as they are', () => {
  const names = fc.constantFrom('www.example.com.example.com', 'a b.example.com', 'example.org');
  const values = fc.oneof(anyText, fc.constantFrom(' "quoted" ', 'two\nlines'));
  const property = fc.property(names, values, (name, value) => {
    const record = { name, type: 'TXT', ttl: 14400, value, priority: null };
    const saved = recordForm(ZONE, record).parse({ ...asTyped(record, ZONE), ttl: '300' });
    expect(saved).toEqual({ ...record, ttl: 300 });
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [{}, null],
  [{ '.': 0 }, null],
  [{ 'mail.example.com': 0, 'mx.example.org': 10 }, 'local'],
  [{ 'mail.example.com': 20, 'mx.example.org': 10 }, 'remote'],
  [{ 'office.example.com': 0 }, 'remote'],
  [{ 'web7.example.net': 0 }, 'local'],
])('the mail servers %j call for %s routing', (servers, routing) => {
  const records = [
    { name: ZONE, type: 'A', value: '192.0.2.7' },
    { name: 'mail.example.com', type: 'CNAME', value: ZONE },
    { name: 'office.example.com', type: 'A', value: '198.51.100.9' },
    ...Object.entries(servers).map(([value, priority]) => ({
      name: ZONE,
      type: 'MX',
      value,
      priority,
    })),
  ];
  const server = { ip: '192.0.2.7', names: ['web7.example.net', ZONE] };
  expect(routingFor(ZONE, { records }, server)).toBe(routing);
});
