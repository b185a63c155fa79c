import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { showToast } from '@/state/toast';
import { renderScreen } from '@dev/testing/render-screen';

import { Button } from '../button';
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

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <Button label="Open" onPress={() => setIsOpen(true)} />;
  return (
    <ModalSheet title="Sheet" onClose={jest.fn()}>
      <Text>Content</Text>
    </ModalSheet>
  );
}

test('an opening sheet hides an earlier toast', async () => {
  await renderScreen(SheetOpener);
  const openButton = await screen.findByRole('button', { name: 'Open' });
  await act(() => showToast({ message: 'Saved' }));

  await userEvent.press(openButton);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
