import { syncStores } from '@dev/testing/sync-stores';
import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { deleteAnimal } from '../../animals/animal-deletion';
import {
  deleteFeeding,
  logFeedings,
  updateFeeding,
  type FeedingInput,
} from '../../care/feeding-actions';
import { completeTask } from '../../tasks/complete-task';
import { loadOverdrawnItems } from '../feeding-stock';
import { deleteItem } from '../inventory-actions';
import { loadStockItem } from '../inventory-queries';
import { getStockOutlook } from '../stock-level';
import { addAdjustment, addItem, loadQuantity } from './inventory-fixture';

let store: TestStore;
let itemId: string;
let animalId: string;

function getInstant(dayOfMay: number) {
  return new Date(2027, 4, dayOfMay, 12).toISOString();
}

/** 10 in stock since 1 May. It is now 9 May. */
beforeEach(async () => {
  store = await openTestStore('2027-05-01T12:00');
  itemId = await addItem(store, 10);
  animalId = await store.addAnimal();
  store.setNow('2027-05-09T12:00');
});

function buildFeeding(quantity: number, fields: Partial<FeedingInput> = {}): FeedingInput {
  const meal = { foodLabel: 'Small rat', quantity, inventoryItemId: itemId };
  return { ...meal, animalId, date: getInstant(8), accepted: 'eaten', ...fields };
}

async function logFeeding(quantity: number, fields?: Partial<FeedingInput>) {
  const [id = ''] = await store.run((writer) =>
    logFeedings(writer, [buildFeeding(quantity, fields)]),
  );
  return id;
}

function editFeeding(feedingId: string, changes: Parameters<typeof updateFeeding>[2]) {
  return store.run((writer) => updateFeeding(writer, feedingId, changes));
}

describe('logging a feeding', () => {
  it('takes its quantity from stock', async () => {
    await logFeeding(3);
    expect(await loadQuantity(store, itemId)).toBe(7);
  });

  it('returns the stock on Undo', async () => {
    const { undo } = await store.write((writer) => logFeedings(writer, [buildFeeding(3)]));
    await undo();
    expect(await loadQuantity(store, itemId)).toBe(10);
  });

  it('uses stock for refused food', async () => {
    await logFeeding(1, { accepted: 'refused' });
    expect(await loadQuantity(store, itemId)).toBe(9);
  });

  it('uses no stock for refused food that the keeper returned', async () => {
    await logFeeding(1, { accepted: 'refused', isFoodReturned: true });
    expect(await loadQuantity(store, itemId)).toBe(10);
  });

  it('stops at 0 and reports the item when it held too little', async () => {
    await logFeeding(12);
    expect(await loadOverdrawnItems(store.database, [buildFeeding(12)])).toMatchObject([
      { id: itemId, quantity: 0 },
    ]);
  });

  it('reports no shortage when it takes exactly the last of the stock', async () => {
    await logFeeding(10);
    expect(await loadOverdrawnItems(store.database, [buildFeeding(10)])).toEqual([]);
  });

  it('still logs after its item was deleted', async () => {
    await store.run((writer) => deleteItem(writer, itemId));
    await logFeeding(1);
    expect(await store.database.selectFrom('stockAdjustment').selectAll().execute()).toEqual([]);
  });

  it('takes stock once for a task ticked on two offline devices', async () => {
    await logFeeding(1);
    const task = { animalId, type: 'feed', title: 'Feed', state: 'pending' } as const;
    const taskId = await store.addRecord('task', { ...task, dueAt: getInstant(9), repeatDays: 1 });
    const tablet = await openTestStore('2027-05-09T12:01');
    await syncStores(store, tablet);
    for (const device of [store, tablet])
      await device.run((writer) => completeTask(writer, taskId));
    await syncStores(store, tablet);
    expect([await loadQuantity(store, itemId), await loadQuantity(tablet, itemId)]).toEqual([8, 8]);
  });
});

describe('correcting a feeding', () => {
  it('follows a changed quantity', async () => {
    await editFeeding(await logFeeding(3), { quantity: 1 });
    expect(await loadQuantity(store, itemId)).toBe(9);
  });

  it('moves the use to another item', async () => {
    const feedingId = await logFeeding(3);
    store.setNow('2027-05-02T12:00');
    const miceId = await addItem(store, 20, { name: 'Mice' });
    await editFeeding(feedingId, { inventoryItemId: miceId });
    expect([await loadQuantity(store, itemId), await loadQuantity(store, miceId)]).toEqual([
      10, 17,
    ]);
  });

  it('gives the stock back when it is redated to before a count', async () => {
    await editFeeding(await logFeeding(3), { date: getInstant(0) });
    expect(await loadQuantity(store, itemId)).toBe(10);
  });

  it('takes the stock when it is redated to after a count', async () => {
    await editFeeding(await logFeeding(3, { date: getInstant(0) }), { date: getInstant(8) });
    expect(await loadQuantity(store, itemId)).toBe(7);
  });

  it('returns only what was in stock when an overdrawing feeding is deleted', async () => {
    const feedingId = await logFeeding(12);
    await store.run((writer) => deleteFeeding(writer, feedingId));
    expect(await loadQuantity(store, itemId)).toBe(10);
  });

  it('corrects an overdrawing feeding also after a restock', async () => {
    const feedingId = await logFeeding(12);
    await addAdjustment(store, itemId, 'restock', 20);
    await editFeeding(feedingId, { quantity: 2 });
    expect(await loadQuantity(store, itemId)).toBe(28);
  });

  it('leaves a later count as it is', async () => {
    const feedingId = await logFeeding(3);
    await addAdjustment(store, itemId, 'count', 6);
    await store.run((writer) => deleteFeeding(writer, feedingId));
    expect(await loadQuantity(store, itemId)).toBe(6);
  });

  it('offers the form the stock that the edited feeding had taken', async () => {
    await logFeeding(10);
    const item = await loadStockItem(store.database, itemId);
    const previous = { adjustedAt: getInstant(8), quantityDelta: -10 };
    expect(getStockOutlook(item!, { quantity: 9, usedAt: getInstant(8) }, previous)).toEqual({
      type: 'sufficient',
      availableQuantity: 10,
    });
  });
});

it('does not return the food that a deleted animal ate', async () => {
  await logFeeding(3);
  await store.run((writer) => deleteAnimal(writer, animalId));
  expect(await loadQuantity(store, itemId)).toBe(7);
});
