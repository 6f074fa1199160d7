import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { FolderField } from '@/components/files/FolderField';
import { ChoiceField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { QuotaField } from '@/components/form/QuotaField';
import { TextField } from '@/components/form/TextField';
import { AwaitData } from '@/components/screen/AwaitData';
import { domainOptions } from '@/domain/domain';
import { newFtpAccountForm, suggestedFolder, type FtpAccount } from '@/domain/ftpAccount';
import { HOME, resolvePath } from '@/domain/remotePath';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { createFtpAccount } from '@/services/panel/ftpAccounts';
import { domainsQuery } from '@/stores/accountQueries';
import { allFolders } from '@/stores/fileQueries';
import { changeServer, patchServerData } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { ftpAccountsQuery, ftpServiceQuery } from './queries';

export function NewFtpAccountScreen() {
  return (
    <AwaitData title={t('ftpAccounts.new')} query={useServerQuery(domainsQuery)}>
      {(domains) => <NewAccountForm domains={domains.map(({ name }) => name)} />}
    </AwaitData>
  );
}

function NewAccountForm({ domains }: { domains: string[] }) {
  const navigation = useNavigation();
  const hasQuotas = useServerQuery(ftpServiceQuery).data?.hasQuotas !== false;
  const [choseFolder, setChoseFolder] = useState(false);
  const form = useAppForm({
    schema: newFtpAccountForm,
    initial: { user: '', domain: domains[0] ?? '', password: '', directory: '', quota: null },
    save: (account) =>
      changeServer(({ panel }) => createFtpAccount(panel, account), [ftpAccountsQuery, allFolders]),
    fieldFor: { weakPassword: 'password' },
    onSaved(_, { login, directory, quotaMB }) {
      const added: FtpAccount = { login, directory, quotaMB, kind: 'sub', inHome: true, usedMB: 0 };
      patchServerData(ftpAccountsQuery, (all) => [
        ...all.filter((it) => it.login !== login),
        added,
      ]);
      toast.done(t('common.created', { name: login }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const directory = useWatch({ control, name: 'directory' });

  function suggestFolder(user: string) {
    if (!choseFolder) form.setValue('directory', suggestedFolder(user), { shouldValidate: true });
  }

  return (
    <FormScreen title={t('ftpAccounts.new')} form={form} submitLabel={t('ftpAccounts.create')}>
      <TextField
        control={control}
        name="user"
        label={t('ftpAccounts.user')}
        inputMode="email"
        enterKeyHint="next"
        autoFocus
        onChangeText={suggestFolder}
      />
      <ChoiceField
        as="sheet"
        control={control}
        name="domain"
        label={t('common.domain')}
        options={domainOptions(domains)}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('common.password.label')}
        enterKeyHint="next"
      />
      <FolderField
        control={control}
        name="directory"
        label={t('ftpAccounts.folder')}
        hint={t('ftpAccounts.folderHint')}
        enterKeyHint="done"
        onChangeText={() => setChoseFolder(true)}
      />
      {directory !== '' && resolvePath(HOME, directory) === HOME && (
        <Banner tone="warning" message={t('ftpAccounts.wholeHome')} />
      )}
      {hasQuotas && <QuotaField control={control} name="quota" />}
    </FormScreen>
  );
}
