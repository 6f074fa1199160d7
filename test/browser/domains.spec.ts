import { existsSync } from 'node:fs';

import { rewriteRules } from '@dev/sandbox/calls/redirects';
import { sites } from '@dev/sandbox/calls/siteDomains';

import { expect, test } from './support/fixtures';

const stored = ({ accounts }, domain) => sites(accounts.bakery).find(({ name }) => name === domain);

test.beforeEach(async ({ app }) => {
  await app.open('bakery');
  await app.section('Domains');
});

test('the document root follows the subdomain until it is edited', async ({ app, sandbox }) => {
  await app.press('New subdomain');
  await app.fill('Subdomain', 'Blog');
  await expect(app.field('Document root')).toHaveValue('/public_html/blog.example.com');
  await app.press('Domain: example.com');
  await app.press('cakes.example');
  await expect(app.field('Document root')).toHaveValue('/public_html/blog.cakes.example');
  await app.fill('Document root', 'sites/news/');
  await app.fill('Subdomain', 'news');
  await app.press('Create subdomain');
  await expect(app.row('news.cakes.example')).toContainText('/sites/news');
  expect(stored(sandbox, 'news.cakes.example')).toMatchObject({ kind: 'sub', dir: 'sites/news' });
});

test('an international addon is sent in ASCII, shown readable, and gets a zone', async ({
  app,
  sandbox,
}) => {
  await app.press('Addon');
  await app.press('New addon domain');
  await app.fill('Domain', 'Bücher.Example.');
  await app.press('Add domain');
  await app.press('bücher.example');
  expect(stored(sandbox, 'xn--bcher-kva.example')).toMatchObject({ kind: 'addon' });
  await app.press('DNS records');
  await expect(app.row('bücher.example')).toHaveCount(3);
  await app.press('Back');
  await app.press('Subdomains');
  await expect(app.row(/\.example\.com/)).toHaveText([/shop\.example\.com/]);
});

test('a refusal to park shows the server’s words and keeps the form', async ({ app, sandbox }) => {
  const allow = sandbox.refuse('Park::park', 'The domain is not registered.');
  await app.press('Parked');
  await app.press('Park a domain');
  await app.fill('Domain', 'pies.example');
  await app.press('Park domain');
  await expect(app.role('alert')).toContainText('The domain is not registered.');
  allow();
  await app.press('Park domain');
  await expect(app.row('pies.example')).toBeVisible();
  expect(stored(sandbox, 'pies.example')).toMatchObject({ kind: 'parked' });
});

test('a change that outlasts the timeout shows up later, and is sent once', async ({
  app,
  sandbox,
}) => {
  const { clock } = app.page;
  const { arrived, release } = sandbox.hold('SubDomain::addsubdomain');
  await clock.install();
  await app.press('New subdomain');
  await app.fill('Subdomain', 'slow');
  await app.press('Create subdomain');
  await arrived;
  await clock.fastForward(21_000);
  await expect(app.role('alert')).toContainText('may still finish');
  await app.press('Back');
  await app.press('Discard');
  await expect(app.row('slow.example.com')).toBeHidden();

  release();
  await clock.fastForward(21_000);
  await expect(app.row('slow.example.com')).toBeVisible();
  expect(sandbox.requests.filter(({ name }) => name.startsWith('SubDomain'))).toHaveLength(1);
});

test('a domain leads to its files, and a site rule to its .htaccess', async ({ app, sandbox }) => {
  await app.press('shop.example.com');
  await app.press('Show files');
  await expect(app.row('index.html')).toBeVisible();
  await expect(app.row('index.php')).toBeHidden();
  await app.press('Back');

  await app.press('Redirects');
  await app.press('All domains');
  await app.press('Open .htaccess');
  await expect(app.heading('.htaccess')).toBeVisible();
  rewriteRules(sandbox.accounts.bakery).length = 0;
  await app.press('Back');
  await expect(app.heading('No redirects yet')).toBeVisible();
});

for (const [tab, domain] of [
  ['Subdomains', 'shop.example.com'],
  ['Parked', 'bakery.example'],
  ['Addon', 'cakes.example'],
]) {
  test(`deleting ${domain} asks by name and keeps its files`, async ({ app, sandbox }) => {
    const { dir } = stored(sandbox, domain);
    await app.press(tab);
    await app.press(domain);
    await app.press('Delete');
    await expect(app.heading(`Delete ${domain}?`)).toBeVisible();
    await app.press('Delete');
    await expect(app.heading(/^No /)).toBeVisible();
    expect(stored(sandbox, domain)).toBeUndefined();
    expect(existsSync(`${sandbox.accounts.bakery.folder}/${dir}/index.html`)).toBe(true);
  });
}

test('a redirect that loops is refused, and is created once corrected', async ({
  app,
  sandbox,
}) => {
  await app.press('Redirects');
  await app.press('New redirect');
  await app.fill('From path', 'menu');
  await app.fill('Redirects to', 'example.com/menu/2027/');
  await app.press('Temporary (302)');
  await app.press('Wildcard');
  await app.press('Create redirect');
  await expect(app.role('alert')).toContainText('would redirect this address again');

  await app.press('Applies: With or without www');
  await app.press('Only with www');
  await expect(app.role('alert')).toBeHidden();
  await app.press('Create redirect');
  await expect(app.row('example.com/menu')).toContainText('302');
  expect(rewriteRules(sandbox.accounts.bakery).at(-1)).toEqual({
    domain: 'example.com',
    source: '/menu',
    destination: 'https://example.com/menu/2027/',
    status: '302',
    wildcard: true,
    www: 2,
  });
});

test('a redirect can be deleted, but not a site’s own rule', async ({ app, sandbox }) => {
  const others = rewriteRules(sandbox.accounts.bakery).filter(({ source }) => source !== '/order');
  await app.press('Redirects');
  await app.press('All domains');
  await expect(app.text('Change it in .htaccess.')).toBeVisible();
  await expect(app.button('Delete').or(app.text('product.php'))).toBeHidden();
  await app.press('Close');

  await app.press('example.com/order');
  await app.press('Delete');
  await expect(app.heading('Delete example.com/order?')).toBeVisible();
  await app.press('Delete');
  await expect(app.text('Deleted example.com/order')).toBeVisible();
  expect(rewriteRules(sandbox.accounts.bakery)).toEqual(others);
});
