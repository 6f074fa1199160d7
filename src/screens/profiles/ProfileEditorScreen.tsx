import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { SwitchField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import type { ScreenProps } from '@/components/screen/routes';
import { Failure } from '@/domain/failure';
import { addressInLink, profileForm, typedProfile, type CleanProfile } from '@/domain/profileForm';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { findProfile, useProfiles } from '@/stores/profiles';
import { toast } from '@/stores/toasts';

import { AdvancedFields } from './AdvancedFields';
import { showConnectionTest } from './ConnectionTestSheet';
import { TrustedCertificates } from './TrustedCertificates';
import { useProfileDraft } from './useProfileDraft';

export function ProfileEditorScreen({ navigation, route }: ScreenProps<'ProfileEditor'>) {
  const [before] = useState(() => findProfile(route.params?.profileId));
  const draft = useProfileDraft(before);
  const testsFirst = useRef(false);

  async function save(values: CleanProfile): Promise<void> {
    const { profile, secrets } = await draft.resolve(values);
    if (!secrets && (profile.rememberSecret || testsFirst.current)) {
      const message = t(before?.rememberSecret ? 'profiles.typeSecretAgain' : 'rules.required');
      form.setError('secret', { message }, { shouldFocus: true });
      throw new Failure('cancelled');
    }
    if (!secrets || !testsFirst.current) return draft.save(profile, secrets);

    const passed = await showConnectionTest({ profile, secrets, trust: draft.trust });
    if (!passed) throw new Failure('cancelled');
    await draft.save(passed, { ...secrets, askFirst: null });
  }

  const form = useAppForm({
    schema: profileForm(useOtherLabels(draft.id)),
    initial: typedProfile(before),
    save,
    onSaved(_, { label }) {
      toast.done(t('profiles.saved', { label }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [host, useToken] = useWatch({ control, name: ['host', 'useToken'] });
  const pasted = addressInLink(host);
  const secretLabel = t(useToken ? 'signIn.token' : 'common.password.label');

  function takeAddress({ host, panelPort }: NonNullable<typeof pasted>) {
    form.setValue('host', host, { shouldValidate: true, shouldDirty: true });
    if (panelPort)
      form.setValue('panelPort', panelPort, { shouldValidate: true, shouldDirty: true });
  }

  function submit(withTest: boolean) {
    testsFirst.current = withTest;
    form.submit();
  }

  return (
    <FormScreen
      title={t(before ? 'profiles.edit' : 'profiles.add')}
      form={{ ...form, submit: () => submit(true) }}
      submitLabel={t('profiles.test.title')}
      secondary={{ label: t('common.save'), onPress: () => submit(false) }}
    >
      <TextField
        control={control}
        name="label"
        label={t('profiles.label')}
        placeholder={t('profiles.labelExample')}
        autoCapitalize="sentences"
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="host"
        label={t('profiles.host')}
        hint={t('profiles.hostHint')}
        placeholder="server.example.com"
        inputMode="url"
        enterKeyHint="next"
        onChangeText={(text) => (pasted || addressInLink(text)) && form.trigger('host')}
      />
      {pasted && (
        <Button
          variant="tinted"
          icon="color-wand-outline"
          label={
            pasted.panelPort
              ? t('profiles.useHostAndPort', { host: pasted.host, port: pasted.panelPort })
              : t('profiles.useHost', { host: pasted.host })
          }
          onPress={() => takeAddress(pasted)}
        />
      )}
      <TextField
        control={control}
        name="username"
        label={t('profiles.username')}
        autoComplete="username"
        enterKeyHint="next"
      />
      <PasswordField
        control={control}
        name="secret"
        label={secretLabel}
        hint={before?.rememberSecret ? t('profiles.blankKeeps') : undefined}
        autoComplete="current-password"
      />
      <SwitchField
        control={control}
        name="useToken"
        label={t('profiles.useToken')}
        detail={t('profiles.useTokenDetail')}
      />
      <SwitchField
        control={control}
        name="rememberSecret"
        label={t(useToken ? 'profiles.rememberToken' : 'profiles.rememberPassword')}
        detail={t('profiles.rememberDetail')}
      />
      <AdvancedFields control={control} />
      {before && <TrustedCertificates profileId={before.id} />}
    </FormScreen>
  );
}

function useOtherLabels(ownId: string) {
  const profiles = useProfiles((state) => state.profiles);
  return profiles.filter(({ id }) => id !== ownId).map(({ label }) => label);
}
