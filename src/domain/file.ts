import { Buffer } from 'buffer';
import { z } from 'zod';

import { says } from '@/i18n';
import { BYTES_PER_MB } from '@/i18n/format';

import { Failure, type FailureDetail, type FailureKind } from './failure';
import { isEntryName, resolvePath, showName } from './remotePath';
import { hasControlCharacter } from './rules';

export const MAX_TEXT_BYTES = BYTES_PER_MB;
export const MAX_IMAGE_BYTES = 20 * BYTES_PER_MB;
const BINARY_CHECK_BYTES = 8 * 1024;
const MAX_NAME_BYTES = 255;

export interface RemoteFile {
  /** Exact. Build other paths from this, never from `name`. */
  path: string;
  /** For the owner to read. */
  name: string;
  /** False for a link to a folder, so that no job walks into one. */
  isDir: boolean;
  isLink: boolean;
  /** Where a link leads. Null when the server does not say, or it leads out of the home. */
  linkTarget: string | null;
  /** Bytes; 0 for a folder. */
  size: number;
  modifiedAt: Date;
  /** Four octal digits, such as "0644". */
  mode: string;
}

export interface Listing {
  /** Dotfiles included, in no set order. */
  files: RemoteFile[];
  /** The server cut the listing short. */
  incomplete: boolean;
  /** The folder turned out to be a link, or to lie behind one, that was listed as a folder. */
  behindLink?: boolean;
}

export interface Cancellable {
  /** Aborting rejects the call with `cancelled`. */
  signal?: AbortSignal;
}

export function throwIfCancelled(signal?: AbortSignal) {
  if (signal?.aborted) throw new Failure('cancelled');
}

export interface TransferOptions extends Cancellable {
  /** Called for every piece that moves. */
  onProgress?(doneBytes: number, totalBytes: number): void;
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

/** A failure whose words name the file. */
export const fileFailure = (kind: FailureKind, path: string, detail: FailureDetail = {}) =>
  new Failure(kind, { ...detail, values: { name: showName(path), ...detail.values } });

export const isBinary = (bytes: Uint8Array) => bytes.subarray(0, BINARY_CHECK_BYTES).includes(0);

const typedText = z
  .string()
  .refine((text) => text.trim() !== '', { ...says('rules.required'), abort: true })
  .refine((text) => !hasControlCharacter(text), says('rules.oneLine'));

/** A name for a new or renamed file. Never trimmed. */
export const fileName = typedText
  .refine(isEntryName, says('fileFailures.nameInvalid'))
  .refine((name) => Buffer.byteLength(name) <= MAX_NAME_BYTES, says('fileFailures.nameTooLong'));

/** A typed path: from the home if it starts with "/", or else from `folder`. */
export const typedPath = (folder: string) =>
  typedText
    .transform((typed) => resolvePath(folder, typed))
    .pipe(z.string(says('fileFailures.outsideHome')));
