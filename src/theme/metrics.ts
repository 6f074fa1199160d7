import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const GUTTER = 20;
export const TOUCH_TARGET = 44;

export const radius = { small: 6, card: 12, large: 16, sheet: 24, pill: 999 };

/** Keeps lines readable on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} satisfies ViewStyle;

export const monospace = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const textVariants = {
  figure: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '600' },
  lead: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 12, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase' },
  tag: { fontSize: 11, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
