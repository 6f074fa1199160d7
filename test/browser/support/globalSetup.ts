import { cleanUp } from '@dev/commands/command';
import { ensureLocalSupabase } from '@dev/localSupabase';
import { buildPreview } from '@dev/preview/build';
import { makeContactSheets } from '@test/screenshots/support/contactSheets';

export default async function globalSetup() {
  try {
    await buildPreview(await ensureLocalSupabase());
  } catch (error) {
    await cleanUp();
    throw error;
  }
  const startedAt = Date.now();
  return () => makeContactSheets(startedAt).finally(cleanUp);
}
