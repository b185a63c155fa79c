import { RECORD_TYPES, type RecordType } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { OWNED_TYPES } from '../animals/animal-deletion';
import { trackProgress, type AdvanceProgress, type ProgressOptions } from '../progress';
import { ANIMAL_TABLES } from './animal-tables';
import { BREEDING_TABLES } from './breeding-tables';
import { loadCsvReferences, type CsvReferences } from './csv-references';
import type { CsvTables } from './csv-table';
import { BYTE_ORDER_MARK, formatCsvRows } from './csv-text';
import { FACILITY_TABLES } from './facility-tables';
import {
  countRows,
  sumCounts,
  visitPages,
  type RecordCounts,
  type RowSelection,
} from './record-pages';
import { SALE_TABLES } from './sale-tables';
import { ZipWriter, type WriteBytes } from './zip-writer';

export const CSV_TABLES: CsvTables<RecordType> = {
  ...ANIMAL_TABLES,
  ...BREEDING_TABLES,
  ...FACILITY_TABLES,
  ...SALE_TABLES,
};

interface CsvJob {
  database: Database;
  references: CsvReferences;
  advanceProgress: AdvanceProgress;
}

/** As a comparison, it makes SQLite scan once instead of looking up each row through an index. */
const HAS_VISIBLE_OWNER = '(animalId is null or animalId in (select id from animal)) = 1';

/** Leaves out what screens hide: the records of an animal that another device deleted. */
function selectVisibleRows<Type extends RecordType>(type: Type): RowSelection<Type> {
  const isOwned = OWNED_TYPES.some((ownedType) => ownedType === type);
  return {
    type,
    condition: isOwned ? HAS_VISIBLE_OWNER : undefined,
    order: `"${CSV_TABLES[type].sortField}" collate nocase, id`,
  };
}

export function countCsvRows(
  database: Database,
  types: readonly RecordType[] = RECORD_TYPES,
): Promise<RecordCounts> {
  return countRows(database, types.map(selectVisibleRows));
}

async function startJob(
  database: Database,
  types: readonly RecordType[],
  options: ProgressOptions,
): Promise<CsvJob> {
  return {
    database,
    references: await loadCsvReferences(database),
    advanceProgress: trackProgress(sumCounts(await countCsvRows(database, types)), options),
  };
}

async function writeTable<Type extends RecordType>(
  { database, references, advanceProgress }: CsvJob,
  type: Type,
  writeBytes: WriteBytes,
): Promise<void> {
  const { columns } = CSV_TABLES[type];
  const cellGetters = Object.values(columns);
  const encoder = new TextEncoder();
  const headers = [...Object.keys(columns), 'Record ID'];
  await writeBytes(encoder.encode(BYTE_ORDER_MARK + formatCsvRows([headers])));

  await visitPages(database, selectVisibleRows(type), async (rows) => {
    const cells = rows.map((row) => [
      ...cellGetters.map((getCell) => getCell(row, references)),
      row.id,
    ]);
    await writeBytes(encoder.encode(formatCsvRows(cells)));
    await advanceProgress(rows.length);
  });
}

export async function exportCsv(
  database: Database,
  type: RecordType,
  writeBytes: WriteBytes,
  options: ProgressOptions = {},
): Promise<void> {
  await writeTable(await startJob(database, [type], options), type, writeBytes);
}

/** A ZIP with one CSV file for each record type. */
export async function exportCsvArchive(
  database: Database,
  writeBytes: WriteBytes,
  options: ProgressOptions = {},
): Promise<void> {
  const job = await startJob(database, RECORD_TYPES, options);
  const zip = new ZipWriter(writeBytes);
  for (const type of RECORD_TYPES) {
    await zip.addStream(`${CSV_TABLES[type].name}.csv`, (write) => writeTable(job, type, write));
  }
  await zip.close();
}
