import { expect, test } from './support/fixtures';

const frameOf = ({ page }) => page.frameLocator('iframe');
const pageLogins = ({ signInAttempts }) =>
  signInAttempts.filter(({ method }) => method === 'login');

test('phpMyAdmin signs in once, reloads without the password, and logs out', async ({
  app,
  sandbox,
}) => {
  await app.open('bakery', { trustedPort: true });
  await app.section('MySQL');
  await app.press('bakery_shop');
  await app.press('Open phpMyAdmin');
  await expect(frameOf(app).getByText('Tables of bakery_shop')).toBeVisible();
  await expect(app.text('Bakery site · 127.0.0.1')).toBeVisible();

  const reloaded = app.page.waitForRequest(/phpMyAdmin/);
  await app.press('Reload');
  expect((await reloaded).method()).toBe('GET');
  await expect(frameOf(app).getByText('Tables of bakery_shop')).toBeVisible();
  expect([pageLogins(sandbox).length, sandbox.openSessions()]).toEqual([1, 1]);

  await app.press('Back');
  await expect(app.heading('Database')).toBeVisible();
  await expect.poll(sandbox.openSessions).toBe(0);
});

test('a refused login is not sent again, by a reload or a new visit', async ({ app, sandbox }) => {
  await app.open('bakery', { trustedPort: true });
  let posts = 0;
  await app.page.route('**/login/', (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    posts += 1;
    return route.fulfill({ status: 401 });
  });
  await app.section('MySQL');
  await app.press('Open phpMyAdmin');
  await expect(app.text('did not accept the automatic sign-in')).toBeVisible();
  await app.press('Reload');
  await app.press('Back');
  await app.press('Open phpMyAdmin');
  await expect(frameOf(app).getByLabel('Password')).toBeEmpty();
  expect(posts).toBe(1);
});

test('a token profile signs in on the panel’s own page', async ({ app, sandbox }) => {
  await app.open('club', { trustedPort: true });
  await app.section('MySQL');
  await app.press('Open phpMyAdmin');
  await frameOf(app).getByLabel('Username').fill('club');
  expect(pageLogins(sandbox)).toEqual([]);
  await frameOf(app).getByLabel('Password').fill(sandbox.accounts.club.password);
  await frameOf(app).getByRole('button').click();
  await expect(frameOf(app).getByText('club_members')).toBeVisible();
  await app.press('Back');
  await expect.poll(sandbox.openSessions).toBe(0);
});

test('a pinned host is explained, and opens outside without a login', async ({
  app,
  sandbox,
  context,
}) => {
  await app.open('bakery');
  await app.section('MySQL');
  await app.press('Open phpMyAdmin');
  await expect(app.heading('This opens in your browser')).toBeVisible();
  const opened = context.waitForEvent('page');
  await app.press('Open in your browser');
  await expect((await opened).getByLabel('Password')).toBeEmpty();
  expect(pageLogins(sandbox)).toEqual([]);
});

test('a page that fails says so, and can be tried again', async ({ app }) => {
  await app.open('bakery', { trustedPort: true });
  await app.page.route('**/login/', (route) => route.abort(), { times: 1 });
  await app.section('MySQL');
  await app.press('Open phpMyAdmin');
  await expect(app.heading('The page did not load')).toBeVisible();
  await app.press('Try again');
  await expect(frameOf(app).getByText('bakery_wordpress')).toBeVisible();
});

test('webmail gets its session and nothing else', async ({ app, watch, context }) => {
  const received: [string, string | null][] = [];
  watch.allow(/127\.0\.0\.1:2096/);
  await context.route('https://127.0.0.1:2096/**', (route, request) => {
    received.push([new URL(request.url()).pathname, request.postData()]);
    return route.fulfill({ contentType: 'text/html', body: 'Inbox' });
  });
  await app.open('club', { trustedPort: true });
  await app.section('Email');
  await app.press('walks@club.example');
  await app.press('Open webmail');
  await expect(frameOf(app).getByText('Inbox')).toBeVisible();
  await app.press('Back');

  await expect.poll(() => received.at(-1)).toEqual(['/logout/', null]);
  expect(received.filter(([, body]) => body)).toEqual([
    [expect.stringMatching(/^\/cpsess\d+\/login$/), expect.stringMatching(/^session=walks[^&]+$/)],
  ]);
});
