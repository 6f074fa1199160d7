import type { ByteSink, ByteSource } from './bytes.types';

/** A private copy of a file that the owner chose. */
export interface PickedFile {
  name: string;
  size: number;
  /** Reads from the start each time. */
  stream(send: (source: ByteSource) => Promise<unknown>): Promise<void>;
  discard(): void;
}

export interface ReceivedFile {
  /** Offers it to other apps, and to the phone's own files. */
  share(): Promise<void>;
  discard(): void;
}

export interface LocalFiles {
  /** `uri` comes from a picker, and in a browser so does `file`. */
  picked(asset: { name: string; uri: string; file?: Blob }): PickedFile;
  /** Nothing is kept if `fill` fails. */
  receive(name: string, fill: (sink: ByteSink) => Promise<void>): Promise<ReceivedFile>;
  /** Removes every copy, also those of a run that was killed. */
  discardAll(): void;
}

export const PIECE_BYTES = 128 * 1024;
