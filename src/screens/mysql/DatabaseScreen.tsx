import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirmDelete } from '@/components/overlay/confirm';
import { optionsOf, pickOption } from '@/components/overlay/pickOption';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { ItemBody } from '@/components/state/QueryState';
import { UsageSummary } from '@/components/UsageSummary';
import type { Database } from '@/domain/mysql';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { BYTES_PER_MB, formatBytes } from '@/i18n/format';
import { readServer } from '@/stores/serverData';

import { removeDatabase } from './changes';
import { PhpMyAdminButton } from './PhpMyAdminButton';
import { databasesQuery, dbUsersQuery } from './queries';

export function DatabaseScreen({ route }: ScreenProps<'Database'>) {
  const { name } = route.params;
  return (
    <Screen title={t('mysql.databases.one')}>
      <ItemBody query={useServerQuery(databasesQuery)} name={name} find={(it) => it.name === name}>
        {(database) => <DatabaseDetails {...database} />}
      </ItemBody>
    </Screen>
  );
}

function DatabaseDetails({ name: database, sizeBytes, users }: Database) {
  const navigation = useNavigation();
  const openPrivileges = (user: string) => navigation.navigate('DbPrivileges', { user, database });

  const addUser = useTask(async () => {
    const names = (await readServer(dbUsersQuery)).map(({ name }) => name);
    const others = optionsOf(names.filter((name) => !users.includes(name)));
    const options = [{ value: null, label: t('mysql.users.new') }, ...others];
    const title = t('mysql.databases.addUser');
    const user = others.length > 0 ? await pickOption<string | null>({ title, options }) : null;
    if (user === null) navigation.navigate('NewDbUser', { database });
    else if (user) openPrivileges(user);
  });

  async function remove() {
    const deleted = await confirmDelete(database, {
      message: t('mysql.databases.deleteMessage', { size: formatBytes(sizeBytes) }),
      action: () => removeDatabase(database),
    });
    if (deleted) navigation.goBack();
  }

  return (
    <>
      <UsageSummary name={database} usedMB={sizeBytes / BYTES_PER_MB} />
      <PhpMyAdminButton database={database} />
      <Section title={t('mysql.users.title')}>
        {users.map((user) => (
          <Row
            key={user}
            needsServer
            icon="person-outline"
            title={user}
            detail={t('mysql.privileges.change')}
            onPress={() => openPrivileges(user)}
          />
        ))}
        {users.length === 0 && <Banner message={t('mysql.databases.needsUser')} />}
        <Button
          needsServer
          variant={users.length === 0 ? 'filled' : 'plain'}
          icon="add"
          label={t('mysql.databases.addUser')}
          busy={addUser.busy}
          onPress={addUser.run}
        />
      </Section>
      <Button
        needsServer
        variant="tinted"
        tone="danger"
        label={t('mysql.databases.delete')}
        onPress={remove}
      />
    </>
  );
}
