import { loadRow } from '@/database/bulk-rows';
import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { addRackSlots, createEnclosure, updateRack } from '../enclosure-actions';
import { countEnclosureDependents, deleteEnclosures } from '../enclosure-deletion';
import { getEnclosureLabel } from '../enclosure-label';
import { loadEnclosureOverviews, searchEnclosures } from '../enclosure-overview';
import { loadEnclosures, loadRackNames } from '../enclosure-queries';

let store: TestStore;
beforeEach(async () => {
  store = await openTestStore();
});

function addRack(rackName: string, slotCount: number) {
  return store.run((writer) =>
    addRackSlots(writer, { rackName, slotCount, slotPrefix: 'Tub', kind: 'tub', targetHumMin: 55 }),
  );
}

async function loadLabels() {
  return (await loadEnclosures(store.database)).map(getEnclosureLabel);
}

describe('racks', () => {
  it('creates 24 numbered tubs in natural order', async () => {
    await addRack('Rack A', 24);
    expect(await loadLabels()).toEqual(
      Array.from({ length: 24 }, (_, index) => `Rack A, Tub ${index + 1}`),
    );
  });

  it('gives every slot the targets', async () => {
    await addRack('Rack A', 2);
    const slots = await loadEnclosures(store.database);
    expect(slots.map((slot) => slot.targetHumMin)).toEqual([55, 55]);
  });

  it('continues the numbers of an existing rack', async () => {
    await addRack('Rack A', 2);
    await addRack('rack a', 1);
    expect(await loadLabels()).toEqual(['Rack A, Tub 1', 'Rack A, Tub 2', 'Rack A, Tub 3']);
  });

  it('puts an enclosure in the rack whose name differs only in case', async () => {
    await addRack('Rack A', 1);
    await store.run((writer) =>
      createEnclosure(writer, { name: 'Top', rackName: 'RACK A', kind: 'tub' }),
    );
    expect(await loadRackNames(store.database)).toEqual(['Rack A']);
  });

  it('renames one rack in one step', async () => {
    await addRack('Rack A', 2);
    await addRack('Rack B', 1);
    await store.run((writer) => updateRack(writer, 'Rack A', { rackName: 'Adults' }));
    expect(await loadLabels()).toEqual(['Adults, Tub 1', 'Adults, Tub 2', 'Rack B, Tub 1']);
  });

  it('sets a target on every slot of one rack', async () => {
    await addRack('Rack A', 2);
    await addRack('Rack B', 1);
    await store.run((writer) =>
      updateRack(writer, 'Rack A', { rackName: 'Rack A', targetHumMin: 70 }),
    );
    const enclosures = await loadEnclosures(store.database);
    expect(enclosures.map(({ targetHumMin }) => targetHumMin)).toEqual([70, 70, 55]);
  });

  it('refuses a rename that would merge two racks', async () => {
    await addRack('Rack A', 1);
    await addRack('Rack B', 1);
    await expect(
      store.run((writer) => updateRack(writer, 'Rack A', { rackName: 'rack b' })),
    ).rejects.toMatchObject({ messageKey: 'enclosures.errors.rackExists' });
  });
});

describe('the enclosure list', () => {
  it('shows only active animals as living there', async () => {
    const enclosureId = await store.addRecord('enclosure', { name: 'Tank', kind: 'tank' });
    await store.addAnimal({ name: 'Mango', enclosureId });
    await store.addAnimal({ name: 'Kiwi', enclosureId, status: 'sold' });
    const [tank] = await loadEnclosureOverviews(store.database, 'celsius');
    expect(tank?.animals.map(({ name }) => name)).toEqual(['Mango']);
  });

  it('finds an enclosure by its animal', async () => {
    await addRack('Rack A', 2);
    const enclosureId = await store.addRecord('enclosure', { name: 'Tank', kind: 'tank' });
    await store.addAnimal({ name: 'Zoë', enclosureId });
    const enclosures = await loadEnclosureOverviews(store.database, 'celsius');
    expect(searchEnclosures(enclosures, 'zoe').map(({ name }) => name)).toEqual(['Tank']);
  });
});

describe('deleting an enclosure', () => {
  async function addFurnishedEnclosure() {
    const enclosureId = await store.addRecord('enclosure', { name: 'Tank', kind: 'tank' });
    const animalId = await store.addAnimal({ enclosureId });
    const at = store.getNow().toISOString();
    const note = { enclosureId, date: at, kind: 'cleaning', text: '' } as const;
    const task = { enclosureId, type: 'mist', title: 'Mist', dueAt: at, state: 'pending' } as const;
    const clutch = { enclosureId, damId: animalId, layDate: '2027-05-01', incubationDays: 60 };
    const reading = { enclosureId, at, tempC: 30, source: 'manual' } as const;
    return {
      enclosureId,
      owned: [
        ['envReading', await store.addRecord('envReading', reading)],
        ['note', await store.addRecord('note', note)],
        ['task', await store.addRecord('task', task)],
      ] as const,
      assigned: [
        ['animal', animalId],
        ['clutch', await store.addRecord('clutch', clutch)],
        ['note', await store.addRecord('note', { ...note, animalId })],
        ['task', await store.addRecord('task', { ...task, animalId })],
      ] as const,
    };
  }

  it('counts what goes with it and what stays', async () => {
    const { enclosureId } = await addFurnishedEnclosure();
    expect(await countEnclosureDependents(store.database, [enclosureId])).toEqual({
      readingCount: 1,
      noteCount: 1,
      openTaskCount: 1,
      animalCount: 1,
      clutchCount: 1,
    });
  });

  it('deletes its own readings, notes and tasks', async () => {
    const { enclosureId, owned } = await addFurnishedEnclosure();
    await store.run((writer) => deleteEnclosures(writer, [enclosureId]));
    for (const [type, id] of owned) expect(await loadRow(store.database, type, id)).toBeNull();
  });

  it('unassigns its animals and clutches, with their notes and tasks', async () => {
    const { enclosureId, assigned } = await addFurnishedEnclosure();
    await store.run((writer) => deleteEnclosures(writer, [enclosureId]));
    for (const [type, id] of assigned) {
      expect(await loadRow(store.database, type, id)).toMatchObject({ enclosureId: null });
    }
  });
});
