import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { Failure } from '@/domain/failure';
import { capped, gunzipped, readAll } from '@/services/transport/body';
import { readReply } from '@/services/transport/httpReply';

const SEEDED = { seed: 1, numRuns: 150 };
const OK = 'HTTP/1.1 200 OK\r\n';
const CHUNKED = `${OK}Transfer-Encoding: chunked\r\n\r\n`;

const sizes = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });
const content = fc.uint8Array({ minLength: 1, maxLength: 600, size: 'max' });
const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

/** Gives the bytes in pieces of the given sizes, round and round. */
function wireOf(bytes, pieceSizes = [Infinity]) {
  let [at, turn] = [0, 0];
  const next = () => bytes.subarray(at, (at += pieceSizes[turn++ % pieceSizes.length]));
  return { read: async () => (at < bytes.length ? next() : null) };
}

const framings = {
  sized: (body) => join(`${OK}Content-Length: ${body.length}\r\n\r\n`, body),
  chunked: (body) =>
    join(CHUNKED, `${body.length.toString(16)};x=1\r\n`, body, '\r\n0\r\nT: 1\r\n\r\n'),
  afterInterim: (body) => join('HTTP/1.1 100 Continue\r\n\r\n', framings.sized(body)),
  untilClose: (body) => join('HTTP/1.0 200 OK\r\n\r\n', body),
};

const bodyOn = async (wire) => readAll(await readReply(wire, 'host'));
const unpack = (wire) => gunzipped(wire, () => new Failure('replyDamaged'));

test.each(Object.keys(framings))('reads a reply framed %s, split anywhere', (framing) =>
  fc.assert(
    fc.asyncProperty(content, sizes, async (body, pieces) => {
      const reply = await readReply(wireOf(framings[framing](body), pieces), 'host');
      expect(reply.status).toBe(200);
      expect((await readAll(reply)).equals(body)).toBe(true);
      expect(reply.leavesConnectionClean()).toBe(framing !== 'untilClose');
    }),
    SEEDED,
  ),
);

test.each(['sized', 'chunked', 'afterInterim'])(
  'never takes part of a %s reply for the whole',
  (framing) =>
    fc.assert(
      fc.asyncProperty(content, sizes, fc.nat(), async (body, pieces, cut) => {
        const whole = framings[framing](body);
        const wire = wireOf(whole.subarray(0, cut % whole.length), pieces);
        await expect(bodyOn(wire)).rejects.toMatchObject({ kind: 'connectionLost' });
      }),
      SEEDED,
    ),
);

test('throws nothing but a Failure, whatever is spliced into a reply', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), fc.nat(70), sizes, async (junk, at, pieces) => {
      const whole = framings.chunked(Buffer.from('body'));
      const wire = wireOf(join(whole.subarray(0, at), junk, whole.subarray(at)), pieces);
      const outcome = await bodyOn(wire).catch((error) => error);
      expect(Buffer.isBuffer(outcome) || outcome instanceof Failure).toBe(true);
    }),
    SEEDED,
  ));

test('takes a large reply that arrives in one piece', async () => {
  expect(await bodyOn(wireOf(framings.sized(Buffer.alloc(1_000_000))))).toHaveLength(1_000_000);
});

test.each([`${OK}Content-Length: 1\r\n\r\n2`, 'junk\r\n'])(
  'drops a connection with %j after the reply',
  async (extra) => {
    const reply = await readReply(wireOf(join(framings.sized('1'), extra)), 'host');
    expect(String(await readAll(reply))).toBe('1');
    expect(reply.leavesConnectionClean()).toBe(false);
  },
);

test('says so when another protocol answers', async () => {
  await expect(bodyOn(wireOf(join('220 Welcome\r\n')))).rejects.toMatchObject({
    kind: 'replyDamaged',
  });
});

test.each([
  ['a status line', '', 'H'],
  ['headers', OK, 'A: b\r\n'],
  ['interim replies', '', 'HTTP/1.1 100 Continue\r\n\r\n'],
  ['a chunk size', CHUNKED, '0'],
  ['trailers', `${CHUNKED}0\r\n`, 'A: b\r\n'],
])('refuses %s without end', async (_part, start, repeated) => {
  const first = wireOf(join(start));
  const wire = { read: async () => (await first.read()) ?? join(repeated.repeat(100)) };
  await expect(bodyOn(wire)).rejects.toThrow('larger than 16 KB');
});

test('unpacks gzip split anywhere', () =>
  fc.assert(
    fc.asyncProperty(content, fc.nat(20), sizes, async (part, times, pieces) => {
      const body = join(...Array(times).fill(part));
      expect((await readAll(unpack(wireOf(gzipSync(body), pieces)))).equals(body)).toBe(true);
    }),
    SEEDED,
  ));

test('never gives part of a gzip body for the whole', () =>
  fc.assert(
    fc.asyncProperty(content, sizes, fc.nat(), async (body, pieces, cut) => {
      const packed = gzipSync(body);
      const wire = wireOf(packed.subarray(0, 1 + (cut % (packed.length - 1))), pieces);
      const outcome = await readAll(unpack(wire)).catch((error) => error);
      expect(outcome instanceof Failure || outcome.equals(body)).toBe(true);
    }),
    SEEDED,
  ));

test('takes an empty body that is labelled gzip', async () => {
  expect(await readAll(unpack(wireOf(join())))).toHaveLength(0);
});

test('stops unpacking a gzip bomb near the limit', async () => {
  const bomb = unpack(wireOf(gzipSync(Buffer.alloc(64 * 1024 * 1024))));
  expect((await bomb.read()).length).toBeLessThan(9 * 1024 * 1024);
  await expect(readAll(capped(bomb, 1024))).rejects.toMatchObject({ kind: 'replyTooLarge' });
});
