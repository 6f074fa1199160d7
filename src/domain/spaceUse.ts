import type { Domain } from './domain';
import { MAIL_FOLDER, USUAL_DOC_ROOT } from './folderRisk';
import { baseName, isWithin } from './remotePath';

export const SPACE_USES = ['websites', 'backups', 'mail', 'clutter', 'other'] as const;
export type SpaceUse = (typeof SPACE_USES)[number];

const CLUTTER_FOLDER = /^\/(logs|tmp|\.trash|\.?cache|lscache)$/;
// The panel names a new domain's folder after it, which is all there is to go by without the panel.
const NAMED_AS_DOMAIN = /^\/[a-z0-9-]+(\.[a-z0-9-]+)*\.[a-z]{2,}$/;
const BACKUP_FILE = /^(backup|cpmove)-.*\.tar(\.gz)?$|\.wpress$/;
const LOG_FILE = /^error_log$|\.log$/;

interface Measured {
  bytes: number;
  topFolders: { path: string; bytes: number }[];
  largestFiles: { path: string; size: number }[];
}

function purposeOfFolder(path: string, domains: Domain[] | undefined): SpaceUse {
  if (path === MAIL_FOLDER) return 'mail';
  const holdsSite =
    domains?.some(({ docRoot }) => docRoot !== null && isWithin(docRoot, path)) ??
    NAMED_AS_DOMAIN.test(path);
  if (holdsSite || path === USUAL_DOC_ROOT) return 'websites';
  if (/backup/i.test(path)) return 'backups';
  return CLUTTER_FOLDER.test(path) ? 'clutter' : 'other';
}

function purposeOfFile(path: string): SpaceUse | undefined {
  if (isWithin(path, MAIL_FOLDER)) return 'mail';
  if (BACKUP_FILE.test(baseName(path))) return 'backups';
  return LOG_FILE.test(baseName(path)) ? 'clutter' : undefined;
}

/** Shares out a scan of the home by top folder. Large logs and backups count as such anywhere. */
export function bytesByUse(home: Measured, domains: Domain[] | undefined) {
  const bytes = { websites: 0, backups: 0, mail: 0, clutter: 0, other: home.bytes };
  function move(amount: number, from: SpaceUse, to: SpaceUse = from) {
    bytes[from] -= amount;
    bytes[to] += amount;
  }
  for (const top of home.topFolders) move(top.bytes, 'other', purposeOfFolder(top.path, domains));
  for (const { path, size } of home.largestFiles) {
    const top = home.topFolders.find((folder) => isWithin(path, folder.path));
    move(size, top ? purposeOfFolder(top.path, domains) : 'other', purposeOfFile(path));
  }
  return bytes;
}
