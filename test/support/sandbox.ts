import { randomBytes } from 'node:crypto';

import type { Secrets, ServerAddress } from '@/domain/profile';
import { type Connection, type ConnectionOptions, openConnection } from '@/services/connection';
import { memoryTrust } from '@dev/memoryTrust';
import { nodeNetwork } from '@dev/nodeNetwork';
import { type Sandbox, type SandboxOptions, startSandbox } from '@dev/sandbox';
import type { SandboxAccount } from '@dev/sandbox/account';
import type { AccountName } from '@dev/sandbox/logins';

import { undocumentedRequests } from './evidence';
import { profileFor } from './profileFor';

type Overrides = Partial<Omit<ConnectionOptions, 'address' | 'secrets'>> & {
  address?: Partial<ServerAddress>;
  secrets?: Partial<Secrets>;
};

/**
 * Call it at the top of a test file, and use what it gives inside tests. After each test it closes
 * the connections, checks the requests against the evidence, and resets the sandbox.
 */
export function withSandbox(options?: SandboxOptions) {
  const sandbox = {} as Sandbox;
  const open: Connection[] = [];

  beforeAll(async () => void Object.assign(sandbox, await startSandbox(options)));
  afterAll(() => sandbox.stop?.());
  afterEach(async () => {
    open.splice(0).forEach((connection) => connection.close());
    const departures = undocumentedRequests(sandbox.requests);
    await sandbox.reset();
    expect(departures).toEqual([]);
  });

  /** The app's own connection, with the sandbox's certificate already trusted. */
  function connect(who: AccountName | SandboxAccount = 'bakery', overrides: Overrides = {}) {
    const account = typeof who === 'string' ? sandbox.accounts[who] : who;
    const usual = profileFor(sandbox, account);
    const address = { ...usual, ...overrides.address };
    const { host, fingerprint } = sandbox;
    const connection = openConnection({
      network: nodeNetwork({ ca: sandbox.ca }),
      randomBytes,
      trust: memoryTrust(
        [usual.panelPort, usual.ftpPort].map((port) => ({ host, port, fingerprint })),
      ),
      ...overrides,
      address,
      secrets: { secret: account[address.authMode], ftpPassword: null, ...overrides.secrets },
    });
    open.push(connection);
    return connection;
  }

  /** The parameters of each request for `Module::func`, in order. */
  const sent = (name: string) =>
    sandbox.requests.filter((request) => request.name === name).map(({ params }) => params);

  return { sandbox, connect, sent };
}
