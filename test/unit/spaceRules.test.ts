import type { Domain } from '@/domain/domain';
import { folderRisk } from '@/domain/folderRisk';
import { bytesByUse } from '@/domain/spaceUse';

const domains: Domain[] = [
  { name: 'example.com', kind: 'main', docRoot: '/public_html' },
  { name: 'shop.example', kind: 'addon', docRoot: '/sites/shop/web' },
];

test.each([
  ['/public_html', 'site', 'mainSite'],
  ['/sites/shop/web', 'site', 'unchecked'],
  ['/sites', 'site', 'unchecked'],
  ['/sites/shop/web/cache', undefined, 'unchecked'],
  ['/mail/example.com', 'mail', 'mail'],
  ['/mailings', undefined, 'unchecked'],
  ['/etc', 'etc', 'etc'],
  ['/ssl/keys', 'ssl', 'ssl'],
])('emptying %s warns of %s, and without the panel of %s', (path, known, blind) => {
  expect(folderRisk(path, domains)?.kind).toBe(known);
  expect(folderRisk(path, undefined)?.kind).toBe(blind);
});

test('every byte has one use, and logs and backups count as such inside a site', () => {
  const folders = { public_html: 500, sites: 200, 'cakes.example': 30, mail: 100, '.trash': 7 };
  const files = {
    'backup-1.2.2027_03-10-44_me.tar.gz': 150,
    'public_html/error_log': 60,
    'public_html/wp-content/site.wpress': 40,
    'mail/dovecot.index.log': 5,
  };
  const home = {
    bytes: 1000,
    topFolders: Object.entries(folders).map(([name, bytes]) => ({ path: `/${name}`, bytes })),
    largestFiles: Object.entries(files).map(([name, size]) => ({ path: `/${name}`, size })),
  };
  const same = { backups: 190, mail: 100, clutter: 67 };
  expect(bytesByUse(home, domains)).toEqual({ ...same, websites: 600, other: 43 });
  expect(bytesByUse(home, undefined)).toEqual({ ...same, websites: 430, other: 213 });
});
