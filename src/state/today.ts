import { observable } from '@legendapp/state';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { AppState } from 'react-native';

import { toCalendarDate } from '@/utils/calendar-date';

export const today$ = observable(toCalendarDate(new Date()));

/** Updates `today$` at midnight and on return to the foreground. Returns a function that stops. */
export function startDayRollover(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    clearTimeout(timer);
    today$.set(toCalendarDate(new Date()));
    timer = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
  }

  updateToday();
  const subscription = AppState.addEventListener('change', updateToday);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
