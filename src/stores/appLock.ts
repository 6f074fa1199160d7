import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';

import { checkOwner } from '@/platform/deviceLock';
import type { OwnerCheck } from '@/platform/deviceLock.types';

import { changePreferences } from './preferences';

// Android's code screen sends the app to the background, and answers just before the app is back.
const RETURN_FROM_PROMPT_MS = 2000;

/** With the lock on, the app is covered unless the owner is known to be present. */
export const useAppLock = create(() => ({ ownerPresent: false, codeRemoved: false }));

let checking: Promise<OwnerCheck> | null = null;
let checkedAt = 0;
let wasAway = false;

/** One prompt at a time. Anything but a clear answer counts as a refusal. */
function check(): Promise<OwnerCheck> {
  return (checking ??= checkOwner()
    .catch(() => 'refused' as const)
    .then((outcome) => {
      [checking, checkedAt] = [null, Date.now()];
      useAppLock.setState(({ ownerPresent }) => ({
        ownerPresent: ownerPresent || outcome === 'confirmed',
        codeRemoved: outcome === 'noDeviceCode',
      }));
      return outcome;
    }));
}

export async function unlock() {
  if (!useAppLock.getState().ownerPresent) await check();
}

/** Removing the phone's code takes that code, so a phone without one may turn the lock off. */
export async function switchAppLock(on: boolean): Promise<OwnerCheck> {
  const outcome = await check();
  if (outcome === 'confirmed' || (outcome === 'noDeviceCode' && !on))
    await changePreferences({ appLock: on });
  return outcome;
}

/** "Inactive" is not leaving: iOS reports it for its own prompts, this lock's included. */
export function followAppState(state: AppStateStatus) {
  if (state === 'background') {
    wasAway = true;
    useAppLock.setState({ ownerPresent: false });
  }
  if (state !== 'active' || !wasAway) return;
  wasAway = false;
  if (checking || Math.abs(Date.now() - checkedAt) < RETURN_FROM_PROMPT_MS) return;
  useAppLock.setState({ ownerPresent: false });
  unlock();
}
