import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/components/screen/routes';
import type { RemoteFile } from '@/domain/file';
import { viewerFor } from '@/domain/fileKind';
import { HOME } from '@/domain/remotePath';
import { followLink } from '@/services/files/links';
import { onFiles } from '@/stores/fileQueries';

const VIEWERS = { text: 'TextFile', image: 'ImageFile' } as const;

/** Each folder is a screen of its own, so every way back goes up one and finds it as it was left. */
export function useOpening() {
  const navigation = useNavigation<ScreenProps<'Files'>['navigation']>();

  /** False when the app has no way to show it. */
  async function open(listed: RemoteFile): Promise<boolean> {
    const file = listed.isLink ? await onFiles((store) => followLink(store, listed)) : listed;
    const { path } = file;
    const viewer = viewerFor(file);
    // A second tap, or a link that answered after the owner had left.
    if (!navigation.isFocused()) return true;
    if (file.isDir) navigation.push('Files', { path });
    else if (viewer) navigation.navigate(VIEWERS[viewer], { path });
    return file.isDir || viewer !== null;
  }

  function goUpTo(path: string) {
    const behind = [...navigation.getState().routes].reverse();
    const folders = behind.slice(
      0,
      behind.findIndex(({ name }) => name !== 'Files'),
    );
    const steps = folders.findIndex(
      ({ params }) => (params && 'path' in params ? params.path : HOME) === path,
    );
    if (steps > 0) return navigation.pop(steps);
    // Files was opened further down, or a link led here.
    if (folders.length > 1) navigation.pop(folders.length - 1);
    navigation.navigate('Files', { path });
  }

  return { open, goUpTo };
}
