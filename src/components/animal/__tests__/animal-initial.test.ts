import { getAnimalInitial } from '../animal-initial';

test.each([
  ['juniper', 'J'],
  ['Gecko 2', 'G'],
  ['27-JA-03', '3'],
  ['BP-150', '150'],
  ['BP2023', 'B'],
])('the cover of %s shows %s', (name, initial) => {
  expect(getAnimalInitial(name)).toBe(initial);
});
