import { renderHook } from '@testing-library/react-native';
import { useCalendars, Weekday } from 'expo-localization';

import { deviceServices } from '../device-services';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));

test.each([
  ['Sunday', Weekday.SUNDAY, 0],
  ['Saturday', Weekday.SATURDAY, 6],
  ['an unknown day', null, 1],
])(
  'the first weekday has its index when the calendar starts on %s',
  async (_name, firstWeekday, expectedIndex) => {
    useCalendars.mockReturnValue([{ firstWeekday }]);

    const { result } = await renderHook(deviceServices.useFirstWeekday);

    expect(result.current).toBe(expectedIndex);
  },
);
