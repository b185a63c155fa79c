import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import { getDayBounds, type CalendarDate } from '@/utils/calendar-date';

import { nextFeedingOn } from '../tasks/open-task';

const CARE_TABLES = ['feeding', 'weight', 'shed', 'healthEvent', 'note'];

/** The live figures of the Care group in the Records hub. */
export interface CareSummary {
  todayRecordCount: number;
  /** The active animals whose next meal is due or late. */
  dueAnimalCount: number;
  lastWeighedAt: string | null;
}

export async function loadCareSummary(
  database: Database,
  today: CalendarDate,
): Promise<CareSummary | null> {
  const todayStart = getDayBounds(today).start;
  const todayCounts = CARE_TABLES.map(
    (table) => sql`(select count(*) from ${sql.raw(table)} as entry
      cross join animal on animal.id = entry.animalId where entry.date >= ${todayStart})`,
  );
  const { rows } = await sql<CareSummary>`
    select ${sql.join(todayCounts, sql` + `)} as todayRecordCount,
      (select count(*) from animal where status = 'active' and ${nextFeedingOn} <= ${today})
        as dueAnimalCount,
      (select date from weight cross join animal on animal.id = weight.animalId
        order by date desc limit 1) as lastWeighedAt`.execute(database);
  return rows[0] ?? null;
}
