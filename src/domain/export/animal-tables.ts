import type { Row } from '@/database/record-types';
import { describeGenes } from '@/i18n/describe-genes';

import { findGeneTable } from '../genetics/species-tables';
import { getDueOn } from '../tasks/open-task';
import {
  ANIMAL_COLUMNS,
  createReferenceColumns,
  DATED_ANIMAL_COLUMNS,
  ENCLOSURE_COLUMNS,
  PARENT_COLUMNS,
  type CsvTables,
} from './csv-table';
import { formatChoice, formatLocalTime } from './csv-text';

const HATCH_DATE_LENGTHS = { year: 4, month: 7, day: 10 };
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function formatHatchDate({ hatchDate, hatchDatePrecision }: Row<'animal'>): string | undefined {
  return hatchDate?.slice(0, HATCH_DATE_LENGTHS[hatchDatePrecision ?? 'day']);
}

export const ANIMAL_TABLES: CsvTables<
  'animal' | 'feeding' | 'weight' | 'shed' | 'healthEvent' | 'note' | 'task' | 'photo' | 'document'
> = {
  animal: {
    name: 'Animals',
    sortField: 'name',
    columns: {
      Name: (row) => row.name,
      ID: (row) => row.referenceCode,
      Species: (row) => row.speciesName,
      'Scientific name': (row) => row.scientificName,
      Morph: (row) => row.morph,
      Genes: (row) => (row.genes?.length ? describeGenes(findGeneTable(row), row.genes) : null),
      Sex: (row) => formatChoice(row.sex),
      'Hatch date': formatHatchDate,
      'Acquired date': (row) => row.acquiredDate,
      Status: (row) => formatChoice(row.status),
      'Deceased date': (row) => row.deceasedOn,
      Rack: (row, { getEnclosure }) => getEnclosure(row.enclosureId)?.rackName,
      Enclosure: (row, { getEnclosure }) => getEnclosure(row.enclosureId)?.name,
      'Enclosure record ID': (row) => row.enclosureId,
      ...PARENT_COLUMNS,
      Notes: (row) => row.notes,
      'Taxon ID': (row) => row.taxonId,
      // `Genes` omits the locus and inheritance, which a keeper-defined gene needs on import.
      'Gene data': (row) => row.genes && JSON.stringify(row.genes),
    },
  },
  feeding: {
    name: 'Feedings',
    sortField: 'date',
    columns: {
      ...DATED_ANIMAL_COLUMNS,
      Food: (row) => row.foodLabel,
      Quantity: (row) => row.quantity,
      Result: (row) => formatChoice(row.accepted),
      ...createReferenceColumns('Stock item', 'inventoryItemId', 'getItemName'),
      Note: (row) => row.note,
    },
  },
  weight: {
    name: 'Weights',
    sortField: 'date',
    columns: { ...DATED_ANIMAL_COLUMNS, 'Weight (g)': (row) => row.grams, Note: (row) => row.note },
  },
  shed: {
    name: 'Sheds',
    sortField: 'date',
    columns: {
      ...DATED_ANIMAL_COLUMNS,
      Quality: (row) => formatChoice(row.quality),
      Note: (row) => row.note,
    },
  },
  healthEvent: {
    name: 'Health',
    sortField: 'date',
    columns: {
      ...DATED_ANIMAL_COLUMNS,
      Type: (row) => formatChoice(row.type),
      Description: (row) => row.description,
      'Follow-up date': (row) => row.followUpDate,
    },
  },
  note: {
    name: 'Notes',
    sortField: 'date',
    columns: {
      ...DATED_ANIMAL_COLUMNS,
      ...ENCLOSURE_COLUMNS,
      Kind: (row) => formatChoice(row.kind),
      Note: (row) => row.text,
    },
  },
  task: {
    name: 'Tasks',
    sortField: 'dueAt',
    columns: {
      'Due date': getDueOn,
      Title: (row) => row.title,
      Type: (row) => formatChoice(row.type),
      State: (row) => formatChoice(row.state),
      ...ANIMAL_COLUMNS,
      ...ENCLOSURE_COLUMNS,
      ...createReferenceColumns('Clutch', 'clutchId', 'getClutchName'),
      'Repeats every (days)': (row) => row.repeatDays,
      'Repeats on': (row) => row.repeatWeekdays?.map((day) => WEEKDAY_NAMES[day]).join(' '),
      Completed: (row) => formatLocalTime(row.completedAt),
      Paused: (row) => formatLocalTime(row.pausedAt),
    },
  },
  photo: {
    name: 'Photos',
    sortField: 'takenAt',
    columns: {
      Taken: (row) => formatLocalTime(row.takenAt),
      ...ANIMAL_COLUMNS,
      'Width (px)': (row) => row.width,
      'Height (px)': (row) => row.height,
      'File ID': (row) => row.remoteAssetId,
    },
  },
  document: {
    name: 'Documents',
    sortField: 'createdAt',
    columns: {
      Added: (row) => formatLocalTime(row.createdAt),
      Title: (row) => row.title,
      ...ANIMAL_COLUMNS,
      Buyer: (row, { getSale }) => getSale(row.saleId)?.buyerLabel,
      'Sale record ID': (row) => row.saleId,
      'File type': (row) => row.contentType,
      'Size (bytes)': (row) => row.byteCount,
      'File ID': (row) => row.remoteAssetId,
    },
  },
};
