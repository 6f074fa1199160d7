import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { ask } from '@/stores/overlays';
import { toast } from '@/stores/toasts';
import { radius, themedStyles, type Tone } from '@/theme';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextBox } from '../form/TextBox';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';

interface Question {
  title: string;
  message: string;
  /** More to weigh, under the message. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  /** Text that must be typed first, for what cannot be undone. */
  mustType?: { label: string; text: string };
  /** A change on the server. The dialog waits for it, and shows its failure. */
  action?: () => Promise<unknown>;
}

/** True once the owner has agreed and the action, if any, has succeeded. */
export async function confirm(question: Question): Promise<boolean> {
  return (await ask<boolean>((answer) => <Dialog {...question} answer={answer} />)) ?? false;
}

/** Asks with the item's name, deletes, and says that it is done. */
export async function confirmDelete(
  name: string,
  question: Pick<Question, 'message' | 'details' | 'action'>,
) {
  const deleted = await confirm({
    title: t('common.deleteTitle', { name }),
    confirmLabel: t('common.delete'),
    ...question,
  });
  if (deleted) toast.done(t('common.deleted', { name }));
  return deleted;
}

function Dialog({
  title,
  message,
  mustType,
  action,
  answer,
  ...question
}: Question & { answer: (agreed: boolean) => void }) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const agree = useTask(
    async () => {
      await action?.();
      answer(true);
    },
    { showsFailure: true },
  );
  const cancel = () => !agree.busy && answer(false);

  return (
    <Backdrop position="center" onClose={cancel}>
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          {question.details}
          {agree.failure && <Banner tone="danger" message={agree.failure.message} />}
        </ScrollView>
        {mustType && <TextBox label={mustType.label} value={typed} onChangeText={setTyped} />}
        <ButtonRow>
          <Button
            variant="tinted"
            tone="neutral"
            label={question.cancelLabel ?? t('common.cancel')}
            disabled={agree.busy}
            onPress={cancel}
          />
          <Button
            tone={question.tone ?? 'danger'}
            label={question.confirmLabel}
            busy={agree.busy}
            disabled={mustType && typed.trim().normalize() !== mustType.text.trim().normalize()}
            onPress={agree.run}
          />
        </ButtonRow>
      </View>
    </Backdrop>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    width: '88%',
    maxWidth: 360,
    flexShrink: 1,
    alignSelf: 'center',
    gap: 20,
    padding: 24,
    marginBottom: 24,
    borderRadius: radius.large,
    backgroundColor: palette.raised,
  },
  content: { gap: 12 },
}));
