import { openTestStore, type TestStore } from '@dev/testing/test-store';
import { createWorkbook } from '@dev/testing/workbook';

import { AnimalLimitError, applyAnimalLimit } from '../../subscription/animal-limit';
import { importRows } from '../import-actions';
import {
  importFile,
  listIssues,
  listStatuses,
  loadAnimals,
  loadWeights,
  readSetup,
} from './import-fixture';

let store: TestStore;

beforeEach(async () => {
  store = await openTestStore();
});

describe('values', () => {
  test.each([
    ['M', 'male'],
    ['♀', 'female'],
    ['?', 'unknown'],
    ['Unsexed', 'unknown'],
    ['1.0', 'male'],
    ['0,1', 'female'],
    ['0.0.1', 'unknown'],
  ])('reads the sex %s as %s', async (text, sex) => {
    await importFile(store, `Name;Sex\nAtlas;${text}`);
    expect(await loadAnimals(store)).toMatchObject([{ sex }]);
  });

  test('reads the trade notation that a workbook stores as numbers', async () => {
    await importFile(
      store,
      createWorkbook({
        A: [
          ['Name', 'Sex'],
          ['Atlas', 1],
          ['Juniper', 0.1],
        ],
      }),
    );
    expect(await loadAnimals(store)).toMatchObject([{ sex: 'male' }, { sex: 'female' }]);
  });

  test('does not guess a sex that is coded as 1 and 2', async () => {
    const plan = await importFile(store, 'Name,Sex\nAtlas,1\nJuniper,2');
    expect(listIssues(plan)).toEqual(['2 unknownChoice', '3 unknownChoice']);
  });

  test('reads a name that wraps in its cell as one line', async () => {
    await importFile(store, 'Name\n"Big\nRed"');
    expect(await loadAnimals(store)).toMatchObject([{ name: 'Big Red' }]);
  });

  test('does not make an animal of a dividing line', async () => {
    expect(listStatuses(await importFile(store, 'Name,Sex\n=====,=====\nAtlas,M'))).toEqual([
      'problem',
      'new',
    ]);
  });

  test('adds unmatched columns to the notes', async () => {
    await importFile(store, 'Name,Price,Notes\nAtlas,250,Calm');
    expect(await loadAnimals(store)).toMatchObject([{ notes: 'Calm\nPrice: 250' }]);
  });

  test('leaves unmatched columns out on request', async () => {
    await importFile(store, 'Name,Price\nAtlas,250', { isUnmatchedInNotes: false });
    expect(await loadAnimals(store)).toMatchObject([{ notes: null }]);
  });
});

describe('problems', () => {
  test('leaves out each problem row, with its number and cause', async () => {
    const plan = await importFile(
      store,
      'Name,DOB,Weight (g)\nAtlas,2024,90\n\nFern,spring,\n,2024,\nOak,2031,\nPip,2024,93,5\nRue,,-4\nTotal,,90',
    );
    expect(listIssues(plan)).toEqual([
      '4 unreadableDate',
      '5 missing',
      '6 futureDate',
      '7 extraCells',
      '8 outOfRange',
      '9 summaryRow',
    ]);
    expect(await loadAnimals(store)).toMatchObject([{ name: 'Atlas' }]);
  });

  test('keeps an unreadable value in the notes when problems are overridden', async () => {
    await importFile(store, 'Name,DOB\nFern,spring 2020', { isOverridingProblems: true });
    expect(await loadAnimals(store)).toMatchObject([
      { hatchDate: null, notes: 'DOB: spring 2020' },
    ]);
  });

  test('writes nothing above the free limit', async () => {
    const setup = await readSetup(['Name,Tub', ...'abcdefghijk'].join('\n'));
    await expect(
      store.run(applyAnimalLimit((writer) => importRows(writer, setup))),
    ).rejects.toThrow(AnimalLimitError);
    expect(await loadAnimals(store)).toEqual([]);
  });
});

describe('duplicates', () => {
  const FILE = 'Name,Tub,Weight (g)\nHatchling,1,40\nHatchling,2,41\nAtlas,3,900';

  test('imports rows with equal names as separate animals, and says so', async () => {
    expect(listIssues(await importFile(store, FILE))).toEqual(['3 repeatedName']);
    expect(await loadAnimals(store)).toHaveLength(3);
  });

  test('adds nothing on a second import', async () => {
    await importFile(store, FILE);
    expect(listStatuses(await importFile(store, FILE))).toEqual([
      'existing',
      'existing',
      'existing',
    ]);
    expect(await loadWeights(store)).toHaveLength(3);
  });

  test('gives the same ids on two devices', async () => {
    const otherStore = await openTestStore();
    await importFile(store, FILE);
    await importFile(otherStore, FILE);
    expect(await loadAnimals(otherStore)).toEqual(await loadAnimals(store));
  });

  test('imports again after Undo', async () => {
    const setup = await readSetup(FILE);
    const { undo } = await store.write((writer) => importRows(writer, setup));
    await undo();
    expect(await store.database.selectFrom('enclosure').selectAll().execute()).toEqual([]);
    expect(listStatuses(await importFile(store, FILE))).toEqual(['new', 'new', 'new']);
  });

  test('recognizes an animal that was renamed after its import', async () => {
    const plan = await importFile(store, 'Name\nAtlas');
    await store.run((writer) =>
      writer.update('animal', [plan.rows[0]!.animal!.id], { name: 'Titan' }),
    );
    expect(listStatuses(await importFile(store, 'Name\nAtlas'))).toEqual(['existing']);
  });

  test('recognizes an animal that was added by hand', async () => {
    await store.addAnimal({ name: 'Zoë', sex: 'female' });
    expect(listStatuses(await importFile(store, 'Name,Sex,DOB\nZOE,F,2024'))).toEqual(['existing']);
  });

  test('reports a known name with different details', async () => {
    await store.addAnimal({ name: 'Luna', sex: 'female' });
    expect(listIssues(await importFile(store, 'Name,Sex\nLuna,M'))).toEqual(['2 nameInUse']);
  });

  test('reports an ID that another animal has', async () => {
    await store.addAnimal({ name: 'Luna', referenceCode: '7' });
    expect(listIssues(await importFile(store, 'ID,Name\n7,Atlas'))).toEqual(['2 codeInUse']);
  });

  test('reports an ID that an earlier row has', async () => {
    expect(listStatuses(await importFile(store, 'ID,Name\n7,Atlas\n7,Luna'))).toEqual([
      'new',
      'problem',
    ]);
  });

  test('does not reuse the id of another kind of record', async () => {
    const enclosureId = await store.addRecord('enclosure', { name: 'Tub', kind: 'tub' });
    await importFile(store, `Name,Record ID\nAtlas,${enclosureId}`);
    expect(await loadAnimals(store)).toEqual([expect.not.objectContaining({ id: enclosureId })]);
  });
});

describe('links', () => {
  test('links parents from the collection and from a later row', async () => {
    const sireId = await store.addAnimal({ name: 'Atlas' });
    await importFile(store, 'Name,Father,Mother\nPip,atlas,Juniper\nJuniper,,');
    const [, juniper, pip] = await loadAnimals(store);
    expect(pip).toMatchObject({ sireId, damId: juniper!.id });
  });

  test('keeps a parent that two animals could be in the notes', async () => {
    await store.addAnimal({ name: 'Atlas' });
    await store.addAnimal({ name: 'Atlas' });
    const { rows } = await importFile(store, 'Name,Sire\nPip,Atlas');
    expect(rows).toMatchObject([
      { issues: [{ cause: 'ambiguousParent' }], animal: { sireId: null, notes: 'Sire: Atlas' } },
    ]);
  });

  test('does not make an animal its own ancestor', async () => {
    const plan = await importFile(store, 'Name,Sire\nA,B\nB,C\nC,A\nD,D');
    expect(listIssues(plan)).toEqual(['4 impossibleParent', '5 impossibleParent']);
  });

  test('reuses a known enclosure and creates an unknown one once', async () => {
    const enclosureId = await store.addRecord('enclosure', {
      name: 'Tub 1',
      rackName: 'Rack A',
      kind: 'tub',
    });
    const plan = await importFile(
      store,
      'Name,Rack,Tub\nA,rack a,tub 1\nB,rack a,Tub 2\nC,Rack A,TUB 2',
    );
    expect(plan.rows[0]?.animal?.enclosureId).toBe(enclosureId);
    expect(plan.enclosures).toMatchObject([{ name: 'Tub 2', rackName: 'Rack A' }]);
  });

  test('links a species of the collection', async () => {
    const species = {
      speciesName: 'Bearded Dragon',
      scientificName: 'Pogona vitticeps',
      taxonId: 'ncbi:103695',
    };
    await store.addAnimal(species);
    const { rows } = await importFile(store, 'Name,Species\nRex,bearded dragons');
    expect(rows[0]?.animal).toMatchObject(species);
  });
});

describe('MorphMarket', () => {
  const TITLE = 'Motley 66% het Amel pos het Lava, a very calm 2025 hatchling that eats well';
  const RECORDS = [
    {
      'Category*': 'Corn Snakes',
      'Title*': TITLE,
      'Animal_Id*': '25-A1',
      State: 'For Sale',
      Price: 150,
      Sex: 'male',
      Dob: '3/4/2025',
      Weight: 41,
      Traits: 'motley 66% het amel',
      Desc: 'Calm',
      Private_Notes: 'Hold for Sam',
      'Sires**': 'Lost Sire (M)(#19-Z9)',
      'Dams**': 'Renamed Since (F)(#22-K4)',
      'Last_Update**': '2026/02/03 09:15:00 -0600',
    },
    {
      'Category*': 'Milk Snakes',
      'Title*': 'Ruby',
      'Animal_Id*': '22-K4',
      State: 'Sold',
      Sex: '?',
      Dob: 2022,
      Weight: null,
    },
  ];

  test('imports the JSON export without a question', async () => {
    await importFile(store, JSON.stringify(RECORDS));
    const [hatchling, ruby] = await loadAnimals(store);
    expect(ruby).toMatchObject({
      speciesName: 'Milk Snake',
      status: 'sold',
      hatchDatePrecision: 'year',
    });
    expect(hatchling).toMatchObject({
      name: `${TITLE.slice(0, 59)}…`,
      referenceCode: '25-A1',
      speciesName: 'Corn Snake',
      taxonId: 'ncbi:94885',
      hatchDate: '2025-03-04',
      morph: 'motley 66% het amel',
      genes: [{ name: 'Motley' }, { name: 'Amel', probabilityPercent: 66 }],
      sireId: null,
      damId: ruby!.id,
      notes: `Calm\nHold for Sam\nTitle: ${TITLE}\nSires: Lost Sire (M)(#19-Z9)`,
    });
  });

  test('dates a weight by the last update of its listing', async () => {
    await importFile(store, JSON.stringify(RECORDS));
    expect(await loadWeights(store)).toMatchObject([
      { grams: 41, date: '2026-02-03T15:15:00.000Z' },
    ]);
  });

  test('recognizes the animals of the JSON export in the CSV export', async () => {
    await importFile(store, JSON.stringify(RECORDS));
    const plan = await importFile(
      store,
      'Category*,Title*,Animal_Id*,Dob\nMilk Snakes,Ruby,22-K4,2022',
    );
    expect(listStatuses(plan)).toEqual(['existing']);
  });
});
