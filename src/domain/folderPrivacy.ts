import { z } from 'zod';

import { says } from '@/i18n';

import { newPassword, requiredText } from './rules';

export interface FolderPrivacy {
  /** The folder's absolute path on the server. */
  dir: string;
  isProtected: boolean;
  /** What some browsers show beside their password prompt. */
  realm: string;
  users: string[];
}

export const folderUserForm = z.object({
  // The server keeps users as "name:hash" lines.
  user: requiredText.regex(/^[\w.@-]{1,64}$/, says('files.protect.userRule')),
  password: newPassword,
});

export type FolderUser = z.infer<typeof folderUserForm>;
