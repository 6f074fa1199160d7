import { chooseOpening, prepareVisit } from '@/services/visit';
import { replay } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const server = {
  host: '127.0.0.1',
  panelPort: 2083,
  authMode: 'password',
  pinned: false,
  loginRefused: false,
} as const;
const tool = chooseOpening({ panel: '/a?b=1&c=2' }, server);
const webmail = chooseOpening({ webmail: 'info@example.com' }, server);

test('the password goes in the body alone, exactly as it is', async () => {
  const pass = ' p&goto_uri=+%é ';
  await sandbox.accounts.bakery.setPassword(pass);
  const { url, form } = await prepareVisit(connect(), tool);
  expect(url).toBe('https://127.0.0.1:2083/login/');
  expect(Object.fromEntries(new URLSearchParams(form))).toEqual({
    user: 'bakery',
    pass,
    goto_uri: '/a?b=1&c=2',
  });
});

test('a password that the server has not accepted never reaches the view', async () => {
  const connection = connect('bakery', { secrets: { secret: 'wrong' } });
  await expect(prepareVisit(connection, tool)).rejects.toMatchObject({ kind: 'signInRefused' });
});

test('webmail gets a session, and no password', async () => {
  const { url, form } = await prepareVisit(connect(), webmail);
  expect(url).toMatch(/^https:\/\/127\.0\.0\.1:2096\/cpsess\d+\/login$/);
  expect([...new URLSearchParams(form).keys()]).toEqual(['session']);
  expect(sent('Session::create_webmail_session_for_mail_user')).toEqual([
    { login: 'info', domain: 'example.com' },
  ]);
});

const webmailWith = (changes: object) => {
  const data = { session: 's', token: '/cpsess1', hostname: null, ...changes };
  const panel = replay({ 'Session::create_webmail_session_for_mail_user': { status: 1, data } });
  return prepareVisit({ panel } as never, webmail);
};

test('a session for another mail host is tied to that origin', async () => {
  expect(await webmailWith({ hostname: 'Mail.localhost' })).toMatchObject({
    origin: 'https://mail.localhost:2096',
    url: 'https://mail.localhost:2096/cpsess1/login',
  });
});

test.each([{ token: '@other.localhost/cpsess1' }, { hostname: 'other.localhost/x?' }])(
  'a reply with %j is not turned into an address',
  (changes) => expect(webmailWith(changes)).rejects.toMatchObject({ kind: 'replyNotUnderstood' }),
);
