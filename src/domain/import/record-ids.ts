import { RECORD_TYPES, type RecordType } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { deriveId } from '@/utils/id';

/**
 * Gives a row the id that it has in our own export, or else one that derives from `sourceKey`. Rows
 * with equal keys are numbered, so each import of a file gives the same distinct ids.
 */
export type IdAllocator = (recordId: string | null, sourceKey: string) => string;

export async function createIdAllocator(
  database: Database,
  type: RecordType,
  recordIds: readonly (string | null)[],
): Promise<IdAllocator> {
  const foreignIds = await loadForeignIds(database, type, recordIds);
  const counts = new Map<string, number>();

  return (recordId, sourceKey) => {
    if (recordId) return foreignIds.has(recordId) ? deriveId(`import:${type}`, recordId) : recordId;
    const count = counts.get(sourceKey) ?? 0;
    counts.set(sourceKey, count + 1);
    return deriveId(`import:${type}`, `${count}:${sourceKey}`);
  };
}

/** The server keys records by id alone, so reusing the id of another type would replace it. */
async function loadForeignIds(
  database: Database,
  type: RecordType,
  recordIds: readonly (string | null)[],
): Promise<Set<string>> {
  const ids = [...new Set(recordIds)].filter((id) => id !== null);
  if (ids.length === 0) return new Set();

  const idList = toSqlList(ids);
  const foreignIds = new Set<string>();
  for (const otherType of RECORD_TYPES.filter((name) => name !== type)) {
    const rows = await database
      .selectFrom(otherType)
      .select('id')
      .where('id', 'in', idList)
      .execute();
    for (const { id } of rows) foreignIds.add(id);
  }
  return foreignIds;
}
