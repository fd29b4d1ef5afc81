import { parseCredits } from './course-form';

it.each([
  ['2', 2],
  [' 1.5 ', 1.5],
  ['１．５', 1.5],
  ['0,5', 0.5],
  ['', null],
  ['-1', NaN],
  ['1e1', NaN],
  ['two', NaN],
])('parses the credits %j as %p', (text, expectedCredits) => {
  expect(parseCredits(text)).toBe(expectedCredits);
});
