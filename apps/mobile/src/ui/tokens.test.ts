import { THEMES } from './theme';
import type { Colors } from './tokens';

function getRelativeLuminance(hexColor: string): number {
  function getLinearChannel(index: number): number {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('the $colorScheme theme', ({ colors, tints }) => {
  it.each<[keyof Colors, keyof Colors]>([
    ['text', 'background'],
    ['text', 'surfaceRaised'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['onAccent', 'accent'],
    ['surface', 'danger'],
    ['surface', 'success'],
    ['textInverse', 'surfaceInverse'],
    ['accentInverse', 'surfaceInverse'],
  ])('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tints))(
    'gives %s text on its fill a contrast of at least 4.5',
    (_name, { text, fill }) => {
      expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
