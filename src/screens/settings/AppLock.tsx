import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { AppState, BackHandler, Keyboard, ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Layer } from '@/components/overlay/OverlayHost';
import { Notice } from '@/components/state/Notice';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { hideInTaskSwitcher } from '@/platform/deviceLock';
import { followAppState, switchAppLock, unlock, useAppLock } from '@/stores/appLock';
import { usePreferences } from '@/stores/preferences';
import { toast } from '@/stores/toasts';
import { usePalette } from '@/theme';

/** Covers the app while it is locked. What is underneath stays mounted, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }) {
  const isOn = usePreferences((preferences) => preferences.appLock);
  const locked = useAppLock(({ ownerPresent }) => !ownerPresent) && isOn;

  useEffect(() => {
    if (!isOn) return;
    hideInTaskSwitcher(true).catch(toast.failed);
    const listener = AppState.addEventListener('change', followAppState);
    unlock();
    return () => {
      listener.remove();
      hideInTaskSwitcher(false).catch(toast.failed);
    };
  }, [isOn]);

  return (
    <>
      <Layer covered={locked}>{children}</Layer>
      {locked && (
        <Layer covered={false}>
          <LockScreen />
        </Layer>
      )}
    </>
  );
}

function LockScreen() {
  const { page, isDark } = usePalette();
  const codeRemoved = useAppLock((lock) => lock.codeRemoved);
  const { run, failure } = useTask(codeRemoved ? () => switchAppLock(false) : unlock, {
    showsFailure: true,
  });
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <ScrollView style={{ backgroundColor: page }} contentContainerStyle={{ flexGrow: 1 }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Notice
        icon="lock-closed-outline"
        title={t('settings.lock.locked')}
        message={
          failure?.message ?? t(codeRemoved ? 'settings.lock.codeRemoved' : 'settings.lock.how')
        }
      >
        <Button
          label={t(codeRemoved ? 'settings.lock.turnOff' : 'settings.lock.unlock')}
          onPress={run}
        />
      </Notice>
    </ScrollView>
  );
}
