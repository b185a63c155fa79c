import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import { parseCalendarDate, type CalendarDate } from '@/utils/calendar-date';

const CARE_TABLES = ['feeding', 'weight', 'shed', 'healthEvent', 'note'];

/** The care records of existing animals that are dated on or after `day`. */
export async function countCareRecordsSince(
  database: Database,
  day: CalendarDate,
): Promise<number> {
  const start = parseCalendarDate(day).toISOString();
  const counts = CARE_TABLES.map(
    (table) => sql`(select count(*) from ${sql.raw(table)} as entry
      cross join animal on animal.id = entry.animalId where entry.date >= ${start})`,
  );
  const { rows } = await sql<{ recordCount: number }>`
    select ${sql.join(counts, sql` + `)} as recordCount`.execute(database);
  return rows[0]?.recordCount ?? 0;
}
