import type { Sandbox } from '@dev/sandbox';

import type { App } from './app';

export const openFreeUpSpace = (app: App) => app.role('progressbar', 'Disk').click();

/** On the panel route: lets a scan list the home, and holds it there until the result is called. */
export async function scanHomeOnly(app: App, sandbox: Sandbox) {
  const home = sandbox.hold('Fileman::list_files');
  await openFreeUpSpace(app);
  await home.arrived;
  home.release();
  return sandbox.hold('Fileman::list_files').release;
}
