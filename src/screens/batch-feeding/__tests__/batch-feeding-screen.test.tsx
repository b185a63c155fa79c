import { screen, userEvent } from '@testing-library/react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { BatchFeedingScreen } from '../batch-feeding-screen';

jest.mock('@/components/animal/animal-photo', () => ({ AnimalAvatar: jest.fn(() => null) }));

async function renderBatch() {
  const store = await openTestStore();
  const animalIds = [await store.addAnimal({ name: 'Atlas' }), await store.addAnimal()];
  await renderScreen(BatchFeedingScreen, { store, params: { animalIds: animalIds.join() } });
  await screen.findByRole('button', { name: 'Atlas, Ate' });
}

test('a tap renders no other row', async () => {
  await renderBatch();
  AnimalAvatar.mockClear();

  await userEvent.press(screen.getByRole('button', { name: 'Atlas, Ate' }));

  await screen.findByRole('button', { name: 'Atlas, Refused' });
  expect(AnimalAvatar.mock.calls.map(([{ animal }]) => animal.name)).not.toContain('Juniper');
});

test('taps cycle through Refused and Skip back to Ate', async () => {
  await renderBatch();

  for (const result of ['Ate', 'Refused', 'Skip']) {
    await userEvent.press(screen.getByRole('button', { name: `Atlas, ${result}` }));
  }

  expect(screen.getByRole('button', { name: 'Atlas, Ate' })).toBeOnTheScreen();
});
