import '@/i18n';

import { describeMeal, describeThawList } from '../describe-meal';

const formatters = { formatNumber: String };

test.each([
  [1, 'Small rat', '1 small rat'],
  [9, 'Small rat', '9 small rats'],
  [3, 'Adult mouse', '3 adult mice'],
  [1, 'Crickets', '1 cricket'],
  [2, 'Rat pups', '2 rat pups'],
])('inflects %d of the known food "%s"', (quantity, foodLabel, expected) => {
  expect(describeMeal({ foodLabel, quantity }, formatters)).toBe(expected);
});

test.each([
  'Pangea mix',
  'ASF rat',
  'Maus',
  '2 rats',
  'constructor',
  '{{count}} $t(common.undone)',
])('keeps the label "%s" as typed', (foodLabel) => {
  expect(describeMeal({ foodLabel, quantity: 2 }, formatters)).toBe(`2 × ${foodLabel}`);
});

test('the thaw list sums each food', () => {
  const meals = [
    ...Array(3).fill({ foodLabel: 'Adult mouse', quantity: 1 }),
    ...Array(9).fill({ foodLabel: 'Small rat', quantity: 1 }),
  ];

  expect(describeThawList(meals, formatters)).toBe('Thaw 9 small rats, 3 adult mice');
});

test('live food is prepared, not thawed', () => {
  const meals = [{ foodLabel: 'Cricket', quantity: 12 }];

  expect(describeThawList(meals, formatters)).toBe('Prepare 12 crickets');
});

test('a long thaw list counts the foods after the third', () => {
  const meals = ['Rat', 'Mouse', 'Chick', 'Quail'].map((foodLabel) => ({ foodLabel, quantity: 1 }));

  expect(describeThawList(meals, formatters)).toBe('Thaw 1 rat, 1 mouse, 1 chick and 1 other food');
});

test('the thaw list is empty when no meal names its food', () => {
  expect(describeThawList([{ foodLabel: '', quantity: 1 }], formatters)).toBe('');
});
