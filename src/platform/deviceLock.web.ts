import type { OwnerCheck } from './deviceLock.types';

// A browser has neither a device code nor a task switcher.

export const checkOwner = async (): Promise<OwnerCheck> => 'noDeviceCode';

export async function hideInTaskSwitcher(_hidden: boolean) {}
