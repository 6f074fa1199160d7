import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Stops the screen from locking by itself, where the system allows it. Returns what lets it go. */
export function keepAwake(reason: string) {
  const held = activateKeepAwakeAsync(reason).catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(reason)).catch(() => {});
}
