import { deleteAnimal } from '../../animals/animal-deletion';
import { deleteEggs, setEggStates } from '../egg-actions';
import { hatchEggs } from '../hatching';
import { hatch, loadEggRows, loadHatchlings, openBreedingStore, TODAY } from './breeding-fixture';

async function openClutch() {
  const fixture = await openBreedingStore();
  const clutch = await fixture.addClutch();
  const [eggId = '', secondEggId = ''] = clutch.eggIds;
  return { ...fixture, ...clutch, eggId, secondEggId };
}

test("a hatchling has a suggested code, the dam's species and both parents", async () => {
  const { store, clutchId, secondEggId, damId, sireId } = await openClutch();
  await hatch(store, clutchId, [secondEggId]);
  expect(await loadHatchlings(store)).toMatchObject([
    { name: '27-JA-02', referenceCode: '27-JA-02', taxonId: 'regius', damId, sireId },
  ]);
});

test('the egg is hatched and refers to its animal', async () => {
  const { store, clutchId, eggId } = await openClutch();
  const [hatchedAnimalId] = await hatch(store, clutchId, [eggId]);
  expect(await loadEggRows(store)).toMatchObject([
    { state: 'hatched', hatchedAnimalId },
    { state: 'incubating' },
  ]);
});

test('each egg has its own date and animal fields', async () => {
  const { store, clutchId, eggId, secondEggId } = await openClutch();
  await store.run((writer) =>
    hatchEggs(writer, clutchId, [
      { eggId, hatchDate: '2027-04-30', animal: { name: 'Ash', morph: 'Clown' } },
      { eggId: secondEggId, hatchDate: '2027-05-02', animal: { name: 'Birch' } },
    ]),
  );
  expect(await loadHatchlings(store)).toMatchObject([
    { name: 'Ash', hatchDate: '2027-04-30', morph: 'Clown' },
    { name: 'Birch', hatchDate: '2027-05-02', morph: null },
  ]);
});

test("a clutch that stores no sire gives its hatchlings the plan's male", async () => {
  const { store, clutchId, eggId, sireId } = await openClutch();
  await store.run((writer) => writer.update('clutch', [clutchId], { sireId: null }));
  await hatch(store, clutchId, [eggId]);
  expect(await loadHatchlings(store)).toMatchObject([{ sireId }]);
});

test("codes continue after the dam's earlier clutch of the year", async () => {
  const { store, addClutch } = await openClutch();
  const { clutchId, eggIds } = await addClutch({ layDate: '2027-03-05', goodCount: 1 });
  await hatch(store, clutchId, eggIds);
  expect(await loadHatchlings(store)).toMatchObject([{ referenceCode: '27-JA-03' }]);
});

test('a code that another animal has is not suggested', async () => {
  const { store, clutchId, eggIds } = await openClutch();
  await store.addAnimal({ referenceCode: '27-JA-01' });
  await hatch(store, clutchId, eggIds);
  expect(await loadHatchlings(store)).toMatchObject([{ name: '27-JA-02' }, { name: '27-JA-03' }]);
});

test('codes stay consecutive when eggs hatch one by one after a used code', async () => {
  const { store, clutchId, eggId, secondEggId } = await openClutch();
  await store.addAnimal({ referenceCode: '27-JA-01' });
  const [firstId] = await hatch(store, clutchId, [eggId]);
  const [secondId] = await hatch(store, clutchId, [secondEggId]);
  expect(await loadHatchlings(store)).toMatchObject([
    { id: firstId, name: '27-JA-02' },
    { id: secondId, name: '27-JA-03' },
  ]);
});

test.each(['infertile', 'slug', 'died'] as const)(
  'an egg in the state %s stops the whole hatch',
  async (state) => {
    const { store, clutchId, eggIds, secondEggId } = await openClutch();
    await store.run((writer) => setEggStates(writer, [secondEggId], state));
    await expect(hatch(store, clutchId, eggIds)).rejects.toMatchObject({
      messageKey: 'breeding.errors.notViable',
    });
    expect(await loadHatchlings(store)).toEqual([]);
  },
);

test.each([
  ['2027-02-28', 'breeding.errors.hatchBeforeLay'],
  ['2027-05-10', 'common.validation.future'],
])('a hatch on %s is refused', async (hatchDate, messageKey) => {
  const { store, clutchId, eggIds } = await openClutch();
  await expect(hatch(store, clutchId, eggIds, hatchDate)).rejects.toMatchObject({ messageKey });
});

describe('a hatched egg', () => {
  const alreadyHatched = { messageKey: 'breeding.errors.alreadyHatched' };

  async function openHatchedEgg() {
    const fixture = await openClutch();
    const [animalId = ''] = await hatch(fixture.store, fixture.clutchId, [fixture.eggId]);
    return { ...fixture, animalId };
  }

  test('cannot hatch again', async () => {
    const { store, clutchId, eggId } = await openHatchedEgg();
    await expect(hatch(store, clutchId, [eggId])).rejects.toMatchObject(alreadyHatched);
  });

  test('cannot change state', async () => {
    const { store, eggId } = await openHatchedEgg();
    const result = store.run((writer) => setEggStates(writer, [eggId], 'fertile'));
    await expect(result).rejects.toMatchObject(alreadyHatched);
  });

  test('cannot be deleted', async () => {
    const { store, eggId } = await openHatchedEgg();
    const result = store.run((writer) => deleteEggs(writer, [eggId]));
    await expect(result).rejects.toMatchObject(alreadyHatched);
  });

  test('is fertile again after its hatchling is deleted', async () => {
    const { store, animalId } = await openHatchedEgg();
    await store.run((writer) => deleteAnimal(writer, animalId));
    expect((await loadEggRows(store))[0]).toMatchObject({
      state: 'fertile',
      hatchedAnimalId: null,
    });
  });

  test('can hatch again after its hatchling is deleted', async () => {
    const { store, clutchId, eggId, animalId } = await openHatchedEgg();
    await store.run((writer) => deleteAnimal(writer, animalId));
    await hatch(store, clutchId, [eggId]);
    expect(await loadHatchlings(store)).toMatchObject([{ hatchDate: TODAY }]);
  });
});
