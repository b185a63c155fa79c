import {
  createReferenceColumns,
  ENCLOSURE_COLUMNS,
  PARENT_COLUMNS,
  type CsvTables,
} from './csv-table';
import { formatChoice } from './csv-text';

const PLAN_COLUMNS = createReferenceColumns('Plan', 'planId', 'getPlanName');

export const BREEDING_TABLES: CsvTables<'breedingPlan' | 'breedingEvent' | 'clutch' | 'egg'> = {
  breedingPlan: {
    name: 'Breeding plans',
    sortField: 'season',
    columns: {
      Season: (row) => row.season,
      ...createReferenceColumns('Female', 'femaleId', 'getAnimalName'),
      ...createReferenceColumns('Male', 'maleId', 'getAnimalName'),
      State: (row) => formatChoice(row.state),
      Notes: (row) => row.notes,
    },
  },
  breedingEvent: {
    name: 'Pairing log',
    sortField: 'date',
    columns: {
      Date: (row) => row.date,
      ...PLAN_COLUMNS,
      Event: (row) => formatChoice(row.kind),
      Note: (row) => row.note,
    },
  },
  clutch: {
    name: 'Clutches',
    sortField: 'layDate',
    columns: {
      'Lay date': (row) => row.layDate,
      ...PARENT_COLUMNS,
      'Incubation (days)': (row) => row.incubationDays,
      'Incubation temperature (°C)': (row) => row.incubationTempC,
      ...ENCLOSURE_COLUMNS,
      ...PLAN_COLUMNS,
    },
  },
  egg: {
    name: 'Eggs',
    sortField: 'clutchId',
    columns: {
      ...createReferenceColumns('Clutch', 'clutchId', 'getClutchName'),
      Label: (row) => row.label,
      State: (row) => formatChoice(row.state),
      ...createReferenceColumns('Hatchling', 'hatchedAnimalId', 'getAnimalName'),
    },
  },
};
