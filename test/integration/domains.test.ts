import { addDomain, deleteDomain } from '@/services/panel/domainChanges';
import { addRedirect, deleteRedirect, listRedirects } from '@/services/panel/redirects';
import { listDomains } from '@/services/panel/siteDomains';
import kinds from '@dev/probe/kinds/siteDomains';
import { rewriteRules, rule } from '@dev/sandbox/calls/redirects';
import { ownSite } from '@dev/sandbox/calls/siteDomains';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const domain = (kind, name) => ({ kind, name, parent: 'example.com', docRoot: '/sites/new' });

test('an addon gets a free helper subdomain, which stays out of the list', async () => {
  const { panel } = connect();
  await addDomain(panel, domain('sub', 'pies-example.example.com'));
  await addDomain(panel, domain('addon', 'pies.example'));
  expect(ownSite(sandbox.accounts.bakery, 'pies.example').helper).toBe(
    'pies-example-2.example.com',
  );
  expect((await listDomains(panel)).filter(({ name }) => name.startsWith('pies'))).toEqual([
    { name: 'pies.example', kind: 'addon', docRoot: '/sites/new' },
    { name: 'pies-example.example.com', kind: 'sub', docRoot: '/sites/new' },
  ]);

  await deleteDomain(panel, 'addon', 'pies.example');
  expect(sent('AddonDomain::deladdondomain')).toEqual([
    { domain: 'pies.example', subdomain: 'pies-example-2_example.com' },
  ]);
});

test.each([
  ['both', '0'],
  ['without', '1'],
  ['only', '2'],
])('the www option “%s” is sent as %s', async (www, code) => {
  const row = {
    domain: 'fresh.example',
    path: '/a',
    target: 'https://example.org/?a=b+c',
    type: 302,
    wildcard: true,
  };
  const { panel } = connect('fresh');
  await addRedirect(panel, { ...row, www });
  expect(sent('Mime::add_redirect')).toMatchObject([{ type: 'temp', redirect_www: code }]);
  expect(await kinds.lists.redirects(panel)).toEqual([row]);
});

test('a site’s own rules are guarded, and so is a redirect that would take one along', async () => {
  rewriteRules(sandbox.accounts.fresh).push(
    rule('fresh.example', '/plain', 'https://example.org/a%20b'),
    rule('fresh.example', '/', 'https://%1/'),
    rule('fresh.example', '/(.+)/', 'https://example.org/'),
    rule('fresh.example', '/feed', 'index.php', { status: null }),
    rule('fresh.example', '/feed', 'https://example.org/'),
  );
  const listed = await listRedirects(connect('fresh').panel);
  expect(listed.map(({ isSiteRule }) => isSiteRule)).toEqual([false, true, true, true]);
});

testWithEvidence(
  'reads a real server’s redirects, and sees one that outlives its delete',
  async () => {
    const panel = replay({
      'Mime::list_redirects': 'Mime.list_redirects',
      'Mime::delete_redirect': { status: 1 },
    });
    const listed = await listRedirects(panel);
    expect(listed).toMatchObject([
      {
        domain: 'uk.example.org',
        path: '/',
        target: 'https://store.example.org/',
        type: 301,
        wildcard: true,
        isSiteRule: false,
      },
    ]);
    await expect(deleteRedirect(panel, listed[0])).rejects.toMatchObject({ kind: 'notApplied' });
  },
);

testWithEvidence('understands real servers’ answers to domain changes', async () => {
  const recorded = [
    'SubDomain.addsubdomain',
    'SubDomain.delsubdomain',
    'Park.park',
    'Park.unpark',
    'AddonDomain.addaddondomain',
    'AddonDomain.deladdondomain',
  ];
  const panel = replay({
    ...Object.fromEntries(recorded.map((name) => [name.replace('.', '::'), name])),
    'DomainInfo::list_domains': { status: 1, data: {} },
    'AddonDomain::listaddondomains': {
      cpanelresult: { data: [{ domain: 'a.example.com', domainkey: 'a_example.com' }] },
    },
  });
  for (const kind of ['sub', 'parked', 'addon']) {
    await addDomain(panel, domain(kind, 'a.example.com'));
    await deleteDomain(panel, kind, 'a.example.com');
  }
  await expect(
    addDomain(replay('Park.park.duplicate'), domain('parked', 'a.example')),
  ).rejects.toThrow('already configured');
  await expect(
    deleteDomain(replay('Park.unpark.not-owned'), 'parked', 'a.example'),
  ).rejects.toThrow('do not control');
  await expect(
    deleteDomain(replay('AddonDomain.listaddondomains.empty'), 'addon', 'a.example'),
  ).rejects.toMatchObject({ kind: 'notFound' });
});
