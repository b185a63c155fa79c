import { loadRow } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';
import { compareNaturally, normalizeSearchText } from '@/utils/text';

import { compareEnclosures } from './enclosure-label';

/** All enclosures, in rack order. */
export async function loadEnclosures(database: Database): Promise<Row<'enclosure'>[]> {
  const enclosures = await database.selectFrom('enclosure').selectAll().execute();
  return enclosures.sort(compareEnclosures);
}

export function loadEnclosure(
  database: Database,
  enclosureId: string,
): Promise<Row<'enclosure'> | null> {
  return loadRow(database, 'enclosure', enclosureId);
}

export async function countEnclosures(database: Database): Promise<number> {
  const { enclosureCount } = await database
    .selectFrom('enclosure')
    .select(({ fn }) => fn.countAll<number>().as('enclosureCount'))
    .executeTakeFirstOrThrow();
  return enclosureCount;
}

export async function loadRackNames(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('enclosure').select('rackName').distinct().execute();
  return rows.flatMap(({ rackName }) => rackName ?? []).sort(compareNaturally);
}

/** The stored name of the rack that `text` names, ignoring case and accents. */
export async function findRackName(database: Database, text: string): Promise<string | null> {
  const rackNames = await loadRackNames(database);
  if (rackNames.includes(text)) return text;
  const normalizedText = normalizeSearchText(text);
  return rackNames.find((rackName) => normalizeSearchText(rackName) === normalizedText) ?? null;
}
