import { type Failure, toFailure } from '@/domain/failure';
import type { Cancellable, GetOptions, Listing, ListOptions, RemoteFile } from '@/domain/file';
import type { ByteSink, ByteSource } from '@/platform/bytes.types';

export type Removable = Pick<RemoteFile, 'path' | 'isDir'>;

/** Null where the item at that position went well. */
export type Outcomes = (Failure | null)[];

/**
 * The account's files, over FTP or the panel. Paths are remote paths (domain/remotePath).
 *
 * Screens call `list` and `stat`. The rest are bare steps that overwrite without asking: change
 * files through the functions beside this file, which take a store and add the safeguards.
 */
export interface FileStore {
  /** How many calls are worth making at once. Over FTP they share one round trip. */
  readonly concurrency: number;
  /** An unguessable path in the same folder as `path`. */
  temporaryBeside(path: string): string;
  /** Fails with `notFound` when there is no such folder. */
  list(folder: string, options?: ListOptions): Promise<Listing>;
  /** The entry itself, never what it links to, with its exact time. Null when it is not there. */
  stat(path: string): Promise<RemoteFile | null>;
  /** Resolves only when the whole file has reached `sink`. */
  get(path: string, sink: ByteSink, options?: GetOptions): Promise<void>;
  /** A failure can leave part of a file, so `path` should be a new, temporary name. */
  put(path: string, source: ByteSource, options?: Cancellable): Promise<void>;
  mkdir(path: string): Promise<void>;
  /** Replaces a file at `to`. */
  rename(from: string, to: string): Promise<void>;
  /** The server may apply another mode than the one asked for. */
  chmod(path: string, mode: string): Promise<void>;
  /** Deletes files, links and empty folders. Any other folder gives `folderNotEmpty`. */
  remove(files: Removable[]): Promise<Outcomes>;
  /** Deletes folders with their contents too. Only where the server does that by itself. */
  removeWhole?(files: Removable[]): Promise<Outcomes>;
}

export const outcomeOf = (work: Promise<unknown>) => work.then(() => null, toFailure);
