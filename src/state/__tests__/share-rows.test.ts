import * as fc from 'fast-check';

import { shareRows } from '../share-rows';

const createTask = (id, food = 'Small rat') => ({ id, meal: { food } });

test('an equal result is the previous object', () => {
  const previous = { tasks: [createTask('a')], names: ['Juniper'] };

  expect(shareRows(previous, { tasks: [createTask('a')], names: ['Juniper'] })).toBe(previous);
});

test('a row keeps its object when the row before it is removed', () => {
  const previous = [createTask('a'), createTask('b')];

  expect(shareRows(previous, [createTask('b')])[0]).toBe(previous[1]);
});

test('a changed row is a new object', () => {
  const previous = [createTask('a')];

  expect(shareRows(previous, [createTask('a', 'Adult mouse')])[0]).not.toBe(previous[0]);
});

test('a map is never replaced by the previous one', () => {
  const next = new Map([['a', 2]]);

  expect(shareRows(new Map([['a', 1]]), next)).toBe(next);
});

test('the result always equals the next value', () => {
  const value = fc.constantFrom(null, 1, 'a', [], [1], { id: 1 });
  const row = fc.record({ id: value, left: value, right: value }, { requiredKeys: [] });
  const rows = fc.array(fc.oneof(row, value), { maxLength: 3 });

  fc.assert(
    fc.property(rows, rows, (previous, next) => {
      expect(shareRows(previous, next)).toEqual(next);
    }),
  );
});
