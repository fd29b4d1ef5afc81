import type { Hue } from '@campus/domain/hue';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F5F4F9',
  surface: '#FFFFFF',
  surfaceMuted: '#EBE9F2',
  surfaceRaised: '#FFFFFF',
  surfaceInverse: '#211E2B',
  border: '#E2DFEB',
  controlBorder: '#8C889C',
  scrim: 'rgba(12, 11, 16, 0.5)',
  text: '#17151F',
  textSecondary: '#605C70',
  textInverse: '#F4F2FA',
  accent: '#6132D4',
  accentBackground: '#ECE5FD',
  accentInverse: '#C9B8FF',
  onAccent: '#FFFFFF',
  success: '#13773F',
  successBackground: '#DFF4E6',
  warning: '#935400',
  warningBackground: '#FFF0D4',
  danger: '#C2262D',
  dangerBackground: '#FDE5E5',
  dangerInverse: '#FF8E8E',
  white: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  background: '#0C0B10',
  surface: '#1A1822',
  surfaceMuted: '#272432',
  surfaceRaised: '#454057',
  surfaceInverse: '#383447',
  border: '#2C2938',
  controlBorder: '#7A758C',
  scrim: 'rgba(0, 0, 0, 0.64)',
  text: '#F4F2FA',
  textSecondary: '#A9A4BA',
  textInverse: '#F4F2FA',
  accent: '#B49BFF',
  accentBackground: '#2B2050',
  accentInverse: '#C9B8FF',
  onAccent: '#1A0E40',
  success: '#5FD391',
  successBackground: '#12301F',
  warning: '#FFC266',
  warningBackground: '#382709',
  danger: '#FF8E8E',
  dangerBackground: '#3D1618',
  dangerInverse: '#FF8E8E',
  white: '#FFFFFF',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** `base` is for bars, rings and pins. `text` is legible on `fill` and on any surface. */
export type TintColors = { base: string; fill: string; text: string };

export const HUE_COLORS: Record<ColorScheme, Record<Hue, TintColors>> = {
  light: {
    red: { base: '#E5484D', fill: '#FBE0E1', text: '#6E2325' },
    orange: { base: '#F2760C', fill: '#FDE8D6', text: '#743906' },
    amber: { base: '#D9A400', fill: '#F9F0D4', text: '#684F00' },
    lime: { base: '#6BA712', fill: '#E6F0D7', text: '#335009' },
    green: { base: '#1FA463', fill: '#D9F0E4', text: '#0F4F30' },
    teal: { base: '#0FA3A3', fill: '#D6EFEF', text: '#074E4E' },
    sky: { base: '#1593E0', fill: '#D7EDFA', text: '#0A476C' },
    blue: { base: '#3E63DD', fill: '#DEE4F9', text: '#1E306A' },
    violet: { base: '#8250DF', fill: '#EAE1FA', text: '#3E266B' },
    pink: { base: '#D6409F', fill: '#F8DFEF', text: '#671F4C' },
  },
  dark: {
    red: { base: '#E5484D', fill: '#4D1D22', text: '#F4B2B4' },
    orange: { base: '#F2760C', fill: '#512B0F', text: '#FAC599' },
    amber: { base: '#D9A400', fill: '#4A390B', text: '#EFD994' },
    lime: { base: '#6BA712', fill: '#283A11', text: '#C1DA9B' },
    green: { base: '#1FA463', fill: '#123929', text: '#A1D9BD' },
    teal: { base: '#0FA3A3', fill: '#0D393C', text: '#9AD8D8' },
    sky: { base: '#1593E0', fill: '#0F344E', text: '#9DD2F2' },
    blue: { base: '#3E63DD', fill: '#1B254E', text: '#AEBDF1' },
    violet: { base: '#8250DF', fill: '#2F204E', text: '#CAB6F2' },
    pink: { base: '#D6409F', fill: '#491B3B', text: '#EEAFD7' },
  },
};

export const TEXT_VARIANTS = {
  display: { fontSize: 52, lineHeight: 58, fontWeight: '800' },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  countdown: { fontSize: 26, lineHeight: 30, fontWeight: '800' },
  sheetTitle: { fontSize: 20, lineHeight: 27, fontWeight: '800' },
  headerTitle: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const;

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  heavy: '800',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { cell: 10, tile: 14, banner: 16, card: 20, sheet: 28, capsule: 999 } as const;
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_TEXT_SCALE = 2;
/** The white ring marks the edge on a dark background, where the shadow is invisible. */
export const FLOATING_SHADOW =
  '0 0 0 1px rgba(255, 255, 255, 0.16), 0 2px 10px rgba(23, 21, 31, 0.16)';

/** Reanimated completes these immediately when the system reduces motion. */
export const SPRING = { duration: 250, dampingRatio: 1 } as const;
export const EXIT_TIMING = { duration: 180 } as const;
