import { useNavigation } from '@react-navigation/native';

import { ChoiceField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { QuotaField } from '@/components/form/QuotaField';
import { TextField } from '@/components/form/TextField';
import { optionsOf } from '@/components/overlay/pickOption';
import { AwaitData } from '@/components/screen/AwaitData';
import { newMailboxForm } from '@/domain/mailbox';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { createMailbox } from '@/services/panel/mailboxes';
import { mailboxesQuery } from '@/stores/accountQueries';
import { changeServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { mailDomainsQuery, quotaCapQuery } from './queries';

export function NewMailboxScreen() {
  return (
    <AwaitData title={t('mailboxes.new')} query={useServerQuery(mailDomainsQuery)}>
      {(domains) => <NewMailboxForm domains={domains} />}
    </AwaitData>
  );
}

function NewMailboxForm({ domains }: { domains: string[] }) {
  const navigation = useNavigation();
  const capMB = useServerQuery(quotaCapQuery).data;
  const form = useAppForm({
    schema: newMailboxForm(capMB),
    initial: { name: '', domain: domains[0] ?? '', password: '', quota: '1024' },
    save: (mailbox) => changeServer(({ panel }) => createMailbox(panel, mailbox), [mailboxesQuery]),
    fieldFor: { weakPassword: 'password' },
    onSaved(_, { email }) {
      toast.done(t('common.created', { name: email }));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t('mailboxes.new')} form={form} submitLabel={t('mailboxes.create')}>
      <TextField
        control={control}
        name="name"
        label={t('mailboxes.name')}
        inputMode="email"
        enterKeyHint="next"
        autoFocus
      />
      <ChoiceField
        as="sheet"
        control={control}
        name="domain"
        label={t('common.domain')}
        options={optionsOf(domains)}
      />
      <PasswordField isNew control={control} name="password" label={t('common.password.label')} />
      <QuotaField control={control} name="quota" capMB={capMB} />
    </FormScreen>
  );
}
