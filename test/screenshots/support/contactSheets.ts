import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { launchOptions } from '@dev/preview/chromium';

import { look, screenshotsFolder } from './look';

const SCREENS_PER_SHEET = Math.max(1, Math.floor(1650 / look.width));
const DARK = '.dark.png';

/** The folder's screens that were pictured after `time`, in the order taken. */
function screensSince(folder: string, time: number): string[] {
  return readdirSync(folder)
    .filter((file) => file.endsWith(DARK))
    .map((file) => ({ file, takenAt: statSync(path.join(folder, file)).mtimeMs }))
    .filter(({ takenAt }) => takenAt >= time)
    .sort((a, b) => a.takenAt - b.takenAt)
    .map(({ file }) => path.basename(file, DARK));
}

async function drawSheet(page: Page, file: string, screens: string[]) {
  const picture = (name: string) =>
    `<img style="display: block; margin-top: 8px; border-radius: 12px"
      src="data:image/png;base64,${readFileSync(path.join(path.dirname(file), name), 'base64')}">`;
  const columns = screens.map(
    (name) => `<div>${name}${picture(`${name}.light.png`)}${picture(name + DARK)}</div>`,
  );
  await page.setContent(
    `<main style="display: inline-flex; gap: 12px; padding: 12px; background: #c9cad6;
      font: 600 18px sans-serif">${columns.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: file });
  console.log(`${path.relative('.', file)}: ${screens.join(', ')}`);
}

/** Lays this run's pictures side by side, light above dark, so that one look covers many. */
export async function makeContactSheets(since: number) {
  if (!existsSync(screenshotsFolder)) return;
  const sets = readdirSync(screenshotsFolder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => path.join(screenshotsFolder, name))
    .map((folder) => ({ folder, screens: screensSince(folder, since) }))
    .filter(({ screens }) => screens.length > 0);
  if (sets.length === 0) return;

  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage();
    for (const { folder, screens } of sets) {
      const oldSheets = readdirSync(folder).filter((file) => /^sheet-\d+\.png$/.test(file));
      oldSheets.forEach((file) => rmSync(path.join(folder, file)));
      for (let number = 1; screens.length > 0; number++) {
        const file = path.join(folder, `sheet-${number}.png`);
        await drawSheet(page, file, screens.splice(0, SCREENS_PER_SHEET));
      }
    }
  } finally {
    await browser.close();
  }
}
