import { copyText } from '@/components/copyText';
import { FactList } from '@/components/FactList';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Section } from '@/components/Section';
import { providerForm } from '@/domain/contact';
import { useAppForm } from '@/hooks/useAppForm';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { composeMail } from '@/platform/mail';
import { changeProfile } from '@/stores/profiles';

import { providerQuery } from './queries';
import { useAccountFacts } from './useAccountFacts';

export function ContactProviderScreen({ navigation, route }: ScreenProps<'ContactProvider'>) {
  const profile = useOpenProfile();
  const provider = useServerQuery(providerQuery).data;
  const facts = useAccountFacts();

  async function write({ address }: { address: string }) {
    if (!profile) return;
    await changeProfile(profile.id, { providerEmail: address });
    const opened = await composeMail({
      to: address,
      subject: route.params?.subject ?? t('account.provider.subject', { name: profile.username }),
      body: ['', '', ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
    });
    if (!opened) await copyText(address, t('account.provider.copied'));
  }

  const form = useAppForm({
    schema: providerForm,
    initial: { address: profile?.providerEmail ?? '' },
    save: write,
  });

  return (
    <FormScreen
      worksOffline
      title={t('account.provider.title')}
      form={form}
      submitLabel={t('account.provider.write')}
    >
      <TextField
        control={form.control}
        name="address"
        label={t('account.provider.address')}
        hint={t('account.provider.addressHint')}
        inputMode="email"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {provider && (provider.reseller !== '' || provider.hasSupportForm) && (
        <Section title={t('account.provider.fromServer')}>
          {provider.reseller !== '' && (
            <Row
              icon="business-outline"
              title={provider.reseller}
              detail={t('account.provider.reseller')}
            />
          )}
          {provider.hasSupportForm && (
            <Row
              needsServer
              icon="open-outline"
              tone="info"
              title={t('account.provider.openPanel')}
              detail={t('account.provider.hasForm')}
              onPress={() =>
                navigation.navigate('Browser', { title: t('profiles.test.panel'), panel: '/' })
              }
            />
          )}
        </Section>
      )}
      <Section title={t('account.provider.included')}>
        <FactList facts={facts} />
      </Section>
    </FormScreen>
  );
}
