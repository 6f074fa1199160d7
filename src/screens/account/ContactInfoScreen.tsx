import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SwitchField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { AwaitData } from '@/components/screen/AwaitData';
import { Section } from '@/components/Section';
import { contactForm, type ContactInfo } from '@/domain/contact';
import { useAppForm } from '@/hooks/useAppForm';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t, type TextKey } from '@/i18n';
import { saveContact } from '@/services/panel/contact';
import { accountQuery } from '@/stores/accountQueries';
import { changeServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { contactQuery } from './queries';

/** Any other notification is shown in the server's own words. */
const NOTICES: Record<string, TextKey> = {
  notify_disk_limit: 'account.notices.disk',
  notify_bandwidth_limit: 'account.notices.bandwidth',
  notify_email_quota_limit: 'account.notices.mailbox',
  notify_ssl_expiry: 'account.notices.certificate',
  notify_password_change: 'account.notices.password',
  notify_contact_address_change: 'account.notices.address',
  notify_account_login: 'account.notices.signIn',
};

export function ContactInfoScreen() {
  // Never kept: the form starts from this once, so it must be what the server has now.
  const contact = useServerQuery(contactQuery, { gcTime: 0 });
  return (
    <AwaitData title={t('account.contact.title')} query={contact}>
      {(loaded) => <ContactForm loaded={loaded} />}
    </AwaitData>
  );
}

function ContactForm({ loaded }: { loaded: ContactInfo }) {
  const navigation = useNavigation();
  const [before] = useState(loaded);
  const { email, secondEmail, notifications } = before;
  const asksPassword = useOpenProfile()?.authMode === 'token';
  const form = useAppForm({
    schema: contactForm(before, { asksPassword }),
    initial: {
      email,
      secondEmail,
      notify: notifications.map(({ enabled }) => enabled),
      password: '',
    },
    save: ({ change, password: typed }) =>
      changeServer(
        ({ panel, withPassword }) => {
          const save = (password: string) => saveContact(panel, change, password);
          return asksPassword ? save(typed) : withPassword(save);
        },
        [accountQuery],
      ),
    onSaved() {
      toast.done(t('account.contact.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t('account.contact.title')} form={form} submitLabel={t('common.save')}>
      <TextField
        control={control}
        name="email"
        label={t('account.contact.email')}
        hint={t('account.contact.emailHint')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="secondEmail"
        label={t('account.contact.secondEmail')}
        placeholder={t('common.optional')}
        inputMode="email"
        enterKeyHint={asksPassword ? 'next' : 'done'}
      />
      {asksPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('account.contact.password')}
          hint={t('account.contact.passwordHint')}
          autoComplete="current-password"
          enterKeyHint="done"
        />
      )}
      {notifications.length > 0 && (
        <Section title={t('account.contact.notify')}>
          {notifications.map(({ name, description }, index) => (
            <SwitchField
              key={name}
              control={control}
              name={`notify.${index}`}
              label={NOTICES[name] ? t(NOTICES[name]) : description}
            />
          ))}
        </Section>
      )}
    </FormScreen>
  );
}
