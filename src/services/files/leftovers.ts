import { Failure } from '@/domain/failure';

import { withDeadline } from '../transport/deadline';
import { type FileStore, outcomeOf } from './fileStore';
import { concernsOneItem } from './treeRules';

const WAIT_MS = 5000;

const leftovers = new WeakMap<FileStore, Set<string>>();

/** Deletes temporary files: those named, and any that a dead link kept an earlier call from. */
export async function clearLeftovers(store: FileStore, ...named: string[]): Promise<void> {
  const known = leftovers.get(store) ?? new Set();
  leftovers.set(store, known);
  named.forEach((path) => known.add(path));

  const clearing = [...known].map(async (path) => {
    const [failure] = await store.remove([{ path, isDir: false }]);
    if (!failure || concernsOneItem(failure)) known.delete(path);
  });
  // Past this wait it goes on alone, so that the owner hears of the failure before it.
  await outcomeOf(withDeadline(Promise.all(clearing), WAIT_MS, () => new Failure('cancelled')));
}
