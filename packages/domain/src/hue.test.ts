import { expect, it } from 'vitest';

import { findLeastUsedHue, HUES } from './hue.ts';

it('picks the first unused hue', () => {
  expect(findLeastUsedHue(['blue', 'green'])).toBe('orange');
});

it('picks a hue used once over one used twice', () => {
  expect(findLeastUsedHue([...HUES, 'blue', 'orange'])).toBe('green');
});
