import type { RecordType } from '@/database/record-types';
import type { Tables } from '@/database/tables';

import type { CsvReferences } from './csv-references';
import { formatLocalTime, type CsvCell } from './csv-text';

/** Each column's cell by its header. Headers are part of the format, so they are not translated. */
export type CsvColumns<Source> = Record<
  string,
  (row: Source, references: CsvReferences) => CsvCell
>;

export interface CsvTable<Type extends RecordType> {
  /** The file name, without an extension. */
  name: string;
  sortField: keyof Tables[Type] & string;
  /** `Record ID` follows these columns in every file. */
  columns: CsvColumns<Tables[Type]>;
}

export type CsvTables<Type extends RecordType> = { [Key in Type]: CsvTable<Key> };

type ReferenceName =
  'getAnimalName' | 'getEnclosureName' | 'getItemName' | 'getPlanName' | 'getClutchName';

/** The referenced record's name under `header`, with its id beside it. */
export function createReferenceColumns<Field extends string>(
  header: string,
  field: Field,
  lookup: ReferenceName,
): CsvColumns<Record<Field, string | null>> {
  return {
    [header]: (row, references) => references[lookup](row[field]),
    [`${header} record ID`]: (row) => row[field],
  };
}

export const ANIMAL_COLUMNS = createReferenceColumns('Animal', 'animalId', 'getAnimalName');

export const ENCLOSURE_COLUMNS = createReferenceColumns(
  'Enclosure',
  'enclosureId',
  'getEnclosureName',
);

export const PARENT_COLUMNS: CsvColumns<Record<'sireId' | 'damId', string | null>> = {
  ...createReferenceColumns('Sire', 'sireId', 'getAnimalName'),
  ...createReferenceColumns('Dam', 'damId', 'getAnimalName'),
};

export const DATED_ANIMAL_COLUMNS: CsvColumns<{ date: string; animalId: string | null }> = {
  Date: (row) => formatLocalTime(row.date),
  ...ANIMAL_COLUMNS,
};
