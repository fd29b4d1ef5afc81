import { describe, expect, it } from 'vitest';

import { normalizeText } from './normalize-text.ts';

describe('normalizeText', () => {
  it.each([
    ['upper case', 'GB1', 'gb1'],
    ['full-width letters and digits', 'ＧＢ１', 'gb1'],
    ['katakana', 'プログラミング', 'ぷろぐらみんぐ'],
    ['half-width katakana', 'ﾌﾟﾛｸﾞﾗﾐﾝｸﾞ', 'ぷろぐらみんぐ'],
    ['a space in a name', '筑波 太郎', '筑波太郎'],
    ['a full-width space in a name', '筑波\u3000太郎', '筑波太郎'],
    ['a final Roman numeral character', '線形代数Ⅰ', '線形代数1'],
    ['a final numeral in Latin letters', '線形代数III', '線形代数3'],
    ['a final numeral after an English title', 'Linear Algebra IV ', 'linearalgebra4'],
  ])('normalizes %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('keeps the last letters of an English word', () => {
    expect(normalizeText('Matrix')).toBe('matrix');
  });

  it('keeps punctuation', () => {
    expect(normalizeText('C++')).toBe('c++');
  });
});
