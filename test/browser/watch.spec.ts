import { servePreview } from '@dev/preview/server';

import { expect, test } from './support/fixtures';
import { startWatch } from './support/watch';

test('the watch on every test notices errors, leaks and stray requests', async ({
  browser,
  sandbox,
  preview,
}) => {
  const { password, token } = sandbox.accounts.bakery;
  const stranger = await servePreview(sandbox);
  const context = await browser.newContext();
  const watch = startWatch(context, sandbox, preview);
  const page = await context.newPage();
  await page.goto(`${preview.url}/metadata.json`);
  expect(await watch.problems()).toEqual([]);

  await page.evaluate(`
    localStorage.kept = '${password}';
    console.log('${token}');
    console.error('broken');
    setTimeout(() => { throw new Error('uncaught') });
    fetch('/?token=${token}');
    fetch('${stranger.url}', { mode: 'no-cors' });`);

  await expect
    .poll(async () => (await watch.problems()).sort())
    .toEqual([
      `Request to ${stranger.url}/`,
      `Secret in URL ${preview.url}/?token=${token}`,
      `Secret in console.log: ${token}`,
      `Secret in localStorage kept = ${password}`,
      expect.stringMatching(/^Uncaught Error: uncaught/),
      'console.error: broken',
    ]);
  await context.close();
  stranger.stop();
});
