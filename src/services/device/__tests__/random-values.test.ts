import { createId } from '@/utils/id';

test('ids are created in a runtime that has no crypto of its own', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });

  jest.requireActual('../random-values');

  expect(createId()).toHaveLength(36);
});
