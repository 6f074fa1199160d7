import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The default export of each TypeScript file in `folder`, so that adding one edits no list. */
export function discover<T>(folder: string): T[] {
  const files = readdirSync(folder).filter((file) => file.endsWith('.ts'));
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- tsx, Jest and Playwright all compile what `require` loads
  return files.sort().map((file) => require(join(folder, file)).default);
}
