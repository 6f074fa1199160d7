import { blockAddress, listBlocked, unblockAddress } from '@/services/panel/ipDeny';
import { replay } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { connect } = withSandbox({ ftp: false });

test('a range comes back as several rows, each removed by itself', async () => {
  const { panel } = connect('fresh');
  const rows = ['10.0.0.1', '10.0.0.2/31', '10.0.0.4/31'].map((entry) => ({ entry }));
  expect(await blockAddress(panel, '10.0.0.1-10.0.0.5')).toEqual(rows);
  await unblockAddress(panel, '10.0.0.2/31');
  expect(await listBlocked(panel)).toEqual([rows[0], rows[2]]);
});

test('IPv6 is removed by the spelling that the server stores', async () => {
  const { panel } = connect('fresh');
  await blockAddress(panel, '2001:db8::1');
  const [{ entry }] = await listBlocked(panel);
  expect(entry).toBe('2001:0db8:0000:0000:0000:0000:0000:0001');
  await unblockAddress(panel, entry);
  expect(await listBlocked(panel)).toEqual([]);
});

test('a block has succeeded even when the server does not name the rows', async () => {
  const panel = replay({ 'BlockIP::add_ip': { status: 1, data: null } });
  expect(await blockAddress(panel, '10.0.0.1')).toEqual([]);
});
