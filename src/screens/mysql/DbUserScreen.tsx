import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FactList } from '@/components/FactList';
import { askNewPassword } from '@/components/form/askNewPassword';
import { confirmDelete } from '@/components/overlay/confirm';
import { optionsOf, pickOption } from '@/components/overlay/pickOption';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { ItemBody } from '@/components/state/QueryState';
import type { DbUser } from '@/domain/mysql';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { changeDbPassword } from '@/services/panel/mysql';
import { changeServer, readServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { removeUser } from './changes';
import { databasesQuery, dbUsersQuery } from './queries';

export function DbUserScreen({ route }: ScreenProps<'DbUser'>) {
  const { name } = route.params;
  return (
    <Screen title={t('mysql.users.one')}>
      <ItemBody query={useServerQuery(dbUsersQuery)} name={name} find={(it) => it.name === name}>
        {(user) => <UserDetails {...user} />}
      </ItemBody>
    </Screen>
  );
}

function UserDetails({ name: user, databases }: DbUser) {
  const navigation = useNavigation();
  const openPrivileges = (database: string) =>
    navigation.navigate('DbPrivileges', { user, database });

  const join = useTask(async () => {
    const names = (await readServer(databasesQuery)).map(({ name }) => name);
    const options = optionsOf(names.filter((name) => !databases.includes(name)));
    if (options.length === 0) return toast.note(t('mysql.users.noneToJoin'));
    const database = await pickOption({ title: t('mysql.users.join'), options });
    if (database) openPrivileges(database);
  });

  const changePassword = () =>
    askNewPassword({
      name: user,
      reminder: t('mysql.users.passwordReminder'),
      save: (password) => changeServer(({ panel }) => changeDbPassword(panel, user, password), []),
    });

  async function remove() {
    const message = t('mysql.users.deleteMessage');
    if (await confirmDelete(user, { message, action: () => removeUser(user) })) navigation.goBack();
  }

  return (
    <>
      <FactList facts={[{ label: t('mysql.name'), value: user }]} />
      <Row
        needsServer
        icon="key-outline"
        title={t('common.password.change')}
        detail={t('common.password.changeDetail')}
        onPress={changePassword}
      />
      <Section title={t('mysql.databases.title')}>
        {databases.map((database) => (
          <Row
            key={database}
            needsServer
            icon="server-outline"
            tone="info"
            title={database}
            detail={t('mysql.privileges.change')}
            onPress={() => openPrivileges(database)}
          />
        ))}
        {databases.length === 0 && <Banner message={t('mysql.users.needsDatabase')} />}
        <Button
          needsServer
          variant={databases.length === 0 ? 'filled' : 'plain'}
          icon="add"
          label={t('mysql.users.join')}
          busy={join.busy}
          onPress={join.run}
        />
      </Section>
      <Button
        needsServer
        variant="tinted"
        tone="danger"
        label={t('mysql.users.delete')}
        onPress={remove}
      />
    </>
  );
}
