import { useState } from 'react';

import { toFailure, type Failure } from '@/domain/failure';
import { generatePassword } from '@/domain/generatePassword';
import { useTask } from '@/hooks/useTask';
import { randomBytes } from '@/platform/random';

import { setAccess, setPassword } from '../mailboxes/changes';

export const STEPS = ['sending', 'password'] as const;
export type Step = (typeof STEPS)[number];
export type Outcome = 'waiting' | 'running' | 'done' | Failure;

/**
 * Stops sending and sets a new password side by side, so that neither waits for the other or fails
 * with it. Another run repeats only what is not done, and with the same password.
 */
export function useLockDown(email: string) {
  const [password] = useState(() => generatePassword(randomBytes));
  const [outcomes, setOutcomes] = useState<Record<Step, Outcome>>({
    sending: 'waiting',
    password: 'waiting',
  });
  const open = STEPS.filter((step) => outcomes[step] !== 'done');

  async function perform(step: Step) {
    const report = (outcome: Outcome) => setOutcomes((all) => ({ ...all, [step]: outcome }));
    report('running');
    const work = step === 'sending' ? setAccess(email, step, false) : setPassword(email, password);
    report(await work.then(() => 'done' as const, toFailure));
  }

  const { run, busy } = useTask(() => Promise.all(open.map(perform)));
  const started = outcomes.password !== 'waiting';
  return { password, outcomes, run, busy, started, finished: open.length === 0 };
}
