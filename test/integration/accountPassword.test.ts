import { verifyLogin } from '@/services/panel/account';
import { availableFtpServers } from '@dev/ftp';
import { logins } from '@dev/sandbox/logins';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox();
const CHANGE = 'UserManager::change_password';
const { password: current, token } = logins.bakery;
const next = 'New pass+word & 100% ñ';

const withToken = (ftpPassword: string | null, overrides = {}) =>
  connect('bakery', { address: { authMode: 'token' }, secrets: { ftpPassword }, ...overrides });

test('the new password is stored before a waiting request goes out with it', async () => {
  const whenStored = jest.fn();
  const { panel, changePassword } = connect('bakery', {
    async onSecretsChanged(secrets) {
      // A whole round trip, in which a request that did not wait would arrive.
      await verifyLogin(connect('fresh').panel);
      whenStored(secrets, secretsSent());
    },
  });
  const secretsSent = () =>
    sandbox.signInAttempts
      .filter(({ username }) => username === 'bakery')
      .map(({ secret }) => secret);

  await Promise.all([changePassword(current, next), verifyLogin(panel)]);
  expect(whenStored).toHaveBeenCalledWith({ secret: next, ftpPassword: null }, [current]);
  expect(secretsSent()).toEqual([current, next]);
});

test('a wrong current password is not sent, and a weak new one changes nothing', async () => {
  const { panel, changePassword } = connect();
  await expect(changePassword('wrong', next)).rejects.toMatchObject({
    kind: 'currentPasswordWrong',
  });
  expect(sent(CHANGE)).toEqual([]);
  await expect(changePassword(current, 'sunshine')).rejects.toMatchObject({ kind: 'weakPassword' });
  await verifyLogin(panel);
});

test('after a lost reply neither password is tried', async () => {
  const [onStopped, onSecretsChanged] = [jest.fn(), jest.fn()];
  const { panel, changePassword } = connect('bakery', { onStopped, onSecretsChanged });
  sandbox.loseReply(CHANGE);

  await expect(changePassword(current, next)).rejects.toThrow('either password may now be right');
  await expect(verifyLogin(panel)).rejects.toMatchObject({ kind: 'passwordUncertain' });
  expect(onStopped.mock.calls).toMatchObject([[{ kind: 'passwordUncertain' }]]);
  expect(onSecretsChanged).not.toHaveBeenCalled();
  expect(sandbox.signInAttempts).toHaveLength(1);
});

test('a phone that cannot store the new password says so, and still uses it', async () => {
  const onSecretsChanged = () => Promise.reject(new Error('The keychain is locked.'));
  const { changePassword, withPassword } = connect('bakery', { onSecretsChanged });
  await expect(changePassword(current, next)).rejects.toMatchObject({ kind: 'passwordNotStored' });
  expect(await withPassword(String)).toBe(next);
});

test.each([
  [current, [[{ secret: token, ftpPassword: next }]]],
  ['another-password', []],
  [null, []],
])(
  'a token stays, and its FTP password %s follows only if it was the old one',
  async (ftpPassword, stored) => {
    const onSecretsChanged = jest.fn();
    await withToken(ftpPassword, { onSecretsChanged }).changePassword(current, next);
    expect(sandbox.accounts.bakery.password).toBe(next);
    expect(onSecretsChanged.mock.calls).toEqual(stored);
  },
);

test('a token goes on working after a lost reply', async () => {
  const onStopped = jest.fn();
  const { panel, changePassword } = withToken(current, { onStopped });
  sandbox.loseReply(CHANGE);
  await expect(changePassword(current, next)).rejects.toMatchObject({ kind: 'passwordUncertain' });
  await verifyLogin(panel);
  expect(onStopped).not.toHaveBeenCalled();
});

const testWithFtp = availableFtpServers().length > 0 ? test : test.skip;

testWithFtp.each([
  ['password', () => connect()],
  ['token', () => withToken(current)],
])('FTP of a %s profile waits for the new password, and stops on a lost reply', async (_, open) => {
  const { files, changePassword } = open();
  await Promise.all([changePassword(current, next), files.checkFtp()]);

  sandbox.loseReply(CHANGE);
  await expect(changePassword(next, 'A third password')).rejects.toThrow('either password');
  files.dropIdle();
  await expect(files.checkFtp()).rejects.toMatchObject({ kind: 'passwordUncertain' });
});
