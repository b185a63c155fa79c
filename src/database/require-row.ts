import { loadRow } from './bulk-rows';
import type { RecordType } from './record-types';
import { MissingRecordError } from './record-writer';
import type { Database, Tables } from './tables';

/** Throws `MissingRecordError` for a record that sync deleted while its form was open. */
export async function requireRow<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): Promise<Tables[Type]> {
  const row = await loadRow(database, type, id);
  if (!row) throw new MissingRecordError(type, id);
  return row;
}
