import { WEEKDAY_COUNT } from '@/domain/tasks/recurrence';

import { useServices } from './use-services';

/** The weekdays in the order of the device's calendar. 0 is Sunday. */
export function useWeekdayOrder(): number[] {
  'use no memo'; // React Compiler cannot verify that a hook from a context never changes.
  const first = useServices().useFirstWeekday();
  return Array.from({ length: WEEKDAY_COUNT }, (_, index) => (first + index) % WEEKDAY_COUNT);
}
