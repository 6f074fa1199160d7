import fs from 'node:fs';
import { join } from 'node:path';

import type { Sandbox } from '@dev/sandbox';
import type { AccountName } from '@dev/sandbox/logins';

import type { App, Seed } from './app';

/** Signs in, opens Files, and walks down `folders`. */
export async function openFolder(app: App, account: AccountName, folders: string[], seed?: Seed) {
  await app.open(account, seed);
  await app.section('Files');
  for (const folder of folders) await enter(app, folder);
  await app.button('Add').waitFor();
}

export async function enter(app: App, folder: string) {
  await app.press(folder);
  await app.button(folder).and(app.page.locator('[aria-disabled="true"]')).waitFor();
}

/** Picks from a row's "…" menu. */
export async function choose(app: App, name: string, action: string) {
  await app.press(`Actions for ${name}`);
  await app.press(action);
}

export async function uploadFiles(
  app: App,
  files: Record<string, string | Buffer>,
  from = 'Upload files',
) {
  await app.press('Add');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(from)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: name.endsWith('.png') ? 'image/png' : 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** What an account's home really holds. */
export function diskOf(sandbox: Sandbox, account: AccountName = 'bakery') {
  const at = (path: string) => join(sandbox.accounts[account].folder, path);
  return {
    at,
    has: (path: string) => fs.existsSync(at(path)),
    text: (path: string) => fs.readFileSync(at(path), 'utf8'),
    names: (path: string) => fs.readdirSync(at(path)).sort(),
    mode: (path: string) => (fs.statSync(at(path)).mode & 0o777).toString(8),
  };
}
