import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { loadAnimal } from '@/domain/animals/animal-queries';

import { GenesScreen } from '../genes-screen';

async function renderEditor(morph) {
  const store = await openTestStore();
  const id = await store.addAnimal({ speciesName: 'Ball Python', morph });
  await renderScreen(GenesScreen, { store, params: { id } });
  await screen.findByRole('button', { name: 'Save genes' });
  return async () => (await loadAnimal(store.database, id)).genes;
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Save genes' }));
}

test('a percentage above 100 gets a message and saves nothing', async () => {
  const loadGenes = await renderEditor('50% het Clown');

  await userEvent.type(screen.getByLabelText('Chance'), '0');
  await pressSave();

  expect(await screen.findByText('Enter 100 or less.')).toBeOnTheScreen();
  expect(await loadGenes()).toBeNull();
});

test('a possible het that proves out is saved as certain', async () => {
  const loadGenes = await renderEditor('50% het Clown');

  await userEvent.clear(screen.getByLabelText('Chance'));
  await userEvent.press(screen.getByRole('radio', { name: 'Het' }));
  await pressSave();

  await screen.findByText('Genes saved for Juniper');
  expect(await loadGenes()).toMatchObject([{ copyCount: 1, probabilityPercent: 100 }]);
});

test('the message about a full locus goes when another of its genes changes', async () => {
  await renderEditor('Mojave Lesser');
  await userEvent.press(screen.getAllByRole('radio', { name: 'Two copies' })[0]);
  await pressSave();
  await screen.findByText(/Mojave, Lesser share one locus/);

  await userEvent.press(screen.getAllByRole('radio', { name: 'Visual' })[0]);

  await waitFor(() => expect(screen.queryByText(/share one locus/)).toBeNull());
});
