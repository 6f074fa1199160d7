import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { Failure } from '@/domain/failure';
import type { ByteSink, ByteSource } from '@/platform/bytes.types';

import { UsageError } from './commands';

const PIECE_BYTES = 64 * 1024;

function explainLocal(error: Error): never {
  throw error instanceof Failure ? error : new UsageError(error.message);
}

export async function fromLocalFile<T>(path: string, send: (source: ByteSource) => Promise<T>) {
  const file = await open(path).catch(explainLocal);
  try {
    const stats = await file.stat();
    if (!stats.isFile()) throw new UsageError(`${path} is not a file.`);
    return await send({
      size: stats.size,
      async read() {
        const { buffer, bytesRead } = await file.read({ buffer: Buffer.allocUnsafe(PIECE_BYTES) });
        return bytesRead > 0 ? buffer.subarray(0, bytesRead) : null;
      },
    });
  } finally {
    await file.close();
  }
}

/** `path` changes only once `fill` has succeeded. */
export async function intoLocalFile(path: string, fill: (sink: ByteSink) => Promise<void>) {
  const partial = join(dirname(path), `.${randomUUID()}.part`);
  const file = await open(partial, 'wx', 0o600).catch(explainLocal);
  try {
    await fill({ write: (chunk) => file.appendFile(chunk) }).catch(explainLocal);
    await rename(partial, path).catch(explainLocal);
  } finally {
    await file.close();
    await rm(partial, { force: true });
  }
}
