import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { deviceScanner } from '../device-scanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

async function renderScanner() {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  await render(<deviceScanner.View isTorchOn {...callbacks} />);
  return { ...callbacks, cameraProps: CameraView.mock.lastCall[0] };
}

test('the back camera looks only for QR codes', async () => {
  expect((await renderScanner()).cameraProps).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('a scanned code reports its text', async () => {
  const { cameraProps, onScan } = await renderScanner();

  cameraProps.onBarcodeScanned({ type: 'qr', data: 'scutebook://today' });

  expect(onScan).toHaveBeenCalledWith('scutebook://today');
});

test('a camera that cannot start is reported', async () => {
  const { cameraProps, onError } = await renderScanner();

  cameraProps.onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalled();
});
