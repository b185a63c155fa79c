import { syncStores } from '@dev/testing/sync-stores';
import { openTestStore } from '@dev/testing/test-store';

import { updateAnimal } from '../../animals/animal-actions';
import { deleteAnimal } from '../../animals/animal-deletion';
import { deleteClutch } from '../clutch-actions';
import { applyClutchSire, updateClutch } from '../clutch-corrections';
import { renameEgg, setEggStates } from '../egg-actions';
import { repairEggs } from '../egg-repair';
import { hatchEggs } from '../hatching';
import { hatch, loadEggRows, loadHatchlings, openBreedingStore, TODAY } from './breeding-fixture';

/** Two synced devices with one egg. The clock of `tablet` is later, so its writes win. */
async function openDevices() {
  const { store: phone, addClutch, damId } = await openBreedingStore();
  const tablet = await openTestStore();
  const clutch = await addClutch({ goodCount: 1 });
  await syncStores(phone, tablet);
  phone.setNow('2027-05-09T12:01');
  tablet.setNow('2027-05-09T12:02');

  async function syncAndRepair() {
    await syncStores(phone, tablet);
    for (const store of [phone, tablet]) await store.run(repairEggs);
    await syncStores(phone, tablet);
  }
  return { phone, tablet, damId, ...clutch, syncAndRepair };
}

test('one egg hatched on two offline devices is one animal', async () => {
  const { phone, tablet, clutchId, eggIds } = await openDevices();
  await hatch(phone, clutchId, eggIds);
  await hatch(tablet, clutchId, eggIds);

  await syncStores(phone, tablet);

  expect(await loadHatchlings(phone)).toHaveLength(1);
  expect(await loadHatchlings(tablet)).toEqual(await loadHatchlings(phone));
});

test.each(['phone', 'tablet'] as const)(
  'a late second hatch keeps the named and sold animal when the %s syncs first',
  async (firstDevice) => {
    const devices = await openDevices();
    const { phone, tablet, clutchId, eggIds } = devices;
    const [animalId = ''] = await hatch(phone, clutchId, eggIds);
    await phone.run((writer) => updateAnimal(writer, animalId, { name: 'Ash', status: 'sold' }));
    await hatch(tablet, clutchId, eggIds);

    await syncStores(devices[firstDevice], phone, tablet);

    expect(await loadHatchlings(tablet)).toMatchObject([{ name: 'Ash', status: 'sold' }]);
  },
);

describe('Undo of a hatch', () => {
  async function hatchOnTablet({ tablet, clutchId, eggIds }) {
    const inputs = eggIds.map((eggId) => ({ eggId, hatchDate: TODAY }));
    return (await tablet.write((writer) => hatchEggs(writer, clutchId, inputs))).undo;
  }

  test('returns the synced egg to incubating, without an animal', async () => {
    const devices = await openDevices();
    const undo = await hatchOnTablet(devices);
    await devices.syncAndRepair();

    await undo();
    await devices.syncAndRepair();

    expect(await loadHatchlings(devices.phone)).toEqual([]);
    expect(await loadEggRows(devices.phone)).toMatchObject([{ state: 'incubating' }]);
  });

  test.each([
    ['before', false],
    ['after', true],
  ])('%s a sync keeps the animal of a device that hatched first', async (_, isSynced) => {
    const devices = await openDevices();
    const [hatchedAnimalId] = await hatch(devices.phone, devices.clutchId, devices.eggIds);
    const undo = await hatchOnTablet(devices);
    if (isSynced) await devices.syncAndRepair();

    await undo();
    await devices.syncAndRepair();

    expect(await loadHatchlings(devices.tablet)).toMatchObject([{ id: hatchedAnimalId }]);
    expect(await loadEggRows(devices.tablet)).toMatchObject([
      { state: 'hatched', hatchedAnimalId },
    ]);
  });
});

describe('an egg edited on one device after it hatched on another', () => {
  async function openConflict() {
    const devices = await openDevices();
    const [animalId] = await hatch(devices.phone, devices.clutchId, devices.eggIds);
    await devices.tablet.run((writer) => setEggStates(writer, devices.eggIds, 'fertile'));
    return { ...devices, animalId };
  }

  test('cannot hatch twice, even before the repair', async () => {
    const { phone, tablet, clutchId, eggIds } = await openConflict();
    await syncStores(phone, tablet);
    await expect(hatch(tablet, clutchId, eggIds)).rejects.toMatchObject({
      messageKey: 'breeding.errors.alreadyHatched',
    });
  });

  test('refers to its animal again on both devices', async () => {
    const { phone, tablet, animalId, syncAndRepair } = await openConflict();
    await syncAndRepair();
    expect(await loadEggRows(phone)).toMatchObject([
      { state: 'hatched', hatchedAnimalId: animalId },
    ]);
    expect(await loadEggRows(tablet)).toEqual(await loadEggRows(phone));
  });

  test('needs no second repair', async () => {
    const { phone, syncAndRepair } = await openConflict();
    await syncAndRepair();
    await phone.run(repairEggs);
    expect(await phone.database.selectFrom('outbox').selectAll().execute()).toEqual([]);
  });
});

test('an egg renamed while another device deleted its hatchling is fertile', async () => {
  const { phone, tablet, clutchId, eggIds, syncAndRepair } = await openDevices();
  const [animalId = ''] = await hatch(phone, clutchId, eggIds);
  await syncStores(phone, tablet);
  await phone.run((writer) => deleteAnimal(writer, animalId));
  tablet.setNow('2027-05-09T12:04');
  await tablet.run((writer) => renameEgg(writer, eggIds[0] ?? '', 'A'));

  await syncAndRepair();

  expect(await loadEggRows(phone)).toMatchObject([{ state: 'fertile', hatchedAnimalId: null }]);
});

test('a hatchling that missed a correction of the sire can be given it', async () => {
  const { phone, tablet, clutchId, eggIds, syncAndRepair } = await openDevices();
  const sireId = await tablet.addAnimal({ name: 'Onyx' });
  await tablet.run((writer) => updateClutch(writer, clutchId, { sireId }));
  await hatch(phone, clutchId, eggIds);
  await syncAndRepair();

  await phone.run((writer) => applyClutchSire(writer, clutchId));

  expect(await loadHatchlings(phone)).toMatchObject([{ sireId }]);
});

test('a hatchling stays when another device deleted its clutch', async () => {
  const { phone, tablet, damId, clutchId, eggIds, syncAndRepair } = await openDevices();
  await hatch(phone, clutchId, eggIds);
  await tablet.run((writer) => deleteClutch(writer, clutchId));
  await syncAndRepair();
  expect(await loadHatchlings(tablet)).toMatchObject([{ damId }]);
});
