import type { Instant } from '../time.ts';

// RFC 5545, section 3.1. The limit excludes the line break.
const MAX_LINE_OCTETS = 75;
const LINE_BREAK = '\r\n';
// A TEXT value may contain no ASCII control character other than a tab.
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000a-\u001f\u007f]/g;

export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|\r|\n/g, '\\n')
    .replace(FORBIDDEN_CHARACTERS, '');
}

/** `20270126T031500Z`. */
export function formatUtcDateTime(instant: Instant): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d{3}/g, '');
}

function countUtf8Octets(character: string): number {
  if (character.length === 2) return 4;
  if (character >= '\u0800') return 3;
  return character >= '\u0080' ? 2 : 1;
}

/** Ends `line` with CRLF, and folds it between code points so that no line exceeds 75 octets. */
export function foldLine(line: string): string {
  let foldedLine = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = countUtf8Octets(character);
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      foldedLine += `${LINE_BREAK} `;
      octetCount = 1;
    }
    foldedLine += character;
    octetCount += characterOctets;
  }
  return foldedLine + LINE_BREAK;
}
