export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

interface ToneColors {
  /** Text and glyphs: at least 4.5:1 on page, raised, well and `tint`. */
  text: string;
  /** Meters and charts. */
  hue: string;
  /** The hue at 15%, for tiles, badges and banners. */
  tint: string;
  /** Under `onFill` labels. */
  fill: string;
}

type Gradient = readonly [string, string, ...string[]];

export interface Palette {
  isDark: boolean;
  page: string;
  raised: string;
  well: string;
  hairline: string;
  divider: string;
  outline: string;
  ink: string;
  muted: string;
  onFill: string;
  /** Backs controls that sit on a gradient. */
  shade: string;
  scrim: string;
  glow: string;
  actionGradient: Gradient;
  summaryGradient: Gradient;
  offlineGradient: Gradient;
  tones: Record<Tone, ToneColors>;
}

const tone = (text: string, hue: string, fill: string) => ({ text, hue, fill, tint: `${hue}26` });

const tones = (text: Record<Tone, string>): Palette['tones'] => ({
  accent: tone(text.accent, '#8B5CF6', '#8655F6'),
  success: tone(text.success, '#10B981', '#0C875E'),
  warning: tone(text.warning, '#F59E0B', '#A56A07'),
  danger: tone(text.danger, '#EF4444', '#EB1616'),
  info: tone(text.info, '#3B82F6', '#1E6FF5'),
  neutral: tone(text.neutral, '#8992A0', '#606773'),
});

const inBothSchemes = {
  onFill: '#FFFFFF',
  shade: '#00000033',
  scrim: '#0000008C',
  glow: '#6265F14D',
  actionGradient: ['#6265F1', '#8655F6'],
  summaryGradient: ['#6265F1', '#8655F6', '#E2187C'],
  offlineGradient: ['#4B5563', '#606773'],
} as const;

export const lightPalette: Palette = {
  ...inBothSchemes,
  isDark: false,
  page: '#F9FAFB',
  raised: '#FFFFFF',
  well: '#F3F4F6',
  hairline: '#00000014',
  divider: '#E5E7EB',
  outline: '#8992A0',
  ink: '#1F2937',
  muted: '#606773',
  tones: tones({
    accent: '#743CF4',
    success: '#0A7955',
    warning: '#966006',
    danger: '#C91212',
    info: '#0B5EE7',
    neutral: '#606773',
  }),
};

export const darkPalette: Palette = {
  ...inBothSchemes,
  isDark: true,
  page: '#12121A',
  raised: '#1E1B2E',
  well: '#1F2937',
  hairline: '#3D33704D',
  divider: '#374151',
  outline: '#596982',
  ink: '#ECEDEE',
  muted: '#9BA1A6',
  tones: tones({
    accent: '#A17BF8',
    success: '#10B981',
    warning: '#F59E0B',
    danger: '#F26666',
    info: '#5392F7',
    neutral: '#9BA1A6',
  }),
};
