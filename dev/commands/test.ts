import { mkdirSync, rmSync } from 'node:fs';

import { command } from './command';
import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';
import { inProject, readJson } from './files';
import { run } from './programs';
import { absenceOf, meet, requirements, type Requirement } from './requirements';

interface Tally {
  passed?: number;
  failed?: number;
  skipped?: number;
}

const report = inProject('.cache/test-report.json');

const script = async (name: string): Promise<Tally> =>
  (await run('npm', ['run', '--silent', name])) ? { passed: 1 } : { failed: 1 };

// A runner can fail with no failed test, as when a file does not load.
const failures = (counted: number, succeeded: boolean) => counted || Number(!succeeded);

async function jest(): Promise<Tally> {
  const succeeded = await run('jest', ['--json', '--outputFile', report]);
  const results = readJson(report);
  return {
    passed: results.numPassedTests,
    failed: failures(results.numFailedTests, succeeded),
    skipped: results.numPendingTests,
  };
}

async function playwright(): Promise<Tally> {
  const succeeded = await run('playwright', ['test', '--project=browser', '--reporter=list,json'], {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  const { expected, unexpected, skipped } = readJson(report).stats;
  return { passed: expected, failed: failures(unexpected, succeeded), skipped };
}

async function runStage(name: string, stage: () => Promise<Tally | void>) {
  console.log(`\n== ${name}`);
  rmSync(report, { force: true });
  try {
    return { name, ...((await stage()) ?? { passed: 1 }) };
  } catch (error) {
    console.error((error as Error).message);
    return { name, failed: 1 };
  }
}

command(async (args) => {
  if (args.length > 0) throw new Error('To choose tests, use `npx jest …` or `npm run e2e -- …`.');
  mkdirSync(inProject('.cache'), { recursive: true });
  const missing: Requirement[] = [];
  for (const needed of Object.values(requirements)) if (!(await meet(needed))) missing.push(needed);

  const results: (Tally & { name: string })[] = [
    await runStage('Lint', () => script('lint')),
    await runStage('Types', () => script('types')),
    await runStage('Dead code and import cycles', () => script('tidy')),
    await runStage('Unit and integration tests', jest),
    await runStage('Android and iOS bundles', checkBundles),
    await runStage('Native projects', checkNativeProjects),
  ];
  if (!missing.includes(requirements.chromium))
    results.push(await runStage('Browser tests', playwright));

  console.log();
  for (const absent of missing) {
    console.log(absenceOf(absent));
    results.push({ name: absent.neededBy, [process.env.CI === 'true' ? 'failed' : 'skipped']: 1 });
  }
  for (const { name, failed } of results) if (failed) console.log(`Failed: ${name}`);
  const total = (kind: keyof Tally) => results.reduce((sum, tally) => sum + (tally[kind] ?? 0), 0);
  console.log(`${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`);
  return total('failed') === 0;
});
