import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceServices } from '../device-services';
import { ServicesContext } from '../../services';

jest.mock('@expo/ui/community/datetime-picker', () => {
  const { View } = jest.requireActual('react-native');
  return { DateTimePicker: jest.fn(() => <View testID="picker" />) };
});

const { DatePicker } = deviceServices.controls;
const isIos = Platform.OS === 'ios';
const VALUE = new Date('2027-05-09T12:00');
const CHOSEN_DATE = new Date('2027-05-01T12:00');

/** On iOS the picker is its own button. Android opens a dialog from a chip. */
async function openPicker() {
  const onChange = jest.fn();
  await render(
    <ServicesContext value={deviceServices}>
      <DatePicker label="Date" mode="date" value={VALUE} displayValue="Today" onChange={onChange} />
    </ServicesContext>,
  );
  if (!isIos) await userEvent.press(screen.getByRole('button', { name: 'Date, Today' }));
  return { onChange, pickerProps: DateTimePicker.mock.lastCall[0] };
}

test('the picker starts at the value', async () => {
  expect((await openPicker()).pickerProps).toMatchObject({ mode: 'date', value: VALUE });
});

test('a chosen date is reported', async () => {
  const { onChange, pickerProps } = await openPicker();

  await act(() => pickerProps.onValueChange({}, CHOSEN_DATE));

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

test.each(['onValueChange', 'onDismiss'])('%s closes only Android’s dialog', async (eventName) => {
  const { pickerProps } = await openPicker();

  await act(() => pickerProps[eventName]?.({}, CHOSEN_DATE));

  expect(screen.queryAllByTestId('picker')).toHaveLength(isIos ? 1 : 0);
});
