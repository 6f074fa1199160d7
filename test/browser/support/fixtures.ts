import { test as base, expect } from '@playwright/test';

import { announcedSupabase } from '@dev/localSupabase';
import { servePreview, type Preview } from '@dev/preview/server';
import { startSandbox, type Sandbox, type SandboxOptions } from '@dev/sandbox';
import { feedbackRows } from '@test/support/feedbackRows';

import { createApp, type App } from './app';
import { startWatch, type Watch } from './watch';

interface PerTest {
  app: App;
  preview: Preview;
  watch: Watch;
  /** The stored rows whose message holds `marker`. Skips the test without a local Supabase. */
  storedFeedback: (marker: string) => Promise<Record<string, unknown>[]>;
}

interface PerWorker {
  /** Set with `test.use`, at the top of a file. */
  sandboxOptions: SandboxOptions;
  sandbox: Sandbox;
}

export const test = base.extend<PerTest, PerWorker>({
  sandboxOptions: [{}, { scope: 'worker', option: true }],

  sandbox: [
    async ({ sandboxOptions }, provide) => {
      const sandbox = await startSandbox(sandboxOptions);
      await provide(sandbox);
      await sandbox.stop();
    },
    { scope: 'worker' },
  ],

  async preview({ sandbox }, provide) {
    const preview = await servePreview(sandbox);
    await provide(preview);
    preview.stop();
  },

  watch: [
    async ({ context, sandbox, preview }, provide) => {
      await sandbox.reset();
      const watch = startWatch(context, sandbox, preview);
      await provide(watch);
      expect(await watch.problems(), 'errors, leaks and stray requests').toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page, sandbox, preview, locale }, provide) =>
    provide(createApp(page, sandbox, preview, locale?.startsWith('es') ? 'es' : 'en')),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async storedFeedback({}, provide) {
    const supabase = announcedSupabase();
    base.skip(!supabase, 'needs the local Supabase');
    await provide((marker) => feedbackRows(supabase!, marker));
  },
});

export { expect };
