import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TextScaleContext } from './text-scale';
import { resolveColor, useTheme, type ColorName } from './theme';
import { FONT_WEIGHTS, MAX_TEXT_SCALE, TEXT_VARIANTS } from './tokens';

export type TextVariant = keyof typeof TEXT_VARIANTS;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: 'left' | 'center' | 'right';
  /** Overrides the variant's font size. The line height keeps its ratio. */
  size?: number;
  /** Limits text scaling in a container that cannot grow. */
  maxScale?: number;
  isTabular?: boolean;
  isStruckThrough?: boolean;
};

const TARGET_MAX_FONT_SIZE = 34;
const MIN_SCALE_LIMIT = 1.4;

/** Large text scales less, because doubling it leaves room for only a few characters a line. */
function getScaleLimit(fontSize: number): number {
  return Math.min(MAX_TEXT_SCALE, Math.max(MIN_SCALE_LIMIT, TARGET_MAX_FONT_SIZE / fontSize));
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  size,
  maxScale,
  isTabular = false,
  isStruckThrough = false,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const font = TEXT_VARIANTS[variant];
  const baseFontSize = size ?? font.fontSize;
  const scaleLimit = maxScale ?? getScaleLimit(baseFontSize);
  const fontSize = baseFontSize * Math.min(use(TextScaleContext), scaleLimit);

  return (
    <NativeText
      maxFontSizeMultiplier={scaleLimit}
      // React Native's default leaves a single word or character alone on the last line.
      lineBreakStrategyIOS="standard"
      style={[
        {
          color: resolveColor(theme, color),
          fontSize,
          lineHeight: Math.round((fontSize * font.lineHeight) / font.fontSize),
          fontWeight: weight ? FONT_WEIGHTS[weight] : font.fontWeight,
          textAlign: align,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        isStruckThrough && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...textProps}
    />
  );
}
