export type Language = 'ja' | 'en';

/** Returns the English form of maintainers' text when it exists and `language` is English. */
export function selectText(language: Language, text: string, textEn: string | null): string {
  return language === 'en' && textEn ? textEn : text;
}
