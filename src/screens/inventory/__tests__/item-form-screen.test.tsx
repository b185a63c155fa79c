import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createItem, updateItem } from '@/domain/inventory/inventory-actions';
import { loadStockItem } from '@/domain/inventory/inventory-queries';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { EditItemScreen } from '../item-form-screen';

test('saving an item keeps an expiry that sync changed while the form was open', async () => {
  const store = await openTestStore();
  const id = await store.run((writer) =>
    createItem(writer, { name: 'Rat', category: 'food', unit: '', quantity: 5 }),
  );
  await renderScreen(EditItemScreen, { store, params: { id } });
  await userEvent.type(await screen.findByLabelText('Name'), 's');

  await store.run((writer) => updateItem(writer, id, { expiresOn: '2027-12-01' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save item' }));

  await waitFor(async () => {
    expect(await loadStockItem(store.database, id)).toMatchObject({
      name: 'Rats',
      expiresOn: '2027-12-01',
    });
  });
});
