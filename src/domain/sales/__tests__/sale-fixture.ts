import { openTestStore } from '@dev/testing/test-store';

import { loadAnimal } from '../../animals/animal-queries';
import { savePayment } from '../payment-actions';
import { saveRefund } from '../refund-actions';
import { confirmSale, createSale } from '../sale-actions';
import { loadSale } from '../sale-queries';

export function buildLine(price, animalId = null, description = 'Starter tub') {
  return { animalId, description, price };
}

/** A store with shorthands for the sales actions. */
export async function openSalesStore() {
  const store = await openTestStore();
  const getInstant = () => store.getNow().toISOString();

  function addDraft(lines, fields = {}) {
    const sale = { soldOn: '2027-05-09', buyerLabel: 'Expo buyer', currency: 'USD', ...fields };
    return store.run((writer) => createSale(writer, { ...sale, lines }));
  }

  return {
    ...store,
    addDraft,
    async addSale(lines, fields = {}) {
      const saleId = await addDraft(lines, fields);
      await store.run((writer) => confirmSale(writer, saleId));
      return saleId;
    },
    pay: (saleId, amount, paymentId = undefined) =>
      store.run((writer) =>
        savePayment(writer, { saleId, amount, at: getInstant(), method: 'Cash' }, paymentId),
      ),
    refund: (saleId, amount, returnedAnimalId = null, refundId = undefined) =>
      store.run((writer) => {
        const input = { saleId, amount, returnedAnimalId, at: getInstant(), reason: '' };
        return saveRefund(writer, input, refundId);
      }),
    loadSale: (saleId) => loadSale(store.database, saleId),
    loadSaleStatus: async (saleId) => (await loadSale(store.database, saleId)).status,
    loadAnimalStatus: async (animalId) => (await loadAnimal(store.database, animalId)).status,
  };
}

export function expectRefusal(promise, key, values = {}) {
  return expect(promise).rejects.toMatchObject({ messageKey: `sales.errors.${key}`, values });
}
