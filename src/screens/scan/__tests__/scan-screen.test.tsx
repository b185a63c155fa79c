import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getLabelLink } from '@/domain/labels/label-code';
import { deviceCamera } from '@/services/device/device-camera';
import { createId } from '@/utils/id';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { ScanScreen } from '../scan-screen';

async function renderScanner({ store, isGranted = true } = {}) {
  const ScannerView = jest.fn(() => null);
  const camera = {
    ...deviceCamera,
    requestPermission: async () => isGranted,
    openSystemSettings: jest.fn(),
  };
  const services = { camera, scanner: { View: ScannerView } };
  const rendered = await renderScreen(ScanScreen, { store, services });
  const getViewProps = () => ScannerView.mock.lastCall[0];
  return {
    ...rendered,
    camera,
    getViewProps,
    scan: (text) => act(() => getViewProps().onScan(text)),
  };
}

test('a label opens the quick-add', async () => {
  const store = await openTestStore();
  const animalId = await store.addAnimal();
  const { scan, getPathname } = await renderScanner({ store });
  await scan(getLabelLink(animalId));
  await waitFor(() => expect(getPathname()).toBe('/log'));
});

test('the label of an unknown animal is explained', async () => {
  const { scan } = await renderScanner();
  await scan(getLabelLink(createId()));
  expect(await screen.findByText(/isn’t in your collection/)).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  const { camera } = await renderScanner({ isGranted: false });
  await userEvent.press(await screen.findByRole('button', { name: /settings/i }));
  expect(camera.openSystemSettings).toHaveBeenCalled();
});

test('a camera that cannot start is explained', async () => {
  const { getViewProps } = await renderScanner();
  await act(() => getViewProps().onError());
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});
