import * as fc from 'fast-check';

import { parseDecimal } from '../parse-decimal';

const US = { decimal: '.', group: ',' };
const GERMAN = { decimal: ',', group: '.' };
const FRENCH = { decimal: ',', group: '\u202f' };

test.each([
  ['4,5', GERMAN, '4.5'],
  ['1.250', GERMAN, '1250'],
  ['1.250,5', GERMAN, '1250.5'],
  ['1,250', GERMAN, '1.250'],
  ['4.5', GERMAN, '4.5'],
  ['1,250', US, '1250'],
  ['1,250.75', US, '1250.75'],
  ['1,25,000', US, '125000'],
  ['0,125', US, '0.125'],
  ['.5', US, '0.5'],
  ['12.', US, '12'],
  [' -3 ', US, '-3'],
  ['1 250,5', FRENCH, '1250.5'],
  ["1'250.5", US, '1250.5'],
  ['٤٫٥', US, '4.5'],
])('reads "%s" with separators %j as %s', (text, separators, expected) => {
  expect(parseDecimal(text, separators)).toBe(expected);
});

test.each([US, GERMAN, FRENCH])('reads "93,5" as 93.5 with separators %j', (separators) => {
  expect(parseDecimal('93,5', separators)).toBe('93.5');
});

test.each(['', '.', 'abc', '1e3', '1.2.3', '12,34,5', '1 2', '5 g', '--1'])(
  'refuses "%s"',
  (text) => {
    expect(parseDecimal(text, US)).toBeNull();
  },
);

test('refuses a mark that could be either separator and is neither in the locale', () => {
  expect(parseDecimal('1.250', FRENCH)).toBeNull();
});

test.each([
  ['en-US', US],
  ['de-DE', GERMAN],
  ['fr-FR', FRENCH],
])('reads back every number that %s formats', (locale, separators) => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (thousandths) => {
      const value = thousandths / 1000;
      expect(Number(parseDecimal(value.toLocaleString(locale), separators))).toBe(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe.each([US, GERMAN, FRENCH])('for random text with separators %j', (separators) => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."00112359..,, '-+e"), maxLength: 12 });

  function assertForReadableText(check: (text: string, result: string) => void) {
    const property = fc.property(textArbitrary, (text) => {
      const result = parseDecimal(text, separators);
      if (result !== null) check(text, result);
    });
    fc.assert(property, { seed: 2027, numRuns: 10_000 });
  }

  test('returns a plain decimal or null', () => {
    const property = fc.property(fc.oneof(textArbitrary, fc.string({ unit: 'binary' })), (text) => {
      expect(parseDecimal(text, separators) ?? '0').toMatch(/^-?\d+(\.\d+)?$/);
    });
    fc.assert(property, { seed: 2027, numRuns: 2000 });
  });

  test('keeps every digit and the sign', () => {
    const getDigits = (text: string) => text.replace(/[^\d-]/g, '').replace(/^(-?)0+/, '$1');
    assertForReadableText((text, result) => expect(getDigits(result)).toBe(getDigits(text)));
  });

  test("reads a single mark of the locale's own as the decimal mark", () => {
    assertForReadableText((text, result) => {
      const [, fraction, ...rest] = text.trim().split(separators.decimal);
      if (!fraction || rest.length > 0 || /\D/.test(fraction)) return;
      expect(result.split('.')[1]).toBe(fraction);
    });
  });

  test('drops a separator only before a group of three digits', () => {
    assertForReadableText((text, result) => {
      if (!result.includes('.')) expect(text.trim()).toMatch(/^[+-]?\d+[.,]?$|\D\d{3}[.,]?$/);
    });
  });
});

test.each(['1', '1,', '1 ', '.', '1,00'])(
  'refuses "%s" repeated 100,000 times before a letter',
  (unit) => {
    expect(parseDecimal(`${unit.repeat(100_000)}x`, US)).toBeNull();
  },
);
