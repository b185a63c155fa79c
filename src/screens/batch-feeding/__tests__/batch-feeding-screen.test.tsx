import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { BatchFeedingScreen } from '../batch-feeding-screen';

jest.mock('@/components/animal/animal-photo', () => ({ AnimalAvatar: jest.fn(() => null) }));

async function renderBatch() {
  const store = await openTestStore();
  const animalIds = [await store.addAnimal({ name: 'Atlas' }), await store.addAnimal()];
  const params = { animalIds: animalIds.join() };
  await renderScreen(BatchFeedingScreen, { store, params });
  await screen.findByRole('button', { name: 'Atlas, Ate' });
  return params;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Saves a batch in which Atlas refused, then opens the next while Undo is still offered. */
async function saveAndReopenBatch() {
  const params = await renderBatch();
  await pressButton('Atlas, Ate');
  await pressButton('Save 1 eaten, 1 refused');
  await screen.findByRole('button', { name: 'Undo' });
  await act(() => router.push({ pathname: '/screen', params }));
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

test('an Undo that completes after the next batch has opened restores its marks', async () => {
  await saveAndReopenBatch();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Atlas, Refused' })).toBeOnTheScreen();
});

test('an Undo keeps the marks made since the save', async () => {
  await saveAndReopenBatch();
  await pressButton('Atlas, Ate');
  await pressButton('Atlas, Refused');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(screen.getByRole('button', { name: 'Atlas, Skip' })).toBeOnTheScreen();
});
