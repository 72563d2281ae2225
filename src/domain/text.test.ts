import { normalizeSearchText } from './text';

it.each([
  ['Émile', 'emile'],
  ['O’Brien', "o'brien"],
  ['Żółć', 'zolc'],
  [' Mill   Lane ', 'mill lane'],
  ['ХОЛОД', 'холод'],
])('normalizes "%s" and "%s" to the same text', (stored, typed) =>
  expect(normalizeSearchText(stored)).toBe(normalizeSearchText(typed)),
);
