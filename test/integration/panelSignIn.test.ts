import { readAccountInfo, readFeatures, verifyLogin } from '@/services/panel/account';
import { deleteMailbox, listMailboxes } from '@/services/panel/mailboxes';
import { memoryTrust } from '@dev/memoryTrust';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect } = withSandbox({ ftp: false });
const failure = (kind: string, words = /./) => ({ kind, message: expect.stringMatching(words) });

describe.each(['panelPort', 'trustedPort'] as const)('on the %s', (port) => {
  const open = (overrides = {}) =>
    connect('bakery', { address: { panelPort: sandbox[port] }, ...overrides });

  test('the password arrives byte for byte, in one request', async () => {
    const secret = ' a+b & c:100% пароль 密码 🔑 ';
    await sandbox.accounts.bakery.setPassword(secret);
    await verifyLogin(open().panel);
    expect(sandbox.signInAttempts).toEqual([
      { username: 'bakery', method: 'basic', secret, accepted: true },
    ]);
  });

  test('a wrong password costs one attempt, however much is asked', async () => {
    const onStopped = jest.fn();
    const { panel, withPassword } = open({ secrets: { secret: 'wrong' }, onStopped });
    const asked = [
      readAccountInfo(panel),
      listMailboxes(panel),
      deleteMailbox(panel, 'info@example.com'),
      withPassword(String),
    ];

    expect(await Promise.allSettled(asked)).toMatchObject(
      asked.map(() => ({
        reason: failure('signInRefused', /Check the username and the password/),
      })),
    );
    await expect(verifyLogin(panel)).rejects.toMatchObject(failure('signInRefused'));
    expect(sandbox.signInAttempts).toHaveLength(1);
    expect(onStopped).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['botFilter', 'botFilter', /bot filter on 127.0.0.1 .* Ask your provider/],
    ['waitingPage', 'botFilter', /bot filter/],
    ['webPage', 'notPanel', /port \d+ with a web page, not the control panel/],
    ['whm', 'whmPort', /Port \d+ is for WHM.* 2083/],
    ['webmail', 'webmailPort', /Port \d+ is for webmail.* 2083/],
    ['redirect', 'redirected', /another address, and your login was not sent on/],
    ['serverError', 'serverError', /error 503.* Try again later/],
    ['rateLimit', 'tooManyRequests', /Wait a minute/],
  ] as const)(
    '%s has its own words, and leaves the password in use',
    async (impostor, kind, words) => {
      const { panel } = open();
      const undo = sandbox.answerAs(impostor);
      await expect(readAccountInfo(panel)).rejects.toMatchObject(failure(kind, words));
      undo();
      await expect(verifyLogin(panel)).resolves.toBeUndefined();
    },
  );

  test('a two-factor code is sent once, and asked for again when its cookie dies', async () => {
    sandbox.demandTwoFactor('123456');
    const { panel } = open({ twoFactorCode: '123 456' });
    await Promise.all([readAccountInfo(panel), listMailboxes(panel), readFeatures(panel)]);

    sandbox.endSessions();
    await expect(listMailboxes(panel)).rejects.toMatchObject(failure('signInRefused'));
    expect(sandbox.signInAttempts).toMatchObject([{ method: 'login', accepted: true }]);
  });
});

test.each([undefined, '000000'])(
  'the two-factor code %s is refused once',
  async (twoFactorCode) => {
    sandbox.demandTwoFactor('123456');
    await expect(readAccountInfo(connect('bakery', { twoFactorCode }).panel)).rejects.toMatchObject(
      failure('signInRefused'),
    );
    expect(sandbox.signInAttempts).toHaveLength(1);
  },
);

test('a token signs in, and lends no password', async () => {
  const { panel, withPassword } = connect('club');
  await verifyLogin(panel);
  await expect(withPassword(String)).rejects.toMatchObject(failure('needsPassword'));
  expect(sandbox.signInAttempts).toMatchObject([{ method: 'token', accepted: true }]);
});

test.each([
  [2087, 'whmPort'],
  [2096, 'webmailPort'],
])('port %d is turned down without being dialled', async (panelPort, kind) => {
  const dial = jest.fn();
  const network = { sockets: { connect: dial, listen: dial }, fetch: dial };
  const { panel } = connect('bakery', { address: { panelPort }, network });
  await expect(verifyLogin(panel)).rejects.toMatchObject(failure(kind, /2083/));
  expect(dial).not.toHaveBeenCalled();
});

test('an unknown certificate gets no password', async () => {
  const { panel } = connect('bakery', { trust: memoryTrust() });
  await expect(verifyLogin(panel)).rejects.toMatchObject(failure('certificateUntrusted'));
  expect(sandbox.signInAttempts).toEqual([]);
});

test('calls that waited for a first one share its failure, unsent', async () => {
  sandbox.loseReply('Variables::get_user_information');
  const { panel } = connect();
  const asked = [
    verifyLogin(panel),
    listMailboxes(panel),
    deleteMailbox(panel, 'info@example.com'),
  ];
  expect(await Promise.allSettled(asked)).toMatchObject(
    asked.map(() => ({ reason: failure('connectionLost') })),
  );
  expect(sandbox.signInAttempts).toHaveLength(1);
});

test('nothing goes out after close, and the owner is not asked for a password', async () => {
  const onStopped = jest.fn();
  const connection = connect('bakery', { onStopped });
  connection.close();
  await expect(verifyLogin(connection.panel)).rejects.toMatchObject(failure('cancelled'));
  expect(sandbox.signInAttempts).toEqual([]);
  expect(onStopped).not.toHaveBeenCalled();
});
