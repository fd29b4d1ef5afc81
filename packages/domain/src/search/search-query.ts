import type { Course } from '../courses/course.ts';
import {
  foldCharacters,
  normalizeText,
  removeSpaces,
  replaceTrailingNumeral,
  splitWords,
} from './normalize-text.ts';

export type SearchQuery = {
  /** A course matches when it contains at least one spelling of every word. */
  words: { spellings: string[] }[];
  /** The whole input, normalized. It decides exact and prefix matches. */
  rankingKey: string;
};

/** Returns `foldedText` without spaces, and also with a final Roman numeral as digits. */
function listSpellings(foldedText: string): string[] {
  const spelling = removeSpaces(foldedText);
  const digitSpelling = removeSpaces(replaceTrailingNumeral(foldedText));
  return spelling === digitSpelling ? [spelling] : [spelling, digitSpelling];
}

export function parseSearchQuery(input: string): SearchQuery {
  const words = new Set(splitWords(foldCharacters(input)));
  return {
    words: [...words].map((word) => ({ spellings: listSpellings(word) })),
    rankingKey: normalizeText(input),
  };
}

/** Returns the normalized code and titles, which rank a result, and the instructors, which do not. */
export function getSearchFields(course: Course): { names: string[]; instructor: string } {
  return {
    names: [
      foldCharacters(course.code),
      ...listSpellings(foldCharacters(course.title)),
      ...(course.titleEn === null ? [] : listSpellings(foldCharacters(course.titleEn))),
    ],
    instructor: removeSpaces(foldCharacters(course.instructor)),
  };
}
