import fc from 'fast-check';

import {
  addressInLink,
  profileForm,
  profileFrom,
  sameLogin,
  secretsFrom,
  signInForm,
  typedProfile,
} from '@/domain/profileForm';

const typed = {
  ...typedProfile(),
  label: 'Shop',
  host: 'example.com',
  username: 'shop',
  secret: 'secret',
};
const parse = (change) => profileForm(['Bakery']).safeParse({ ...typed, ...change });

test('text as people type it is cleaned, and the password is not', () => {
  expect(
    parse({ label: ' Shop ', host: ' Bücher.Example.COM. ', username: ' Shop ', secret: ' a B ' })
      .data,
  ).toMatchObject({
    label: 'Shop',
    host: 'xn--bcher-kva.example.com',
    username: 'shop',
    secret: ' a B ',
    panelPort: 2083,
    ftpPort: 21,
    ftpHost: null,
    ftpPassive: true,
    ftpTls: true,
  });
});

test.each([
  [{ label: '  ' }, 'Fill this in.'],
  [{ label: 'x'.repeat(41) }, 'Use at most 40 characters.'],
  [{ label: ' bakery' }, 'Another server already has this name.'],
  [
    { host: 'https://example.com:2083/' },
    'Enter the host alone, without https://, a port or a path.',
  ],
  [{ host: 'exa mple.com' }, 'Enter a host name such as example.com, or an IP address.'],
  [{ host: '127.0.0.256' }, 'Enter a host name such as example.com, or an IP address.'],
  [{ username: 'x'.repeat(17) }, 'Use at most 16 characters.'],
  [{ username: 'a:b' }, 'This cannot hold spaces or a colon.'],
  [{ panelPort: '0' }, 'Enter a whole number from 1 to 65535.'],
  [{ ftpPort: '65536' }, 'Enter a whole number from 1 to 65535.'],
  [{ secret: 'a\r\nDELE x' }, 'Keep this on one line.'],
])('%j is refused', (change, message) =>
  expect(parse(change).error.issues[0].message).toBe(message),
);

test.each([
  [
    'https://Web7.example.net:2083/cpsess123/index.html?login=1',
    { host: 'web7.example.net', panelPort: '2083' },
  ],
  [' http://example.com:2082 ', { host: 'example.com', panelPort: '2083' }],
  ['example.com/cpanel', { host: 'example.com', panelPort: null }],
  ['https://name:secret@example.com/', { host: 'example.com', panelPort: null }],
  ['https://example.com?next=a@other.example', { host: 'example.com', panelPort: null }],
  ['https://[::1]:8443', { host: '::1', panelPort: '8443' }],
  ['example.com', null],
  ['https://', null],
])('the address in %j is %j', (link, address) => expect(addressInLink(link)).toEqual(address));

test('a link gives the host that a browser would go to', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (link) => {
      expect(addressInLink(link)?.host).toBe(new URL(link).hostname);
    }),
    { seed: 1 },
  );
});

test('a saved secret does not follow a change of host, and the file route is found anew', () => {
  const before = { ...profileFrom(parse({}).data, 'id'), fileRoute: 'panel' };
  const after = (change) => profileFrom(parse(change).data, 'id', before);
  expect(sameLogin(before, after({ label: 'Other' }))).toBe(true);
  expect(sameLogin(before, after({ host: 'other.example' }))).toBe(false);
  expect(sameLogin(before, after({ ftpHost: 'other.example' }))).toBe(false);
  expect(after({ label: 'Other' }).fileRoute).toBe('panel');
  expect(after({ ftpPort: '2121' }).fileRoute).toBeNull();
});

test('a blank field keeps the saved secret; only a token is trimmed', () => {
  const saved = { secret: 'saved', ftpPassword: 'ftp' };
  expect(secretsFrom({ secret: '', ftpPassword: '' }, 'token', saved)).toEqual(saved);
  expect(secretsFrom({ secret: ' T ', ftpPassword: ' f ' }, 'token', null)).toEqual({
    secret: 'T',
    ftpPassword: ' f ',
  });
  expect(secretsFrom({ secret: ' p ', ftpPassword: 'f' }, 'password', null)).toEqual({
    secret: ' p ',
    ftpPassword: null,
  });
  expect(secretsFrom({ secret: '', ftpPassword: '' }, 'password', null)).toBeNull();
});

test('a two-factor code may be typed in groups', () => {
  expect(
    signInForm('password', null).parse({ secret: 'p', ftpPassword: '', code: '123 456' }).code,
  ).toBe('123456');
});
