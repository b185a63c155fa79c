import '@/i18n';

import { createFormatters } from '@/i18n/formatters';

import { createTemperatureSchema, toTemperatureText } from '../temperature-schema';

const formatters = createFormatters({
  locale: 'en-US',
  separators: { decimal: '.', group: ',' },
  today: '2027-05-09',
  weightUnit: 'g',
  tempUnit: 'fahrenheit',
});

test('a temperature typed in °F is stored in °C', () => {
  expect(createTemperatureSchema(null, formatters).parse('87.8')).toBe(31);
});

test('an untouched converted temperature keeps the stored °C', () => {
  const text = toTemperatureText(31.3, formatters);
  expect(createTemperatureSchema(31.3, formatters).parse(text)).toBe(31.3);
});

test('the limits are stated in the keeper’s unit', () => {
  const { error } = createTemperatureSchema(null, formatters).safeParse('213');
  expect(error?.issues).toMatchObject([{ maximum: 212 }]);
});

test('a stored temperature is shown in the keeper’s unit', () => {
  expect(formatters.formatTemperature(31.3)).toBe('88.3 °F');
});
