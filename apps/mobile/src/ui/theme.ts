import { HUES, type Hue } from '@campus/domain/hue';
import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS, HUE_COLORS, type Colors, type ColorScheme, type TintColors } from './tokens';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
export type Tint = Tone | Hue;
/** A hue selects that hue's text colour. */
export type ColorName = keyof Colors | Hue;

export type Theme = { colorScheme: ColorScheme; colors: Colors; tints: Record<Tint, TintColors> };

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = COLORS[colorScheme];
  const tints = {
    ...HUE_COLORS[colorScheme],
    neutral: { base: colors.controlBorder, fill: colors.surfaceMuted, text: colors.textSecondary },
    accent: { base: colors.accent, fill: colors.accentBackground, text: colors.accent },
    success: { base: colors.success, fill: colors.successBackground, text: colors.success },
    warning: { base: colors.warning, fill: colors.warningBackground, text: colors.warning },
    danger: { base: colors.danger, fill: colors.dangerBackground, text: colors.danger },
  };
  return { colorScheme, colors, tints };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

function isHue(name: string): name is Hue {
  return HUES.some((hue) => hue === name);
}

export function resolveColor(theme: Theme, name: ColorName): string {
  return isHue(name) ? theme.tints[name].text : theme.colors[name];
}

export function getTintTextColor(tint: Tint): ColorName {
  return tint === 'neutral' ? 'textSecondary' : tint;
}

/** Builds one style sheet per colour scheme and returns the hook that selects between them. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
