/** Bytes read piece by piece, so that a large file never sits in memory. */
export interface ByteSource {
  readonly size: number;
  /** The next piece, or null at the end. */
  read(): Promise<Uint8Array | null>;
}

export interface ByteSink {
  write(chunk: Uint8Array): Promise<void>;
}
