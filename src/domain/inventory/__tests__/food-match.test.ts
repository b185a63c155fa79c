import { findItemForFood } from '../food-match';

function findName(itemNames: string[], foodLabel: string) {
  const items = itemNames.map((name) => ({ name, category: 'food' as const }));
  return findItemForFood(items, foodLabel)?.name;
}

describe('findItemForFood', () => {
  it.each([
    ['Small rat', 'Small rats'],
    ['adult mouse', 'Mice, adult'],
    ['Pinky', 'Pinkies'],
    ['Dubia roach', 'Dubia roaches'],
    ['Small rat', 'Frozen small rats'],
    ['Pate', 'Pâté'],
  ])('matches %s with %s', (foodLabel, itemName) => {
    expect(findName([itemName, 'Large rats'], foodLabel)).toBe(itemName);
  });

  it('prefers the item with no further words', () => {
    expect(findName(['Rat pups', 'Rats'], 'Rat')).toBe('Rats');
  });

  it('offers nothing when several items fit', () => {
    expect(findName(['Small rats', 'Large rats'], 'Rat')).toBeUndefined();
  });

  it('offers nothing for an empty food', () => {
    expect(findName(['Small rats'], ' ')).toBeUndefined();
  });

  it('offers only food', () => {
    expect(findItemForFood([{ name: 'Cricket gel', category: 'other' }], 'Cricket')).toBeNull();
  });
});
