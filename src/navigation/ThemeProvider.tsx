import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { usePreferences } from '@/stores/preferences';
import { darkPalette, lightPalette, PaletteContext } from '@/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const choice = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme();
  const palette =
    (choice === 'system' ? systemScheme : choice) === 'dark' ? darkPalette : lightPalette;

  useEffect(() => {
    // The system's own pickers and menus then follow the choice too.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palette.page }}>{children}</View>
    </PaletteContext>
  );
}
