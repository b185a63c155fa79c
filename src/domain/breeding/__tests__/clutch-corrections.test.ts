import { updateClutch } from '../clutch-corrections';
import { createPlan } from '../plan-actions';
import { loadPlan } from '../plan-queries';
import { hatch, loadHatchlings, openBreedingStore } from './breeding-fixture';

async function openHatchedClutch() {
  const fixture = await openBreedingStore();
  const { store, addClutch } = fixture;
  const { clutchId, eggIds } = await addClutch({ goodCount: 1 });
  const [hatchlingId] = await hatch(store, clutchId, eggIds);
  const correctClutch = (changes) => store.run((writer) => updateClutch(writer, clutchId, changes));
  return { ...fixture, hatchlingId, correctClutch };
}

test('correcting the dam corrects the hatchlings and their species', async () => {
  const { store, correctClutch } = await openHatchedClutch();
  const damId = await store.addAnimal({ name: 'Maple', speciesName: 'Corn snake' });

  await correctClutch({ damId, planId: null });

  expect(await loadHatchlings(store)).toMatchObject([
    { damId, speciesName: 'Corn snake', taxonId: null },
  ]);
});

test('a hatchling of the clutch cannot be its dam', async () => {
  const { hatchlingId, correctClutch } = await openHatchedClutch();

  await expect(correctClutch({ damId: hatchlingId, planId: null })).rejects.toMatchObject({
    messageKey: 'breeding.errors.ownAncestor',
    fieldName: 'damId',
  });
});

test('a new dam cannot keep the plan of another female', async () => {
  const { store, correctClutch } = await openHatchedClutch();
  const damId = await store.addAnimal({ name: 'Maple' });

  await expect(correctClutch({ damId })).rejects.toMatchObject({ fieldName: 'planId' });
});

test('moving a clutch to another plan updates the state of both plans', async () => {
  const { store, planId, planInput, correctClutch } = await openHatchedClutch();
  const otherPlanId = await store.run((writer) => createPlan(writer, planInput));

  await correctClutch({ planId: otherPlanId });

  expect(await loadPlan(store.database, planId)).toMatchObject({ state: 'planned' });
  expect(await loadPlan(store.database, otherPlanId)).toMatchObject({ state: 'laid' });
});
