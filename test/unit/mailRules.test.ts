import fc from 'fast-check';

import { newResponderForm, responderStatus } from '@/domain/autoResponder';
import { defaultAddressForm } from '@/domain/defaultAddress';
import { deliversTo, groupBySource, newForwarderForm } from '@/domain/forwarder';
import { defaultQuotaMB, newMailboxForm } from '@/domain/mailbox';
import { folderTitle, isDisposable } from '@/domain/mailFolder';
import { readMailTarget } from '@/domain/mailTarget';

const domains = ['example.com', 'cakes.example', 'xn--bcker-gra.example'];
const errorsOf = (schema, typed) =>
  Object.fromEntries(
    (schema.safeParse(typed).error?.issues ?? []).map(({ path, message }) => [path[0], message]),
  );

describe('a new mailbox', () => {
  const form = newMailboxForm(domains, 500, [{ email: 'info@example.com' }]);
  const typed = (name) => ({ name, domain: 'cakes.example', password: ' 12345678', quota: '250' });

  test.each([
    [' Sales ', 'sales@cakes.example'],
    ['sales@', 'sales@cakes.example'],
    [' Sales@Example.com ', 'sales@example.com'],
    ['Sales Team <Sales@Example.com>\r\n', 'sales@example.com'],
    ['mailto:sales@example.com.', 'sales@example.com'],
    ['sales@Bäcker.example', 'sales@xn--bcker-gra.example'],
  ])('%j is %s', (name, email) =>
    expect(form.parse(typed(name))).toEqual({ email, password: ' 12345678', quotaMB: 250 }),
  );

  test.each([
    ['sales@Gmail.example', 'gmail.example is not one of this account’s domains.'],
    ['Info@example.com', 'info@example.com already exists.'],
    ['cPanel', 'keeps this name'],
    ['a'.repeat(65), 'at most 64'],
    ...['two words', 'a..b', '.a', 'a@b@example.com', '@example.com', 'josé'].map((name) => [
      name,
      'Use letters a–z',
    ]),
  ])('%j is refused', (name, cause) => expect(errorsOf(form, typed(name)).name).toContain(cause));

  test('starts with a quota that the plan allows', () => {
    fc.assert(
      fc.property(fc.option(fc.integer({ min: 1, max: 10_000 })), (capMB) => {
        const quota = String(defaultQuotaMB(capMB));
        return newMailboxForm(domains, capMB).safeParse({ ...typed('a'), quota }).success;
      }),
      { seed: 1 },
    );
  });
});

describe('a target', () => {
  test.each([
    ['a@example.com', 'address', 'a@example.com'],
    ['bakery', 'system', 'bakery'],
    ['":fail: Write to "b"@example.com"', 'fail', 'Write to "b"@example.com'],
    [':fail:', 'fail', ''],
    [':blackhole:', 'blackhole', ''],
    ['/dev/null', 'blackhole', ''],
    ['"|/home/u/run.php a@example.com"', 'pipe', '/home/u/run.php a@example.com'],
    ['$home/mail/.a@example_com', 'file', '$home/mail/.a@example_com'],
  ])('%s is of the kind %s', (stored, kind, text) =>
    expect(readMailTarget(stored)).toEqual({ kind, text }),
  );

  test('that rejects keeps its message, whatever that holds', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(readMailTarget(`":fail: ${text}"`)).toEqual({ kind: 'fail', text: text.trim() });
      }),
      { seed: 1 },
    );
  });
});

describe('a forwarder', () => {
  const form = newForwarderForm(domains);
  const typed = { kind: 'email', name: 'team', domain: 'example.com', targetDomain: '' };

  test('takes every address of a list, however it is written', () => {
    const spelling = fc.constantFrom(
      (address) => address,
      (address) => address.toUpperCase(),
      (address) => `Ana María <${address}>`,
      (address) => `${address} <${address}>`,
    );
    const entries = fc.array(fc.tuple(spelling, fc.constantFrom(',', ' ', '; ', '\r\n')), {
      minLength: 1,
    });
    fc.assert(
      fc.property(entries, (all) => {
        const wanted = all.map((_, n) => `a${n}@example.net`);
        const addresses = all.map(([spell, gap], n) => spell(wanted[n]) + gap).join('');
        expect(form.parse({ ...typed, addresses }).destinations).toEqual(wanted);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['a@example.net, Team@Example.com', 'team@example.com cannot forward to itself.'],
    ['a@example.net maria', '“maria” is not an address'],
    ['|/bin/sh@example.net', 'is not an address'],
    [' , ', 'Enter an address'],
  ])('to %j is refused', (addresses, cause) =>
    expect(errorsOf(form, { ...typed, addresses }).addresses).toContain(cause),
  );

  test('of a domain to itself is refused', () => {
    const domain = { ...typed, kind: 'domain', addresses: '', targetDomain: 'EXAMPLE.com.' };
    expect(errorsOf(form, domain)).toEqual({
      targetDomain: 'example.com cannot forward to itself.',
    });
  });

  test('delivers to an address inside a stored list, but not to a look-alike', () => {
    const [group] = groupBySource([
      { kind: 'email', source: 'a@example.com', destination: 'b@example.net, Info@example.com' },
    ]);
    expect(deliversTo(group, 'info@example.com')).toBe(true);
    expect(deliversTo(group, 'o@example.com')).toBe(false);
  });
});

test('a rejection’s message stays on its line, and a pipe must be replaced on purpose', () => {
  const form = defaultAddressForm('example.com', 'bakery');
  const typed = { choice: 'fail', address: '', message: 'No\n*: |/bin/sh' };
  expect(errorsOf(form, typed)).toEqual({ message: 'Keep this on one line.' });
  expect(errorsOf(form, { ...typed, choice: 'pipe' })).toEqual({ choice: 'Choose one of these.' });
});

describe('an auto-responder', () => {
  const [before, now, after] = [1, 2, 3].map((day) => new Date(2027, 0, day));
  const form = newResponderForm(domains);
  const typed = {
    ...{ name: 'info', domain: 'example.com', from: 'Ana', subject: 'Away', body: ' a\r\n\r\nb' },
    ...{ start: null, stop: null, intervalHours: '0' },
  };

  test.each([
    [null, null, 'active'],
    [now, after, 'active'],
    [after, null, 'scheduled'],
    [before, now, 'ended'],
  ])('from %s to %s is %s', (start, stop, status) =>
    expect(responderStatus({ start, stop }, now)).toBe(status),
  );

  test('keeps its message’s spaces and blank lines', () =>
    expect(form.parse(typed)).toMatchObject({ body: ' a\n\nb', intervalHours: 0 }));

  test.each([
    [{ start: now, stop: before }, 'stop'],
    [{ start: now, stop: now }, 'stop'],
    [{ from: 'Ana <ana@example.com>' }, 'from'],
    [{ subject: 'Away\nBcc: x@example.net' }, 'subject'],
    [{ intervalHours: '1.5' }, 'intervalHours'],
  ])('refuses %j', (change, field) =>
    expect(Object.keys(errorsOf(form, { ...typed, ...change }))).toEqual([field]),
  );
});

test.each([
  ['INBOX', 'Inbox', false],
  ['INBOX.Trash', 'Trash', true],
  ['INBOX.spam', 'Spam', true],
  ['INBOX.Deleted Messages', 'Deleted Messages', true],
  ['INBOX.Clients.Junk', 'Clients / Junk', false],
  ['INBOX.Trash collection', 'Trash collection', false],
])('the folder %s is shown as %s; can be emptied: %s', (name, title, disposable) =>
  expect([folderTitle({ name }), isDisposable({ name })]).toEqual([title, disposable]),
);
