import { describe, expect, it } from 'vitest';

import { splitByMatches } from './highlight.ts';
import { parseSearchQuery } from './search-query.ts';

function markMatches(text: string, input: string): string {
  return splitByMatches(text, parseSearchQuery(input))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByMatches', () => {
  it.each([
    [
      'katakana for hiragana',
      '応用プログラミング特論',
      'ぷろぐらみんぐ',
      '応用[プログラミング]特論',
    ],
    ['half-width katakana', 'ﾌﾟﾛｸﾞﾗﾑ入門', 'ぷろ', '[ﾌﾟﾛ]ｸﾞﾗﾑ入門'],
    ['a name across its space', '桜 花子,筑波 太郎', '筑波太郎', '桜 花子,[筑波 太郎]'],
    ['each of several words', '線形代数演習', '演習 線形', '[線形]代数[演習]'],
    ['a Roman numeral for a digit', '線形代数III', '代数3', '線形[代数III]'],
    ['a digit for a Roman numeral', '線形代数3', '代数Ⅲ', '線形[代数3]'],
    ['pattern characters as text', 'C++入門', 'c++', '[C++]入門'],
    ['nothing for an empty query', '情報理論', '', '情報理論'],
  ])('marks %s', (_description, text, input, expected) => {
    expect(markMatches(text, input)).toBe(expected);
  });
});
