import fc from 'fast-check';

import { readEnvelope, unwrap } from '@/services/panel/envelopes';
import { envelopeOf } from '@/services/panel/replies';
import { cleanServerText } from '@/services/panel/serverText';
import { recording, recordingNames } from '@test/support/evidence';
import { testWithEvidence } from '@test/support/replay';

fc.configureGlobal({ seed: 2083 });

const api2 = (fields: object) => ({ cpanelresult: { event: { result: 1 }, data: [], ...fields } });

function refusalIn(body: unknown) {
  try {
    unwrap(readEnvelope(body)!);
  } catch (error) {
    return (error as Error).message;
  }
}

const FAILURES = [
  (text: string) => ({ status: 0, errors: [text] }),
  (text: string) => ({ status: '0', errors: null, messages: [text] }),
  (reason: string) => ({ status: 0, data: { uploads: [{ status: 0, reason }] } }),
  (error: string) => api2({ error, data: ['success'] }),
  (reason: string) => api2({ data: { result: '0', reason } }),
  (reason: string) => api2({ event: { result: 0 }, data: [{ reason }] }),
  (reason: string) => api2({ error: reason, data: [{ result: 0, reason }] }),
  (err: string) =>
    api2({
      data: [
        { result: 1, reason: 'Done' },
        { result: 0, err },
      ],
    }),
  (statusmsg: string) => api2({ data: [{ status: 0, statusmsg }] }),
  (statustxt: string) => api2({ data: [{ status: '0', statustxt }] }),
  (statusmsg: string) => api2({ data: [{ result: { status: 0, statusmsg } }] }),
];

test('every way of failing gives the server’s text, once', () => {
  fc.assert(
    fc.property(fc.lorem(), (text) =>
      FAILURES.every((failure) => refusalIn(failure(text)) === text),
    ),
  );
});

test('a failure without a text still has words', () => {
  expect(refusalIn({ status: 0 })).toBe('The server refused this.');
});

test('UAPI data passes untouched, whatever it holds', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (data) => unwrap(readEnvelope({ status: 1, data })!) === data),
  );
});

test('a list’s own status is no failure', () => {
  const data = [
    { status: 'complete' },
    { status: 'not redirected' },
    { status: '' },
    { status: null },
  ];
  expect(readEnvelope(api2({ data }))).toEqual({ ok: true, data });
});

test('any JSON gives data, a refusal or no envelope, and never a crash', () => {
  const key = fc.constantFrom('status', 'data', 'errors', 'error', 'event', 'result', 'reason');
  const leaf = fc.oneof(fc.constantFrom(0, '0', 1, null), fc.string());
  const fields = fc.object({ key, values: [leaf], maxDepth: 3 });
  const bodies = fc.oneof(fc.jsonValue(), fields, fc.record({ cpanelresult: fields }));
  fc.assert(
    fc.property(bodies, (body) => {
      const envelope = readEnvelope(body);
      if (envelope?.ok === false)
        expect(() => unwrap(envelope)).toThrow(expect.objectContaining({ kind: 'refused' }));
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['<b>No</b> &quot;x&quot; &amp; y<br/>Next\r\n', 'No "x" & y\nNext'],
  ['Write to <info@example.com> if 1 < 2', 'Write to <info@example.com> if 1 < 2'],
  ['&lt;b&gt; in /?a=1&copy=2', '<b> in /?a=1&copy=2'],
])('%j reads as plain text', (raw, plain) => expect(cleanServerText([raw])).toEqual([plain]));

testWithEvidence('of all the recordings, exactly the failures fail, with their words', () => {
  const refusals = recordingNames().map((name) => [name, refusalIn(JSON.parse(recording(name)))]);
  expect(Object.fromEntries(refusals)).toEqual({
    'Auth.denied.whm-403': 'Access denied',
    'Cron.add_line.duplicate': expect.stringMatching(/already exists\.$/),
    'Cron.edit_line.duplicate': expect.stringMatching(/already exists\.$/),
    'DNS.mass_edit_zone.missing-argument': expect.stringContaining('‘zone’'),
    'Email.addpop.duplicate': expect.stringMatching(/^.*already exists!$/),
    'Email.setdefaultaddress.write-failure': expect.stringContaining('Write Failure'),
    'Fileman.fileop.missing-source': 'No such file or directory',
    'Park.park.duplicate': expect.stringMatching(/^.*already configured\.$/),
    'Park.unpark.not-owned': expect.stringContaining('do not control'),
    'Passwd.change_password.missing-argument': expect.stringContaining('"oldpass"'),
  });
});

testWithEvidence('a real 403 is a refused login', () => {
  const reply = {
    status: 403,
    headers: {},
    setCookies: [],
    text: recording('Auth.denied.whm-403'),
  };
  expect(() => envelopeOf(reply, { host: '127.0.0.1', port: 2083 })).toThrow('did not accept');
});
