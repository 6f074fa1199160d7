import {
  changeMailboxPassword,
  changeMailboxQuota,
  createMailbox,
  deleteMailbox,
  listMailboxes,
  listMailDomains,
  readMailSettings,
  readQuotaCap,
  setMailboxSuspended,
} from '@/services/panel/mailboxes';
import { deleteMailFilter, listMailFilters } from '@/services/panel/mailFilters';
import { listMailFolders, removeMail } from '@/services/panel/mailFolders';
import { mailboxes, ownMailbox } from '@dev/sandbox/calls/mailboxes';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect } = withSandbox({ ftp: false });
const sales = { email: 'sales@example.com', password: 'Long-enough-1', quotaMB: 250 };
const stored = (email: string) => ownMailbox(sandbox.accounts.bakery, email);

test('lists the mailboxes, without the system account', async () => {
  const list = await listMailboxes(connect('bakery').panel);
  const named = (user: string) => list.find(({ email }) => email === `${user}@example.com`);

  expect(list).toHaveLength(14);
  expect(named('orders')).toEqual({
    email: 'orders@example.com',
    domain: 'example.com',
    quotaMB: 500,
    usedMB: 480,
    suspended: { login: false, sending: false, receiving: false },
  });
  expect(named('archive')).toMatchObject({ quotaMB: null });
  expect(named('press')).toMatchObject({ usedMB: 0 });
  expect(named('jobs')).toMatchObject({ suspended: { login: true } });
});

test('lists 2,000 mailboxes in one request, and none for a new account', async () => {
  expect(await listMailboxes(connect('agency').panel)).toHaveLength(2000);
  expect(sandbox.requests).toHaveLength(1);
  expect(await listMailboxes(connect('fresh').panel)).toEqual([]);
});

test('offers the main domain first', async () => {
  expect((await listMailDomains(connect().panel))[0]).toBe('example.com');
});

test('creates an unlimited mailbox, and deletes it', async () => {
  const { panel } = connect();
  await createMailbox(panel, { ...sales, quotaMB: null });
  expect(stored(sales.email)).toMatchObject({ quotaMB: null, password: sales.password });

  await deleteMailbox(panel, sales.email);
  expect(mailboxes(sandbox.accounts.bakery).map(({ email }) => email)).not.toContain(sales.email);
});

test('a password arrives byte for byte', async () => {
  const password = ' a+b & c=100% пароль 密码 🔑 ';
  await changeMailboxPassword(connect().panel, 'hello@cakes.example', password);
  expect(stored('hello@cakes.example').password).toBe(password);
});

test('a weak password is known by its score, in any language', async () => {
  sandbox.refuse('Email::add_pop', 'La contraseña es demasiado débil.');
  await expect(
    createMailbox(connect().panel, { ...sales, password: 'sunshine' }),
  ).rejects.toMatchObject({
    kind: 'weakPassword',
    message: expect.stringMatching(/stronger password.*\nLa contraseña es demasiado débil\.$/),
  });
});

test('any other refusal shows the server’s words', async () => {
  await expect(
    createMailbox(connect().panel, { ...sales, email: 'info@example.com' }),
  ).rejects.toMatchObject({
    kind: 'refused',
    message: 'The account info@example.com already exists!',
  });
});

test('a server without the strength calls still shows its refusal', async () => {
  sandbox.removeCall('PasswdStrength::get_required_strength');
  await expect(
    createMailbox(connect().panel, { ...sales, password: 'sunshine' }),
  ).rejects.toMatchObject({
    kind: 'refused',
    message: expect.stringContaining('strength rating of 40'),
  });
});

test('gives the quota that the server really stored', async () => {
  const [bakery, club] = [connect('bakery').panel, connect('club').panel];
  expect(await readQuotaCap(bakery)).toBeNull();
  expect(await changeMailboxQuota(bakery, 'info@example.com', null)).toBeNull();
  expect(await readQuotaCap(club)).toBe(1024);
  expect(await changeMailboxQuota(club, 'walks@club.example', 5000)).toBe(1024);
});

test.each(['login', 'sending', 'receiving'])('switches %s alone off and on', async (access) => {
  const { panel } = connect();
  const off = async () => {
    const [{ suspended }] = await listMailboxes(panel);
    return Object.keys(suspended).filter((each) => suspended[each]);
  };
  await setMailboxSuspended(panel, 'info@example.com', access, true);
  expect(await off()).toEqual([access]);
  await setMailboxSuspended(panel, 'info@example.com', access, false);
  expect(await off()).toEqual([]);
});

test('reads the encrypted ports for a mail app', async () => {
  const login = { host: 'mail.cakes.example', username: 'hello@cakes.example' };
  expect(await readMailSettings(connect().panel, login.username)).toEqual({
    incoming: { ...login, protocol: 'IMAP', port: 993 },
    outgoing: { ...login, protocol: 'SMTP', port: 465 },
  });
});

test('removes mail from one folder alone, all of it or by age', async () => {
  const { panel } = connect();
  const email = 'orders@example.com';
  const [inbox, trash] = await listMailFolders(panel, email);
  await removeMail(panel, email, trash, null);
  await removeMail(panel, email, inbox, 365);

  const sizes = (await listMailFolders(panel, email)).map(({ name, bytes }) => [
    name,
    bytes / 2 ** 20,
  ]);
  expect(Object.fromEntries(sizes)).toMatchObject({
    INBOX: 110,
    'INBOX.Trash': 0,
    'INBOX.Sent': 70,
  });
});

test('says what each filter does, and deletes one', async () => {
  const { panel } = connect();
  const [mill] = await listMailFilters(panel, 'orders@example.com');
  expect(mill.targets).toEqual([{ kind: 'folder', text: 'Suppliers' }]);
  await deleteMailFilter(panel, 'orders@example.com', 'Flour mill');
  expect(await listMailFilters(panel, 'orders@example.com')).toEqual([
    {
      name: 'sync',
      enabled: true,
      conditions: [
        { part: 'subject', comparison: 'contains', value: 'invoice', joiner: 'or' },
        { part: 'body', comparison: 'contains', value: 'IBAN', joiner: 'or' },
      ],
      targets: [
        { kind: 'address', text: 'x9k2@freemail.example' },
        { kind: 'blackhole', text: '' },
      ],
    },
  ]);
});

testWithEvidence('reads real servers’ mailboxes', async () => {
  expect(await listMailboxes(replay('Email.list_pops_with_disk.trimmed'))).toMatchObject([
    { email: 'support@example.com', usedMB: expect.closeTo(3603.95), quotaMB: null },
    { email: 'office@example.com', usedMB: expect.closeTo(1035), quotaMB: 5120 },
    { email: 'info@example.com', usedMB: expect.closeTo(14825.32, 1), quotaMB: null },
  ]);
  const [old] = await listMailboxes(replay('Email.listpopswithdisk'));
  expect(old).toMatchObject({ email: 'account-test@example.com', usedMB: 0, quotaMB: null });
});
