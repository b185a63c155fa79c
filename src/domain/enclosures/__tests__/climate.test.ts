import * as fc from 'fast-check';

import { convertFromCelsius, convertToCelsius } from '@/utils/temperature-unit';

import { assessMeasurement, isStaleReading } from '../climate';

const targets = { targetTempMinC: 30, targetTempMaxC: 32, targetHumMin: 55, targetHumMax: null };

describe('assessMeasurement', () => {
  it.each([
    [29.9, 'below'],
    [30, null],
    [32, null],
    [32.1, 'above'],
  ])('assesses %d °C against 30 to 32 as %s', (celsius, expectedDeviation) => {
    expect(assessMeasurement(targets, 'tempC', celsius, 'celsius').deviation).toBe(
      expectedDeviation,
    );
  });

  it('accepts any value on a side without a bound', () => {
    expect(assessMeasurement(targets, 'humidity', 100, 'celsius').deviation).toBeNull();
  });

  it('accepts a value typed in °F at the edge of the range as shown', () => {
    const property = fc.property(fc.integer({ min: 0, max: 5000 }), (hundredths) => {
      const edgeC = hundredths / 100;
      const typedC = convertToCelsius(convertFromCelsius(edgeC, 'fahrenheit'), 'fahrenheit');
      const range = { ...targets, targetTempMinC: edgeC, targetTempMaxC: edgeC };
      return assessMeasurement(range, 'tempC', typedC, 'fahrenheit').deviation === null;
    });
    fc.assert(property, { seed: 1 });
  });

  it('flags a tenth of a degree Fahrenheit past the edge', () => {
    const typedC = convertToCelsius(89.7, 'fahrenheit');
    expect(assessMeasurement(targets, 'tempC', typedC, 'fahrenheit').deviation).toBe('above');
  });
});

describe('isStaleReading', () => {
  it.each([
    ['2027-05-07T12:00:00.000Z', false],
    ['2027-05-07T11:59:00.000Z', true],
  ])('treats %s at noon on 9 May as stale: %s', (at, isStale) => {
    expect(isStaleReading(at, Date.parse('2027-05-09T12:00:00.000Z'))).toBe(isStale);
  });
});
