import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './dev/preview/chromium';
import { look } from './test/screenshots/support/look';

const { reducedMotion, ...device } = phone;

export default defineConfig({
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...device,
    contextOptions: { reducedMotion },
    launchOptions: launchOptions(),
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.shots.ts',
      timeout: 300_000,
      use: {
        viewport: { ...phone.viewport, width: look.width },
        locale: look.language === 'es' ? 'es-ES' : phone.locale,
        // Only Chromium's phone mode can enlarge text.
        isMobile: look.textScale !== 1,
      },
    },
  ],
});
