import { deleteRecord, saveRecord } from '@/services/panel/dnsChanges';
import { readOtherAuthority, readZone } from '@/services/panel/dnsZone';
import { readMailRouting } from '@/services/panel/mailRouting';
import kinds from '@dev/probe/kinds/dns';
import { entry, ownZone } from '@dev/sandbox/zones';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const EDIT = 'DNS::mass_edit_zone';
const stored = () => ownZone(sandbox.accounts.bakery, 'example.com');
const content = (name, type, value) => ({ name, type, value, ttl: 300, priority: null });

async function open(...entries) {
  stored().entries.push(...entries);
  const { panel } = connect();
  const zone = await readZone(panel, 'example.com');
  const named = (label) => zone.records.find(({ name }) => name === `${label}.example.com`);
  return { panel, zone, named };
}

function shiftLines() {
  stored().entries.unshift(entry('_acme-challenge', 'TXT', `token-${++stored().serial}`));
}

test('the probe lists the four types, with whole names', async () => {
  const rows = await kinds.lists['dns ZONE'](connect().panel, 'Example.com.');
  expect(new Set(rows.map(({ type }) => type))).toEqual(new Set(['A', 'MX', 'CNAME', 'TXT']));
  expect(rows.slice(1, 3)).toEqual([
    { line: 12, name: 'example.com', type: 'MX', ttl: 14400, value: 'example.com', priority: 0 },
    { line: 13, ...content('mail.example.com', 'CNAME', 'example.com'), ttl: 14400 },
  ]);
});

test('reads over 2,000 records in one request', async () => {
  const { records } = await readZone(connect('agency').panel, 'example.net');
  expect(records.length).toBeGreaterThan(2000);
  expect(sandbox.requests).toHaveLength(1);
});

test('a long value with plus signs, quotes and accents comes back identical', async () => {
  const { panel, zone } = await open();
  const record = content('example.com', 'TXT', `v=DKIM1; n="é\\"; p=${'Ab+/ñ='.repeat(120)}`);
  await saveRecord(panel, zone, record);
  expect((await readZone(panel, 'example.com')).records.at(-1)).toMatchObject(record);
});

test.each([
  entry('odd', 'TXT', ' "first" ', '', 'second\n'),
  entry('odd', 'CNAME', 'Relative'),
  entry('odd', 'MX', '5', 'ASPMX.Example.ORG.'),
])('an edit of the TTL keeps the $type data as stored', async (odd) => {
  const { panel, zone, named } = await open(odd);
  await saveRecord(panel, zone, { ...named('odd'), ttl: 300 }, named('odd'));
  expect(stored().entries.at(-1)).toEqual({ ...odd, ttl: 300 });
});

test('bytes that are not UTF-8 are never written back, but can be deleted', async () => {
  const { panel, zone, named } = await open(
    entry('cut', 'TXT', Buffer.from([0x63, 0xc3]), Buffer.from([0xa9])),
    entry('latin', 'TXT', Buffer.from('café', 'latin1')),
  );
  const latin = named('latin');
  expect([named('cut').value, latin.value]).toEqual(['cé', 'caf\\233']);
  await expect(saveRecord(panel, zone, { ...latin, ttl: 300 }, latin)).rejects.toMatchObject({
    kind: 'recordNotText',
  });
  expect(sent(EDIT)).toEqual([]);
  await deleteRecord(panel, zone, latin);
  expect(stored().entries.at(-1).dname).toBe('cut');
});

test.each([
  [content('www.example.com', 'A', '192.0.2.1'), /type CNAME/],
  [content('ftp.example.com', 'CNAME', 'example.org'), /type A\./],
  [content('ipv6.example.com', 'CNAME', 'example.org'), /type AAAA/],
  [content('example.com', 'CNAME', 'example.org'), /only record of its name/],
  [content('ftp.example.com', 'A', '192.0.2.7'), /already exists/],
])('%j is refused before it is sent', async (record, words) => {
  const { panel, zone } = await open();
  await expect(saveRecord(panel, zone, record)).rejects.toThrow(words);
  expect(sent(EDIT)).toEqual([]);
});

test('a name’s only record can become a CNAME', async () => {
  const { panel, zone, named } = await open();
  await saveRecord(panel, zone, content('ftp.example.com', 'CNAME', 'example.org'), named('ftp'));
  expect(stored().entries.filter(({ dname }) => dname === 'ftp')).toMatchObject([
    { data: ['example.org.'] },
  ]);
});

test('a clash that appeared meanwhile stops the retry', async () => {
  const { panel, zone } = await open();
  shiftLines();
  const alias = content('_acme-challenge.example.com', 'CNAME', 'example.org');
  await expect(saveRecord(panel, zone, alias)).rejects.toMatchObject({ kind: 'cnameClash' });
});

test('deletes in a row take only their own records, however the lines shift', async () => {
  const { panel, zone, named } = await open();
  shiftLines();
  const others = stored().entries.filter(({ dname }) => !['mail', 'www', 'ftp'].includes(dname));
  let known = zone;
  for (const label of ['mail', 'www', 'ftp'])
    known = await deleteRecord(panel, known, named(label));
  expect(stored().entries).toEqual(others);
});

test('a record that itself changed is left alone', async () => {
  const { panel, zone, named } = await open();
  stored().entries.find(({ dname }) => dname === 'ftp').data = ['192.0.2.99'];
  shiftLines();
  await expect(deleteRecord(panel, zone, named('ftp'))).rejects.toMatchObject({
    kind: 'changedMeanwhile',
  });
  expect(sent(EDIT)).toHaveLength(1);
});

test.each([
  ['outcomeUnknown', () => sandbox.loseReply(EDIT)],
  ['refused', () => sandbox.switchOff('zoneedit')],
])('a write that ends as %s is not sent again', async (kind, cause) => {
  const { panel, zone } = await open();
  cause();
  await expect(saveRecord(panel, zone, content('a.example.com', 'TXT', 'a'))).rejects.toMatchObject(
    { kind },
  );
  expect(sent(EDIT)).toHaveLength(1);
});

test('a zone that never stands still ends in the server’s refusal', async () => {
  const { panel, zone, named } = await open();
  const restless = { ...panel, write: (call) => (shiftLines(), panel.write(call)) };
  await expect(deleteRecord(restless, zone, named('ftp'))).rejects.toThrow(/serial number/);
  expect(sent(EDIT)).toHaveLength(3);
});

test('names the other authority, and keeps quiet where the server cannot say', async () => {
  const { panel } = connect();
  expect(await readOtherAuthority(panel, 'example.com')).toBeNull();
  expect(await readOtherAuthority(panel, 'cakes.example')).toContain('ada.dns.example');
  sandbox.removeCall('DNS::has_local_authority');
  expect(await readOtherAuthority(panel, 'cakes.example')).toBeNull();
});

testWithEvidence('reads real servers’ mail routing and refusal', async () => {
  expect(await readMailRouting(replay('Email.list_mxs'), 'example.com')).toBe('local');
  expect(await readMailRouting(replay('Email.list_mxs'), 'example.org')).toBe('remote');
  const { zone, named } = await open();
  const refusing = replay('DNS.mass_edit_zone.missing-argument');
  await expect(deleteRecord(refusing, zone, named('ftp'))).rejects.toThrow('‘zone’ argument');
});
