import { PIECE_BYTES, type LocalFiles } from './localFiles.types';

export const localFiles: LocalFiles = {
  picked: ({ name, uri, file = new Blob() }) => ({
    name,
    size: file.size,
    async stream(send) {
      let offset = 0;
      async function read() {
        const piece = file.slice(offset, (offset += PIECE_BYTES));
        return piece.size > 0 ? new Uint8Array(await piece.arrayBuffer()) : null;
      }
      await send({ size: file.size, read });
    },
    discard: () => URL.revokeObjectURL(uri),
  }),

  async receive(download, fill) {
    const pieces: BlobPart[] = [];
    await fill({ write: async (piece) => void pieces.push(new Uint8Array(piece)) });
    const href = URL.createObjectURL(new Blob(pieces, { type: 'application/octet-stream' }));
    return {
      share: async () => Object.assign(document.createElement('a'), { href, download }).click(),
      discard: () => URL.revokeObjectURL(href),
    };
  },

  // A page's blobs end with it.
  discardAll() {},
};
