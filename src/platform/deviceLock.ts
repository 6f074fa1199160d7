import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type { OwnerCheck } from './deviceLock.types';

const FULL_BLUR = 1;

/** Asks for biometrics, or else for the phone's own code. */
export async function checkOwner(): Promise<OwnerCheck> {
  const result = await authenticateAsync({
    promptMessage: t('settings.lock.prompt'),
    cancelLabel: t('common.cancel'),
  });
  if (result.success) return 'confirmed';
  // On iOS "not_enrolled" concerns biometrics alone, so the level must agree.
  const saysNone = result.error === 'not_enrolled' || result.error === 'passcode_not_set';
  return saysNone && (await getEnrolledLevelAsync()) === SecurityLevel.NONE
    ? 'noDeviceCode'
    : 'refused';
}

/** Android has one flag for this and for screenshots. */
export function hideInTaskSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'android')
    return hidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  return hidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
