import { chmodSync, mkdtempSync, realpathSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BYTES_PER_MB } from '@/i18n/format';

import { makeCertificate, testAuthority } from '../certificates';
import { discover } from '../discover';
import { availableFtpServers, type FtpServer, type FtpServerKind, startFtpServer } from '../ftp';
import type { SandboxAccount } from './account';
import { createAccounts } from './accounts';
import { diskUsage, emptyFolder, isOverQuota } from './disk';
import { createDispatcher } from './dispatch';
import { createFaults } from './faults';
import type { SandboxModule } from './module';
import { createRoutes } from './routes';
import { HOST, startServer } from './server';
import { createSignIn } from './signIn';

export interface SandboxOptions {
  /** By default the best server that is installed. False gives a host with FTP off. */
  ftp?: FtpServerKind | false;
  /** Free ones by default. */
  ports?: { panel?: number; trusted?: number; ftp?: number };
}

export type Sandbox = Awaited<ReturnType<typeof startSandbox>>;

export const loadModules = () => discover<SandboxModule>(join(__dirname, 'calls'));

const ftpUser = (account: SandboxAccount, root: string) => ({
  name: account.username,
  password: account.password,
  home: join(root, account.username),
  // FTP counts for itself, which slows every reset, so only a full account has a quota there.
  quotaBytes:
    account.diskLimitMB && isOverQuota(account) ? account.diskLimitMB * BYTES_PER_MB : undefined,
});

/** A hosting server on the loopback address: the panel on two ports, and FTP on the same files. */
export async function startSandbox(options: SandboxOptions = {}) {
  const { ftp: kind = availableFtpServers()[0], ports = {} } = options;
  const modules = loadModules();
  const root = realpathSync(mkdtempSync(join(tmpdir(), 'hostkeel-sandbox-')));
  const running: { stop(): Promise<void> }[] = [];
  let ftp: FtpServer | undefined;
  let stopping: Promise<void> | undefined;

  async function shutDown() {
    await Promise.all(running.map((server) => server.stop()));
    emptyFolder(root);
    rmdirSync(root);
  }

  try {
    chmodSync(root, 0o711);
    const { accounts, resetAccounts } = createAccounts({
      root,
      modules,
      onPassword: async ({ username, password }) => ftp?.setPassword(username, password),
    });
    const everyone = Object.values(accounts);
    const certificate = await makeCertificate('selfSigned', { keyType: 'ec' });
    if (kind) {
      const users = everyone.filter((each) => each.hasFtp).map((each) => ftpUser(each, root));
      running.push((ftp = await startFtpServer({ kind, users, certificate, port: ports.ftp })));
    }
    const full = everyone.filter(isOverQuota);
    const fullUsage = () => full.reduce((sum, { folder }) => sum + diskUsage(folder).bytes, 0);
    const countedUsage = fullUsage();

    const faults = createFaults();
    const signIn = createSignIn(everyone, faults);
    const dispatcher = createDispatcher(modules, faults, {
      ftp: kind && ftp ? { kind, port: ftp.port } : null,
      featuresOff: faults.featuresOff,
    });
    const route = createRoutes(modules, faults, signIn, dispatcher);
    const panel = await startServer({ certificate, route, port: ports.panel });
    running.push(panel);
    const valid = await makeCertificate('valid', { keyType: 'ec' });
    const trusted = await startServer({
      certificate: valid,
      route,
      port: ports.trusted,
      cors: true,
    });
    running.push(trusted);

    return {
      host: HOST,
      /** Self-signed, with the same certificate as FTP. */
      panelPort: panel.port,
      fingerprint: certificate.fingerprint,
      /** Signed by `ca`, and open to pages on localhost. */
      trustedPort: trusted.port,
      ca: (await testAuthority()).cert,
      ftpPort: ftp?.port ?? null,
      allowsPort: (port: number) =>
        [panel.port, trusted.port, ftp?.port].includes(port) ||
        (ftp !== undefined && port >= ftp.passivePorts[0] && port <= ftp.passivePorts[1]),
      accounts,
      requests: dispatcher.log,
      signInAttempts: signIn.attempts,
      ...faults.controls,
      openSessions: () => signIn.sessions.size,
      /** Kills every cookie, as a change of the phone's address does. */
      endSessions: () => signIn.sessions.clear(),
      async reset() {
        dispatcher.log.length = 0;
        signIn.attempts.length = 0;
        signIn.sessions.clear();
        faults.clear();
        // Pure-FTPd's count is a file in the home. ProFTPD's is slow to make, and usually stands.
        const recount = kind === 'pure-ftpd' || fullUsage() !== countedUsage;
        await resetAccounts();
        if (recount) await ftp?.recountQuotas();
      },
      stop: () => (stopping ??= shutDown()),
    };
  } catch (error) {
    await shutDown();
    throw error;
  }
}
