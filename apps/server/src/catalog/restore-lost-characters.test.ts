import { expect, it } from 'vitest';

import { restoreLostCharacters } from './restore-lost-characters.ts';

it('restores a character that the export replaced with a question mark', () => {
  expect(restoreLostCharacters('石? 太郎', '石﨑 太郎')).toBe('石﨑 太郎');
});

it('restores a name in a list that was reordered and extended', () => {
  expect(restoreLostCharacters('春日 花子,?橋 一郎,天久 保', '髙橋 一郎,春日 花子')).toBe(
    '春日 花子,髙橋 一郎,天久 保',
  );
});

it('restores a character outside the Basic Multilingual Plane', () => {
  expect(restoreLostCharacters('?田 花子', '𠮷田 花子')).toBe('𠮷田 花子');
});

it('restores a clause in which a wave dash became a tilde', () => {
  expect(restoreLostCharacters('1～3回は?橋が担当', '1〜3回は髙橋が担当')).toBe(
    '1〜3回は髙橋が担当',
  );
});

it('keeps the question mark in the name of another person', () => {
  expect(restoreLostCharacters('?橋 次郎', '髙橋 一郎')).toBe('?橋 次郎');
});

it('keeps a question mark that replaces an ASCII character', () => {
  expect(restoreLostCharacters('What is life?', 'What is life.')).toBe('What is life?');
});
