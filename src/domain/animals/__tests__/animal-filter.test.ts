import { DEFAULT_ANIMAL_FILTER, filterAnimals, sortAnimals } from '../animal-filter';

const createItem = (name, fields) => ({
  name,
  status: 'active',
  enclosureName: null,
  rackName: null,
  lastAteAt: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

const animals = [
  createItem('Atlas', {
    sex: 'male',
    speciesName: 'Ball Python',
    referenceCode: '24-K4',
    rackName: 'Rack A',
    enclosureName: 'Tub 10',
    lastAteAt: '2027-05-08T00:00:00.000Z',
  }),
  createItem('Crème', { sex: 'female', speciesName: 'Corn Snake', genes: [{ name: 'Motley' }] }),
  createItem('Juniper', {
    sex: 'female',
    speciesName: 'Ball Python',
    morph: 'Pastel het Clown',
    rackName: 'Rack A',
    enclosureName: 'Tub 2',
    lastAteAt: '2027-05-01T00:00:00.000Z',
    createdAt: '2027-03-01T00:00:00.000Z',
  }),
  createItem('Ziggy', { status: 'archived' }),
];

const getNames = (items) => items.map(({ name }) => name);
const filterNames = (filter) =>
  getNames(filterAnimals(animals, { ...DEFAULT_ANIMAL_FILTER, ...filter }));

test('shows active animals by default', () => {
  expect(filterNames({})).toEqual(['Atlas', 'Crème', 'Juniper']);
});

test.each([
  ['name', 'creme', 'Crème'],
  ['species', 'corn', 'Crème'],
  ['morph', 'clown', 'Juniper'],
  ['gene', 'motley', 'Crème'],
  ['reference code', '24-k4', 'Atlas'],
  ['enclosure', 'tub 10', 'Atlas'],
])('searches by %s', (_field, query, expectedName) => {
  expect(filterNames({ query })).toEqual([expectedName]);
});

test('combines filters', () => {
  expect(filterNames({ sex: 'female', rackName: 'Rack A' })).toEqual(['Juniper']);
});

test.each([
  ['enclosure', ['Juniper', 'Atlas', 'Crème', 'Ziggy']],
  ['lastAte', ['Crème', 'Ziggy', 'Juniper', 'Atlas']],
  ['newest', ['Juniper', 'Atlas', 'Crème', 'Ziggy']],
])('sorts by %s', (sort, expectedNames) => {
  expect(getNames(sortAnimals(animals, sort))).toEqual(expectedNames);
});
