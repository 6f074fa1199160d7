import { failedWith } from '@/domain/failure';
import { fileFailure, type Listing, type ListOptions, type RemoteFile } from '@/domain/file';
import { modeFromBits } from '@/domain/fileMode';
import {
  fromServerPath,
  HOME,
  isEntryName,
  joinPath,
  parentPath,
  pathFromBytes,
  resolvePath,
  showName,
  toServerPath,
} from '@/domain/remotePath';

import type { DataMode } from './dataConnection';
import type { Entry } from './entries';
import { describe, listByStatus, listByTransfer, type RawListing } from './listings';
import { ServerClock } from './serverClock';
import type { Session } from './session';
import type { Use, Work } from './sessionPool';

const UNDESCRIBED_HOME = { kind: 'dir', size: 0, modeBits: 0o700 } as const;

function toFile(
  entry: Pick<Entry, 'kind' | 'size' | 'modeBits'>,
  path: string,
  modifiedAt: Date,
  linkTarget: string | null,
) {
  return {
    path,
    name: showName(path),
    isDir: entry.kind === 'dir',
    isLink: entry.kind === 'link',
    linkTarget,
    size: entry.kind === 'dir' ? 0 : entry.size,
    modifiedAt,
    mode: modeFromBits(entry.modeBits),
  } satisfies RemoteFile;
}

function targetOf({ target }: Entry, realFolder: string, home: string): string | null {
  // A ".." after a name could climb out of another link, which only the server can follow.
  if (target === null || /(^|\/)\.\.(\/|$)/.test(target.replace(/^(\.\.?(\/|$))+/, '')))
    return null;
  // A confined login cannot see the root that an absolute target starts from.
  if (target.startsWith('/') && home === HOME) return null;
  const serverPath = resolvePath(realFolder, pathFromBytes(target));
  return serverPath && fromServerPath(home, serverPath);
}

/** Reads folders and single entries. `read` lends a connection. */
export function createBrowser(mode: DataMode, read: <T>(use: Use, work: Work<T>) => Promise<T>) {
  let serverClock: ServerClock | undefined;
  const clockOf = ({ dialect }: Session) => (serverClock ??= new ServerClock(dialect));

  async function toListing(
    session: Session,
    folder: string,
    raw: RawListing,
    options: ListOptions,
  ) {
    const clock = clockOf(session);
    const pathOf = (entry: Entry) => joinPath(folder, pathFromBytes(entry.name));
    const exactly = async (entry: Entry) => (await describe(session, pathOf(entry))).entry;
    const entries = raw.entries.filter(({ name }) => isEntryName(name));
    const exactTimes = new Map<Entry, Entry | null>();
    const old = options.times === 'exact' ? entries.filter((e) => e.precision === 'day') : [];
    await Promise.all([
      options.times !== 'rough' && clock.calibrate(entries, exactly),
      ...old.map(async (entry) => exactTimes.set(entry, await exactly(entry))),
    ]);
    const files = entries.map((entry) => {
      const time = clock.timeOf(exactTimes.get(entry) ?? entry);
      return toFile(entry, pathOf(entry), time, targetOf(entry, raw.realFolder, session.home));
    });
    const behindLink = raw.realFolder !== toServerPath(session.home, folder);
    return { files, incomplete: raw.incomplete, behindLink };
  }

  async function list(folder: string, options: ListOptions = {}): Promise<Listing> {
    const listing = await read('shared', async (session) => {
      const [raw, exact] = await Promise.all([
        listByStatus(session, folder),
        // The folder's own time is a sample of the server's clock that costs no round trip.
        options.times === 'rough' ? null : describe(session, folder),
      ]);
      const itself = raw?.entries.find(({ name }) => name === '.');
      if (itself && exact?.entry?.kind === 'dir') clockOf(session).learn(itself, exact.entry);
      return raw && toListing(session, folder, raw, options);
    }).catch((error) => {
      if (failedWith(error, 'replyNotUnderstood')) return null;
      throw error;
    });
    return listing ?? listOverData(folder, options);
  }

  const listOverData = (folder: string, options: ListOptions = {}) =>
    read('short', async (session) =>
      toListing(session, folder, await listByTransfer(session, mode, folder), options),
    );

  async function findInParent(path: string, described: RemoteFile | null, missing: boolean) {
    try {
      const { files, incomplete } = await list(parentPath(path));
      const listed = files.find((file) => file.path === path);
      if (listed) return listed.isLink ? listed : (described ?? listed);
      if (incomplete && !described && !missing) throw fileFailure('listingCut', parentPath(path));
      return described;
    } catch (error) {
      if (failedWith(error, 'notFound', 'notAFolder')) return null;
      throw error;
    }
  }

  async function stat(path: string): Promise<RemoteFile | null> {
    const { entry, missing, dialect } = await read('shared', async (session) => ({
      ...(await describe(session, path)),
      dialect: session.dialect,
    }));
    if (path === HOME)
      return toFile(entry ?? UNDESCRIBED_HOME, HOME, new Date(entry?.time ?? 0), null);
    const described = entry && toFile(entry, path, new Date(entry.time), null);
    // ProFTPD's MLST calls a broken link missing, and betrays any other only by its mode of 777.
    const couldBeLink = described ? described.mode === '0777' : dialect !== 'pure-ftpd' || !missing;
    return couldBeLink ? findInParent(path, described, missing) : described;
  }

  return { list, listOverData, stat };
}
