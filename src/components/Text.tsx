import { Text as NativeText, type TextProps } from 'react-native';

import { monospace, textVariants, usePalette, type Palette, type Tone } from '@/theme';

export type Ink = Tone | 'ink' | 'muted' | 'onFill';

export const inkColor = (palette: Palette, ink: Ink) =>
  ink === 'ink' || ink === 'muted' || ink === 'onFill' ? palette[ink] : palette.tones[ink].text;

interface Props extends TextProps {
  variant?: keyof typeof textVariants;
  color?: Ink;
  mono?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', mono, centered, style, ...props }: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textVariants[variant],
        { color: inkColor(palette, color), flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        mono && { fontFamily: monospace },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
