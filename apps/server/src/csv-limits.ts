// The parser allocates an array for each line and an element for each cell, empty or not.
const MAX_LINE_COUNT = 1_000_000;
const MAX_DELIMITER_COUNT = 10_000_000;

function hasMoreMatches(text: string, pattern: RegExp, maxCount: number): boolean {
  return !text.matchAll(pattern).drop(maxCount).next().done;
}

/** Returns the limit that `text` exceeds, such as "1000000 lines", or null. */
export function findExceededCsvLimit(text: string, delimiter: string): string | null {
  if (hasMoreMatches(text, /\r\n?|\n/g, MAX_LINE_COUNT)) return `${MAX_LINE_COUNT} lines`;
  if (hasMoreMatches(text, new RegExp(delimiter, 'g'), MAX_DELIMITER_COUNT)) {
    return `${MAX_DELIMITER_COUNT} delimiters`;
  }
  return null;
}
