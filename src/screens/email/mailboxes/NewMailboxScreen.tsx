import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { QuotaField } from '@/components/form/QuotaField';
import { AwaitData } from '@/components/screen/AwaitData';
import { Footer } from '@/components/screen/Footer';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { defaultQuotaMB, newMailboxForm } from '@/domain/mailbox';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { mailboxesQuery } from '@/stores/accountQueries';

import { AddressFields } from '../AddressFields';
import { mailDomainsQuery, quotaCapQuery } from '../queries';
import { addMailbox } from './changes';
import { CopyPasswordRow } from './CopyPasswordRow';
import { SetupCard } from './SetupScreen';

interface Login {
  email: string;
  password: string;
}

export function NewMailboxScreen({ navigation }: ScreenProps<'NewMailbox'>) {
  const mailDomains = useServerQuery(mailDomainsQuery);
  const quotaCap = useServerQuery(quotaCapQuery);
  // The set-up card takes the form's place, so that the password never becomes a route's parameter.
  const [created, setCreated] = useState<Login>();

  if (created) {
    return (
      <Screen title={t('mailboxes.setup.title')}>
        <SetupCard email={created.email}>
          <Banner tone="success" title={t('common.created', { name: created.email })} />
          <CopyPasswordRow password={created.password} />
        </SetupCard>
        <Footer>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </Footer>
      </Screen>
    );
  }
  return (
    <AwaitData title={t('mailboxes.new')} query={mailDomains}>
      {(domains) => (
        <AwaitData title={t('mailboxes.new')} query={quotaCap}>
          {(capMB) => <NewMailboxForm {...{ domains, capMB }} onCreated={setCreated} />}
        </AwaitData>
      )}
    </AwaitData>
  );
}

interface FormProps {
  domains: string[];
  capMB: number | null;
  onCreated: (login: Login) => void;
}

function NewMailboxForm({ domains, capMB, onCreated }: FormProps) {
  const form = useAppForm({
    schema: newMailboxForm(domains, capMB, useServerQuery(mailboxesQuery).data),
    initial: {
      name: '',
      domain: domains[0] ?? '',
      password: '',
      quota: String(defaultQuotaMB(capMB)),
    },
    save: addMailbox,
    fieldFor: { weakPassword: 'password' },
    onSaved: (_, login) => onCreated(login),
  });
  const { control } = form;

  return (
    <FormScreen title={t('mailboxes.new')} form={form} submitLabel={t('mailboxes.create')}>
      <AddressFields
        control={control}
        name="name"
        domainName="domain"
        label={t('mailboxes.name')}
        domains={domains}
      />
      <PasswordField isNew control={control} name="password" label={t('common.password.label')} />
      <QuotaField control={control} name="quota" capMB={capMB} />
    </FormScreen>
  );
}
