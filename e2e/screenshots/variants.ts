import type { Language } from '@campus/domain/language';

export type Variant = {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale: number;
};

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, textScale: 1 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, textScale: 1 };
const LARGE_TEXT = { ...STANDARD_PHONE, textScale: 2 };

export const STANDARD_VARIANTS: Variant[] = [
  { name: 'ja-light', language: 'ja', colorScheme: 'light', ...STANDARD_PHONE },
  { name: 'ja-dark', language: 'ja', colorScheme: 'dark', ...STANDARD_PHONE },
  { name: 'en-light', language: 'en', colorScheme: 'light', ...STANDARD_PHONE },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', ...STANDARD_PHONE },
];

/** Captured for each screen's typical state. */
export const ALL_VARIANTS: Variant[] = [
  ...STANDARD_VARIANTS,
  { name: 'ja-small', language: 'ja', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'en-small', language: 'en', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'ja-large-text', language: 'ja', colorScheme: 'light', ...LARGE_TEXT },
  { name: 'en-large-text', language: 'en', colorScheme: 'light', ...LARGE_TEXT },
];

export function getVariant(name: string): Variant {
  const variant = ALL_VARIANTS.find((candidate) => candidate.name === name);
  if (!variant) {
    const variantNames = ALL_VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new Error(`Unknown variant "${name}". Expected one of: ${variantNames}.`);
  }
  return variant;
}
