import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { filesUnder, inProject } from '../commands/files';
import { runExpo } from '../commands/programs';
import type { LocalSupabase } from '../localSupabase';

const INPUTS = [
  'app.config.ts',
  'assets',
  'index.ts',
  'metro.config.js',
  'package-lock.json',
  'patches',
  'src',
  'supabase/functions',
  'tsconfig.json',
];

/** Slower, but React and React Native report misuse only in this mode. */
const developmentMode = process.env.HOSTKEEL_BUILD === 'development';

export const previewFolder = inProject('.cache', developmentMode ? 'preview-dev' : 'preview');

function digest(settings: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  const inputs = INPUTS.map((input) => inProject(input)).filter(existsSync);
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the app for the web, unless nothing that goes into it has changed. */
export async function buildPreview(supabase: LocalSupabase | undefined) {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', previewFolder];
  if (developmentMode) args.push('--dev');
  const env = {
    EXPO_PUBLIC_SUPABASE_URL: supabase?.url,
    EXPO_PUBLIC_SUPABASE_ANON_KEY: supabase?.key,
    // In development mode, loading a split chunk without a Metro server reloads the page.
    EXPO_NO_BUNDLE_SPLITTING: String(developmentMode),
  };
  const stamp = path.join(previewFolder, '.inputs');
  const inputs = digest({ args, env });
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;

  console.log('Building the app for the browser…');
  await runExpo(args, { env });
  writeFileSync(stamp, inputs);
}
