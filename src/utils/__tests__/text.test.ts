import { compareNaturally, createSearchMatcher } from '../text';

test('sorts numbers in text by value', () => {
  expect(['Tub 10', 'tub 2'].sort(compareNaturally)).toEqual(['tub 2', 'Tub 10']);
});

test('search ignores case and accents', () => {
  expect(createSearchMatcher('CREME')('Crème brûlée')).toBe(true);
});

test('search finds its words in different fields', () => {
  expect(createSearchMatcher('clown juniper')('Juniper', null, 'Pastel het Clown')).toBe(true);
});

test('search requires every word', () => {
  expect(createSearchMatcher('clown atlas')('Juniper', 'Pastel het Clown')).toBe(false);
});
