import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { logins } from '../sandbox/logins';
import { filesUnder, inProject, readJson } from './files';
import { runExpo } from './programs';

const PLATFORMS = ['android', 'ios'];
const NOT_SHIPPED = /^\/?(dev|test|bench)\//;

// Hermes's compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the phones' bundles, which also catches imports that only the web accepts. */
export async function checkBundles() {
  const folder = inProject('.cache/bundles');
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ...['--output-dir', folder, '--source-maps'],
  ]);

  const { fileMetadata } = readJson(path.join(folder, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const bundle = path.join(folder, fileMetadata[platform].bundle);
    const sources: string[] = readJson(`${bundle}.map`).sources;
    assert(sources.includes('/src/App.tsx'), 'The source map no longer names files as expected.');
    assert.deepEqual(
      sources.filter((source) => NOT_SHIPPED.test(source)),
      [],
    );
    console.log(
      `${platform}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB, ${sources.length} modules`,
    );
  }

  const secrets = Object.values(logins).flatMap(({ password, token }) => [password, token]);
  for (const file of filesUnder(folder)) {
    const bytes = readFileSync(file);
    assert(!secrets.some((secret) => bytes.includes(secret)), `${file} holds a sandbox login.`);
  }
}
