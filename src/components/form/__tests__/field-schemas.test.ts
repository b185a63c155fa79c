import '@/i18n';

import { recordSchemas } from '@/database/record-types';
import { describeIssue } from '@/i18n/describe-issue';
import { createFormatters } from '@/i18n/formatters';

import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  pastDateSchema,
  requiredIdSchema,
} from '../field-schemas';

const formatters = createFormatters({
  locale: 'de-DE',
  separators: { decimal: ',', group: '.' },
  today: '2027-05-09',
  weightUnit: 'g',
  tempUnit: 'celsius',
});
const name = createTextSchema(recordSchemas.animal.shape.name);
const grams = createNumberSchema(recordSchemas.weight.shape.grams, formatters);
const humidity = createOptionalNumberSchema(recordSchemas.envReading.shape.humidity, formatters);
const repeatDays = createOptionalNumberSchema(recordSchemas.task.shape.repeatDays, formatters);

function getMessage(schema, input) {
  const { error } = schema.safeParse(input, { error: (issue) => describeIssue(issue, formatters) });
  return error.issues[0].message;
}

test('reads a number in the locale', () => {
  expect(grams.parse('4,5')).toBe(4.5);
});

test('reads an empty optional number as null', () => {
  expect(humidity.parse(' ')).toBeNull();
});

test('reads blank optional text as null', () => {
  expect(createOptionalTextSchema(recordSchemas.animal.shape.morph).parse(' ')).toBeNull();
});

test.each([
  ['a blank name', name, '  ', 'Fill this in.'],
  ['a long name', name, 'x'.repeat(61), 'Use at most 60 characters.'],
  ['a missing number', grams, '', 'Fill this in.'],
  ['an unreadable number', grams, '1,2,3', 'Enter a number, such as 12,5.'],
  ['a weight of 0', grams, '0', 'Enter more than 0.'],
  ['a humidity of 120', humidity, '120', 'Enter 100 or less.'],
  ['a fractional interval', repeatDays, '1,5', 'Enter a whole number.'],
  ['a future date', pastDateSchema, '2999-01-01', 'This can’t be in the future.'],
  ['a missing choice', requiredIdSchema, null, 'Choose one.'],
])('explains %s', (_description, schema, input, expectedMessage) => {
  expect(getMessage(schema, input)).toBe(expectedMessage);
});
