import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { loadAnimal } from '@/domain/animals/animal-queries';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { EditAnimalScreen, NewAnimalScreen } from '../animal-form-screen';

async function loadAnimalNames(store) {
  const animals = await store.database.selectFrom('animal').select('name').execute();
  return animals.map((animal) => animal.name);
}

test('a name is enough to add an animal', async () => {
  const { store } = await renderScreen(NewAnimalScreen);

  await userEvent.type(await screen.findByLabelText('Name'), 'Juniper');
  await userEvent.press(screen.getByRole('button', { name: 'Save animal' }));

  await screen.findByText('Juniper added');
  expect(await loadAnimalNames(store)).toEqual(['Juniper']);
});

test('the confirmation of a new animal offers to add another', async () => {
  await renderScreen(NewAnimalScreen);
  await userEvent.type(await screen.findByLabelText('Name'), 'Juniper');

  await userEvent.press(screen.getByRole('button', { name: 'Save animal' }));

  expect(await screen.findByRole('button', { name: 'Add another' })).toBeOnTheScreen();
});

test('an empty name gets a message and saves nothing', async () => {
  const { store } = await renderScreen(NewAnimalScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Save animal' }));

  expect(await screen.findByText('Check the fields marked in red.')).toBeOnTheScreen();
  expect(await loadAnimalNames(store)).toEqual([]);
});

test('the form closes after an edit is saved', async () => {
  const store = await openTestStore();
  const id = await store.addAnimal({ name: 'Juniper' });
  const { getPathname } = await renderScreen(EditAnimalScreen, { store, params: { id } });

  await userEvent.type(await screen.findByDisplayValue('Juniper'), ' II');
  await userEvent.press(screen.getByRole('button', { name: 'Save animal' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('an edit keeps a field that another device changed while the form was open', async () => {
  const store = await openTestStore();
  const id = await store.addAnimal({ name: 'Juniper' });
  const { getPathname } = await renderScreen(EditAnimalScreen, { store, params: { id } });
  await userEvent.type(await screen.findByDisplayValue('Juniper'), ' II');
  await act(() => store.write((writer) => writer.update('animal', [id], { morph: 'Clown' })));

  await userEvent.press(screen.getByRole('button', { name: 'Save animal' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(await loadAnimal(store.database, id)).toMatchObject({
    name: 'Juniper II',
    morph: 'Clown',
  });
});

test('an enclosure created in the picker becomes the choice', async () => {
  await renderScreen(NewAnimalScreen);
  await userEvent.press(await screen.findByRole('button', { name: 'Enclosure, None' }));
  await userEvent.press(await screen.findByRole('button', { name: 'New enclosure' }));
  await userEvent.type(screen.getByPlaceholderText('Tub 3'), 'Tub 7');

  await userEvent.press(screen.getByRole('button', { name: 'Save enclosure' }));

  expect(await screen.findByRole('button', { name: 'Enclosure, Tub 7' })).toBeOnTheScreen();
});
