import { writeTree } from '@dev/sandbox/disk';

import type { App } from './support/app';
import { openFile, typeAtEnd } from './support/editor';
import { diskOf } from './support/fileManager';
import { expect, test } from './support/fixtures';

async function save(app: App) {
  await app.press('Save');
  await app.button('Undo last save').waitFor();
}

for (const name of ['bakery', 'club'] as const) {
  test(`${name}: a save keeps every other byte, and can be undone`, async ({ app, sandbox }) => {
    const account = sandbox.accounts[name];
    const original = '\ufeff<?php\r\n$key = "s3cr3t`${x}`";  \n</script>\u2028\rend\r\nlast ';
    writeTree(account, { 'config.php': original });
    await app.open(name);
    await openFile(app, 'config.php');
    await expect(app.field('config.php')).toContainText('</script>');
    await expect(app.field('config.php')).toHaveAttribute('spellcheck', 'false');
    await expect(app.field('config.php')).toHaveAttribute('autocorrect', 'off');
    await expect(app.button('Save')).toBeDisabled();

    await typeAtEnd(app, 'config.php', '\n<b>("');
    await app.press('Insert ;');
    await save(app);
    expect(diskOf(sandbox, name).text('config.php')).toBe(`${original}\r\n<b>(";`);
    const kept = await app.page.evaluate(
      'JSON.stringify([localStorage, sessionStorage, location])',
    );
    expect(kept).not.toContain('s3cr3t');

    await app.press('Undo last save');
    await app.press('Undo save');
    await expect(app.field('config.php')).not.toContainText('<b>');
    expect(diskOf(sandbox, name).text('config.php')).toBe(original);
  });
}

test('undo and redo, and the question before leaving', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.bakery, { 'notes.txt': 'one' });
  await app.open('bakery');
  await openFile(app, 'notes.txt');
  await typeAtEnd(app, 'notes.txt', '!');
  await app.press('Undo');
  await expect(app.button('Save')).toBeDisabled();
  await app.press('Redo');
  await app.press('Back');
  await app.press('Keep editing');
  await expect(app.field('notes.txt')).toHaveText('one!');
  await app.press('Back');
  await app.press('Discard');

  writeTree(sandbox.accounts.bakery, { 'notes.txt': 'newer' });
  await app.press('notes.txt');
  await expect(app.field('notes.txt')).toHaveText('newer');
});

test('find steps through matches, and lines can stop wrapping', async ({ app, sandbox }) => {
  const lines = ["a['key'] first", ...Array(300).fill('filler '.repeat(20)), "A['KEY'] far down"];
  writeTree(sandbox.accounts.bakery, { 'long.txt': lines.join('\n') });
  await app.open('bakery');
  await openFile(app, 'long.txt');
  await app.press('Find');
  await app.fill('Find', 'a[‘key’]');
  await expect(app.text('1 of 2')).toBeVisible();
  await app.press('Next match');
  await expect(app.text('2 of 2')).toBeVisible();
  await expect(app.text(/far down$/)).toBeInViewport();
  await app.press('Previous match');
  await expect(app.text('1 of 2')).toBeVisible();
  await app.fill('Find', 'f.ller');
  await expect(app.text('0 found')).toBeVisible();
  await app.press('Close');

  const width = async () => (await app.field('long.txt').boundingBox())!.width;
  expect(await width()).toBeLessThan(390);
  await app.press('Wrap lines');
  await expect.poll(width).toBeGreaterThan(800);
});

test('the caret stays in sight when the editor shrinks', async ({ app, sandbox }) => {
  const lines = Array.from({ length: 100 }, (_, at) => `line ${at + 1}.`);
  writeTree(sandbox.accounts.bakery, { 'long.txt': lines.join('\n') });
  await app.open('bakery');
  await openFile(app, 'long.txt');
  await app.text('line 27.').click();
  await app.page.setViewportSize({ width: 390, height: 480 });
  await expect(app.text('line 27.')).toBeInViewport();
});

test('a file changed meanwhile is overwritten or reloaded only by choice', async ({
  app,
  sandbox,
}) => {
  const { bakery } = sandbox.accounts;
  writeTree(bakery, { 'notes.txt': 'one' });
  await app.open('bakery');
  await openFile(app, 'notes.txt');
  await typeAtEnd(app, 'notes.txt', ' mine');
  writeTree(bakery, { 'notes.txt': 'two' });
  await app.press('Save');
  await expect(app.heading('Changed on the server')).toBeVisible();
  expect(diskOf(sandbox).text('notes.txt')).toBe('two');
  await app.press('Overwrite with my version');
  await app.button('Undo last save').waitFor();
  expect(diskOf(sandbox).text('notes.txt')).toBe('one mine');

  await typeAtEnd(app, 'notes.txt', ' again');
  writeTree(bakery, { 'notes.txt': 'three' });
  await app.press('Save');
  await app.press('Reload from server');
  await expect(app.text('Your unsaved edits will be lost.')).toBeVisible();
  await app.press('Reload');
  await expect(app.field('notes.txt')).toHaveText('three');
  await typeAtEnd(app, 'notes.txt', '!');
  await save(app);
  expect(diskOf(sandbox).text('notes.txt')).toBe('three!');
});

test('typed text outlasts airplane mode and a sign-in prompt', async ({ app, sandbox }) => {
  const { club } = sandbox.accounts;
  writeTree(club, { 'notes.txt': 'one' });
  await app.open('club');
  await openFile(app, 'notes.txt');
  await typeAtEnd(app, 'notes.txt', ' two');
  await app.setOffline(true);
  await expect(app.button('Save')).toBeDisabled();
  await typeAtEnd(app, 'notes.txt', ' three');
  club.token = 'ANOTHER'.padEnd(32, '0');
  await app.setOffline(false);
  await app.press('Save');
  await app.fill('API token', club.token);
  await app.press('Sign in');
  await save(app);
  expect(diskOf(sandbox, 'club').text('notes.txt')).toBe('one two three');
});

test('a save on a full account keeps the text while space is freed', async ({ app, sandbox }) => {
  const original = diskOf(sandbox, 'photos').text('public_html/.htaccess');
  await app.open('photos');
  await openFile(app, 'public_html/.htaccess');
  await typeAtEnd(app, '.htaccess', '# mine');
  await app.press('Save');
  await app.press(/Could not save/);
  expect(diskOf(sandbox, 'photos').text('public_html/.htaccess')).toBe(original);
  await app.press('raw-export.zip');
  await app.press('Delete 1 file · frees 1.4 GB');
  await app.press('Delete');
  await app.text('Back under quota').waitFor();
  await app.press('Back');
  await save(app);
  expect(diskOf(sandbox, 'photos').text('public_html/.htaccess')).toBe(`${original}# mine`);
});

test('a failed read shows its reason and no editor', async ({ app, sandbox }) => {
  const undo = sandbox.refuse('Fileman::get_file_content', 'The disk is being checked.');
  await app.open('club');
  await openFile(app, 'public_html/index.html');
  await expect(app.text('The disk is being checked.')).toBeVisible();
  await expect(app.field('index.html').or(app.button('Save'))).toHaveCount(0);
  undo();
  await app.press('Try again');
  await expect(app.field('index.html')).toContainText('Walking club');
});

test('a file that is not UTF-8 is read-only', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.bakery, { 'old.txt': { content: Buffer.from('café', 'latin1') } });
  await app.open('bakery');
  await openFile(app, 'old.txt');
  await expect(app.text('old.txt is not UTF-8 text')).toBeVisible();
  await app.role('textbox', 'old.txt').pressSequentially('x\n');
  await expect(app.role('textbox', 'old.txt')).toHaveText('café');
  await expect(app.button('Save').or(app.text('Edited'))).toHaveCount(0);
});

test('large, binary and damaged files offer a download only', async ({ app, sandbox }) => {
  writeTree(sandbox.accounts.bakery, {
    'big.txt': 'x'.repeat(1024 * 1024 + 1),
    'data.txt': 'a\0b',
    'broken.png': 'not a picture',
  });
  await app.open('bakery');
  await app.section('Files');
  for (const [name, reason] of [
    ['big.txt', 'big.txt is larger than 1 MB'],
    ['broken.png', 'This image cannot be shown'],
  ] as const) {
    await app.press(name);
    await expect(app.text(reason)).toBeVisible();
    await expect(app.button('Download')).toBeVisible();
    await app.press('Back');
  }
  await app.press('data.txt');
  await expect(app.text('data.txt is not a text file')).toBeVisible();
  await app.press('Download');
  await expect(app.button('Save or share data.txt')).toBeVisible();
});

test('an image zooms by button, double tap and pinch, pans, and downloads', async ({ app }) => {
  await app.open('bakery');
  await openFile(app, 'public_html/hero.png');
  const image = app.role('img', 'hero.png');
  await expect(image).toHaveJSProperty('naturalWidth', 480);
  const expectBox = (side: 'x' | 'width') =>
    expect.poll(async () => Math.round((await image.boundingBox())![side]) + 0);

  await app.press('Zoom in');
  await expectBox('width').toBe(780);
  await app.page.mouse.move(20, 400);
  await app.page.mouse.down();
  await app.page.mouse.move(380, 400, { steps: 12 });
  await app.page.mouse.up();
  await expectBox('x').toBe(0);
  await app.press('Zoom out');
  await expectBox('width').toBe(390);
  await app.page.mouse.dblclick(200, 400);
  await expectBox('width').toBe(1170);

  const touch = await app.page.context().newCDPSession(app.page);
  for (let apart = 160; apart >= 20; apart -= 10) {
    await touch.send('Input.dispatchTouchEvent', {
      type: apart === 160 ? 'touchStart' : 'touchMove',
      touchPoints: [-apart, apart].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expectBox('width').toBe(390);

  await app.press('Download');
  await expect(app.button('Save or share hero.png')).toBeVisible();
});
