import fc from 'fast-check';

import type { Domain } from '@/domain/domain';
import { MAX_IMAGE_BYTES, type RemoteFile } from '@/domain/file';
import { splitExtension, viewerFor } from '@/domain/fileKind';
import { publicUrl } from '@/domain/publicUrl';
import { isEntryName, pathFromBytes } from '@/domain/remotePath';

const domains: Domain[] = [
  { name: 'main.localhost', kind: 'main', docRoot: '/public_html' },
  { name: 'parked.localhost', kind: 'parked', docRoot: '/public_html' },
  { name: 'shop.localhost', kind: 'sub', docRoot: '/public_html/shop' },
  { name: '*.main.localhost', kind: 'sub', docRoot: '/public_html/any' },
  { name: 'addon.localhost', kind: 'addon', docRoot: '/sites/addon' },
  { name: 'outside.localhost', kind: 'addon', docRoot: null },
];
const urlOf = (path: string, isDir = false) => publicUrl(domains, { path, isDir });

test.each([
  ['/public_html/index.html', 'https://main.localhost/index.html'],
  ['/public_html/shop/a/b.php', 'https://shop.localhost/a/b.php'],
  ['/public_html/shopping/a', 'https://main.localhost/shopping/a'],
  ['/public_html/any/a', 'https://main.localhost/any/a'],
  ['/sites/addon/café #1?.png', 'https://addon.localhost/caf%C3%A9%20%231%3F.png'],
  [pathFromBytes('/public_html/caf\xe9'), 'https://main.localhost/caf%E9'],
  ['/public_html_old/index.html', null],
  ['/mail/new', null],
])('%s is served at %s', (path, url) => expect(urlOf(path)).toBe(url));

test('a folder’s address ends in a slash', () => {
  expect(urlOf('/public_html/shop', true)).toBe('https://shop.localhost/');
  expect(urlOf('/public_html/images', true)).toBe('https://main.localhost/images/');
});

test('any name stays one part of the address’s path', () => {
  const names = fc.string({ unit: 'grapheme' }).filter(isEntryName);
  fc.assert(
    fc.property(fc.oneof(names, fc.string().filter(isEntryName)), (name) => {
      const { host, pathname } = new URL(urlOf(`/public_html/${name}`)!);
      expect([host, decodeURIComponent(pathname)]).toEqual(['main.localhost', `/${name}`]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['error_log', 0, 'text'],
  ['.htaccess', 0, 'text'],
  ['logo.svg', 0, 'text'],
  ['zip', 0, 'text'],
  ['PHOTO.JPG', MAX_IMAGE_BYTES, 'image'],
  ['photo.jpg', MAX_IMAGE_BYTES + 1, null],
  ['site.tar.gz', 0, null],
])('%s of %i bytes opens as %s', (name, size, viewer) =>
  expect(viewerFor({ name, size } as RemoteFile)).toBe(viewer),
);

test.each([
  ['jquery.min.js', 'jquery.min', '.js'],
  ['site.tar.gz', 'site', '.tar.gz'],
  ['.htaccess', '.htaccess', ''],
  ['.user.ini', '.user', '.ini'],
  ['README', 'README', ''],
])('%s splits into "%s" and "%s"', (name, ...parts) =>
  expect(splitExtension({ name })).toEqual(parts),
);
