import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { compareEnclosures } from './enclosure-label';

/** All enclosures, in rack order. */
export async function loadEnclosures(database: Database): Promise<Row<'enclosure'>[]> {
  const enclosures = await database.selectFrom('enclosure').selectAll().execute();
  return enclosures.sort(compareEnclosures);
}
