import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchConnectivity } from '@/platform/connectivity';
import { useSession } from '@/stores/session';

// A socket that slept, or that belonged to another network, is dead without having closed.
const dropIdleConnections = () => useSession.getState().connection?.dropIdle();

/** Tells the data layer when the phone goes offline or the app leaves the screen, and returns. */
export function useDeviceEvents() {
  useEffect(
    () =>
      watchConnectivity((online) => {
        if (online !== onlineManager.isOnline()) dropIdleConnections();
        onlineManager.setOnline(online);
      }),
    [],
  );

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'inactive') return;
      if (!focusManager.isFocused()) dropIdleConnections();
      focusManager.setFocused(state === 'active');
    });
    return () => listener.remove();
  }, []);
}
