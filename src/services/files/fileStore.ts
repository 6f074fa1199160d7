import type { Failure } from '@/domain/failure';
import type { Listing, RemoteFile } from '@/domain/file';
import type { ByteSink, ByteSource } from '@/platform/bytes.types';

export interface Cancellable {
  /** Aborting rejects the call with `cancelled`. */
  signal?: AbortSignal;
}

export interface ListOptions {
  /**
   * By default a time is right to the minute, or to the day once it is six months old. `rough`
   * spends no round trip on the server's time zone; `exact` spends one on old files' minutes.
   */
  times?: 'rough' | 'exact';
}

export interface GetOptions extends Cancellable {
  /** The first byte wanted. */
  offset?: number;
  /** About how many bytes will come. A short transfer need not queue behind long ones. */
  expectedBytes?: number;
}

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
  remove(files: RemoteFile[]): Promise<Outcomes>;
  /** Deletes folders with their contents too. Only where the server does that by itself. */
  removeWhole?(files: RemoteFile[]): Promise<Outcomes>;
}
