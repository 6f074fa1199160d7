import type { Domain } from './domain';
import { isWithin } from './remotePath';

export const MAIL_FOLDER = '/mail';
export const USUAL_DOC_ROOT = '/public_html';

const PANEL_FOLDERS = [
  { kind: 'mail', folder: MAIL_FOLDER },
  { kind: 'etc', folder: '/etc' },
  { kind: 'ssl', folder: '/ssl' },
] as const;

export interface FolderRisk {
  kind: 'mail' | 'etc' | 'ssl' | 'site' | 'mainSite' | 'unchecked';
  /** The domains served from the folder, or from one inside it. */
  sites?: string[];
}

/** What emptying a folder would break. `domains` is undefined while the panel has not named them. */
export function folderRisk(path: string, domains: Domain[] | undefined): FolderRisk | null {
  const own = PANEL_FOLDERS.find(({ folder }) => isWithin(path, folder));
  if (own) return { kind: own.kind };
  const sites = (domains ?? [])
    .filter(({ docRoot }) => docRoot !== null && isWithin(docRoot, path))
    .map(({ name }) => name);
  if (sites.length > 0) return { kind: 'site', sites };
  if (path === USUAL_DOC_ROOT) return { kind: 'mainSite' };
  return domains ? null : { kind: 'unchecked' };
}
