import { Failure, failedWith } from '@/domain/failure';

import type { Credential } from '../credential';
import { type PanelCall, uapi } from './call';
import type { PanelClient } from './client';
import { writePassword } from './passwordStrength';

/** A credential that holds the account's password, and so must follow when that changes. */
export interface PasswordHolder {
  credential: Credential;
  /** Sends the change while `credential` is held. */
  write(password: string, call: PanelCall): Promise<void>;
  store(password: string): Promise<void>;
}

export function changeAccountPassword(
  panel: PanelClient,
  { current, next }: { current: string; next: string },
  holder: PasswordHolder | null,
): Promise<void> {
  const call = uapi('UserManager::change_password', { oldpass: current, newpass: next });

  async function changeHeld({ credential, write, store }: PasswordHolder) {
    let stored = true;
    await credential.replace(async (password) => {
      // The server would count a wrong one as a failed login.
      if (password !== current) throw new Failure('currentPasswordWrong');
      await write(password, call).catch(stopIfUncertain);
      await store(next).catch(() => (stored = false));
      return next;
    });
    if (!stored) throw new Failure('passwordNotStored');
  }

  function stopIfUncertain(error: unknown): never {
    if (!failedWith(error, 'outcomeUnknown')) throw error;
    const uncertain = new Failure('passwordUncertain');
    holder?.credential.stop(uncertain);
    throw uncertain;
  }

  return writePassword(panel, 'account', call, () =>
    holder ? changeHeld(holder) : panel.write(call).catch(stopIfUncertain),
  );
}
