import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { AwaitData } from '@/components/screen/AwaitData';
import type { ScreenProps } from '@/components/screen/routes';
import { newDatabaseForm, type DbNaming } from '@/domain/mysql';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { addDatabase } from './changes';
import { dbNamingQuery } from './queries';

type Props = ScreenProps<'NewDatabase'>;

export function NewDatabaseScreen(props: Props) {
  return (
    <AwaitData title={t('mysql.databases.new')} query={useServerQuery(dbNamingQuery)}>
      {(naming) => <NewDatabaseForm {...props} naming={naming} />}
    </AwaitData>
  );
}

function NewDatabaseForm({ navigation, naming }: Props & { naming: DbNaming }) {
  const form = useAppForm({
    schema: newDatabaseForm(naming),
    initial: { name: '' },
    save: ({ name }) => addDatabase(name),
    onSaved(_, { name }) {
      toast.done(t('common.created', { name }));
      navigation.replace('Database', { name });
    },
  });

  return (
    <FormScreen
      title={t('mysql.databases.new')}
      form={form}
      submitLabel={t('mysql.databases.create')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('mysql.name')}
        hint={t('mysql.databases.next')}
        prefix={naming.prefix}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        autoFocus
      />
    </FormScreen>
  );
}
