import '@/i18n';

import { createFormatters } from '../formatters';

test.each([
  ['en-US', '1250.5', 'USD', '$1,250.50'],
  ['de-DE', '1250.5', 'EUR', '1.250,50\u00a0€'],
  ['en-US', '45000', 'JPY', '¥45,000'],
  ['en-US', '1.25', 'KWD', 'KWD\u00a01.250'],
  ['en-US', '12.5', 'JPY', '¥12.5'],
])('in %s, %s %s is formatted without rounding', (locale, amount, currency, expected) => {
  const { formatMoney } = createFormatters({ locale, tempUnit: 'celsius' });
  expect(formatMoney(amount, currency)).toBe(expected);
});
