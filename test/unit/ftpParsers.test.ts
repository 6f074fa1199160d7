import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { Failure } from '@/domain/failure';
import { parseFactsLine, parseLongLine } from '@/services/ftp/entries';
import { loginRefusal, refusal } from '@/services/ftp/refusals';
import { passivePort, ReplyParser } from '@/services/ftp/replies';

fc.configureGlobal({ seed: 21, numRuns: 300 });

const fixture = (name: string) => readFileSync(join(__dirname, '../fixtures/ftp-listings', name));
const bytesOf = (text: string) => Buffer.from(text, 'latin1');
const replyOf = (text: string) => new ReplyParser().push(bytesOf(`${text}\r\n`))[0];
const NOW = Date.UTC(2027, 0, 7, 6);

const piecesOf = (...pieces: string[]) =>
  fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 8 }).map((all) => all.join(''));
const name = piecesOf(
  'a',
  ' ',
  ' -> ',
  '226 ',
  '\n',
  '\xe9',
  ';',
  '"',
  'Jan  1  2020',
  'type=dir; ',
);

describe('replies', () => {
  test('are the same wherever the bytes are split', () => {
    const reply = fc
      .tuple(fc.integer({ min: 100, max: 599 }), fc.option(fc.array(name)), name)
      .map(([code, body, last]) => ({
        code,
        lines: [
          ...(body ? [`${code}-`, ...body.map((line) => ` ${line}`)] : []),
          `${code} ${last}`,
        ],
      }));
    fc.assert(
      fc.property(fc.array(reply), fc.integer({ min: 1, max: 40 }), (replies, step) => {
        const wire = bytesOf(replies.map(({ lines }) => `${lines.join('\r\n')}\r\n`).join(''));
        const [parser, parsed] = [new ReplyParser(), []];
        for (let at = 0; at < wire.length; at += step)
          parsed.push(...parser.push(wire.subarray(at, at + step)));
        expect([parsed, parser.isBetweenReplies]).toEqual([replies, true]);
      }),
    );
  });

  test('any noise gives replies and ports in range, or a worded failure', () => {
    const noise = piecesOf(
      '227 ',
      '229 ',
      '229-',
      '\r',
      '\r\n',
      '(|||',
      '70000',
      '21',
      '|)',
      '1,2,',
    );
    fc.assert(
      fc.property(noise, (text) => {
        try {
          const replies = new ReplyParser().push(bytesOf(`${text}\r\n`));
          return replies.map(passivePort).every((port) => port >= 1 && port <= 65535);
        } catch (error) {
          return error instanceof Failure;
        }
      }),
    );
  });

  test.each([
    ['220-', 'x', '64 KB'],
    ['220-', 'x\r\n', '64 KB'],
    ['213-\r\n', 'x', '32 MB'],
  ])('an endless one that starts with %j is refused', (start, filler, limit) => {
    const [parser, more] = [new ReplyParser(), Buffer.alloc(30_000, filler)];
    parser.push(bytesOf(start));
    expect(() => Array.from({ length: 2000 }, () => parser.push(more))).toThrow(limit);
  });

  test.each([
    ["552 Quota exceeded: [x] won't be saved", 'accountFull'],
    ['451-Error during write to file\r\n451 x partially uploaded', 'accountFull'],
    ['451 Transfer aborted. No space left on device', 'accountFull'],
    ["553 Can't open that file: Disk quota exceeded", 'accountFull'],
    ['550 /Directory not empty: Permission denied', 'permissionDenied'],
    ['550 Remove directory operation failed.', 'refused'],
  ])('%j is %s', (text, kind) => expect(refusal(replyOf(text), '/x').kind).toBe(kind));

  test.each([
    ['530 Login authentication failed', 'signInRefused'],
    ['530 Maximum login attempts exceeded', 'signInRefused'],
    ['421 50 users (the maximum) are already logged in, sorry', 'ftpBusy'],
    ['421 Home directory not available - aborting', 'ftpUnavailable'],
  ])('%j at login is %s', (text, kind) => expect(loginRefusal(replyOf(text)).kind).toBe(kind));
});

describe('listings', () => {
  const { entries: truth } = JSON.parse(fixture('expected.json').toString());
  const captures = ['pure-ftpd.stat-a', 'proftpd.stat-a', 'pure-ftpd.mlsd', 'proftpd.mlsd'];

  test.each([...captures, 'vsftpd.stat-a'])('%s agrees with the disk it came from', (capture) => {
    const text = fixture(`${capture}.txt`).toString('latin1').slice(0, -2);
    const entries = capture.endsWith('mlsd')
      ? text.split('\r\n').map(parseFactsLine)
      : replyOf(text)
          .lines.slice(1, -1)
          .map((line) => parseLongLine(line, NOW));
    expect(entries.length).toBeGreaterThanOrEqual(truth.length);
    for (const entry of entries.filter((each) => !/^\.\.?$/.test(each.name))) {
      const real = truth.find(({ nameHex }) => nameHex === bytesOf(entry.name).toString('hex'));
      const slack = { exact: 1, minute: 60_000, day: 43_200_000 }[entry.precision];
      expect(entry.kind).toBe(real.type.replace('symlink', 'link'));
      expect(entry.modeBits).toBe(parseInt(real.mode, 8));
      expect(entry.kind === 'dir' || entry.size === real.size).toBe(true);
      expect(entry.target ?? real.target).toBe(real.target);
      expect(Math.abs(entry.time - Date.parse(real.mtime))).toBeLessThan(slack);
    }
  });

  test('any name and link target come back exactly', () => {
    fc.assert(
      fc.property(name, name, (own, target) => {
        const link = `lrwxrwxrwx 1 u g ${target.length} Jan  6 12:34 ${own} -> ${target}`;
        expect(parseLongLine(link, NOW)).toMatchObject({ name: own, target });
        expect(parseLongLine(`-rw-r--r-- 1 u g 5 Sep  9  2001 ${own}`, NOW)?.name).toBe(own);
        const facts = `type=file;modify=20270106123456; ${own}`;
        expect(parseFactsLine(facts)).toMatchObject({ name: own, kind: 'file' });
      }),
    );
  });

  test('a damaged line gives a sound entry or none', () => {
    const lines = captures.flatMap((each) =>
      fixture(`${each}.txt`).toString('latin1').split('\r\n'),
    );
    const damage = fc.tuple(
      fc.constantFrom(...lines),
      fc.nat(70),
      fc.nat(5),
      piecesOf('9', ' ', ';'),
    );
    fc.assert(
      fc.property(damage, ([line, at, lost, added]) => {
        const damaged = line.slice(0, at) + added + line.slice(at + lost);
        const entry = parseLongLine(damaged, NOW) ?? parseFactsLine(damaged);
        return !entry || (entry.name !== '' && Number.isFinite(entry.size + +new Date(entry.time)));
      }),
    );
  });

  test.each([
    ['Dec 17 12:34', '2026-12-17'],
    ['Jul 12 00:00', '2026-07-12'],
    ['Feb  1 00:00', '2027-02-01'],
  ])('%s, seen in January 2027, is on %s', (shown, day) => {
    const { time } = parseLongLine(`-rw-r--r-- 1 u g 0 ${shown} a`, NOW)!;
    expect(new Date(time).toISOString()).toContain(day);
  });
});
