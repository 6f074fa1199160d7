import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test as browserTest } from '@test/browser/support/fixtures';

import { horizontalOverflow, seriousAxeFindings } from './inspect';
import { look, screenshotsFolder } from './look';

/** As on a phone, words grow and icons do not. */
function enlargeText(percent: number) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    * { text-size-adjust: ${percent}% !important }
    [style*='ionicons' i] { text-size-adjust: 100% !important }`);
  document.adoptedStyleSheets = [sheet];
}

async function showIn(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

export const test = browserTest.extend<{ shot: (name: string) => Promise<void> }>({
  async shot({ page }, provide, { file }) {
    if (look.textScale !== 1) await page.addInitScript(enlargeText, look.textScale * 100);
    const folder = path.join(screenshotsFolder, path.basename(file, '.shots.ts') + look.suffix);

    await provide(async (name) => {
      for (const scheme of ['light', 'dark'] as const) {
        await showIn(page, scheme);
        const picture = path.join(folder, `${name.replace(/[^\w.-]+/g, '-')}.${scheme}.png`);
        await page.screenshot({ path: picture, animations: 'disabled' });
        const findings = await seriousAxeFindings(
          page,
          scheme === 'dark' ? 'color-contrast' : undefined,
        );
        expect.soft(findings, `accessibility of ${name}, ${scheme}`).toEqual([]);
      }
      expect.soft(await horizontalOverflow(page), `overflow in ${name}`).toEqual([]);
      await showIn(page, 'light');
    });
  },
});
