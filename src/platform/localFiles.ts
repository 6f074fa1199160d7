import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { Failure, type FailureKind } from '@/domain/failure';

import { PIECE_BYTES, type LocalFiles } from './localFiles.types';

// Files can hold passwords, so they stay in the cache folder, which is private and never backed up.
const DOWNLOADS = 'Downloads';
const PICKERS_COPIES = ['DocumentPicker', 'ImagePicker'];

function discard(entry: File | Directory) {
  try {
    entry.delete();
  } catch {
    // It was never made, or the system has cleared the cache.
  }
}

/** Makes a fault of the phone's own storage say so, rather than read as the server's. */
const failingAs =
  (kind: FailureKind, name: string) =>
  <T>(step: () => T): T => {
    try {
      return step();
    } catch {
      throw new Failure(kind, { values: { name } });
    }
  };

export const localFiles: LocalFiles = {
  picked({ name, uri }) {
    const file = new File(uri);
    const { size } = file;
    const reading = failingAs('phoneReadFailed', name);
    return {
      name,
      size,
      async stream(send) {
        const handle = reading(() => file.open(FileMode.ReadOnly));
        async function read() {
          const piece = reading(() => handle.readBytes(PIECE_BYTES));
          return piece.length > 0 ? piece : null;
        }
        await send({ size, read }).finally(() => handle.close());
      },
      discard: () => discard(file),
    };
  },

  async receive(name, fill) {
    // A folder each, so that two files can have the same name.
    const folder = new Directory(Paths.cache, DOWNLOADS, randomUUID());
    const file = new File(folder, name);
    const writing = failingAs('phoneWriteFailed', name);
    try {
      const handle = writing(() => {
        folder.create({ intermediates: true });
        file.create();
        return file.open(FileMode.WriteOnly);
      });
      // Expo tells byte arrays apart by their class name, and does not know Buffer.
      const write = async (piece: Uint8Array) =>
        writing(() => handle.writeBytes(new Uint8Array(piece)));
      await fill({ write }).finally(() => handle.close());
      return { share: () => shareAsync(file.uri), discard: () => discard(folder) };
    } catch (error) {
      discard(folder);
      throw error;
    }
  },

  discardAll: () =>
    [DOWNLOADS, ...PICKERS_COPIES].forEach((name) => discard(new Directory(Paths.cache, name))),
};
