import { mailRouting } from '@dev/sandbox/calls/dns';
import { entry, ownZone } from '@dev/sandbox/zones';

import { expect, test } from './support/fixtures';

let zone;
const stored = (name) => zone.entries.filter(({ dname }) => dname === name);

function shiftLines() {
  zone.entries.unshift(entry('_acme-challenge', 'TXT', `token-${++zone.serial}`));
}

async function choose(app, words, action) {
  await app.fill('Search', words);
  await app.press(new RegExp(`^${words.split(' ')[0]}`));
  await app.press(action);
}

test.beforeEach(async ({ app, sandbox }) => {
  zone = ownZone(sandbox.accounts.bakery, 'example.com');
  await app.open('bakery');
  await app.section('DNS');
});

test('acceptance 9: an MX record is added, and an A record of "abc" is rejected', async ({
  app,
}) => {
  const before = [...zone.entries];
  await app.press('MX');
  await app.press('New record');
  await app.fill('Name', '@');
  await app.fill('Value', 'mx.example.org');
  await app.fill('Priority', '10');
  await app.press('Add record');
  await expect(app.row('example.com')).toHaveText([/0 example\.com/, /10 mx\.example\.org/]);

  await app.press('New record');
  await app.press('A');
  await app.fill('Name', 'office');
  await app.fill('Value', 'abc');
  await app.press('Add record');
  await expect(app.text('Enter an IPv4 address such as 192.0.2.1.')).toBeVisible();
  expect(zone.entries).toEqual([...before, entry('example.com.', 'MX', '10', 'mx.example.org.')]);
});

test('the picker offers real zones, and says when one is answered elsewhere', async ({ app }) => {
  await app.press('Domain: example.com');
  await expect(app.role('radio')).toContainText(['example.com', 'cakes.example', 'bakery.example']);
  await expect(app.role('radio')).toHaveCount(3);
  await app.press('cakes.example');
  await expect(app.text('answered by ada.dns.example, max.dns.example')).toBeVisible();
});

test('a DKIM key pasted in pieces is stored whole, and a new TTL leaves it alone', async ({
  app,
}) => {
  const pieces = ['v=DKIM1; k=rsa; ', `p=${'Ab+/'.repeat(60)}`, `${'c+D9'.repeat(40)}==`];
  await app.press('New record');
  await app.press('TXT');
  await app.fill('Name', 's1._domainkey.example.com');
  await app.fill('Value', `( "${pieces.join('"\n  "')}" )`);
  await app.press('Add record');

  await choose(app, 's1._domainkey', 'Edit');
  await expect(app.field('Value')).toHaveValue(pieces.join(''));
  const [before] = stored('s1._domainkey');
  expect(before.data.join('')).toBe(pieces.join(''));
  await app.fill('TTL', '300');
  await app.press('Save');
  await expect.poll(() => stored('s1._domainkey')).toEqual([{ ...before, ttl: 300 }]);
});

test('a clashing CNAME and a server’s refusal both keep the form', async ({ app, sandbox }) => {
  await app.press('New record');
  await app.press('CNAME');
  await app.fill('Name', 'ipv6');
  await app.fill('Value', 'example.org');
  await app.press('Add record');
  await expect(app.role('alert')).toContainText('already has one of type AAAA');

  const allow = sandbox.refuse('DNS::mass_edit_zone', 'The zone is locked.');
  await app.fill('Name', 'help');
  await app.press('Add record');
  await expect(app.role('alert')).toContainText('The zone is locked.');
  allow();
  await app.press('Add record');
  await expect.poll(() => stored('help')).toEqual([entry('help', 'CNAME', 'example.org.')]);
});

test('lines that shift under an open form or dialog harm no other record', async ({ app }) => {
  await choose(app, 'ftp', 'Edit');
  shiftLines();
  const edited = zone.entries.map((each) =>
    each.dname === 'ftp' ? entry('ftp', 'A', '192.0.2.50') : each,
  );
  await app.fill('Value', '192.0.2.50');
  await app.press('Save');
  await expect(app.row('ftp')).toContainText('192.0.2.50');
  expect(zone.entries).toEqual(edited);

  await choose(app, 'www', 'Delete');
  await expect(app.heading('Delete CNAME record www?')).toBeVisible();
  shiftLines();
  const others = zone.entries.filter(({ dname }) => dname !== 'www');
  await app.press('Delete');
  await expect(app.heading('No matches')).toBeVisible();
  expect(zone.entries).toEqual(others);
});

test('a record that changed meanwhile is edited only after asking, and keeps its new value', async ({
  app,
}) => {
  await choose(app, 'ftp', 'Edit');
  stored('ftp')[0].data = ['198.51.100.1'];
  shiftLines();
  await app.fill('TTL', '300');
  await app.press('Save');
  await expect(app.heading('This record changed meanwhile')).toBeVisible();
  await app.press('Cancel');
  expect(stored('ftp')).toEqual([entry('ftp', 'A', '198.51.100.1')]);

  await app.press('Save');
  await app.press('Apply');
  await expect.poll(() => stored('ftp')).toMatchObject([{ ttl: 300, data: ['198.51.100.1'] }]);
});

test('a record that was deleted meanwhile is added again only after asking', async ({ app }) => {
  await choose(app, 'ftp', 'Edit');
  zone.entries = zone.entries.filter(({ dname }) => dname !== 'ftp');
  shiftLines();
  const others = [...zone.entries];
  await app.fill('Value', '192.0.2.50');
  await app.press('Save');
  await app.press('Add as new');
  await expect.poll(() => zone.entries).toEqual([...others, entry('ftp', 'A', '192.0.2.50')]);
});

test('mail routing is offered when the MX moves away, and when it returns', async ({
  app,
  sandbox,
}) => {
  const routing = () => mailRouting(sandbox.accounts.bakery).get('example.com');
  await app.press('MX');
  await choose(app, 'example.com', 'Edit');
  await app.fill('Value', '5 MX.Example.org.');
  await expect(app.field('Priority')).toHaveValue('5');
  await app.press('Save');
  await app.press('Change routing');
  await expect.poll(routing).toBe('remote');
  expect(zone.entries).toContainEqual(entry('example.com.', 'MX', '5', 'mx.example.org.'));

  await choose(app, 'example.com', 'Edit');
  await app.fill('Value', 'mail');
  await app.press('Save');
  await app.press('Change routing');
  await expect.poll(routing).toBe('local');
});

test('deleting the last local MX offers routing too, which can be declined', async ({
  app,
  sandbox,
}) => {
  await app.press('MX');
  await choose(app, 'example.com', 'Delete');
  zone.entries.push(entry('example.com.', 'MX', '10', 'mx.example.org.'));
  shiftLines();
  await app.press('Delete');
  await app.press('Leave it');
  await expect(app.row('example.com')).toHaveText([/10 mx\.example\.org/]);
  expect(mailRouting(sandbox.accounts.bakery).size).toBe(0);
});

test('a server without the DNS calls shows its refusal', async ({ app, sandbox }) => {
  await app.press('Domain: example.com');
  sandbox.removeCall('DNS::parse_zone');
  await app.press('bakery.example');
  await expect(app.text('could not find the function “parse_zone”')).toBeVisible();
});
