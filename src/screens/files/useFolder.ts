import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { failedWith } from '@/domain/failure';
import { filterFiles, sortFiles } from '@/domain/fileOrder';
import { publicUrl } from '@/domain/publicUrl';
import { useServerQuery } from '@/hooks/useServerQuery';
import { domainsQuery } from '@/stores/accountQueries';
import { folderQuery } from '@/stores/fileQueries';
import { usePreferences } from '@/stores/preferences';

import { protectedInsideQuery } from './queries';

/** A folder's entries as the owner wants them shown, and what the panel knows of it. */
export function useFolder(path: string, filter: string) {
  const showDotfiles = usePreferences((preferences) => preferences.showDotfiles);
  const order = usePreferences((preferences) => preferences.fileOrder);
  // The folders above stay mounted, and catch up only when the owner returns to them.
  const enabled = useIsFocused();
  const query = useServerQuery(folderQuery(path), { enabled, structuralSharing: false });
  const files = query.data?.files;

  const sorted = useMemo(() => {
    const visible = files?.filter(({ name }) => showDotfiles || !name.startsWith('.')) ?? [];
    return sortFiles(visible, order, order !== 'name');
  }, [files, showDotfiles, order]);
  const shown = useMemo(() => filterFiles(sorted, filter), [sorted, filter]);

  // Asked after the listing, so that a panel that hangs never holds FTP up.
  const sites = useServerQuery(domainsQuery, { enabled: enabled && files !== undefined });
  const isServed = publicUrl(sites.data ?? [], { path, isDir: true }) !== null;
  const locks = useServerQuery(protectedInsideQuery(path), {
    enabled: enabled && isServed && sorted[0]?.isDir === true,
  });

  return {
    query,
    shown,
    order,
    visibleCount: sorted.length,
    hiddenCount: (files?.length ?? 0) - sorted.length,
    protectedNames: locks.data,
    domains: sites.data,
    panelIsDown: sites.isError && !failedWith(sites.error, 'refused', 'replyNotUnderstood'),
  };
}

export type Folder = ReturnType<typeof useFolder>;
