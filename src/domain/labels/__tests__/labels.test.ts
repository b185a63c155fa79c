import * as fc from 'fast-check';

import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { loadLabelAnimals } from '../label-animals';
import { getLabelLink, parseLabelLink } from '../label-code';
import { layOutLabel } from '../label-layout';
import { getLabelSheet, LABEL_SIZES, paginateLabels } from '../label-sheet';
import { estimateTextWidth, wrapText } from '../wrap-text';

const SHEETS = ['a4', 'letter'].flatMap((paper) =>
  LABEL_SIZES.map((size) => getLabelSheet(paper, size)),
);

describe('a scanned text', () => {
  test('gives the animal id of a label', () => {
    const animalId = createId();
    expect(parseLabelLink(getLabelLink(animalId))).toBe(animalId);
  });

  test.each([
    '',
    'https://example.com',
    'scutebook://animals/new',
    `scutebook://clutches/${createId()}`,
    `${getLabelLink(createId())}/edit`,
  ])('is no label in case %#', (text) => {
    expect(parseLabelLink(text)).toBeNull();
  });
});

describe('wrapText', () => {
  test('breaks at a space', () => {
    expect(wrapText('Pastel het Clown', 6, 2)).toEqual(['Pastel het', 'Clown']);
  });

  test('ends with an ellipsis when the text does not fit', () => {
    expect(wrapText('Pastel het Clown', 6, 1)).toEqual(['Pastel he…']);
  });

  test('does not split an emoji', () => {
    expect(wrapText('🐍🐍🐍', 2.5, 2)).toEqual(['🐍🐍', '🐍']);
  });
});

describe.each(SHEETS)('sheet $productCode', (sheet) => {
  test('leaves a printable margin', () => {
    expect(Math.min(sheet.positions[0].x, sheet.positions[0].y)).toBeGreaterThan(3.5);
  });

  test('keeps any text inside its label', () => {
    const texts = fc.string({ unit: 'grapheme', size: 'medium', minLength: 1 });
    fc.assert(
      fc.property(texts, fc.array(texts, { maxLength: 4 }), (name, details) => {
        const { lines, textLeft } = layOutLabel({ name, details }, sheet);
        return lines.every(
          ({ text, fontSize, baseline }) =>
            textLeft + estimateTextWidth(text) * fontSize <= sheet.width &&
            baseline >= fontSize &&
            baseline < sheet.height,
        );
      }),
      { seed: 1 },
    );
  });
});

// The top left corners of the first and last label in the template database of gLabels.
test.each([
  ['J8157', 6, 14, 139, 257],
  ['L7162', 3.99, 12.98, 106.47, 250.28],
  ['L7165', 4.67, 13.04, 106.31, 216.23],
  ['5160', 3.97, 12.7, 145.25, 241.3],
  ['5162', 3.97, 21.17, 110.33, 224.39],
  ['5163', 4.13, 12.7, 110.49, 215.9],
])('sheet %s is within 1 mm of its template', (productCode, ...expectedOffsets) => {
  const { positions } = SHEETS.find((sheet) => sheet.productCode === productCode);
  const offsets = [positions[0], positions.at(-1)].flatMap(({ x, y }) => [x, y]);
  const errors = offsets.map((offset, index) => Math.abs(offset - expectedOffsets[index]));
  expect(Math.max(...errors)).toBeLessThan(1);
});

test('labels start after the used positions and continue at the top of the next page', () => {
  const sheet = getLabelSheet('letter', 'large');
  expect(paginateLabels(sheet, 2, 9)).toEqual([
    { labels: [{ index: 0, ...sheet.positions[9] }] },
    { labels: [{ index: 1, ...sheet.positions[0] }] },
  ]);
});

describe('loadLabelAnimals', () => {
  test('a rack gives its active animals in slot order', async () => {
    const store = await openTestStore();
    const addSlot = (name) => store.addRecord('enclosure', { name, rackName: 'A', kind: 'tub' });
    await store.addAnimal({ name: 'Ash', enclosureId: await addSlot('Tub 10') });
    await store.addAnimal({ name: 'Zed', enclosureId: await addSlot('Tub 2') });
    await store.addAnimal({ name: 'Sold', enclosureId: await addSlot('Tub 3'), status: 'sold' });
    await store.addAnimal({ name: 'Elsewhere' });

    const animals = await loadLabelAnimals(store.database, { rackName: 'A' });

    expect(animals.map(({ name }) => name)).toEqual(['Zed', 'Ash']);
  });

  test('a selection includes a sold animal', async () => {
    const store = await openTestStore();
    const id = await store.addAnimal({ status: 'sold' });
    await store.addAnimal();
    expect(await loadLabelAnimals(store.database, { animalIds: [id] })).toMatchObject([{ id }]);
  });
});
