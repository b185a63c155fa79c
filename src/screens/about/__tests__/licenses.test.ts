import { listShippedPackages } from '@dev/scripts/shipped-packages';

import licenses from '../licenses.json';

test('About lists every shipped package (run `npm run generate:licenses` if not)', () => {
  const listedNames = new Set(licenses.packages.map(({ name }) => name));

  const missingPackages = listShippedPackages().filter(({ name }) => !listedNames.has(name));

  expect(missingPackages).toEqual([]);
});

test('every package names its licence', () => {
  expect(licenses.packages.filter(({ license }) => !license)).toEqual([]);
});
