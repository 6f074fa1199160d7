import { cleanUp } from '@dev/commands/command';
import { prepareBrowser } from '@dev/commands/requirements';
import { makeContactSheets } from '@test/screenshots/support/contactSheets';

export default async function globalSetup() {
  try {
    await prepareBrowser();
  } catch (error) {
    await cleanUp();
    throw error;
  }
  const startedAt = Date.now();
  return () => makeContactSheets(startedAt).finally(cleanUp);
}
