import { act, screen, userEvent } from '@testing-library/react-native';

import { loadAll, logDailyFeedings, toInstant } from '@/domain/care/__tests__/care-fixture';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { FeedingScreen } from '../feeding-screen';
import { NoteScreen } from '../note-screen';
import { WeightScreen } from '../weight-screen';

const date = toInstant('2027-05-01T12:00');
let store, animalId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
});

async function pressSave() {
  await userEvent.press(await screen.findByRole('button', { name: /^Save/ }));
}

test('a link prefills the feeding form and writes nothing', async () => {
  const params = { animalId, food: 'Chick', quantity: '2', accepted: 'refused' };
  await renderScreen(FeedingScreen, { store, params });

  expect(await screen.findByLabelText('Food')).toHaveDisplayValue('Chick');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  expect(screen.getByRole('radio', { name: 'Refused' })).toBeChecked();
  expect(await loadAll(store, 'feeding')).toEqual([]);
});

test('invalid link values leave the last meal in place', async () => {
  await logDailyFeedings(store, animalId, [{ quantity: 3 }]);
  const params = { animalId, food: 'x'.repeat(121), quantity: '-1', accepted: 'maybe' };
  await renderScreen(FeedingScreen, { store, params });

  expect(await screen.findByLabelText('Food')).toHaveDisplayValue('Small rat');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  expect(screen.getByRole('radio', { name: 'Ate' })).toBeChecked();
});

test('an edit keeps a field that sync changed while the form was open', async () => {
  const [id] = await logDailyFeedings(store, animalId, [{}]);
  await renderScreen(FeedingScreen, { store, params: { id } });
  await userEvent.press(await screen.findByRole('button', { name: 'One more' }));
  await act(() => store.run((writer) => writer.update('feeding', [id], { note: 'From sync' })));

  await pressSave();

  await screen.findByText('Changes saved');
  expect(await loadAll(store, 'feeding')).toMatchObject([{ quantity: 2, note: 'From sync' }]);
});

test('an edit of a record that was deleted meanwhile says so and stays open', async () => {
  const [id] = await logDailyFeedings(store, animalId, [{}]);
  const { getPathname } = await renderScreen(FeedingScreen, { store, params: { id } });
  await screen.findByLabelText('Food');
  await act(() => store.run((writer) => writer.remove('feeding', [id])));

  await pressSave();

  expect(await screen.findByText(/That was deleted/)).toBeOnTheScreen();
  expect(getPathname()).toBe('/screen');
});

test('an untouched converted weight keeps its stored grams', async () => {
  const id = await store.addRecord('weight', { animalId, date, grams: 100 });
  await renderScreen(WeightScreen, { store, params: { id } });
  await userEvent.press(await screen.findByRole('radio', { name: 'oz' }));
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('3.5');

  await pressSave();

  await screen.findByText('Changes saved');
  expect(await loadAll(store, 'weight')).toMatchObject([{ grams: 100 }]);
});

test('choosing a unit after typing keeps the typed number', async () => {
  await renderScreen(WeightScreen, { store, params: { animalId } });
  await userEvent.type(await screen.findByLabelText('Weight'), '1.2');
  await userEvent.press(screen.getByRole('radio', { name: 'kg' }));

  await pressSave();

  await screen.findByText('Weight logged for Juniper');
  expect(await loadAll(store, 'weight')).toMatchObject([{ grams: 1200 }]);
});

test('a note takes its enclosure and kind from the route, and needs no text', async () => {
  const enclosureId = await store.addRecord('enclosure', { name: 'Tub 3', kind: 'tub' });
  await renderScreen(NoteScreen, { store, params: { enclosureId, kind: 'cleaning' } });

  await pressSave();

  await screen.findByText('Note logged for Tub 3');
  expect(await loadAll(store, 'note')).toMatchObject([
    { enclosureId, animalId: null, kind: 'cleaning' },
  ]);
});

test('a note without an owner can be about an enclosure from the list', async () => {
  await store.addRecord('enclosure', { name: 'Tub 3', kind: 'tub' });
  await renderScreen(NoteScreen, { store, params: { kind: 'cleaning' } });
  await userEvent.press(await screen.findByRole('button', { name: /Tub 3/ }));

  await pressSave();

  expect(await screen.findByText('Note logged for Tub 3')).toBeOnTheScreen();
});
