import { describe, expect, it } from 'vitest';

import { parseCourseCodes } from './course-codes.ts';

describe('parseCourseCodes', () => {
  it.each([
    ['a TWINS export', '"GB40601"\n"1120014"\n'],
    ['a byte order mark', '\uFEFF"GB40601"\n"1120014"\n'],
    ['CRLF line endings', '"GB40601"\r\n"1120014"\r\n'],
    ['no final newline', '"GB40601"\n"1120014"'],
    ['lower case', '"gb40601"\n"1120014"\n'],
    ['surrounding spaces', '" GB40601 " \n"1120014\u3000"\n'],
    ['empty rows', '\n"GB40601"\n\n,,\n"1120014"\n\n'],
    ['a Japanese title row', '2026年度 秋C 履修登録\n科目番号\n"GB40601"\n"1120014"\n'],
    ['an English title row', 'Courses of 2027-01-11\n"GB40601"\n"1120014"\n'],
    ['a repeated code', '"GB40601"\n"1120014"\n"GB40601"\n'],
    ['full-width characters', 'ＧＢ４０６０１、１１２００１４'],
    ['codes beside their titles', 'GB40601情報理論\t1120014 ファーストイヤーセミナー'],
  ])('reads %s', (_description, text) => {
    expect(parseCourseCodes(text)).toEqual(['GB40601', '1120014']);
  });

  it('keeps a code that lacks a character', () => {
    expect(parseCourseCodes('GB4060')).toEqual(['GB4060']);
  });

  it('returns no code for prose', () => {
    expect(parseCourseCodes('Welcome to Tsukuba')).toEqual([]);
  });
});
