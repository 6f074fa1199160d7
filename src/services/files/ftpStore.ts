import { failedWith } from '@/domain/failure';
import { fileFailure } from '@/domain/file';

import type { FtpClient } from '../ftp/client';
import { type FileStore, outcomeOf } from './fileStore';
import { type RandomBytes, temporaryPaths } from './temporaryPath';

export function createFtpStore(client: FtpClient, randomBytes: RandomBytes): FileStore {
  const { list, stat, get, put, mkdir, rename, chmod } = client;

  async function removeFolder(path: string) {
    try {
      await client.rmdir(path);
    } catch (error) {
      // Some servers give no reason, or give it in another language.
      const listing = failedWith(error, 'refused') ? await list(path).catch(() => null) : null;
      throw listing?.files.length ? fileFailure('folderNotEmpty', path) : error;
    }
  }

  return {
    concurrency: 128,
    temporaryBeside: temporaryPaths(randomBytes),
    list,
    stat,
    get,
    put,
    mkdir,
    rename,
    chmod,
    remove: (files) =>
      Promise.all(
        files.map(({ path, isDir }) => outcomeOf(isDir ? removeFolder(path) : client.delete(path))),
      ),
  };
}
