/**
 * Shortens each Latin word that is longer than `maxLetterCount`, which a narrow cell would break
 * at an arbitrary letter: "Programming" becomes "Programm." or "Progr.".
 */
export function abbreviateLongWords(title: string, maxLetterCount: number): string {
  return title.replace(/[A-Za-z]+/g, (word) =>
    word.length <= maxLetterCount
      ? word
      : `${word.slice(0, maxLetterCount - 2).replace(/(?<=...)[aeiou]+$/, '')}.`,
  );
}
