/** One instructor's name, or one clause of a title or remark. */
const SEGMENT_PATTERN = /[^,、。\n]+/g;

/**
 * KdB's CSV export writes `?` for a character that CP932 lacks. Takes each segment of `text` from
 * `storedText` when the two differ only in such characters.
 */
export function restoreLostCharacters(text: string, storedText: string): string {
  if (!text.includes('?')) return text;
  const storedSegments: string[] = storedText.match(SEGMENT_PATTERN) ?? [];
  return text.replace(SEGMENT_PATTERN, (segment) => {
    if (storedSegments.includes(segment)) return segment;
    return storedSegments.find((storedSegment) => isLossyCopy(segment, storedSegment)) ?? segment;
  });
}

function isLossyCopy(segment: string, storedSegment: string): boolean {
  const characters = Array.from(segment);
  const storedCharacters = Array.from(storedSegment);
  return (
    characters.length === storedCharacters.length &&
    storedCharacters.every(
      (storedCharacter, index) =>
        characters[index] === storedCharacter ||
        (characters[index] === '?' && /\P{ASCII}/u.test(storedCharacter)) ||
        // CP932 has one code for the wave dash and the full-width tilde.
        (characters[index] === '～' && storedCharacter === '〜'),
    )
  );
}
