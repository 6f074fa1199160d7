import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { usePreferences } from '@/stores/preferences';
import { usePalette } from '@/theme';

import { RootStack } from './RootStack';

const stack = (
  <OverlayHost>
    <RootStack />
  </OverlayHost>
);

export function Navigation() {
  const palette = usePalette();
  const language = usePreferences((preferences) => preferences.language);
  const [state, setState] = useState<NavigationState>();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );
  // A new language draws every screen afresh, in the same place.
  return (
    <NavigationContainer
      key={language}
      initialState={state}
      onStateChange={setState}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {stack}
    </NavigationContainer>
  );
}
