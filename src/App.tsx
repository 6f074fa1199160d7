import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/overlay/ToastHost';
import { useDeviceEvents } from '@/hooks/useDeviceEvents';
import { Navigation } from '@/navigation/Navigation';
import { Recovery } from '@/navigation/Recovery';
import { ThemeProvider } from '@/navigation/ThemeProvider';
import { AppLock } from '@/screens/settings/AppLock';
import { loadPreferences } from '@/stores/preferences';
import { loadProfiles } from '@/stores/profiles';
import { queryClient } from '@/stores/queryClient';
import { clearTransfers } from '@/stores/transfers';

SplashScreen.preventAutoHideAsync();

export function App() {
  useDeviceEvents();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <AppLock>
                <ErrorBoundary
                  fallbackRender={({ error, resetErrorBoundary }) => (
                    <Recovery error={error} onRetry={resetErrorBoundary} />
                  )}
                >
                  <Startup />
                </ErrorBoundary>
                <ToastHost />
              </AppLock>
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the saved data is read. */
function Startup() {
  const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);

  // Removes the downloads that a killed run left behind.
  useEffect(() => void clearTransfers(), []);
  useEffect(() => {
    if (outcome) return SplashScreen.hide();
    Promise.all([loadPreferences(), loadProfiles()]).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [outcome]);

  if (!outcome) return null;
  return outcome.error ? (
    <Recovery error={outcome.error} onRetry={() => setOutcome(null)} />
  ) : (
    <Navigation />
  );
}
