import { useMemo, useState } from 'react';

import type { RemoteFile } from '@/domain/file';
import { lightTap } from '@/platform/haptics';

/** Only what is shown can be chosen, so nothing that a filter hides is ever acted on. */
export function useSelection(shown: RemoteFile[]) {
  const [paths, setPaths] = useState<ReadonlySet<string> | null>(null);
  const files = useMemo(
    () => (paths ? shown.filter(({ path }) => paths.has(path)) : []),
    [shown, paths],
  );
  const hasAll = files.length === shown.length;

  return {
    isOn: paths !== null,
    files,
    hasAll,
    /** Undefined while nothing is being selected. */
    has: ({ path }: RemoteFile) => paths?.has(path),
    start: () => setPaths(new Set()),
    end: () => setPaths(null),
    toggleAll: () => setPaths(new Set(hasAll ? [] : shown.map(({ path }) => path))),
    toggle({ path }: RemoteFile) {
      lightTap();
      setPaths((before) => {
        const after = new Set(before);
        return after.delete(path) ? after : after.add(path);
      });
    },
  };
}

export type Selection = ReturnType<typeof useSelection>;
