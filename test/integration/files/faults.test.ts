import fs from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { Failure } from '@/domain/failure';
import type { Sockets } from '@/platform/network.types';
import { move } from '@/services/files/changes';
import { deleteFiles } from '@/services/files/deletion';
import type { FileStore } from '@/services/files/fileStore';
import { openText, saveText } from '@/services/files/text';
import { upload } from '@/services/files/upload';
import { nodeNetwork } from '@dev/nodeNetwork';
import { writeTree } from '@dev/sandbox/disk';
import { inPieces, onDisk } from '@test/support/files';
import { onEachFtpServer, withFtpHost } from '@test/support/ftpHost';
import { withSandbox } from '@test/support/sandbox';
import { freezeTimeouts, tapSockets } from '@test/support/tappedSockets';

const RUNS_PER_ROUTE = Math.ceil(Number(process.env.HOSTKEEL_FAULT_RUNS ?? 60) / 3);
const SEED = Number(process.env.HOSTKEEL_FAULT_SEED ?? 1);

const NEW = 'new content '.repeat(20_000);
const BEFORE = { a: 'old a', b: 'old b', c: 'old c', bystander: 'untouched' };

/** Each job, and the files as they are once it has succeeded. Undefined is gone. */
const JOBS = {
  save: {
    after: { a: NEW },
    run: async (store, at) => saveText(store, await openText(store, `${at}/a`), NEW),
  },
  replace: {
    after: { a: NEW },
    run: (store, at) => upload(store, `${at}/a`, inPieces(Buffer.from(NEW)), { overwrite: true }),
  },
  upload: {
    after: { added: NEW },
    run: (store, at) => upload(store, `${at}/added`, inPieces(Buffer.from(NEW))),
  },
  move: {
    after: { a: BEFORE.b, b: undefined },
    run: (store, at) => move(store, `${at}/b`, `${at}/a`, { overwrite: true }),
  },
  delete: {
    after: { a: undefined, b: undefined, c: undefined },
    async run(store, at) {
      const chosen = (await store.list(at)).files.filter(({ name }) => name !== 'bystander');
      return deleteFiles(store, chosen);
    },
  },
};

const plans = fc.sample(
  fc.record({
    job: fc.constantFrom(...Object.keys(JOBS)),
    fault: fc.constantFrom('cut', 'outage', 'stall', 'fill'),
    percent: fc.nat(99),
  }),
  { seed: SEED, numRuns: RUNS_PER_ROUTE, unbiased: true },
);

interface Route {
  folder: string;
  sockets: Sockets;
  open(sockets: Sockets): Promise<{ store: FileStore; close(): void }>;
  recount?(): Promise<void>;
}

/** Runs one job, with `fault` striking at the `strikeAt`th read or write on any socket. */
async function attempt(route: Route, at: string, job: string, fault?: string, strikeAt = Infinity) {
  let [events, quietSince, isStalled] = [0, Date.now(), false];
  let filling: Promise<void> | undefined;
  const sockets = tapSockets(route.sockets, async ({ cut, abandoned }) => {
    quietSince = Date.now();
    const strikes = ++events === strikeAt || (fault === 'outage' && events > strikeAt);
    if (!strikes) return;
    if (fault === 'fill') {
      writeTree(route, { ballast: { megabytes: 20 } });
      return (filling = route.recount?.());
    }
    isStalled = fault === 'stall';
    if (isStalled) await abandoned;
    isStalled = false;
    (fault === 'outage' ? sockets.cutAll : cut)();
    return '';
  });

  // After a network fault, silence makes the clock race, so that no run sits out a real timeout.
  const clock = setInterval(() => {
    if (events < strikeAt || fault === 'fill') return;
    if (Date.now() - quietSince > (isStalled ? 50 : 1000)) jest.advanceTimersByTime(5000);
  }, 10);

  writeTree(
    { folder: join(route.folder, at) },
    { ...BEFORE, a: { content: BEFORE.a, mode: 0o600 } },
  );
  const { store, close } = await route.open(sockets);
  const result = await JOBS[job].run(store, at).catch((error) => error);
  clearInterval(clock);
  // The link returns, and the screen refreshes.
  strikeAt = Infinity;
  if (result?.kind === 'originalSetAside') await store.list(at);
  close();
  if (fault === 'fill') {
    await filling;
    fs.rmSync(join(route.folder, 'ballast'), { force: true });
    await route.recount?.();
  }
  return { result, events };
}

function problemsAfter(folder: string, job: string, result): string[] {
  if (result instanceof Error && !(result instanceof Failure)) return [`threw ${result.stack}`];
  const disk = onDisk(folder);
  const wanted = { ...BEFORE, ...JOBS[job].after };
  const failed = (name: string) =>
    result instanceof Failure || result?.failed?.some(({ file }) => file.name === name);
  const names = Object.keys({ ...wanted, ...disk }).filter((name) => !name.startsWith('.'));
  return [
    ...names
      .filter(
        (name) => disk[name] !== wanted[name] && !(failed(name) && disk[name] === BEFORE[name]),
      )
      .map(
        (name) => `${name} holds ${disk[name]?.length} bytes after ${result?.kind ?? 'success'}`,
      ),
    job === 'move' && ![disk.a, disk.b].includes(BEFORE.b) && 'the moved file is lost',
    job !== 'move' && disk.a && fs.statSync(join(folder, 'a')).mode & 0o77 && 'a lost its mode',
    result?.kind === 'unexpected' && 'the cause is not named',
  ].filter(Boolean);
}

function survivesFaults(route: () => Route) {
  afterEach(() => jest.useRealTimers());
  test(
    `${RUNS_PER_ROUTE} faults leave each file old or new, and no failure passes as success`,
    async () => {
      freezeTimeouts();
      const lengths = {};
      for (const job of Object.keys(JOBS)) {
        const { result, events } = await attempt(route(), `/${job}`, job);
        expect(result).not.toBeInstanceOf(Error);
        lengths[job] = events;
      }
      const outcomes = {};
      for (const [run, { job, fault, percent }] of plans.entries()) {
        const strikeAt = 1 + Math.floor((lengths[job] * percent) / 100);
        const { result } = await attempt(route(), `/run-${run}`, job, fault, strikeAt);
        const folder = join(route().folder, `run-${run}`);
        const problems = problemsAfter(folder, job, result);
        expect({ run, job, fault, problems }).toEqual({ run, job, fault, problems: [] });
        if (fault === 'fill') expect(result?.kind ?? 'accountFull').toBe('accountFull');
        fs.rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
        const outcome = `${fault}: ${result?.kind ?? result?.stoppedBy?.kind ?? 'success'}`;
        outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
      }
      if (process.env.HOSTKEEL_FAULT_RUNS) console.info(outcomes);
      expect(Object.keys(outcomes)).toContain('stall: timeout');
    },
    60_000 + RUNS_PER_ROUTE * 5000,
  );
}

onEachFtpServer((kind) => {
  const host = withFtpHost(kind, { quotaBytes: 10 * 1024 * 1024 });
  survivesFaults(() => ({
    folder: host.folder,
    open: async (sockets) => ({ store: host.connect({ sockets }), close: host.disconnect }),
    recount: host.server.recountQuotas,
    sockets: host.sockets,
  }));
});

describe('the panel', () => {
  const { sandbox, connect } = withSandbox({ ftp: false });
  const network = nodeNetwork();
  survivesFaults(() => ({
    folder: sandbox.accounts.fresh.folder,
    sockets: network.sockets,
    async open(sockets) {
      sandbox.accounts.fresh.diskLimitMB = 10;
      const address = { fileRoute: 'panel' as const };
      const { files, close } = connect('fresh', { address, network: { ...network, sockets } });
      return { store: await files.store(), close };
    },
  }));
});
