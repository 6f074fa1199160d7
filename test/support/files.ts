import fs from 'node:fs';
import { join } from 'node:path';

import type { FailureKind } from '@/domain/failure';
import type { ByteSource } from '@/platform/bytes.types';
import type { FileStore } from '@/services/files/fileStore';

export const expectFailure = (work: Promise<unknown>, kind: FailureKind) =>
  expect(work).rejects.toHaveProperty('kind', kind);

export async function contentOf(store: FileStore, path: string, offset?: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await store.get(path, { write: async (chunk) => void chunks.push(chunk) }, { offset });
  return Buffer.concat(chunks);
}

export const textOf = async (store: FileStore, path: string) =>
  (await contentOf(store, path)).toString();

export const namesIn = async (store: FileStore, folder: string) =>
  (await store.list(folder)).files.map(({ name }) => name).sort();

export function inPieces(bytes: Uint8Array, pieceBytes = 32 * 1024): ByteSource {
  let at = 0;
  return {
    size: bytes.length,
    read: async () => (at < bytes.length ? bytes.subarray(at, (at += pieceBytes)) : null),
  };
}

/** The real files under `folder`, by path, each with its bytes as Latin-1. */
export function onDisk(folder: string): Record<string, string> {
  const names = fs.readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return Object.fromEntries(
    names
      .filter((name) => name !== '.ftpquota' && fs.lstatSync(join(folder, name)).isFile())
      .map((name) => [name, fs.readFileSync(join(folder, name), 'latin1')]),
  );
}
