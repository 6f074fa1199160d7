import { z } from 'zod';

import { Failure, failedWith } from '@/domain/failure';

import { api2, type PanelCall, passwordsIn, uapi } from './call';
import type { PanelClient } from './client';
import { number } from './values';

const APPS = { account: 'passwd', mailbox: 'pop', ftp: 'ftp', mysql: 'mysql', folder: 'htaccess' };

const score = z.object({ strength: number });

async function isTooWeak(panel: PanelClient, app: string, password?: string): Promise<boolean> {
  const [required, [actual]] = await Promise.all([
    panel.read(uapi('PasswdStrength::get_required_strength', { app }), score),
    panel.read(api2('PasswdStrength::get_password_strength', { password }), z.tuple([score])),
  ]);
  return actual.strength < required.strength;
}

/**
 * Writes a call whose last password parameter is a new password, and fails with `weakPassword`
 * when that is why it was refused. Refusals are translated, so the server is asked for its scores.
 */
export async function writePassword(
  panel: PanelClient,
  purpose: keyof typeof APPS,
  call: PanelCall,
  write: (call: PanelCall) => Promise<unknown> = (it) => panel.write(it),
): Promise<void> {
  try {
    await write(call);
  } catch (error) {
    const weak =
      failedWith(error, 'refused') &&
      (await isTooWeak(panel, APPS[purpose], passwordsIn(call).at(-1)).catch(() => false));
    throw weak ? new Failure('weakPassword', (error as Failure).detail) : error;
  }
}
