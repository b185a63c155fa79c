import { updateClutch } from '../clutch-corrections';
import { deleteHatchlings } from '../clutch-kind';
import { loadEggRows, loadHatchlings, openBreedingStore } from './breeding-fixture';

/** One good egg and one lost, recorded with `recordedDays` and corrected to `incubationDays`. */
async function openCorrectedClutch(recordedDays: number, incubationDays: number) {
  const { store, addClutch } = await openBreedingStore();
  const { clutchId } = await addClutch({
    incubationDays: recordedDays,
    goodCount: 1,
    lostCount: 1,
  });
  await store.run((writer) => updateClutch(writer, clutchId, { incubationDays }));
  const loadTasks = () => store.database.selectFrom('task').selectAll().execute();
  return { store, clutchId, loadTasks };
}

describe('a clutch corrected to a litter', () => {
  test('has its good eggs as young, born on its date', async () => {
    const { store } = await openCorrectedClutch(60, 0);
    expect(await loadHatchlings(store)).toMatchObject([{ hatchDate: '2027-03-01' }]);
  });

  test('counts its infertile eggs as stillborn', async () => {
    const { store } = await openCorrectedClutch(60, 0);
    expect(await loadEggRows(store)).toMatchObject([{ state: 'hatched' }, { state: 'died' }]);
  });

  test('loses its egg check', async () => {
    const { loadTasks } = await openCorrectedClutch(60, 0);
    expect(await loadTasks()).toEqual([]);
  });
});

describe('a litter corrected to a clutch', () => {
  test('keeps its young as hatchlings', async () => {
    const { store } = await openCorrectedClutch(0, 60);
    expect(await loadHatchlings(store)).toHaveLength(1);
  });

  test('counts its stillborn as infertile eggs', async () => {
    const { store } = await openCorrectedClutch(0, 60);
    expect(await loadEggRows(store)).toMatchObject([{ state: 'hatched' }, { state: 'infertile' }]);
  });

  test('gets an egg check', async () => {
    const { clutchId, loadTasks } = await openCorrectedClutch(0, 60);
    expect(await loadTasks()).toMatchObject([{ type: 'egg_check', clutchId }]);
  });

  test('incubates the eggs of deleted young', async () => {
    const { store, clutchId } = await openCorrectedClutch(0, 60);
    await store.run((writer) => deleteHatchlings(writer, clutchId));
    expect(await loadHatchlings(store)).toEqual([]);
    expect((await loadEggRows(store))[0]).toMatchObject({ state: 'incubating' });
  });
});

test('another incubation length changes no egg', async () => {
  const { store } = await openCorrectedClutch(60, 55);
  expect(await loadEggRows(store)).toMatchObject([{ state: 'incubating' }, { state: 'infertile' }]);
});
