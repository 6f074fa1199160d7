import type { RemoteFile } from '@/domain/file';
import { MAIL_FOLDER } from '@/domain/folderRisk';
import { isWithin } from '@/domain/remotePath';
import type { FolderUsage, TreeScan } from '@/services/files/scan';

export const RANKINGS = ['largestFiles', 'largestFolders', 'mostFiles'] as const;
export type Ranking = (typeof RANKINGS)[number];

/** `amount` is what the ranking goes by: bytes, or files. */
export type Ranked = { path: string; amount: number } & (
  { file: RemoteFile; folder?: undefined } | { file?: undefined; folder: FolderUsage }
);

/** All mail is one row: deleting its files by hand would leave mailboxes and quotas wrong. */
export function rank(scan: TreeScan, ranking: Ranking): Ranked[] {
  const folderRow = (folder: FolderUsage): Ranked => ({
    path: folder.path,
    amount: ranking === 'mostFiles' ? folder.files : folder.bytes,
    folder,
  });
  const rows: Ranked[] =
    ranking === 'largestFiles'
      ? scan.largestFiles.map((file) => ({ path: file.path, amount: file.size, file }))
      : scan[ranking].map(folderRow);
  const mail = scan.topFolders.filter(({ path }) => path === MAIL_FOLDER).map(folderRow);
  return [...rows.filter(({ path }) => !isWithin(path, MAIL_FOLDER)), ...mail]
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
}
