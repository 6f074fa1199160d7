import { rmSync } from 'node:fs';

import { readAccountInfo, readFeatures } from '@/services/panel/account';
import { readFtpService } from '@/services/panel/ftpService';
import { listDomains, pathFromHome } from '@/services/panel/siteDomains';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect } = withSandbox();

const WITHOUT = [
  ['Batch::strict', {}],
  ['Variables::get_user_information', { contactEmail: '', home: '' }],
  ['Quota::get_quota_info', { filesUsed: null, filesLimit: null }],
  ['StatsBar::get_stats', { serverName: '', bandwidthUsedMB: null, bandwidthLimitMB: null }],
  ['LangPHP::php_get_vhost_versions', { phpVersion: '8.1.33' }],
] as const;

test('the account’s figures take one request, sign-in included', async () => {
  expect(await readAccountInfo(connect('fresh').panel)).toMatchObject({
    diskUsedMB: 0,
    diskLimitMB: 10240,
    bandwidthUsedMB: 0,
    filesLimit: 200_000,
    phpVersion: '8.3',
    mainDomain: 'fresh.example',
    home: '/home/fresh',
  });
  expect(sandbox.signInAttempts).toHaveLength(1);
});

test('disk usage is the folder’s', async () => {
  const { panel } = connect('photos');
  const { diskUsedMB, diskLimitMB } = await readAccountInfo(panel);
  expect(diskUsedMB).toBeGreaterThan(diskLimitMB!);
  rmSync(`${sandbox.accounts.photos.folder}/public_html/error_log`);
  expect((await readAccountInfo(panel)).diskUsedMB).toBeCloseTo(diskUsedMB! - 610);
});

test.each(WITHOUT)('a server without %s loses only that call’s own facts', async (call, lost) => {
  const { panel } = connect();
  const whole = await readAccountInfo(panel);
  sandbox.removeCall(call);
  expect(await readAccountInfo(panel)).toEqual({ ...whole, ...lost, fetchedAt: expect.any(Date) });
});

test('a server that refuses every call has its words shown', async () => {
  for (const [call] of WITHOUT) sandbox.refuse(call, 'Disk quota exceeded');
  await expect(readAccountInfo(connect().panel)).rejects.toThrow('Disk quota exceeded');
});

test('reads which features are off; an older server has none off', async () => {
  const { panel } = connect();
  sandbox.switchOff('cron');
  expect(await readFeatures(panel)).toMatchObject({ cron: false, mysql: true });
  sandbox.removeCall('Features::list_features');
  expect(await readFeatures(panel)).toEqual({});
});

test('reads whether and where FTP runs', async () => {
  const { ftpPort } = sandbox;
  expect(await readFtpService(connect().panel)).toMatchObject({
    enabled: ftpPort !== null,
    port: ftpPort ?? 21,
  });
  expect(await readFtpService(connect('club').panel)).toMatchObject({
    enabled: false,
    hasQuotas: false,
  });
});

test('lists the domains, main first and without the addon’s helper', async () => {
  expect(await listDomains(connect().panel)).toEqual([
    { name: 'example.com', kind: 'main', docRoot: '/public_html' },
    { name: 'cakes.example', kind: 'addon', docRoot: '/cakes.example' },
    { name: 'bakery.example', kind: 'parked', docRoot: '/public_html' },
    { name: 'shop.example.com', kind: 'sub', docRoot: '/public_html/shop' },
  ]);
});

test.each([
  ['/home/u/www/', '/www'],
  ['/home/u', '/'],
  ['/home/user2/www', null],
  ['', null],
])('“%s” is %s from the home', (path, expected) =>
  expect(pathFromHome('/home/u', path)).toBe(expected),
);

testWithEvidence.each([
  ['Quota.get_quota_info', { diskUsedMB: 401.77, diskLimitMB: 1024, filesUsed: 104 }],
  ['Quota.get_quota_info.unlimited', { diskUsedMB: 7.13, diskLimitMB: null, filesUsed: 262 }],
])('reads a real server’s %s', async (quota, disk) => {
  const panel = replay({
    'Quota::get_quota_info': quota,
    'StatsBar::get_stats': 'StatsBar.get_stats.bandwidth-unlimited',
  });
  expect(await readAccountInfo(panel)).toMatchObject({
    ...disk,
    filesLimit: null,
    bandwidthUsedMB: 20.2,
    bandwidthLimitMB: null,
  });
});
