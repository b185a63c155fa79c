import { Alert } from 'react-native';

import '@/i18n';

import { deviceDialogs } from '../device-dialogs';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = deviceDialogs.confirm({
    title: 'Delete Nyx?',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test('Cancel comes before the destructive button', () => {
  expect(openDialog().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves to %s', async (label, expectedAnswer) => {
  const { answer, buttons } = openDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test('Android’s back resolves to false', async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
