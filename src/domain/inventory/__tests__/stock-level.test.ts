import * as fc from 'fast-check';

import { syncStores } from '@dev/testing/sync-stores';
import { openTestStore } from '@dev/testing/test-store';

import {
  ADJUSTMENT_KINDS,
  deleteAdjustment,
  deleteItem,
  updateAdjustment,
} from '../inventory-actions';
import { loadStockHistoryPage } from '../stock-history';
import { addAdjustment, addItem, loadQuantity } from './inventory-fixture';

async function openDevices(quantity: number) {
  const phone = await openTestStore('2027-05-09T08:00');
  const tablet = await openTestStore('2027-05-09T08:00');
  const itemId = await addItem(phone, quantity);
  await syncStores(phone, tablet);
  phone.setNow('2027-05-09T09:00');
  tablet.setNow('2027-05-09T09:01');

  async function loadSyncedQuantities() {
    await syncStores(phone, tablet);
    return [await loadQuantity(phone, itemId), await loadQuantity(tablet, itemId)];
  }
  return { phone, tablet, itemId, loadSyncedQuantities };
}

describe('stock on one device', () => {
  it('follows any sequence of restocks, uses and counts, stopping at 0', async () => {
    const steps = fc.array(fc.tuple(fc.constantFrom(...ADJUSTMENT_KINDS), fc.nat(20)));
    const property = fc.asyncProperty(steps, async (adjustments) => {
      const store = await openTestStore();
      const itemId = await addItem(store, 5);
      let expectedQuantity = 5;
      for (const [kind, quantity] of adjustments) {
        await addAdjustment(store, itemId, kind, quantity);
        if (kind === 'count') expectedQuantity = quantity;
        if (kind === 'restock') expectedQuantity += quantity;
        if (kind === 'use') expectedQuantity = Math.max(0, expectedQuantity - quantity);
      }
      expect(await loadQuantity(store, itemId)).toBe(expectedQuantity);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('shows no floating-point noise', async () => {
    const store = await openTestStore();
    const itemId = await addItem(store, 1);
    await addAdjustment(store, itemId, 'use', 0.9);
    await addAdjustment(store, itemId, 'restock', 0.2);
    expect(await loadQuantity(store, itemId)).toBe(0.3);
  });

  it('keeps items apart', async () => {
    const store = await openTestStore();
    const ratsId = await addItem(store, 10);
    const miceId = await addItem(store, 20, { name: 'Mice' });
    await addAdjustment(store, ratsId, 'use', 3);
    expect(await loadQuantity(store, miceId)).toBe(20);
  });

  it('returns to the earlier count when a later one is deleted', async () => {
    const store = await openTestStore();
    const itemId = await addItem(store, 10);
    await addAdjustment(store, itemId, 'use', 3);
    const countId = await addAdjustment(store, itemId, 'count', 99);
    await store.run((writer) => deleteAdjustment(writer, countId));
    expect(await loadQuantity(store, itemId)).toBe(7);
  });

  it('deletes the history with its item', async () => {
    const store = await openTestStore();
    const itemId = await addItem(store, 10);
    await store.run((writer) => deleteItem(writer, itemId));
    expect((await loadStockHistoryPage(store.database, null, itemId)).items).toEqual([]);
  });

  it('pages the history without losing adjustments that share an instant', async () => {
    const store = await openTestStore();
    const inventoryItemId = await addItem(store, 100);
    const adjustedAt = store.getNow().toISOString();
    for (let index = 0; index < 70; index++) {
      await store.addRecord('stockAdjustment', { inventoryItemId, adjustedAt, quantityDelta: -1 });
    }
    const first = await loadStockHistoryPage(store.database, null, inventoryItemId);
    const second = await loadStockHistoryPage(store.database, first.nextCursor, inventoryItemId);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(71);
  });
});

describe('stock on two offline devices', () => {
  it('is 35 on both after 10 and 5 are taken from 50', async () => {
    const { phone, tablet, itemId, loadSyncedQuantities } = await openDevices(50);
    await addAdjustment(phone, itemId, 'use', 10);
    await addAdjustment(tablet, itemId, 'use', 5);
    expect(await loadSyncedQuantities()).toEqual([35, 35]);
  });

  it('is 40 after both count 40', async () => {
    const { phone, tablet, itemId, loadSyncedQuantities } = await openDevices(50);
    await addAdjustment(phone, itemId, 'count', 40);
    await addAdjustment(tablet, itemId, 'count', 40);
    expect(await loadSyncedQuantities()).toEqual([40, 40]);
  });

  it('is exactly the restocked quantity after both overdrew it', async () => {
    const { phone, tablet, itemId, loadSyncedQuantities } = await openDevices(5);
    await addAdjustment(phone, itemId, 'use', 5);
    await addAdjustment(tablet, itemId, 'use', 4);
    phone.setNow('2027-05-09T09:02');
    await addAdjustment(phone, itemId, 'restock', 20);
    expect(await loadSyncedQuantities()).toEqual([20, 20]);
  });

  it('is exactly the count, also when the other clock is ahead', async () => {
    const { phone, tablet, itemId, loadSyncedQuantities } = await openDevices(50);
    await addAdjustment(tablet, itemId, 'use', 5);
    await syncStores(tablet, phone);
    await addAdjustment(phone, itemId, 'count', 40);
    expect(await loadSyncedQuantities()).toEqual([40, 40]);
  });
});

describe('an edited adjustment', () => {
  it('keeps its direction when the quantity changes', async () => {
    const store = await openTestStore();
    const itemId = await addItem(store, 10);
    const adjustmentId = await addAdjustment(store, itemId, 'use', 2);

    await store.run((writer) => updateAdjustment(writer, adjustmentId, { quantity: 3 }));

    expect(await loadQuantity(store, itemId)).toBe(7);
  });

  it('keeps the quantity from another device when only its time changes', async () => {
    const { phone, tablet, itemId, loadSyncedQuantities } = await openDevices(10);
    const adjustmentId = await addAdjustment(tablet, itemId, 'restock', 5);
    await tablet.run((writer) => updateAdjustment(writer, adjustmentId, { quantity: 50 }));
    await syncStores(phone, tablet);
    const adjustedAt = phone.getNow().toISOString();

    await phone.run((writer) => updateAdjustment(writer, adjustmentId, { adjustedAt }));

    expect(await loadSyncedQuantities()).toEqual([60, 60]);
  });
});
