import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TransferStrip } from '@/components/files/TransferStrip';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { failedWith } from '@/domain/failure';
import { showName } from '@/domain/remotePath';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { Overwriting } from '@/services/files/lookups';
import { toast } from '@/stores/toasts';
import { GUTTER, TOUCH_TARGET } from '@/theme';

import { EditorPane } from './EditorPane';
import { confirmUndoSave, showConflict, showFileMenu } from './textFileActions';
import { Unopened } from './Unopened';
import { useTextFile } from './useTextFile';

export function TextFileScreen(props: ScreenProps<'TextFile'>) {
  // Navigating here twice changes the path in place, and one file's text must not pass to another.
  return <TextFile key={props.route.params.path} {...props} />;
}

function TextFile({ route, navigation }: ScreenProps<'TextFile'>) {
  const { path, line = 1 } = route.params;
  const name = showName(path);
  const online = useOnline();
  const isMounted = useIsMounted();
  const isNarrow = useIsNarrow();
  const file = useTextFile(path);
  const { draft, opening, hasChanges } = file;
  useLeaveGuard(hasChanges);

  const saving = useTask((work: () => Promise<void>) => work(), { showsFailure: true });
  const save = (options?: Overwriting) =>
    saving.run(async () => {
      try {
        await file.save(options);
        toast.done(t('common.saved'));
      } catch (error) {
        if (!failedWith(error, 'changedMeanwhile') || !isMounted()) throw error;
        showConflict(path, file, () => save({ overwrite: true }));
      }
    });

  if (!draft && (opening.error || !online)) {
    return (
      <Screen title={name}>
        <Unopened path={path} query={opening} />
      </Screen>
    );
  }

  const readOnly = draft?.saved.isUtf8 === false;
  const failure = hasChanges ? saving.failure : null;
  const freeUpSpace = () => navigation.navigate('FreeUpSpace');
  const actions = draft && (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actionsFor', { name })}
        disabled={saving.busy}
        onPress={() => showFileMenu(path, file)}
      />
      {!readOnly && (
        <Button
          needsServer
          label={t('common.save')}
          compact={isNarrow}
          icon={isNarrow ? 'save-outline' : undefined}
          busy={saving.busy}
          disabled={!hasChanges}
          onPress={save}
          style={styles.save}
        />
      )}
    </>
  );

  return (
    <Screen
      title={name}
      note={hasChanges ? { text: t('editor.edited'), icon: 'ellipse', tone: 'warning' } : undefined}
      actions={actions}
    >
      <View style={styles.notes}>
        {readOnly ? (
          <Banner
            icon="lock-closed"
            title={t('editor.readOnly')}
            message={t('fileFailures.notUtf8', { name })}
          />
        ) : !online ? (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            title={t('common.offline.title')}
            message={t('editor.offline')}
          />
        ) : (
          failure && (
            <Banner
              tone="danger"
              title={t('editor.saveFailed')}
              message={failure.message}
              onPress={failure.kind === 'accountFull' ? freeUpSpace : undefined}
            />
          )
        )}
        <TransferStrip />
        {/* Gives the gap below only when something is above. */}
        <View />
      </View>
      <EditorPane name={name} draft={draft} line={line} onEdits={file.edit}>
        {draft?.saved.previous && !hasChanges && !saving.busy && (
          <Button
            needsServer
            variant="tinted"
            icon="time-outline"
            label={t('editor.undoSave.action')}
            onPress={() => confirmUndoSave(file)}
            style={styles.undoSave}
          />
        )}
      </EditorPane>
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { minHeight: TOUCH_TARGET },
  notes: { gap: 8, paddingHorizontal: GUTTER },
  undoSave: { minHeight: TOUCH_TARGET, borderRadius: 0 },
});
