import { loadRow } from '@/database/bulk-rows';
import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { loadGeneticProfile } from '../../genetics/gene-records';
import { loadRelationship } from '../../lineage/inbreeding';
import { loadPedigree } from '../../lineage/pedigree';
import { deleteAnimal } from '../animal-deletion';

const date = '2027-05-01T19:00:00.000Z';
const OWNED_RECORDS = {
  feeding: { date, foodLabel: 'Small rat', quantity: 1, accepted: 'eaten' },
  weight: { date, grams: 100 },
  shed: { date, quality: 'complete' },
  healthEvent: { date, type: 'vet', description: 'Check-up' },
  note: { date, kind: 'general', text: 'Active at night' },
  photo: { takenAt: date, width: 4, height: 3 },
  document: { title: 'Permit' },
  task: { type: 'feed', title: 'Feed', dueAt: date, state: 'pending' },
};

let store;
let animalId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
});

const runDeletion = () => store.run((writer) => deleteAnimal(writer, animalId));
const loadRecord = (type, id) => loadRow(store.database, type, id);

test.each(Object.entries(OWNED_RECORDS))('its %s records go with it', async (type, fields) => {
  const ownId = await store.addRecord(type, { ...fields, animalId });
  const otherId = await store.addRecord(type, { ...fields, animalId: await store.addAnimal() });

  await runDeletion();

  expect(await loadRecord(type, ownId)).toBeNull();
  expect(await loadRecord(type, otherId)).not.toBeNull();
});

describe('a parent', () => {
  let childId;

  beforeEach(async () => {
    const sireId = await store.addAnimal({ name: 'Atlas' });
    childId = await store.addAnimal({ name: 'Pip', sireId, damId: animalId });
  });

  test('leaves its offspring with only that parent unknown', async () => {
    await runDeletion();

    expect(await loadPedigree(store.database, childId)).toMatchObject({
      sire: { animal: { name: 'Atlas' } },
      dam: null,
    });
  });

  test('is in the pedigree again when an edit from another device brings it back', async () => {
    const parent = await loadRecord('animal', animalId);
    await runDeletion();

    await store.run((writer) => writer.save('animal', [parent]));

    expect((await loadPedigree(store.database, childId)).dam.animal.id).toBe(animalId);
  });

  test('leaves its offspring related to each other', async () => {
    const siblingId = await store.addAnimal({ name: 'Fern', damId: animalId });

    await runDeletion();

    expect((await loadRelationship(store.database, childId, siblingId)).kind).toBe('halfSiblings');
  });

  test("is unknown in its offspring's genetic profile", async () => {
    await runDeletion();

    expect((await loadGeneticProfile(store.database, childId)).damId).toBeNull();
  });
});

test("a hatchling's egg returns to fertile", async () => {
  const egg = { clutchId: createId(), label: '1', state: 'hatched', hatchedAnimalId: animalId };
  const eggId = await store.addRecord('egg', egg);

  await runDeletion();

  expect(await loadRecord('egg', eggId)).toMatchObject({ state: 'fertile', hatchedAnimalId: null });
});

test('food that the animal used does not return to stock', async () => {
  const feedingId = await store.addRecord('feeding', { ...OWNED_RECORDS.feeding, animalId });
  const use = { inventoryItemId: createId(), adjustedAt: date, quantityDelta: -1, feedingId };
  const adjustmentId = await store.addRecord('stockAdjustment', use);

  await runDeletion();

  expect(await loadRecord('stockAdjustment', adjustmentId)).not.toBeNull();
});

async function addSale() {
  const sale = { soldOn: '2027-05-01', buyerLabel: 'Sam', state: 'draft', currency: 'USD' };
  const saleId = await store.addRecord('sale', sale);
  await store.addRecord('saleLine', { saleId, animalId, description: '', price: '300' });
}

function addPlan() {
  const plan = { femaleId: createId(), season: '2027', state: 'closed' };
  return store.addRecord('breedingPlan', { ...plan, maleId: animalId });
}

function addClutch() {
  return store.addRecord('clutch', { damId: animalId, layDate: '2027-03-01', incubationDays: 60 });
}

test.each([
  ['sale', addSale],
  ['plan', addPlan],
  ['clutch', addClutch],
])('a %s that refers to the animal blocks deletion', async (blocker, addReference) => {
  await addReference();

  await expect(runDeletion()).rejects.toMatchObject({
    messageKey: `detail.deletion.blockers.${blocker}`,
  });
  expect(await loadRecord('animal', animalId)).not.toBeNull();
});
