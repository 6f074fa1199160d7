import { randomBytes } from 'node:crypto';

import { toFailure } from '@/domain/failure';
import { openConnection } from '@/services/connection';

import { memoryTrust } from '../memoryTrust';
import { nodeNetwork } from '../nodeNetwork';
import { loadVerbs, runCommand, UsageError } from './commands';
import { readSettings } from './settings';

function connect(settings: ReturnType<typeof readSettings>) {
  const { host, 'panel-port': panelPort, 'ftp-port': ftpPort, trust: fingerprint } = settings;
  return openConnection({
    address: {
      host,
      panelPort,
      username: settings.user,
      authMode: settings.token ? 'token' : 'password',
      ftpHost: null,
      ftpPort,
      ftpPassive: true,
      ftpTls: true,
      fileRoute: settings.route ?? null,
    },
    secrets: { secret: settings.secret, ftpPassword: null },
    network: nodeNetwork(),
    randomBytes,
    trust: memoryTrust(
      fingerprint ? [panelPort, ftpPort].map((port) => ({ host, port, fingerprint })) : [],
    ),
  });
}

/** Runs the app's own services for one command line, and gives the object to print. */
export async function probe(args: string[], secret: string | undefined) {
  let connection;
  try {
    const settings = readSettings(args, secret);
    connection = connect(settings);
    return { ok: true, ...(await runCommand(loadVerbs(), connection, settings.words)) };
  } catch (error) {
    if (error instanceof UsageError) return { ok: false, error: 'usage', message: error.message };
    const { kind, message } = toFailure(error);
    return { ok: false, error: kind, message };
  } finally {
    connection?.close();
  }
}
