import { groupErrors } from '@/domain/siteError';
import { readPhpErrors } from '@/services/files/phpLog';
import { listReports, listVisitors, readServerErrors } from '@/services/panel/stats';
import { accessLogs } from '@dev/sandbox/calls/visitors';
import { writeTree } from '@dev/sandbox/disk';
import { replay } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect } = withSandbox({ ftp: false });
const main = { name: 'example.com', kind: 'main' } as const;
const addon = { name: 'cakes.example', kind: 'addon' } as const;
const hit = { ip: '192.0.2.1', timestamp: '1799300000', url: '/' };

function visitorsFrom(https: object[], http: object[] = []) {
  accessLogs(sandbox.accounts.bakery).set(main.name, { https, http });
  return listVisitors(connect().panel, main);
}

test('HTTP and HTTPS visits come together, newest first', async () => {
  const { visitors, missing } = await listVisitors(connect().panel, main);
  const times = visitors.map(({ time }) => time.getTime());
  expect([visitors.length, missing]).toEqual([1240, null]);
  expect(times).toEqual([...times].sort((a, b) => b - a));
});

test('an addon’s visits and reports are found under its subdomain', async () => {
  const { panel } = connect();
  expect((await listVisitors(panel, addon)).visitors).toHaveLength(124);
  expect(await listReports(panel, 'awstats', addon)).toEqual([
    { https: true, path: '/awstats.pl?config=cakes.example.com&ssl=1&lang=en' },
    { https: false, path: '/awstats.pl?config=cakes.example.com&ssl=&lang=en' },
  ]);
});

test('a visit needs only an address and a time, in either form', async () => {
  const { visitors } = await visitorsFrom([
    { ip: '192.0.2.1', httpdate: '07/Jan/2027:06:20:11 +0100', referer: '-', agent: null },
  ]);
  const blank = { url: '', method: '', status: '', referrer: '', agent: '' };
  expect(visitors).toEqual([{ ip: '192.0.2.1', time: new Date('2027-01-07T05:20:11Z'), ...blank }]);
});

test.each([
  { host: '192.0.2.1', timestamp: 1 },
  { ip: '192.0.2.1', when: 'today' },
])('the row %j is not understood, rather than no visitors', (row) =>
  expect(visitorsFrom([row])).rejects.toMatchObject({ kind: 'replyNotUnderstood' }),
);

test('one log that is not understood is reported beside the other', async () => {
  expect(await visitorsFrom([{}], [hit])).toMatchObject({
    visitors: [{ ip: hit.ip }],
    missing: { kind: 'replyNotUnderstood' },
  });
});

test('a server that gives one log twice is counted once, true repeats included', async () => {
  const later = { ...hit, url: '/later' };
  expect((await visitorsFrom([hit, hit, later], [hit, hit])).visitors).toHaveLength(3);
});

test('a visit that is in both logs does not hide the rest of either', async () => {
  const { visitors } = await visitorsFrom(
    [hit, { ...hit, url: '/a' }],
    [{ ...hit, url: '/b' }, hit],
  );
  expect(visitors.map(({ url }) => url)).toEqual(expect.arrayContaining(['/', '/a', '/b']));
});

test('Webalizer’s page is found from a path in the home too', async () => {
  const data = [{ domain: main.name, ssl: 0, path: '/home/exampleu/tmp/webalizer/index.html' }];
  const panel = replay({ 'Stats::list_sites': { status: 1, data } });
  expect(await listReports(panel, 'webalizer', main)).toEqual([
    { https: false, path: '/tmp/exampleu/webalizer/index.html' },
  ]);
});

test('an unknown directive in .htaccess tops the web server’s log', async () => {
  const newest = async () => groupErrors(await readServerErrors(connect().panel, main.name))[0];
  expect(await newest()).toMatchObject({ serious: false, count: 3 });
  writeTree(sandbox.accounts.bakery, { 'public_html/.htaccess': 'RewriteEngin On\r\n' });
  expect(await newest()).toMatchObject({
    serious: true,
    message: expect.stringMatching(/^\/home\/bakery\/public_html\/\.htaccess: .*'RewriteEngin'/),
  });
});

test('a missing error_log is no errors, and an unreadable one a failure', async () => {
  const store = await connect('bakery', { address: { fileRoute: 'panel' } }).files.store();
  expect(await readPhpErrors(store, '/cakes.example')).toEqual([]);
  await expect(readPhpErrors(store, '/public_html')).rejects.toMatchObject({
    kind: 'tailNeedsFtp',
  });
});
