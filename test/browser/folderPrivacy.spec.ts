import { privacyOf } from '@dev/sandbox/calls/folderPrivacy';

import { choose, openFolder } from './support/fileManager';
import { expect, test } from './support/fixtures';

const stored = ({ accounts }, folder) =>
  privacyOf(accounts.bakery, `/home/bakery/public_html/${folder}`);

test.beforeEach(({ app }) => openFolder(app, 'bakery', ['public_html']));

test('a folder gets a user before it is locked', async ({ app, sandbox }) => {
  await choose(app, 'images', 'Password-protect');
  await app.press('Ask visitors for a password');
  await app.fill('Username', ' Ana ');
  await app.fill('Password', 'aaaaaaaa');
  await app.press('Add');
  await expect(app.role('alert')).toContainText('stronger password');
  expect(stored(sandbox, 'images').realm).toBeNull();

  await app.fill('Password', ' Long enough 1');
  await app.press('Add');
  await expect(app.text('images now needs a password')).toBeVisible();
  expect(stored(sandbox, 'images')).toEqual({
    realm: 'Restricted',
    passwords: new Map([['Ana', ' Long enough 1']]),
  });
  await app.press('Back');
  await expect(app.row('images')).toContainText('Protected');
});

test('users are changed and deleted, and outlast the protection', async ({ app, sandbox }) => {
  await choose(app, 'members', 'Password-protect');
  await choose(app, 'corner-cafe', 'Change password');
  await app.fill('New password', 'Another-one-2');
  await app.press('Save');
  await choose(app, 'hotel.kitchen', 'Delete');
  await app.heading('Delete hotel.kitchen?').waitFor();
  await app.press('Delete');
  await app.press('Ask visitors for a password');
  await app.press('Stop protecting');
  await expect(app.text('Removed the password from members')).toBeVisible();

  const { realm, passwords } = stored(sandbox, 'members');
  expect(realm).toBeNull();
  expect(passwords.get('corner-cafe')).toBe('Another-one-2');
  expect(passwords.has('hotel.kitchen')).toBe(false);
});
