import { AnimalLimitError, applyAnimalLimit } from '../../subscription/animal-limit';
import { deleteClutch, recordClutch } from '../clutch-actions';
import { updateClutch } from '../clutch-corrections';
import { loadClutches } from '../clutch-queries';
import { addEggs, deleteEggs } from '../egg-actions';
import { getExpectedHatch } from '../incubation';
import { loadLaySubject } from '../lay-subject';
import { getDefaultSeason, summarizeSeason } from '../seasons';
import { hatch, loadEggRows, loadHatchlings, openBreedingStore } from './breeding-fixture';

test('1 March plus 60 days is 30 April, across a daylight-saving change', () => {
  expect(getExpectedHatch({ layDate: '2027-03-01', incubationDays: 60 })).toBe('2027-04-30');
});

describe('recording a clutch', () => {
  test('the counts create labelled eggs', async () => {
    const { store, addClutch } = await openBreedingStore();
    await addClutch({ goodCount: 2, lostCount: 1, slugCount: 1 });
    expect((await loadEggRows(store)).map(({ label, state }) => `${label} ${state}`)).toEqual([
      '1 incubating',
      '2 incubating',
      '3 infertile',
      '4 slug',
    ]);
  });

  test.each([
    [{ layDate: '2027-05-10' }, 'common.validation.future'],
    [{ goodCount: 0 }, 'breeding.errors.noEggs'],
    [{ goodCount: 200, slugCount: 1 }, 'breeding.errors.tooManyEggs'],
  ])('%j is refused', async (fields, messageKey) => {
    const { addClutch } = await openBreedingStore();
    await expect(addClutch(fields)).rejects.toMatchObject({ messageKey });
  });

  test('a female alone has a clutch without a sire', async () => {
    const { store, addClutch } = await openBreedingStore();
    await addClutch({ planId: null });
    expect(await loadClutches(store.database)).toMatchObject([{ sire: null, season: '2027' }]);
  });

  test('incubation defaults to 60 days', async () => {
    const { store, planId } = await openBreedingStore();
    const subject = await loadLaySubject(store.database, { planId });
    expect(subject?.defaults).toMatchObject({ planId, incubationDays: 60 });
  });

  test("incubation defaults to that of the dam's previous clutch", async () => {
    const { store, damId, addClutch } = await openBreedingStore();
    await addClutch({ layDate: '2027-03-01', incubationDays: 55 });
    await addClutch({ layDate: '2026-03-01', incubationDays: 70 });
    expect((await loadLaySubject(store.database, { damId }))?.defaults.incubationDays).toBe(55);
  });

  test('an added egg never repeats a label', async () => {
    const { store, addClutch } = await openBreedingStore();
    const { clutchId, eggIds } = await addClutch();
    await store.run((writer) => deleteEggs(writer, eggIds.slice(0, 1)));
    await store.run((writer) => addEggs(writer, clutchId, ['incubating']));
    expect((await loadEggRows(store)).map(({ label }) => label)).toEqual(['2', '3']);
  });
});

describe('a live birth', () => {
  test('creates its young at once, born on its date', async () => {
    const { store, damId, sireId, addClutch } = await openBreedingStore();
    await addClutch({ incubationDays: 0, goodCount: 2, lostCount: 1 });
    const young = { damId, sireId, hatchDate: '2027-03-01' };
    expect(await loadHatchlings(store)).toMatchObject([young, young]);
  });

  test('can have only stillborn young', async () => {
    const { store, addClutch } = await openBreedingStore();
    await addClutch({ incubationDays: 0, goodCount: 0, lostCount: 1 });
    expect(await loadEggRows(store)).toMatchObject([{ state: 'died' }]);
  });

  test('over the free limit saves nothing', async () => {
    const { store, damId } = await openBreedingStore();
    const litter = {
      damId,
      planId: null,
      sireId: null,
      layDate: '2027-03-01',
      incubationDays: 0,
      incubationTempC: null,
      enclosureId: null,
    };
    const counts = { goodCount: 9, lostCount: 0, slugCount: 0 };

    const result = store.run(applyAnimalLimit((writer) => recordClutch(writer, litter, counts)));

    await expect(result).rejects.toThrow(AnimalLimitError);
    expect(await loadClutches(store.database)).toEqual([]);
  });

  test('correcting its date corrects the young', async () => {
    const { store, addClutch } = await openBreedingStore();
    const { clutchId } = await addClutch({ incubationDays: 0, goodCount: 1 });
    await store.run((writer) => updateClutch(writer, clutchId, { layDate: '2027-03-04' }));
    expect(await loadHatchlings(store)).toMatchObject([{ hatchDate: '2027-03-04' }]);
  });
});

describe('a clutch with hatchlings', () => {
  async function openHatchedClutch() {
    const fixture = await openBreedingStore();
    const { clutchId, eggIds } = await fixture.addClutch();
    const hatchlingIds = await hatch(fixture.store, clutchId, eggIds, '2027-04-30');
    return { ...fixture, clutchId, hatchlingIds };
  }

  test('correcting the sire corrects its hatchlings', async () => {
    const { store, clutchId } = await openHatchedClutch();
    const sireId = await store.addAnimal({ name: 'Onyx' });
    await store.run((writer) => updateClutch(writer, clutchId, { sireId }));
    expect(await loadHatchlings(store)).toMatchObject([{ sireId }, { sireId }]);
  });

  test('a descendant of the clutch cannot be its sire', async () => {
    const { store, clutchId, hatchlingIds } = await openHatchedClutch();
    const sireId = await store.addAnimal({ sireId: hatchlingIds[0] });
    await expect(
      store.run((writer) => updateClutch(writer, clutchId, { sireId })),
    ).rejects.toMatchObject({ messageKey: 'breeding.errors.ownAncestor' });
  });

  test('the lay date cannot move past a hatch', async () => {
    const { store, clutchId } = await openHatchedClutch();
    await expect(
      store.run((writer) => updateClutch(writer, clutchId, { layDate: '2027-05-01' })),
    ).rejects.toMatchObject({ messageKey: 'breeding.errors.layAfterHatch' });
  });

  test('deleting it deletes its eggs and keeps the hatchlings', async () => {
    const { store, clutchId, damId } = await openHatchedClutch();
    await store.run((writer) => deleteClutch(writer, clutchId));
    expect(await loadEggRows(store)).toEqual([]);
    expect(await loadHatchlings(store)).toMatchObject([{ damId }, { damId }]);
  });
});

describe('a season', () => {
  const noEggs = { incubating: 0, fertile: 0, infertile: 0, slug: 0, hatched: 0, died: 0 };

  test('the hatch rate leaves out eggs that are still incubating', () => {
    const summary = summarizeSeason([
      { eggCounts: { ...noEggs, hatched: 3, died: 1, slug: 1 } },
      { eggCounts: { ...noEggs, fertile: 2, incubating: 2, infertile: 1 } },
    ]);
    expect(summary).toMatchObject({ eggCount: 10, fertilityRate: 0.8, hatchRate: 0.75 });
  });

  test('there is no rate without eggs', () => {
    expect(summarizeSeason([])).toMatchObject({ fertilityRate: null, hatchRate: null });
  });

  test('a list opens on all seasons when two have open items', () => {
    expect(getDefaultSeason([{ season: '2026' }, { season: '2027' }], () => true)).toBeNull();
  });

  test('a list without open items opens on the latest season', () => {
    expect(getDefaultSeason([{ season: '2026' }, { season: '2027' }], () => false)).toBe('2027');
  });
});
