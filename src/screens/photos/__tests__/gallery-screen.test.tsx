import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { GalleryScreen } from '../gallery-screen';

async function pressTakePhoto(camera) {
  const store = await openTestStore();
  const params = { id: await store.addAnimal() };
  await renderScreen(GalleryScreen, { store, params, services: { camera } });
  await userEvent.press(await screen.findByRole('button', { name: 'Take photo' }));
}

test('a denied camera links to the system settings', async () => {
  const openSystemSettings = jest.fn();
  await pressTakePhoto({ requestPermission: async () => false, openSystemSettings });

  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSystemSettings).toHaveBeenCalled();
});

test('a camera that fails to open gets a message', async () => {
  await pressTakePhoto({
    requestPermission: async () => true,
    takePhoto: () => Promise.reject(new Error('Camera not available')),
  });

  expect(await screen.findByText(/^Couldn’t get that photo/)).toBeOnTheScreen();
});
