import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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

export const localFiles: LocalFiles = {
  picked({ name, uri }) {
    const file = new File(uri);
    const { size } = file;
    return {
      name,
      size,
      async stream(send) {
        const handle = file.open(FileMode.ReadOnly);
        async function read() {
          const piece = handle.readBytes(PIECE_BYTES);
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
    try {
      folder.create({ intermediates: true });
      const file = new File(folder, name);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      const write = async (piece: Uint8Array) => handle.writeBytes(piece);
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
