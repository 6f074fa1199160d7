import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { packageEnvironment, run } from './install';
import { handToFtpUser } from './owner';
import { claimPorts, isListening } from './ports';
import { proftpd } from './proftpd';
import { pureFtpd } from './pureFtpd';
import type { FtpServer, FtpServerOptions, Instance } from './types';

// Ends the server and its sessions when our end of the pipe closes, even if we were killed.
const SUPERVISOR = '("$@"; kill -KILL 0) </dev/null & read -r _; kill -KILL 0';

const hashOf = async (password: string) =>
  (await run('openssl', ['passwd', '-6', '--', password])).trim();

/** Resolves, once the server listens, with the function that ends it. */
async function launch(command: string[], { kind, port, timeZone = 'UTC0' }: Instance) {
  if (await isListening(port)) throw new Error(`Port ${port} is in use.`);
  const group = spawn('sh', ['-c', SUPERVISOR, 'sh', ...command], {
    detached: true,
    env: { ...packageEnvironment, TZ: timeZone },
  });
  let output = '';
  for (const stream of [group.stdout, group.stderr])
    stream.on('data', (text) => (output = `${output}${text}`.slice(-2000)));
  const closed = once(group, 'close');

  while (!(await isListening(port))) {
    if (group.signalCode) throw new Error(`${kind} did not start.\n${output}`);
    await pause(20);
  }
  return async () => {
    group.stdin.destroy();
    await closed;
  };
}

/** A real FTP server on 127.0.0.1, set up as cPanel does. Call `installFtpServers` first. */
export async function startFtpServer(options: FtpServerOptions): Promise<FtpServer> {
  const { kind, users, certificate } = options;
  const recipe = kind === 'pure-ftpd' ? pureFtpd : proftpd;
  const ports = await claimPorts();
  const folder = await mkdtemp(join(tmpdir(), 'hostkeel-ftpd-'));
  const pem = join(folder, 'server.pem');
  const instance: Instance = {
    ...options,
    port: options.port || ports.control,
    passivePorts: ports.passive,
    folder,
    pem: certificate && pem,
  };
  const cleanUp = async () => {
    ports.release();
    await rm(folder, { recursive: true, force: true });
  };

  try {
    if (certificate) await writeFile(pem, `${certificate.key}\n${certificate.cert}\n`);
    const hashes = new Map<string, string>();
    for (const { name, password, home } of users) {
      hashes.set(name, await hashOf(password));
      handToFtpUser(home);
    }
    await recipe.writeUsers(instance, hashes);
    await recipe.countQuotas(instance);
    const end = await launch(await recipe.configure(instance), instance);
    return {
      port: instance.port,
      passivePorts: instance.passivePorts,
      async setPassword(user, password) {
        await recipe.writeUsers(instance, hashes.set(user, await hashOf(password)));
      },
      recountQuotas: () => recipe.countQuotas(instance),
      stop: () => end().then(cleanUp),
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
