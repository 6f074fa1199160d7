import { RefreshControl } from 'react-native';

import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { usePalette } from '@/theme';

export type Refresh = () => Promise<unknown>;

/** Spins only for the owner's own pull, not for a refresh in the background. */
export function usePullToRefresh(refresh: Refresh | undefined) {
  const palette = usePalette();
  const online = useOnline();
  const pull = useTask(async () => refresh?.());
  const color = palette.tones.accent.text;
  return (
    refresh && (
      <RefreshControl
        refreshing={pull.busy && online}
        onRefresh={pull.run}
        tintColor={color}
        colors={[color]}
        progressBackgroundColor={palette.raised}
      />
    )
  );
}
