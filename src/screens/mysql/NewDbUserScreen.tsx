import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { AwaitData } from '@/components/screen/AwaitData';
import type { ScreenProps } from '@/components/screen/routes';
import { newDbUserForm, suggestUserName, type DbNaming } from '@/domain/mysql';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { addUser } from './changes';
import { dbNamingQuery } from './queries';

type Props = ScreenProps<'NewDbUser'>;

export function NewDbUserScreen(props: Props) {
  return (
    <AwaitData title={t('mysql.users.new')} query={useServerQuery(dbNamingQuery)}>
      {(naming) => <NewDbUserForm {...props} naming={naming} />}
    </AwaitData>
  );
}

function NewDbUserForm({ navigation, route, naming }: Props & { naming: DbNaming }) {
  const database = route.params?.database;
  const form = useAppForm({
    schema: newDbUserForm(naming),
    initial: { name: suggestUserName(database ?? '', naming), password: '' },
    save: ({ name, password }) => addUser(name, password),
    fieldFor: { weakPassword: 'password' },
    onSaved(_, { name }) {
      toast.done(t('common.created', { name }));
      if (database) navigation.replace('DbPrivileges', { user: name, database });
      else navigation.replace('DbUser', { name });
    },
  });

  return (
    <FormScreen title={t('mysql.users.new')} form={form} submitLabel={t('mysql.users.create')}>
      <TextField
        control={form.control}
        name="name"
        label={t('mysql.name')}
        prefix={naming.prefix}
        enterKeyHint="next"
        autoFocus={!database}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('common.password.label')}
        hint={t('mysql.users.passwordHint')}
      />
    </FormScreen>
  );
}
