import { constants } from 'node:os';

const steps: (() => unknown)[] = [];
let exiting = false;

/** Runs, latest first, when the command ends or is interrupted. */
export const atExit = (step: () => unknown) => void steps.unshift(step);

export async function cleanUp() {
  for (const step of steps.splice(0)) await Promise.resolve().then(step).catch(console.error);
}

async function exit(status: number) {
  if (exiting) return;
  exiting = true;
  await cleanUp();
  process.exit(status);
}

/** Runs a command's body, and exits with status 1 when that fails or returns false. */
export function command(main: (args: string[]) => Promise<boolean>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  main(process.argv.slice(2)).then(
    (succeeded) => exit(succeeded ? 0 : 1),
    (error: Error) => {
      console.error(error.message);
      exit(1);
    },
  );
}
