import { readableName, zoneOf } from '@/domain/domain';
import { domainForm } from '@/domain/domainForm';
import { redirectForm } from '@/domain/redirectForm';

const outcome = ({ data, error }) => data ?? error.issues.map(({ message }) => message).join(' ');

const domain = (kind, name, docRoot = '/public_html/site') =>
  outcome(
    domainForm(kind, ['example.com', 'shop.example.com']).safeParse({
      name,
      parent: 'example.com',
      docRoot,
    }),
  );

test.each([
  ['sub', ' Blog ', 'blog.example.com'],
  ['sub', 'Blog.Example.com.', 'blog.example.com'],
  ['sub', 'café', 'xn--caf-dma.example.com'],
  ['addon', 'BÜCHER.example.', 'xn--bcher-kva.example'],
  ['parked', 'https://www.Pies.example/', 'pies.example'],
])('the %s “%s” is %s', (kind, typed, name) => expect(domain(kind, typed)).toMatchObject({ name }));

test.each([
  ['sub', 'my shop', '', /letters, digits and hyphens/],
  ['sub', 'SHOP', '/shop', /already has/],
  ['addon', 'pies', '/pies', /Enter a domain/],
  ...['/', '..', 'mail', '/public_html/../etc/x', '.ssh'].map((dir) => [
    'sub',
    'a',
    dir,
    /private/,
  ]),
])('the %s “%s” in “%s” is refused', (kind, typed, docRoot, words) =>
  expect(domain(kind, typed, docRoot)).toMatch(words),
);

test('a name is shown in its own letters only when they lead back to it', () => {
  expect(readableName('xn--bcher-kva.example')).toBe('bücher.example');
  for (const odd of ['xn--example-.com', 'xn--99999999999.example'])
    expect(readableName(odd)).toBe(odd);
});

test('a subdomain’s records are in the closest zone', () => {
  const domains = [
    { name: 'example.com', kind: 'main' },
    { name: 'eu.example.com', kind: 'addon' },
    { name: 'shop.eu.example.com', kind: 'sub' },
  ];
  expect(zoneOf('shop.eu.example.com', domains)).toBe('eu.example.com');
  expect(zoneOf('neu.example.com', domains)).toBe('example.com');
});

const rule = (path, target, rest = {}) => ({
  domain: 'example.com',
  path,
  target,
  type: 301,
  www: 'both',
  wildcard: false,
  ...rest,
});
const redirect = (typed, existing = []) => outcome(redirectForm(existing).safeParse(typed));
const wildcard = true;

test.each([
  [' Other.Example ', 'https://other.example/'],
  ['HTTP://Bücher.example:8080/A%20b?c=D+e#f', 'http://xn--bcher-kva.example:8080/A%20b?c=D+e#f'],
  ['other.example?a=1', 'https://other.example/?a=1'],
])('the target “%s” is %s', (typed, target) =>
  expect(redirect(rule('Old', typed))).toMatchObject({ path: '/Old', target }),
);

test.each([
  [rule('/a', 'javascript:alert(1)'), /web address/],
  [rule('/a', 'ftp://other.example'), /web address/],
  [rule('/a', '/b'), /web address/],
  [rule('/a', 'https://other.example/\nRewriteRule'), /cannot hold/],
  [rule('/a/*', 'other.example'), /turn on Wildcard/],
  [rule('https://example.com/a', 'other.example'), /after the domain/],
  [rule('', 'http://EXAMPLE.com.:80'), /points at itself\./],
  [rule('/a', 'https://example.com/a/?b'), /points at itself\./],
  [rule('/café', 'https://example.com/caf%C3%A9'), /points at itself\./],
  [rule('/', 'http://www.example.com', { www: 'only' }), /points at itself\./],
  [rule('/', 'http://www.example.com'), /Choose “Without www”/],
  [rule('/', 'https://example.com/new/', { wildcard }), /wildcard/],
  [rule('/blog', 'https://example.com/blog-new', { wildcard }), /wildcard/],
])('%j is refused', (typed, words) => expect(redirect(typed)).toMatch(words));

test.each([
  rule('/', 'https://example.com/', { wildcard }),
  rule('/', 'https://www.example.com/', { wildcard }),
  rule('/', 'http://example.com/', { wildcard, www: 'only' }),
  rule('/', 'http://www.example.com/', { wildcard, www: 'without' }),
  rule('/', 'https://example.com/new/'),
  rule('/blog', 'https://example.com/', { wildcard }),
  rule('/', 'http://example.com:8080/'),
])('%j is no loop', (typed) => expect(redirect(typed)).toEqual(typed));

test('a loop through other redirects is refused', () => {
  const chain = [rule('/b', 'https://example.com/c'), rule('/c', 'https://example.com/a')];
  expect(redirect(rule('/a', 'https://example.com/b'), chain)).toMatch(/back to this one/);
  expect(redirect(rule('/d', 'https://example.com/b'), chain)).toMatchObject({ path: '/d' });

  const toBare = rule('/', 'https://example.com/', { wildcard });
  const toWww = rule('/', 'https://www.example.com/', { wildcard, www: 'without' });
  expect(redirect(toWww, [toBare])).toMatch(/back to this one/);
  expect(redirect({ ...toBare, www: 'only' }, [toWww])).toMatch(/back to this one/);
});
