import type { Sandbox } from '@dev/sandbox';
import { logins, type AccountName } from '@dev/sandbox/logins';

import type { App } from './app';

/** From the list of servers to a filled-in editor. `typed` replaces fields, by their labels. */
export async function fillInServer(app: App, sandbox: Sandbox, name: AccountName, typed = {}) {
  const { label, username, authMode, secret } = logins[name];
  await app.press('Add server');
  await app.press('Advanced');
  if (authMode === 'token') await app.press('Use API token');
  const fields = {
    Label: label,
    Host: sandbox.host,
    Username: username,
    [authMode === 'token' ? 'API token' : 'Password']: secret,
    'Panel port': sandbox.panelPort,
    'FTP port': sandbox.ftpPort ?? 1,
    ...typed,
  };
  for (const [field, text] of Object.entries(fields)) await app.fill(field, String(text));
}

export async function swipeLeft({ page }: App, row: ReturnType<App['row']>) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
