import { countDueTasks } from '@/domain/tasks/task-queries';

import { useFormatters } from './use-formatters';
import { useRecordQuery } from './use-record-query';

/** The number of overdue and due tasks, for a badge. It is 0 while loading. */
export function useDueCount(): number {
  return useRecordQuery(countDueTasks, useFormatters().today).data ?? 0;
}
