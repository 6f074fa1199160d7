import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/screen/Screen';
import type { Profile } from '@/domain/profile';
import { signInForm } from '@/domain/profileForm';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { useSession } from '@/stores/session';
import { signIn } from '@/stores/signIn';
import { usePalette } from '@/theme';

import { useEditServer } from './useEditServer';

export function SignInPrompt({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const editServer = useEditServer(profile.id);
  const { reason, saved = null } = useSession((session) => session.prompt) ?? {};
  const refusals = useSession((session) => session.refusals);
  const [askedForCode, setAskedForCode] = useState(false);
  const isToken = profile.authMode === 'token';
  const leave = () => navigation.navigate('Profiles', undefined, { pop: true });
  useAndroidBack(leave);

  const form = useAppForm({
    schema: signInForm(profile.authMode, saved),
    initial: { secret: '', ftpPassword: '', code: '' },
    save: ({ secrets, code }) => signIn(profile, secrets, code),
  });
  const { control } = form;

  return (
    <Screen title={t('signIn.title')} onBack={leave}>
      <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />
      <FormBody form={form} submitLabel={t('signIn.title')}>
        <Row
          icon="server-outline"
          title={profile.username}
          detail={profile.host}
          control={
            <IconButton
              variant="plain"
              icon="create-outline"
              label={t('profiles.edit')}
              onPress={editServer}
            />
          }
        />
        {reason && !form.busy && <Banner tone="danger" message={reason.message} />}
        {!reason && saved?.askFirst === 'refused' && (
          <Banner tone="warning" message={t('signIn.savedWasRefused')} />
        )}
        {refusals >= 2 && (
          <Banner
            tone="warning"
            title={t('signIn.lockout.title')}
            message={t('signIn.lockout.message')}
          />
        )}
        <PasswordField
          control={control}
          name="secret"
          label={t(isToken ? 'signIn.token' : 'common.password.label')}
          hint={saved ? t('signIn.blankUsesSaved') : undefined}
          autoComplete="current-password"
          autoFocus={saved?.askFirst !== 'twoFactor'}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        {isToken && !profile.rememberSecret && (
          <PasswordField
            control={control}
            name="ftpPassword"
            label={t('signIn.ftpPassword')}
            hint={t('signIn.ftpPasswordHint')}
          />
        )}
        {!isToken &&
          (askedForCode || saved?.askFirst === 'twoFactor' ? (
            <TextField
              control={control}
              name="code"
              label={t('signIn.code')}
              hint={t('signIn.codeHint')}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
            />
          ) : (
            <Button
              variant="plain"
              icon="keypad-outline"
              label={t('signIn.addCode')}
              onPress={() => setAskedForCode(true)}
            />
          ))}
      </FormBody>
    </Screen>
  );
}
