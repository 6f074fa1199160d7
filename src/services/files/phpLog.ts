import { Failure, failedWith } from '@/domain/failure';
import { joinPath } from '@/domain/remotePath';
import { type LogEntry, phpLogEntries } from '@/domain/siteError';

import { lastLines } from './download';
import type { FileStore } from './fileStore';

const LINES = 1000;

/** The end of a site's error_log, which PHP makes only when there is something to say. */
export async function readPhpErrors(store: FileStore, docRoot: string | null): Promise<LogEntry[]> {
  if (docRoot === null) throw new Failure('outsideHome');
  try {
    const { lines, hasEarlier } = await lastLines(store, joinPath(docRoot, 'error_log'), LINES);
    return phpLogEntries(lines, hasEarlier);
  } catch (error) {
    if (failedWith(error, 'notFound')) return [];
    throw error;
  }
}
