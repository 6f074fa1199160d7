import { z } from 'zod';

import { Failure } from '@/domain/failure';
import type { FolderPrivacy, FolderUser } from '@/domain/folderPrivacy';
import { baseName } from '@/domain/remotePath';

import { uapi } from './call';
import type { PanelClient } from './client';
import { writePassword } from './passwordStrength';
import { flag, text } from './values';

// Every `dir` is a folder's absolute path on the server.

const DEFAULT_REALM = 'Restricted';

const state = z.object({ protected: flag, auth_name: text });

const listUsers = (panel: PanelClient, dir: string) =>
  panel
    .read(uapi('DirectoryPrivacy::list_users', { dir }), z.array(text).nullish())
    .then((users) => users ?? []);

export async function readFolderPrivacy(panel: PanelClient, dir: string): Promise<FolderPrivacy> {
  const [now, users] = await Promise.all([
    panel.read(uapi('DirectoryPrivacy::is_directory_protected', { dir }), state),
    listUsers(panel, dir),
  ]);
  return { dir, isProtected: now.protected, realm: now.auth_name, users: users.sort() };
}

/** The names of the protected folders directly inside. */
export async function listProtectedFolders(panel: PanelClient, dir: string): Promise<string[]> {
  const { children } = await panel.read(
    uapi('DirectoryPrivacy::list_directories', { dir }),
    z.object({ children: z.array(z.object({ path: z.string(), state })) }),
  );
  return children.filter((child) => child.state.protected).map(({ path }) => baseName(path));
}

/** Turning it off keeps the users. */
export async function setFolderProtection(
  panel: PanelClient,
  { dir, realm }: FolderPrivacy,
  enabled: boolean,
) {
  const params = { dir, enabled, authname: realm || DEFAULT_REALM };
  const call = uapi('DirectoryPrivacy::configure_directory_protection', params);
  if ((await panel.write(call, state)).protected !== enabled) throw new Failure('notApplied');
}

export const setFolderPassword = (panel: PanelClient, dir: string, login: FolderUser) =>
  writePassword(panel, 'folder', uapi('DirectoryPrivacy::add_user', { dir, ...login }));

/** The server would silently change the password of a user that exists. */
export async function addFolderUser(panel: PanelClient, dir: string, login: FolderUser) {
  if ((await listUsers(panel, dir)).includes(login.user))
    throw new Failure('alreadyExists', { values: { name: login.user } });
  await setFolderPassword(panel, dir, login);
}

export const deleteFolderUser = (panel: PanelClient, dir: string, user: string) =>
  panel.write(uapi('DirectoryPrivacy::delete_user', { dir, user }));
