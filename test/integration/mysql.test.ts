import {
  changeDbPassword,
  createDatabase,
  createDbUser,
  listDatabases,
  listDbUsers,
  listRemoteHosts,
  readDbNaming,
  readPrivileges,
  setPrivileges,
} from '@/services/panel/mysql';
import { mysql } from '@dev/sandbox/calls/mysql';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const state = () => mysql(sandbox.accounts.bakery);

test('each list takes one request', async () => {
  const { panel } = connect();
  expect((await listDatabases(panel))[0]).toEqual({
    name: 'bakery_shop',
    sizeBytes: 212 * 1024 ** 2,
    users: ['bakery_reports', 'bakery_shop'],
  });
  expect(await listDbUsers(panel)).toContainEqual({
    name: 'bakery_wp',
    databases: ['bakery_staging', 'bakery_wordpress'],
  });
  expect(await listRemoteHosts(panel)).toEqual(['198.51.100.%', 'office.example.com']);
  expect(sandbox.requests).toHaveLength(3);
});

test('a server without prefixes has an empty one', async () => {
  state().prefix = null;
  expect(await readDbNaming(connect().panel)).toEqual({
    prefix: '',
    longest: { database: 64, user: 32 },
  });
});

test('privileges are replaced, and none revokes the access', async () => {
  const { panel } = connect();
  const pair = { user: 'bakery_wp', database: 'bakery_wordpress' };
  await setPrivileges(panel, { ...pair, privileges: ['LOCK TABLES', 'SELECT'] });
  expect(await readPrivileges(panel, pair.user, pair.database)).toEqual(['LOCK TABLES', 'SELECT']);

  await setPrivileges(panel, { ...pair, privileges: [] });
  expect(sent('Mysql::revoke_access_to_database')).toEqual([pair]);
  expect(await readPrivileges(panel, pair.user, pair.database)).toEqual([]);
});

test('a host whose password was not changed is reported', async () => {
  state().stuckHosts.push('198.51.100.%');
  await expect(
    changeDbPassword(connect().panel, 'bakery_wp', 'Long-enough-1'),
  ).rejects.toMatchObject({
    kind: 'passwordPartlyChanged',
    message: expect.stringContaining('198.51.100.%: No matching row.'),
  });
});

test('a weak password is named as the reason', async () => {
  await expect(createDbUser(connect().panel, 'bakery_new', 'aaaaaaaa')).rejects.toMatchObject({
    kind: 'weakPassword',
  });
});

test('a write whose reply is lost is sent once', async () => {
  sandbox.loseReply('Mysql::create_database');
  await expect(createDatabase(connect().panel, 'bakery_new')).rejects.toMatchObject({
    kind: 'outcomeUnknown',
  });
  expect(sent('Mysql::create_database')).toHaveLength(1);
});
