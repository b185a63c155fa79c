import type { Database } from '@/database/tables';
import { countActiveAnimals } from '@/domain/subscription/animal-limit';
import { countDueTasks } from '@/domain/tasks/task-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import type { CalendarDate } from '@/utils/calendar-date';

export interface HomeCounts {
  dueCount: number;
  activeAnimalCount: number;
}

async function loadHomeCounts(database: Database, today: CalendarDate): Promise<HomeCounts> {
  return {
    dueCount: await countDueTasks(database, today),
    activeAnimalCount: await countActiveAnimals(database),
  };
}

/** The figures on the sidebar and the bubbles, or `undefined` while they load. */
export function useHomeCounts(): HomeCounts | undefined {
  return useRecordQuery(loadHomeCounts, useFormatters().today).data;
}
