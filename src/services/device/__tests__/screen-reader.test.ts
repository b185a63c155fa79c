import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenReaderOn } from '../screen-reader';

test('a screen reader that is on at launch is reported', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

  const { result } = await renderHook(useIsScreenReaderOn);

  await waitFor(() => expect(result.current).toBe(true));
});

test('a screen reader that is turned on later is reported', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  const { result } = await renderHook(useIsScreenReaderOn);

  await act(() => AccessibilityInfo.addEventListener.mock.lastCall[1](true));

  expect(result.current).toBe(true);
});
