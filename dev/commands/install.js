// Runs before anything is installed, so it is plain JavaScript with no packages.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync, statSync } = require('node:fs');

const packagesIn = (lockfile) =>
  existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {};

const installed = packagesIn('node_modules/.package-lock.json');
const satisfied = Object.entries(packagesIn('package-lock.json')).every(
  ([place, { version, optional }]) => !place || optional || installed[place]?.version === version,
);

// `npm ci` empties node_modules first, and git worktrees may all be using the same one.
const mayBeShared =
  existsSync('node_modules') &&
  (statSync('.git', { throwIfNoEntry: false })?.isFile() || existsSync('.git/worktrees'));

if (!satisfied && mayBeShared) {
  console.warn('node_modules does not match package-lock.json, and was left as it is.');
} else if (!satisfied) {
  console.log('Installing packages…');
  const args = ['ci', '--include=dev', '--no-audit', '--no-fund'];
  process.exitCode = spawnSync('npm', args, { stdio: 'inherit' }).status ?? 1;
}
