import type { Tree } from './disk';
import type { AccountName } from './logins';
import { drawPicture } from './picture';

const picture = drawPicture();

const page = (title: string, line: string) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${title}</title>
  </head>
  <body>
    <h1>${title}</h1>
    <p>${line}</p>
  </body>
</html>
`;

const HTACCESS = `# Send every visitor to HTTPS
RewriteEngine On
RewriteCond %{HTTPS} off
RewriteRule ^(.*)$ https://%{HTTP_HOST}/$1 [R=301,L]

Options -Indexes
DirectoryIndex index.html index.php
`;

const INDEX_PHP = `<?php
require __DIR__ . '/wp-content/themes/crust/functions.php';

echo opening_hours(date('N'));
`;

const FUNCTIONS_PHP = `<?php
function opening_hours(int $weekday): string
{
    return $weekday < 6 ? '07:00 to 18:00' : '08:00 to 13:00';
}
`;

const ERROR_LOG = Array.from(
  { length: 120 },
  (_, line) =>
    `[03-Jan-2027 09:${10 + (line >> 2)}:${10 + (line % 4) * 15} UTC] PHP Warning:  Undefined array key "size" in index.php on line 4\n`,
).join('');

const BAKERY_LOG_END = `
${ERROR_LOG}[04-Jan-2027 16:02:41 UTC] PHP Fatal error:  Uncaught TypeError: opening_hours(): Argument #1 ($weekday) must be of type int, null given in /home/bakery/public_html/wp-content/themes/crust/functions.php:2
Stack trace:
#0 /home/bakery/public_html/index.php(4): opening_hours(NULL)
#1 {main}
  thrown in /home/bakery/public_html/wp-content/themes/crust/functions.php on line 2
`;

const skeleton: Tree = {
  'etc/': { mode: 0o750, daysOld: 200 },
  'mail/': { mode: 0o751 },
  'public_html/': { mode: 0o750 },
  'tmp/': { daysOld: 2 },
  www: { linkTo: 'public_html', daysOld: 400 },
};

export const homes: Record<AccountName, Tree> = {
  bakery: {
    ...skeleton,
    'logs/example.com-Dec-2026.gz': { megabytes: 9, daysOld: 7 },
    'cakes.example/index.html': page('Celebration cakes', 'Made to order.'),
    'public_html/.htaccess': { content: HTACCESS, daysOld: 4 },
    'public_html/error_log': { content: ERROR_LOG, megabytes: 412, ending: BAKERY_LOG_END },
    'public_html/hero.png': { content: picture, daysOld: 26 },
    'public_html/index.html': { content: page('The Bakery', 'Fresh bread daily.'), daysOld: 26 },
    'public_html/index.php': { content: INDEX_PHP, daysOld: 26 },
    'public_html/old-site.zip': { megabytes: 1843, daysOld: 66 },
    'public_html/robots.txt': { content: 'User-agent: *\nDisallow: /members/\n', daysOld: 140 },
    'public_html/images/shopfront.png': { content: picture, daysOld: 40 },
    'public_html/images/café menu.png': { content: picture },
    'public_html/members/index.html': page('Trade prices', 'For cafés and restaurants.'),
    'public_html/members/': { mode: 0o750, daysOld: 4 },
    'public_html/shop/index.html': page('Shop', 'Order by noon for tomorrow.'),
    'public_html/wp-content/themes/crust/functions.php': FUNCTIONS_PHP,
    'public_html/wp-content/themes/crust/style.css': 'body {\n  font-family: serif;\n}\n',
    'public_html/wp-content/uploads/': { daysOld: 10 },
    'public_html/wp-content/': { daysOld: 10 },
  },
  photos: {
    ...skeleton,
    '.trash/contact-sheets.zip': { megabytes: 180, daysOld: 30 },
    'backup-11.2.2026_03-10-44_photos.tar.gz': { megabytes: 3277, mode: 0o600, daysOld: 66 },
    'logs/example.org-Dec-2026.gz': { megabytes: 36, daysOld: 7 },
    'public_html/.htaccess': { content: HTACCESS, daysOld: 90 },
    'public_html/error_log': { content: ERROR_LOG, megabytes: 610, ending: `\n${ERROR_LOG}` },
    'public_html/index.html': { content: page('Photo shop', 'Prints and frames.'), daysOld: 90 },
    'public_html/media/promo.mp4': { megabytes: 240, daysOld: 120 },
    'public_html/media/sunrise.png': { content: picture, daysOld: 120 },
    'public_html/uploads/raw-export.zip': { megabytes: 1434, daysOld: 21 },
    ...Object.fromEntries(
      Array.from({ length: 16 }, (_, n) => [
        `public_html/galleries/album-${n + 1}.zip`,
        { megabytes: 153 + n * 4, daysOld: 200 - n * 9 },
      ]),
    ),
  },
  agency: {
    ...skeleton,
    'public_html/.htaccess': HTACCESS,
    'public_html/index.html': page('Agency', 'Sites for small firms.'),
    'public_html/showreel.mp4': { megabytes: 2900, daysOld: 45 },
  },
  club: {
    ...skeleton,
    'public_html/.htaccess': { content: HTACCESS, daysOld: 26 },
    'public_html/index.html': { content: page('Walking club', 'Every Sunday.'), daysOld: 26 },
    'public_html/newsletters/2026.zip': { megabytes: 310, daysOld: 26 },
    'public_html/summit.png': { content: picture, daysOld: 60 },
  },
  fresh: { 'public_html/': { mode: 0o750 } },
};

/** Slow to write, so each waits until a panel call or a test asks for its account’s `folder`. */
export const largeTrees: Partial<Record<AccountName, () => Tree>> = {
  agency: () =>
    Object.fromEntries(
      Array.from({ length: 10_000 }, (_, n) => [`public_html/cache/page-${n + 1}.html`, '']),
    ),
};
