import { confirm } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import { Text } from '@/components/Text';
import { showName, showPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { downloadAt } from './Unopened';
import type { OpenTextFile } from './useTextFile';

const lossOfEdits = ({ hasChanges }: OpenTextFile) =>
  hasChanges && <Text color="danger">{t('editor.editsAreLost')}</Text>;

export async function confirmUndoSave(file: OpenTextFile) {
  const undone = await confirm({
    title: t('editor.undoSave.title'),
    message: t('editor.undoSave.message'),
    details: lossOfEdits(file),
    confirmLabel: t('editor.undoSave.confirm'),
    tone: file.hasChanges ? 'danger' : 'accent',
    action: file.undoSave,
  });
  if (undone) toast.done(t('editor.undoSave.done'));
}

const reloading = (file: OpenTextFile): Action => ({
  label: t('editor.reload.action'),
  icon: 'refresh-outline',
  onPress: () =>
    confirm({
      title: t('editor.reload.title'),
      message: t('editor.reload.message'),
      details: lossOfEdits(file),
      confirmLabel: t('editor.reload.confirm'),
      tone: file.hasChanges ? 'danger' : 'accent',
      action: file.reload,
    }),
});

export function showFileMenu(path: string, file: OpenTextFile) {
  const undoing: Action = {
    label: t('editor.undoSave.action'),
    icon: 'time-outline',
    onPress: () => confirmUndoSave(file),
  };
  showActions({
    title: showName(path),
    subtitle: showPath(path),
    actions: [
      ...(file.draft?.saved.previous ? [undoing] : []),
      reloading(file),
      { label: t('editor.download'), icon: 'download-outline', onPress: () => downloadAt(path) },
    ],
  });
}

export function showConflict(path: string, file: OpenTextFile, overwrite: () => unknown) {
  showActions({
    title: t('editor.conflict.title'),
    details: <Text color="muted">{t('editor.conflict.message', { name: showName(path) })}</Text>,
    actions: [
      {
        label: t('editor.conflict.overwrite'),
        icon: 'cloud-upload-outline',
        destructive: true,
        onPress: overwrite,
      },
      reloading(file),
    ],
  });
}
