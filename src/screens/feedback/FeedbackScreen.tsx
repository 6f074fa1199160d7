import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import type { ScreenProps } from '@/components/screen/routes';
import { feedbackForm } from '@/domain/feedback';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { appInfo, feedbackSettings } from '@/platform/appInfo';
import { sendFeedback } from '@/services/feedback';
import { toast } from '@/stores/toasts';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const form = useAppForm({
    schema: feedbackForm,
    initial: { message: '', replyEmail: '' },
    save: (values) =>
      sendFeedback(feedbackSettings, { ...values, ...appInfo, createdAt: new Date() }),
    onSaved() {
      toast.done(t('feedback.sent'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      worksOffline
      title={t('dashboard.sections.Feedback')}
      form={form}
      submitLabel={t('feedback.send')}
    >
      <TextField
        control={form.control}
        name="message"
        label={t('feedback.message')}
        placeholder={t('feedback.prompt')}
        multiline
        autoCapitalize="sentences"
        autoCorrect
        spellCheck
      />
      <TextField
        control={form.control}
        name="replyEmail"
        label={t('feedback.replyEmail')}
        hint={t('feedback.replyHint')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="done"
      />
      <Banner tone="accent" icon="lock-closed-outline" message={t('feedback.whatIsSent')} />
    </FormScreen>
  );
}
