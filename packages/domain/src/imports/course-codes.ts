// A code has 7 characters. Near misses are kept, so that a typing error is shown, not dropped.
const CODE_PATTERN = /^(?=.*\d)[0-9A-Z]{5,8}$/;

export function normalizeCourseCode(text: string): string {
  return text.normalize('NFKC').trim().toUpperCase();
}

/** Returns each distinct course code in a TWINS export or pasted text, in order of appearance. */
export function parseCourseCodes(text: string): string[] {
  const tokens = normalizeCourseCode(text).split(/[^0-9A-Z]+/);
  return [...new Set(tokens.filter((token) => CODE_PATTERN.test(token)))];
}
