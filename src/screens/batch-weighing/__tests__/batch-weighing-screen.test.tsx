import { act, screen, userEvent } from '@testing-library/react-native';

import { loadAll, toInstant } from '@/domain/care/__tests__/care-fixture';
import { today$ } from '@/state/today';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { BatchWeighingScreen } from '../batch-weighing-screen';

let store, animalIds;

beforeEach(async () => {
  store = await openTestStore();
  animalIds = [await store.addAnimal({ name: 'Atlas' }), await store.addAnimal({ name: 'Olive' })];
});

test('the input stays mounted for the next animal, so the keyboard stays open', async () => {
  await renderScreen(BatchWeighingScreen, { store, params: { animalIds: animalIds.join() } });
  const input = await screen.findByLabelText('Weight');
  await userEvent.type(input, '120');

  await userEvent.press(screen.getByRole('button', { name: 'Save and next' }));

  await screen.findByRole('heading', { name: 'Olive' });
  expect(input).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('');
});

test('a weigh-in keeps its animal and the typed weight at midnight', async () => {
  await renderScreen(BatchWeighingScreen, { store, params: { animalIds: animalIds.join() } });
  await userEvent.type(await screen.findByLabelText('Weight'), '120');
  await userEvent.press(screen.getByRole('button', { name: 'Save and next' }));
  await screen.findByRole('heading', { name: 'Olive' });
  await userEvent.type(screen.getByLabelText('Weight'), '95');

  await act(() => today$.set('2027-05-10'));

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('95');
});

test('declining the question about a large change stays on the animal', async () => {
  const date = toInstant('2027-05-01T12:00');
  await store.addRecord('weight', { animalId: animalIds[0], date, grams: 100 });
  const params = { animalIds: animalIds.join() };
  const { services } = await renderScreen(BatchWeighingScreen, { store, params });
  services.dialogs.confirm.mockResolvedValue(false);
  await userEvent.type(await screen.findByLabelText('Weight'), '1200');

  await userEvent.press(screen.getByRole('button', { name: 'Save and next' }));

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1200');
  expect(await loadAll(store, 'weight')).toHaveLength(1);
});

test('without a selection, the keeper chooses the animals', async () => {
  await renderScreen(BatchWeighingScreen, { store });
  await userEvent.press(await screen.findByRole('button', { name: /Choose animals/ }));
  await userEvent.press(await screen.findByRole('checkbox', { name: /Olive/ }));

  await userEvent.press(screen.getByRole('button', { name: 'Weigh 1 animal' }));

  expect(await screen.findByRole('heading', { name: 'Olive' })).toBeOnTheScreen();
});

test('an animal added from the empty state can be weighed', async () => {
  store = await openTestStore();
  await renderScreen(BatchWeighingScreen, { store });
  await screen.findByText('Add your first animal');
  await act(() => store.addAnimal({ name: 'Fern' }));

  await userEvent.press(await screen.findByRole('button', { name: /All animals/ }));

  expect(await screen.findByRole('heading', { name: 'Fern' })).toBeOnTheScreen();
});
