import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { loadAnimal } from '@/domain/animals/animal-queries';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { AnimalDetailScreen } from '../animal-detail-screen';

let store;
let animalId;

beforeEach(async () => {
  store = await openTestStore('2027-05-09T07:00');
  animalId = await store.addAnimal({ hatchDate: '2025-06-01' });
});

const renderDetail = (services) =>
  renderScreen(AnimalDetailScreen, { store, params: { id: animalId }, services });
const loadStoredAnimal = () => loadAnimal(store.database, animalId);

function addFeeding(localTime, accepted) {
  const date = new Date(localTime).toISOString();
  return store.addRecord('feeding', { animalId, date, foodLabel: '', quantity: 1, accepted });
}

async function chooseMenuItem(name) {
  await userEvent.press(await screen.findByRole('button', { name: 'More' }));
  await userEvent.press(screen.getByRole('menuitem', { name }));
}

test('eaten on 1 May and refused on 8 May reads on 9 May as 8 days, with 1 refusal', async () => {
  await addFeeding('2027-05-01T21:00', 'eaten');
  await addFeeding('2027-05-08T21:00', 'refused');

  await renderDetail();

  expect(await screen.findByText('8 days ago · 1 refusal since')).toBeOnTheScreen();
});

test('a meal at 21:00 is "Yesterday" at 07:00', async () => {
  await addFeeding('2027-05-08T21:00', 'eaten');

  await renderDetail();

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test('one weight asks for a second instead of drawing a chart', async () => {
  await store.addRecord('weight', { animalId, date: store.getNow().toISOString(), grams: 1.4 });

  await renderDetail();

  expect(await screen.findByText('Log one more weight to see the chart.')).toBeOnTheScreen();
});

test('a declined deletion keeps the animal', async () => {
  const confirm = jest.fn(async () => false);
  await renderDetail({ dialogs: { confirm } });

  await chooseMenuItem('Delete');

  await waitFor(() => expect(confirm).toHaveBeenCalled());
  expect(await loadStoredAnimal()).not.toBeNull();
});

test('an archived animal can be made active', async () => {
  animalId = await store.addAnimal({ status: 'archived' });
  await renderDetail();

  await chooseMenuItem('Make active');

  await screen.findByText('Juniper is active again');
  expect((await loadStoredAnimal()).status).toBe('active');
});

test('marking as deceased stores the chosen date', async () => {
  await renderDetail();
  await chooseMenuItem('Mark as deceased');

  await fireEvent.changeText(screen.getByLabelText('Date of death'), '2027-05-01T12:00');
  await userEvent.press(screen.getByRole('button', { name: 'Save date' }));

  await screen.findByText('Juniper marked as deceased');
  expect((await loadStoredAnimal()).deceasedOn).toBe('2027-05-01');
});

test('a date of death before the hatch date gets a message', async () => {
  await renderDetail();
  await chooseMenuItem('Mark as deceased');

  await fireEvent.changeText(screen.getByLabelText('Date of death'), '2024-05-01T12:00');
  await userEvent.press(screen.getByRole('button', { name: 'Save date' }));

  expect(await screen.findByText('This is before the hatch date.')).toBeOnTheScreen();
});
