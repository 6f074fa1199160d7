import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import type { ScreenProps } from '@/components/screen/routes';
import { accountPasswordForm } from '@/domain/accountPassword';
import { failedWith } from '@/domain/failure';
import { useAppForm } from '@/hooks/useAppForm';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';
import { onServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

export function AccountPasswordScreen({ navigation }: ScreenProps<'AccountPassword'>) {
  const usesToken = useOpenProfile()?.authMode === 'token';
  const form = useAppForm({
    schema: accountPasswordForm,
    initial: { current: '', next: '', again: '' },
    save: ({ current, next }) =>
      onServer((server) => server.changePassword(current, next)).then(
        () => 'changed',
        (error) => {
          // The sign-in prompt now says so, and settles it; this form would only invite a repeat.
          if (!usesToken && failedWith(error, 'passwordUncertain')) return 'uncertain';
          throw error;
        },
      ),
    fieldFor: { currentPasswordWrong: 'current', weakPassword: 'next' },
    onSaved(outcome) {
      if (outcome === 'changed') toast.done(t('common.password.changed'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const title = t('common.password.change');

  return (
    <FormScreen title={title} form={form} submitLabel={title}>
      <PasswordField
        control={control}
        name="current"
        label={t('account.password.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        autoFocus
      />
      <PasswordField
        isNew
        control={control}
        name="next"
        label={t('common.password.new')}
        onGenerated={(password) => form.setValue('again', password, { shouldValidate: true })}
        autoComplete="new-password"
        enterKeyHint="next"
      />
      <PasswordField
        control={control}
        name="again"
        label={t('account.password.again')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Banner message={t(usesToken ? 'account.password.tokenNote' : 'account.password.note')} />
    </FormScreen>
  );
}
