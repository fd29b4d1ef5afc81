const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
// The first group keeps the final letters of a word such as "matrix" from counting as a numeral.
const TRAILING_ROMAN_NUMERAL = /(^|[^a-z])([ivx]{1,4})$/;
// SQLite truncates a full-text query at U+0000, so control characters count as spaces.
const SPACES = /[\s\p{Cc}]+/gu;

/** Folds letter case, full and half width, and katakana to hiragana. Spaces remain. */
export function foldCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export function splitWords(text: string): string[] {
  return text.split(SPACES).filter((word) => word !== '');
}

export function removeSpaces(text: string): string {
  return text.replace(SPACES, '');
}

/** Replaces a Roman numeral from 1 to 12 at the end of `foldedText` with its digits. */
export function replaceTrailingNumeral(foldedText: string): string {
  return foldedText.trimEnd().replace(TRAILING_ROMAN_NUMERAL, (match, prefix, numeral) => {
    const index = ROMAN_NUMERALS.indexOf(numeral);
    return index === -1 ? match : `${prefix}${index + 1}`;
  });
}

/**
 * Returns a comparison key that ignores letter case, character width, the kana script, spaces and
 * whether a final number is written as `Ⅰ`, `I` or `1`.
 */
export function normalizeText(text: string): string {
  return removeSpaces(replaceTrailingNumeral(foldCharacters(text)));
}
