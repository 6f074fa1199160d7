import {
  addFolderUser,
  listProtectedFolders,
  readFolderPrivacy,
  setFolderProtection,
} from '@/services/panel/folderPrivacy';
import { privacyOf } from '@dev/sandbox/calls/folderPrivacy';
import { replay } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const site = '/home/bakery/public_html';
const members = `${site}/members`;

test('reads which folders are protected, and by whom', async () => {
  const { panel } = connect();
  expect(await listProtectedFolders(panel, site)).toEqual(['members']);
  expect(await readFolderPrivacy(panel, members)).toMatchObject({
    isProtected: true,
    users: { length: 3 },
  });
  expect(await readFolderPrivacy(panel, site)).toMatchObject({ isProtected: false, users: [] });
});

test('adding a user that exists leaves its password alone', async () => {
  const login = { user: 'corner-cafe', password: 'Something-else-1' };
  await expect(addFolderUser(connect().panel, members, login)).rejects.toMatchObject({
    kind: 'alreadyExists',
  });
  expect(privacyOf(sandbox.accounts.bakery, members).passwords.get(login.user)).toBe(
    'Trade-prices-1',
  );
});

test('a prompt that was worded in the panel is kept', async () => {
  const { panel } = connect();
  await setFolderProtection(panel, await readFolderPrivacy(panel, members), true);
  expect(sent('DirectoryPrivacy::configure_directory_protection')).toEqual([
    { dir: members, enabled: '1', authname: 'Trade' },
  ]);
});

test('a success that leaves the folder open is a failure', async () => {
  const panel = replay({
    'DirectoryPrivacy::configure_directory_protection': { status: 1, data: { protected: '0' } },
  });
  const privacy = { dir: site, isProtected: false, realm: '', users: ['ana'] };
  await expect(setFolderProtection(panel, privacy, true)).rejects.toMatchObject({
    kind: 'notApplied',
  });
});
