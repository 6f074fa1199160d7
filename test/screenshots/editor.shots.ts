import { writeTree } from '@dev/sandbox/disk';
import { openFile, typeAtEnd } from '@test/browser/support/editor';
import { openFolder } from '@test/browser/support/fileManager';

import { test } from './support/fixtures';

test('editing', async ({ app, sandbox, shot }) => {
  await app.open('bakery');
  await openFile(app, 'public_html/index.html');
  await app.press('Find');
  await app.fill('Find', 'bakery');
  await shot('find');
  await app.press('Back');
  await app.press('.htaccess');
  await typeAtEnd(app, '.htaccess', 'ErrorDocument 404 "Not here"');
  await shot('edited');
  writeTree(sandbox.accounts.bakery, { 'public_html/.htaccess': '# Changed elsewhere' });
  await app.press('Save');
  await app.heading('Changed on the server').waitFor();
  await shot('conflict');
  await app.press('Overwrite with my version');
  await app.button('Undo last save').waitFor();
  await shot('saved');
  await app.press('Undo last save');
  await shot('undo-save');
});

test('loading, failing and offline', async ({ app, sandbox, shot }) => {
  const name = 'settings-for-the-members-area-and-the-newsletter-archive.php';
  writeTree(sandbox.accounts.club, {
    [name]: `<?php\n// Shown on every page\ndefine('CLUB_NAME', 'Walking club');\n\nfunction fee(int $age): float\n{\n\treturn $age < 18 ? 0 : 12.5;\n}\n`,
  });
  await app.open('club');
  const reading = sandbox.hold('Fileman::get_file_content');
  await openFile(app, name);
  await reading.arrived;
  await shot('loading');
  reading.release();
  await app.press('Insert Tab');
  sandbox.refuse('Fileman::upload_files', 'The disk is being checked.');
  await app.press('Save');
  await app.text('The disk is being checked.').waitFor();
  await shot('save-failed');
  await app.setOffline(true);
  await shot('offline');
});

test('other kinds of file', async ({ app, sandbox, shot }) => {
  const content = Buffer.from('; Café\n[PHP]\nmemory_limit = 256M\n', 'latin1');
  writeTree(sandbox.accounts.bakery, {
    'public_html/.user.ini': { content },
    'public_html/broken.png': 'not a picture',
    'public_html/dump.txt': { megabytes: 3 },
  });
  await openFolder(app, 'bakery', ['public_html']);
  for (const [name, sign] of [
    ['hero.png', app.button('Zoom in')],
    ['broken.png', app.heading('This image cannot be shown')],
    ['dump.txt', app.button('Download')],
    ['.user.ini', app.button('Find')],
  ] as const) {
    await app.press(name);
    await sign.waitFor();
    await shot(`kind-${name}`);
    await app.press('Back');
  }
});
