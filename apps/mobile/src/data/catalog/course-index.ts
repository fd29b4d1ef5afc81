import type { Course } from '@campus/domain/courses/course';
import { getSearchFields, type SearchQuery } from '@campus/domain/search/search-query';

/** Surrounds each code and title. A normalized query has no white space, so it cannot span two. */
export const NAME_DELIMITER = '\n';

export function toSearchText(course: Course): string {
  const { names, instructor } = getSearchFields(course);
  // The tab keeps an instructor's name from ranking as a prefix match.
  return ['', ...names, `\t${instructor}`].join(NAME_DELIMITER);
}

/**
 * A trigram index cannot find a string of one or two characters. The text is therefore indexed
 * again with a space around each character, where ` 代 ` and `代 数` are trigrams.
 */
export function toIndexText(searchText: string): string {
  return `${searchText} ${Array.from(searchText).join(' ')} `;
}

function toTrigramPhrase(spelling: string): string {
  const characters = Array.from(spelling);
  if (characters.length === 1) return ` ${spelling} `;
  return characters.length === 2 ? characters.join(' ') : spelling;
}

/** Returns an FTS5 expression in which all of the student's input is quoted. */
export function toMatchExpression(query: SearchQuery): string {
  const quotePhrase = (spelling: string) => `"${toTrigramPhrase(spelling).replaceAll('"', '""')}"`;
  return query.words
    .map(({ spellings }) => `(${spellings.map(quotePhrase).join(' OR ')})`)
    .join(' AND ');
}
