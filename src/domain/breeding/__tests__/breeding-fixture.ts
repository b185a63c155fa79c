import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { recordClutch, type ClutchInput, type LayCounts } from '../clutch-actions';
import { loadEggs } from '../egg-queries';
import { hatchEggs } from '../hatching';
import { createPlan } from '../plan-actions';

export const TODAY = '2027-05-09';

const species = { speciesName: 'Ball python', scientificName: 'Python regius', taxonId: 'regius' };

/** A store with a plan for Juniper and Atlas. */
export async function openBreedingStore() {
  const store = await openTestStore();
  const damId = await store.addAnimal({ name: 'Juniper', sex: 'female', ...species });
  const sireId = await store.addAnimal({ name: 'Atlas', sex: 'male', ...species });
  const planInput = { femaleId: damId, maleId: sireId, season: '2027', notes: null };
  const planId = await store.run((writer) => createPlan(writer, planInput));

  async function addClutch(fields: Partial<ClutchInput & LayCounts> = {}) {
    const input = {
      planId,
      damId,
      sireId: null,
      layDate: '2027-03-01',
      incubationDays: 60,
      incubationTempC: null,
      enclosureId: null,
      goodCount: 2,
      lostCount: 0,
      slugCount: 0,
      ...fields,
    };
    const clutchId = await store.run((writer) => recordClutch(writer, input, input));
    const eggIds = (await loadEggs(store.database, clutchId)).map(({ id }) => id);
    return { clutchId, eggIds };
  }

  return { store, damId, sireId, planId, planInput, addClutch };
}

export function hatch(store: TestStore, clutchId: string, eggIds: string[], hatchDate = TODAY) {
  const inputs = eggIds.map((eggId) => ({ eggId, hatchDate }));
  return store.run((writer) => hatchEggs(writer, clutchId, inputs));
}

export function loadHatchlings(store: TestStore) {
  const query = store.database.selectFrom('animal').selectAll().where('damId', 'is not', null);
  return query.orderBy('name').execute();
}

export function loadEggRows(store: TestStore) {
  return store.database.selectFrom('egg').selectAll().orderBy('label').execute();
}
