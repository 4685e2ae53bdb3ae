import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#FAF7F2',
  card: '#FFFFFF',
  line: '#E8E1D7',
  /** The border of inputs, which needs a contrast of 3 against `card`. */
  outline: '#948B80',
  text: '#221E1A',
  softText: '#6B635A',
  neutralTint: '#F0EBE3',
  accent: '#1F5C4D',
  onAccent: '#FFFFFF',
  accentTint: '#E2EEE9',
  attention: '#9A4318',
  attentionTint: '#FBEBDD',
  backdrop: 'rgba(22, 20, 18, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#161412',
  card: '#221F1C',
  line: '#36312C',
  outline: '#766E65',
  text: '#F3EEE7',
  softText: '#ABA298',
  neutralTint: '#2C2824',
  accent: '#8FD0BC',
  onAccent: '#0E2A23',
  accentTint: '#1E332D',
  attention: '#F0B088',
  attentionTint: '#3A271B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background pairs for badges, notices and icons. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentTint' },
  attention: { foreground: 'attention', background: 'attentionTint' },
  neutral: { foreground: 'softText', background: 'neutralTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 12, card: 16, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
/** On a tablet, content is centered at this width. */
export const MAX_CONTENT_WIDTH = 680;

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 28, lineHeight: 36 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Fraunces_600SemiBold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
