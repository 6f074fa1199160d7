import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';

import fc from 'fast-check';

import { api2, encodeCall, uapi, uapiJson } from '@/services/panel/call';
import { multipartForm } from '@/services/panel/multipart';
import { flag, limit, number, text, unixTime } from '@/services/panel/values';
import { readBody } from '@dev/sandbox/body';

fc.configureGlobal({ seed: 2083 });

test('booleans are 1 and 0, lists repeat, and undefined is left out', () => {
  const call = uapi('DNS::x', {
    on: true,
    off: false,
    add: ['a+b', 2],
    empty: '',
    gone: undefined,
  });
  expect(encodeCall(call, 'u')).toMatchObject({
    path: '/execute/DNS/x',
    body: 'on=1&off=0&add=a%2Bb&add=2&empty=',
  });
  expect(encodeCall(uapiJson('A::b', { all: { on: true } }), 'u').body).toBe('{"all":{"on":1}}');
});

test('any text travels unchanged, and never in the address', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (command) => {
      const { path, body } = encodeCall(api2('Cron::add_line', { command }), 'u');
      const sent = body.split('&command=')[1]!.replaceAll('+', ' ');
      return path === '/json-api/cpanel' && decodeURIComponent(sent) === command;
    }),
  );
});

test.each([0, '0', '0.00', null, undefined, '', 'unlimited', 'None', '∞'])(
  '%j is no limit',
  (value) => expect(limit.parse(value)).toBeNull(),
);

test('values are read in either type, and nonsense is not taken for zero', () => {
  expect([5, '5.00'].map((value) => limit.parse(value))).toEqual([5, 5]);
  expect([1, '1', 0, '0', '', null].map((value) => flag.parse(value))).toEqual([
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
  expect([7, 'x', null].map((value) => text.parse(value))).toEqual(['7', 'x', '']);
  expect(unixTime.parse('86400')).toEqual(new Date('1970-01-02T00:00:00Z'));
  for (const value of ['', null, '5 MB', '0x10'])
    expect(number.safeParse(value).success).toBe(false);
  expect(limit.safeParse('5 MB').success).toBe(false);
});

const sourceOf = (pieces: Buffer[]) => ({
  size: Buffer.concat(pieces).length,
  read: async () => pieces.shift() ?? null,
});

test('an upload is a form that another parser reads back exactly', async () => {
  const pieces = [Buffer.from('\r\n--\r\n'), Buffer.from([0, 255, 13])];
  const name = ' café 100% + 密.bin';
  const { headers, body } = multipartForm([['dir', '/home/u/é']], {
    name,
    source: sourceOf([...pieces]),
  });
  const sent = [];
  for (let piece; (piece = await body.read());) sent.push(piece);
  const request = Object.assign(Readable.from(sent), {
    headers: { 'content-type': headers['Content-Type'] },
  });

  const { form, uploads } = await readBody(
    request as IncomingMessage,
    new URL('https://127.0.0.1'),
  );
  expect(Buffer.concat(sent)).toHaveLength(body.size);
  expect(form.get('dir')).toBe('/home/u/é');
  expect(uploads).toEqual([{ name, bytes: Buffer.concat(pieces) }]);
});

test.each(['a"b', 'a\\b', 'a\r\nb'])('the name %j is refused, not altered', (name) =>
  expect(() => multipartForm([], { name, source: sourceOf([]) })).toThrow('Rename it, or use FTP'),
);
