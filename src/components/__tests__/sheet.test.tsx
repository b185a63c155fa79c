import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { renderScreen } from '@dev/testing/render-screen';

import { ModalSheet } from '../sheet';
import { Text } from '../text';

async function renderFinishedSheet() {
  const onFinished = jest.fn();
  await renderScreen(() => (
    <ModalSheet title="Sheet" isFinished onFinished={onFinished} onClose={jest.fn()}>
      <Text>Content</Text>
    </ModalSheet>
  ));
  await screen.findByText('Content');
  return onFinished;
}

test('a finished sheet waits for its dismissal only on iOS', async () => {
  const onFinished = await renderFinishedSheet();

  expect(onFinished).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await waitFor(() => expect(onFinished).toHaveBeenCalledTimes(1));
});

test('a finished sheet closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderFinishedSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});
