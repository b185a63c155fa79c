import { deleteClutch } from '../clutch-actions';
import { loadClutchDetail } from '../clutch-queries';
import { loadPairingWarnings } from '../pairing';
import {
  createEvent,
  createPlan,
  deleteEvent,
  deletePlan,
  reopenPlan,
  setPlanState,
  updateEvent,
  updatePlan,
} from '../plan-actions';
import { loadPlan, loadPlanEvents } from '../plan-queries';
import type { EventKind } from '../plan-state';
import { hatch, loadHatchlings, openBreedingStore } from './breeding-fixture';

async function openPlan() {
  const fixture = await openBreedingStore();
  const { store, planId } = fixture;
  return {
    ...fixture,
    logEvent: (kind: EventKind, date = '2027-02-01') =>
      store.run((writer) => createEvent(writer, { planId, kind, date, note: null })),
    loadState: async () => (await loadPlan(store.database, planId))?.state,
  };
}

describe('the state of a plan', () => {
  test.each([
    ['introduced', 'paired'],
    ['lock', 'paired'],
    ['separated', 'planned'],
    ['ovulation', 'gravid'],
    ['pre_lay_shed', 'gravid'],
  ] as const)('after %s it is %s', async (kind, state) => {
    const { logEvent, loadState } = await openPlan();
    await logEvent(kind);
    expect(await loadState()).toBe(state);
  });

  test('a clutch makes it laid', async () => {
    const { addClutch, loadState } = await openPlan();
    await addClutch();
    expect(await loadState()).toBe('laid');
  });

  test('an ovulation backdated to before the clutch leaves it laid', async () => {
    const { addClutch, logEvent, loadState } = await openPlan();
    await addClutch();
    await logEvent('ovulation', '2027-01-10');
    expect(await loadState()).toBe('laid');
  });

  test('an ovulation after the clutch makes it gravid again', async () => {
    const { addClutch, logEvent, loadState } = await openPlan();
    await addClutch();
    await logEvent('ovulation', '2027-04-01');
    expect(await loadState()).toBe('gravid');
  });

  test('deleting the entry that moved it moves it back', async () => {
    const { store, logEvent, loadState } = await openPlan();
    await logEvent('introduced');
    const eventId = await logEvent('ovulation');
    await store.run((writer) => deleteEvent(writer, eventId));
    expect(await loadState()).toBe('paired');
  });

  test('correcting the entry that moved it moves it back', async () => {
    const { store, logEvent, loadState } = await openPlan();
    const eventId = await logEvent('ovulation');
    await store.run((writer) => updateEvent(writer, eventId, { kind: 'lock' }));
    expect(await loadState()).toBe('paired');
  });

  test('deleting the only clutch moves it back', async () => {
    const { store, addClutch, logEvent, loadState } = await openPlan();
    await logEvent('ovulation');
    const { clutchId } = await addClutch();
    await store.run((writer) => deleteClutch(writer, clutchId));
    expect(await loadState()).toBe('gravid');
  });

  test.each(['gravid', 'closed'] as const)('a lock keeps the chosen state %s', async (state) => {
    const { store, planId, logEvent, loadState } = await openPlan();
    await store.run((writer) => setPlanState(writer, planId, state));
    await logEvent('lock');
    expect(await loadState()).toBe(state);
  });

  test('reopening restores the state that the log implies', async () => {
    const { store, planId, logEvent, loadState } = await openPlan();
    await logEvent('lock');
    await store.run((writer) => setPlanState(writer, planId, 'closed'));
    await store.run((writer) => reopenPlan(writer, planId));
    expect(await loadState()).toBe('paired');
  });
});

describe('pairing', () => {
  test('an animal cannot be its own mate', async () => {
    const { store, planInput, damId } = await openPlan();
    await expect(
      store.run((writer) => createPlan(writer, { ...planInput, maleId: damId })),
    ).rejects.toMatchObject({ messageKey: 'breeding.errors.ownMate', fieldName: 'maleId' });
  });

  test('swapped sexes warn about both animals', async () => {
    const { store, damId, sireId } = await openPlan();
    expect(await loadPairingWarnings(store.database, sireId, damId)).toEqual([
      { kind: 'recordedAsMale', name: 'Atlas' },
      { kind: 'recordedAsFemale', name: 'Juniper' },
    ]);
  });

  test.each([
    ['Corn snake', ['differentSpecies']],
    ['BALL PYTHON', []],
    ['', []],
  ])('a male of species "%s" gives the warnings %j', async (speciesName, kinds) => {
    const { store, damId } = await openPlan();
    const maleId = await store.addAnimal({ speciesName });
    const warnings = await loadPairingWarnings(store.database, damId, maleId);
    expect(warnings.map(({ kind }) => kind)).toEqual(kinds);
  });

  test('an entry in the future is refused', async () => {
    const { logEvent } = await openPlan();
    await expect(logEvent('lock', '2027-05-10')).rejects.toMatchObject({ fieldName: 'date' });
  });
});

describe('editing and deleting a plan', () => {
  test('a new male is not the sire of an earlier clutch', async () => {
    const { store, planId, planInput, sireId, addClutch } = await openPlan();
    const { clutchId } = await addClutch();
    const maleId = await store.addAnimal({ name: 'Onyx' });
    await store.run((writer) => updatePlan(writer, planId, { ...planInput, maleId }));
    expect(await loadClutchDetail(store.database, clutchId)).toMatchObject({ sireId });
  });

  test('the female cannot change once she has a clutch in the plan', async () => {
    const { store, planId, planInput, addClutch } = await openPlan();
    await addClutch();
    const femaleId = await store.addAnimal({ name: 'Olive' });
    await expect(
      store.run((writer) => updatePlan(writer, planId, { ...planInput, femaleId })),
    ).rejects.toMatchObject({ messageKey: 'breeding.errors.femaleHasClutches' });
  });

  test('deleting it deletes its pairing log', async () => {
    const { store, planId, logEvent } = await openPlan();
    await logEvent('lock');
    await store.run((writer) => deletePlan(writer, planId));
    expect(await loadPlanEvents(store.database, planId)).toEqual([]);
  });

  test('deleting it keeps its clutches and hatchlings', async () => {
    const { store, planId, sireId, addClutch } = await openPlan();
    const { clutchId, eggIds } = await addClutch();
    await hatch(store, clutchId, eggIds);

    await store.run((writer) => deletePlan(writer, planId));

    expect(await loadClutchDetail(store.database, clutchId)).toMatchObject({
      planId: null,
      sireId,
    });
    expect(await loadHatchlings(store)).toHaveLength(2);
  });
});

test('a change to one field of a plan keeps the others', async () => {
  const { store, planId, planInput } = await openBreedingStore();
  await store.run((writer) => updatePlan(writer, planId, { notes: 'Hold back one' }));
  expect(await loadPlan(store.database, planId)).toMatchObject({
    ...planInput,
    notes: 'Hold back one',
  });
});
