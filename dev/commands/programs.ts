import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { atExit } from './command';
import { inProject } from './files';

interface RunOptions extends Pick<SpawnOptions, 'cwd'> {
  env?: Record<string, string | undefined>;
}

export function findProgram(...names: string[]): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

const spawnOptions = ({ cwd = inProject(), env }: RunOptions) => ({
  cwd,
  env: { ...process.env, ...env },
});

/** Shows the program's output as it comes, and tells whether it succeeded. */
export async function run(program: string, args: string[], options: RunOptions = {}) {
  const child = spawn(program, args, { ...spawnOptions(options), stdio: 'inherit' });
  atExit(() => child.kill());
  const [status] = await once(child, 'close');
  return status === 0;
}

/** Gives the standard output, or throws with everything that the program printed. */
export async function runQuietly(program: string, args: string[], options: RunOptions = {}) {
  const child = spawn(program, args, {
    ...spawnOptions(options),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let [output, errors] = ['', ''];
  child.stdout.setEncoding('utf8').on('data', (text) => (output += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (errors += text));
  atExit(() => child.kill());
  const [status] = await once(child, 'close');
  if (status !== 0) throw new Error(`${[program, ...args].join(' ')} failed:\n${output}${errors}`);
  return output;
}

/** Expo's CLI with no network and no .env file, so that no check can reach a real service. */
export function runExpo(args: string[], { cwd, env }: RunOptions = {}) {
  // Metro caches in the temporary folder: one user's checkouts share it, two users cannot.
  const cache = path.join(tmpdir(), `hostkeel-${userInfo().username}`);
  mkdirSync(cache, { recursive: true, mode: 0o700 });
  return runQuietly(inProject('node_modules/.bin/expo'), args, {
    cwd,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', TMPDIR: cache, ...env },
  });
}
