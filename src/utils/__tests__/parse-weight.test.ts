import { parseWeight } from '../parse-weight';

const US = { decimal: '.', group: ',' };
const GERMAN = { decimal: ',', group: '.' };

test.each([
  ['1.2 kg', 'g', US, 1200],
  ['45g', 'kg', US, 45],
  [' 2 OZ ', 'g', US, 56.699],
  ['1,250', 'g', US, 1250],
  ['93,5', 'g', US, 93.5],
  ['1,2 kg', 'g', GERMAN, 1200],
  ['1.005', 'kg', US, 1005],
])('reads "%s" with the default unit %s', (text, unit, separators, expected) => {
  expect(parseWeight(text, unit, separators)).toBe(expected);
});

test.each(['', 'kg', '3 lb', '5 mg', '1e3', '1 kg 200 g'])('cannot read "%s"', (text) => {
  expect(parseWeight(text, 'g', US)).toBeNull();
});
