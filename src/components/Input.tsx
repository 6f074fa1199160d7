import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, TOUCH_TARGET, usePalette } from '@/theme';

// iOS Smart Punctuation replaces quotes and "--". React Native has no prop that disables it,
// but this keyboard type does. Android treats it as the default keyboard.
export const VERBATIM_KEYBOARD_TYPE = 'ascii-capable';

/** Bare text entry. Nearly all that is typed here is a name or an address, so nothing is corrected. */
export function Input({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const palette = usePalette();
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      maxFontSizeMultiplier={2}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      placeholderTextColor={palette.muted}
      cursorColor={palette.tones.accent.text}
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
