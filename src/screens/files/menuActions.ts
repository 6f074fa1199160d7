import type { Action } from '@/components/overlay/showActions';
import { t, type TextKey } from '@/i18n';

const ACTIONS = {
  uploadFiles: { words: 'files.add.uploadFiles', icon: 'cloud-upload-outline' },
  uploadPhotos: { words: 'files.add.uploadPhotos', icon: 'images-outline' },
  newFolder: { words: 'files.add.folder', icon: 'folder-outline' },
  newFile: { words: 'files.add.file', icon: 'document-outline' },
  download: { words: 'files.download', icon: 'cloud-download-outline' },
  browse: { words: 'files.browse', icon: 'globe-outline' },
  rename: { words: 'files.rename.action', icon: 'pencil-outline' },
  move: { words: 'files.move.action', icon: 'arrow-redo-outline' },
  copy: { words: 'files.copy.action', icon: 'copy-outline' },
  compress: { words: 'files.compress.action', icon: 'archive-outline' },
  extract: { words: 'files.extract.action', icon: 'folder-open-outline' },
  permissions: { words: 'files.permissions.title', icon: 'shield-checkmark-outline' },
  protect: { words: 'files.protect.action', icon: 'lock-closed-outline' },
  password: { words: 'common.password.change', icon: 'key-outline' },
  copyPath: { words: 'files.copyPath', icon: 'clipboard-outline', worksOffline: true },
  select: { words: 'files.selection.start', icon: 'checkbox-outline' },
  freeUpSpace: { words: 'files.freeUpSpace', icon: 'sparkles-outline' },
  empty: { words: 'space.empty.action', icon: 'trash-bin-outline', destructive: true },
  delete: { words: 'common.delete', icon: 'trash-outline', destructive: true },
} satisfies Record<string, { words: TextKey } & Omit<Action, 'label' | 'onPress'>>;

export function action(name: keyof typeof ACTIONS, onPress: Action['onPress']): Action {
  const { words, ...look } = ACTIONS[name];
  return { ...look, label: t(words), onPress };
}

export const offered = (actions: (Action | false | null)[]) => actions.filter((each) => !!each);
