import { convertToGrams } from '../weight-unit';

test('converts ounces at 28.3495 g', () => {
  expect(convertToGrams(2, 'oz')).toBe(56.699);
});

test('converts kilograms without floating-point noise', () => {
  expect(convertToGrams(1.005, 'kg')).toBe(1005);
});
