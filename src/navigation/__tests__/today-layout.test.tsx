import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { isBubbleHomeOpen$ } from '@/state/bubble-home';
import { preferences$ } from '@/state/preferences';
import { renderScreen } from '@dev/testing/render-screen';

import { TodayLayout } from '../today-layout';

// The area's own stack needs the app's route tree, which the end-to-end tests cover.
jest.mock('../area-layout', () => ({ AreaLayout: () => null }));

async function renderBubbles() {
  preferences$.assign({ layout: 'bubble', bubbleUsage: {} });
  isBubbleHomeOpen$.set(true);
  await renderScreen(TodayLayout);
  await fireEvent(await screen.findByTestId('bubble-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

test('Android’s back returns from Today to the bubbles', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderBubbles();
  await userEvent.press(await screen.findByRole('button', { name: /^Today/ }));
  expect(screen.queryByText('Scutebook')).toBeNull();

  await act(() => addListener.mock.lastCall?.[1]());

  expect(screen.getByText('Scutebook')).toBeOnTheScreen();
});

test('pressing a bubble counts one use', async () => {
  await renderBubbles();

  await userEvent.press(await screen.findByRole('button', { name: 'Weight' }));

  expect(preferences$.bubbleUsage.peek()).toEqual({ weight: 1 });
});
