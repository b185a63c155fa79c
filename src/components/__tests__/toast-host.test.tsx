import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { showToast } from '@/state/toast';
import { renderScreen } from '@dev/testing/render-screen';

async function renderToast({ isScreenReaderOn }) {
  await renderScreen(() => null, { services: { useIsScreenReaderOn: () => isScreenReaderOn } });
  await act(() => showToast({ message: 'Saved' }));
}

function countOverlays() {
  return screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay').length;
}

test('a toast shows above the sheets on iOS', async () => {
  await renderToast({ isScreenReaderOn: false });

  expect(countOverlays()).toBe(Platform.OS === 'ios' ? 1 : 0);
});

test('a toast leaves the focus of a screen reader where it is', async () => {
  await renderToast({ isScreenReaderOn: true });

  expect(countOverlays()).toBe(0);
});

test.each([
  ['disappears', false, 0],
  ['stays for a screen reader', true, 1],
])('after ten seconds a toast %s', async (_title, isScreenReaderOn, expectedCount) => {
  await renderToast({ isScreenReaderOn });

  await act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryAllByText('Saved')).toHaveLength(expectedCount);
});
