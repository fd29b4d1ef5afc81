import { foldCharacters, normalizeText, removeSpaces } from './normalize-text.ts';
import type { SearchQuery } from './search-query.ts';

export type TextSegment = { text: string; isMatch: boolean };

// A voicing mark folds together with the character before it: `ﾌﾟ` is one `ぷ`.
const CHARACTER_WITH_MARKS = /.[\p{M}ﾞﾟ]*/gsu;

/** Returns the start and end offsets of every occurrence of a query word in `text`, once folded. */
function findMatchRanges(text: string, foldedText: string, query: SearchQuery): [number, number][] {
  const normalizedText = normalizeText(text);
  const ranges: [number, number][] = [];
  for (const spelling of query.words.flatMap((word) => word.spellings)) {
    let start = foldedText.indexOf(spelling);
    while (start !== -1) {
      ranges.push([start, start + spelling.length]);
      start = foldedText.indexOf(spelling, start + 1);
    }
    // The two forms differ only in the final numeral, whose length can differ from its digits'.
    if (normalizedText.endsWith(spelling)) {
      ranges.push([normalizedText.length - spelling.length, foldedText.length]);
    }
  }
  return ranges;
}

export function hasMatch(text: string, query: SearchQuery): boolean {
  return findMatchRanges(text, removeSpaces(foldCharacters(text)), query).length > 0;
}

/** Splits `text`, as written, into the parts that match `query` and the parts between them. */
export function splitByMatches(text: string, query: SearchQuery): TextSegment[] {
  if (!hasMatch(text, query)) return [{ text, isMatch: false }];
  const characters = (text.match(CHARACTER_WITH_MARKS) ?? []).map((written) => ({
    written,
    folded: removeSpaces(foldCharacters(written)),
  }));
  const ranges = findMatchRanges(text, characters.map(({ folded }) => folded).join(''), query);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { written, folded } of characters) {
    const isMatch = ranges.some(([start, end]) => offset < end && start < offset + folded.length);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += written;
    else segments.push({ text: written, isMatch });
    offset += folded.length;
  }
  return segments;
}
