import fc from 'fast-check';

import { readServerDetails } from '@/services/panel/serverDetails';
import { listSiteCertificates } from '@/services/panel/siteCertificates';
import { certificateDaysLeft } from '@dev/sandbox/calls/siteCertificates';
import { replay } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect } = withSandbox({ ftp: false });
const detailsFrom = (call, data) => readServerDetails(replay({ [call]: { status: 1, data } }));

test('all the details come in one request', async () => {
  const { software, limits, health, bandwidth } = await readServerDetails(connect().panel);
  expect(software).toContainEqual({ name: 'cpanelversion', value: '134.0 (build 45)' });
  expect(limits.find(({ id }) => id === 'bandwidth')).toMatchObject({
    unit: 'bytes',
    used: 21 * 2 ** 30,
    limit: 100 * 2 ** 30,
  });
  expect(health.map(({ name, state, reading }) => `${name} ${state} ${reading}`)).toEqual(
    expect.arrayContaining(['httpd up ', 'ftpd down ', 'spamd unknown ', 'Server Load up 0.84']),
  );
  expect(bandwidth).toHaveLength(6);
  expect(bandwidth.at(-1).bytes).toBe(21 * 2 ** 30);
  expect(sandbox.requests.filter(({ batched }) => !batched)).toHaveLength(1);
});

test('a part that the host switched off leaves the others', async () => {
  sandbox.switchOff('bandwidth');
  const { bandwidth, health } = await readServerDetails(connect().panel);
  expect(bandwidth).toEqual([]);
  expect(health).toHaveLength(9);
});

test('a maximum of zero is "none allowed" only for a count that is unused', async () => {
  const { limits } = await detailsFrom('ResourceUsage::get_usages', [
    { id: 'addon_domains', usage: 0, maximum: '0' },
    { id: 'filesusage', usage: '12', maximum: 0 },
    { id: 'bandwidth', usage: 0, maximum: 0, formatter: 'format_bytes' },
    { id: 'subdomains', usage: 1, maximum: 'unlimited' },
    { id: 'mysql_databases', usage: null, error: 'MySQL is down.' },
  ]);
  expect(limits.map(({ limit }) => limit)).toEqual([0, null, null, null]);
});

test('months keep their names and their gaps in any server time zone', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: -12, max: 14 }), async (hours) => {
      const row = (month, bytes) => ({
        month_start: Date.UTC(2026, month, 1, -hours) / 1000,
        bytes,
      });
      const { bandwidth } = await detailsFrom('Stats::get_bandwidth', [
        row(12, 5),
        row(10, '1'),
        row(10, 2),
      ]);
      expect(bandwidth.map(({ month, bytes }) => [month.getMonth(), bytes])).toEqual([
        [10, 3],
        [11, 0],
        [0, 5],
      ]);
    }),
    { seed: 1, numRuns: 30 },
  ));

test('certificates are listed with the first to expire on top', async () => {
  certificateDaysLeft(sandbox.accounts.bakery).set('shop.example.com', 3);
  const [first, ...others] = await listSiteCertificates(connect().panel);
  expect(first).toMatchObject({
    site: 'shop.example.com',
    issuer: 'Example Trust',
    selfSigned: false,
  });
  expect(Math.round((first.expiresAt - Date.now()) / 86_400_000)).toBe(3);
  expect(others.map(({ site }) => site)).toContain('example.com');
});
