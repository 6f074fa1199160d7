import { execFileSync } from 'node:child_process';
import { lchownSync, lstatSync } from 'node:fs';
import { userInfo } from 'node:os';

const NOBODY = 65534;
const me = userInfo();

export const isRoot = me.uid === 0;

/** Who the FTP sessions run as. Neither server lets them run as root. */
export const ftpOwner = isRoot ? { uid: NOBODY, gid: NOBODY } : { uid: me.uid, gid: me.gid };

/** Lets FTP sessions change a file, or a folder with all in it, that this process made. */
export function handToFtpUser(path: string): void {
  if (!isRoot) return;
  if (lstatSync(path).isDirectory()) execFileSync('chown', ['-hR', `${NOBODY}:${NOBODY}`, path]);
  else lchownSync(path, NOBODY, NOBODY);
}
