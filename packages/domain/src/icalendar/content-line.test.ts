import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { escapeText, foldLine } from './content-line.ts';

it.each([
  ['a,b;c\\d', 'a\\,b\\;c\\\\d'],
  ['a\r\nb\rc\nd', 'a\\nb\\nc\\nd'],
  ['a\u0000b\u007fc\td', 'abc\td'],
])('escapes %j', (text, expected) => {
  expect(escapeText(text)).toBe(expected);
});

it('keeps a line of 75 octets whole', () => {
  expect(foldLine('a'.repeat(75))).toBe(`${'a'.repeat(75)}\r\n`);
});

it('moves a character that would cross octet 75 to the next line', () => {
  expect(foldLine(`${'a'.repeat(72)}📚`)).toBe(`${'a'.repeat(72)}\r\n 📚\r\n`);
});

it('folds any text into lines of at most 75 octets of whole characters', () => {
  const property = fc.property(fc.string({ unit: 'binary', minLength: 80 }), (text) => {
    for (const line of foldLine(escapeText(text)).split('\r\n')) {
      expect(line.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    }
  });
  fc.assert(property, { seed: 75 });
});
