import { normalizeSearchText } from '@/utils/text';

import { toHalfWidth, type Cell } from './sheet';

export const IMPORT_KINDS = ['animal', 'weight', 'feeding'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The headers that name each field, the most telling first. Spaces and punctuation are ignored. */
const FIELD_HEADERS = {
  name: 'name, animal name, pet name, snake name, gecko name, title, nickname, animal, pet',
  referenceCode:
    'reference code, your id, keeper id, animal code, animal id, id, code, ref, reference, ' +
    'id number, id no, tag, snake id, gecko id',
  species: 'species, species name, common name, category, type, kind',
  scientificName: 'scientific name, latin name',
  morph: 'morph, morphs, traits, mutation, phenotype, morph genetics, colour, color',
  genes: 'genes, genetics, genotype, hets',
  sex: 'sex, gender, m f',
  hatchDate:
    'hatch date, dob, date of birth, birth date, hatched, hatched on, date hatched, hatch, born, ' +
    'birthday, hatch day, birth, hatch year, birth year, year',
  acquiredDate:
    'acquired, acquired date, acquired on, date acquired, acquisition date, purchase date, ' +
    'date purchased, purchased, bought, arrived, arrival date',
  status: 'status, state',
  deceasedOn: 'deceased on, died on, died, date of death, death date, deceased date',
  enclosure:
    'enclosure, enclosure name, tub, tub number, tub no, tank, cage, vivarium, viv, terrarium, ' +
    'bin, slot, location',
  rack: 'rack, rack name',
  sire: 'sire, sire name, sires, father, dad',
  sireId: 'sire id, father id, sire record id',
  dam: 'dam, dam name, dams, mother, mom, mum',
  damId: 'dam id, mother id, dam record id',
  weight: 'weight, current weight, last weight, latest weight, body weight, wt, mass, grams',
  unit: 'unit, units, weight unit',
  weighedOn: 'weighed on, last weighed, weight date, date weighed, weigh date, last update',
  notes: 'notes, note, comments, comment, remarks, description, desc, private notes',
  animal: 'animal, animal name, name, pet, pet name, snake, gecko, reptile',
  animalId: 'animal record id, animal id, animal code, id, code, ref, reference, tag',
  date:
    'date, date and time, date time, timestamp, day, when, fed on, date fed, feed date, ' +
    'feeding date, weighed on, date weighed, weigh date, weight date',
  time: 'time, time of day',
  food: 'food, food item, food type, prey, prey item, prey type, feeder, meal, item',
  quantity: 'quantity, qty, count, amount, number',
  result: 'result, outcome, accepted, eaten, ate, response, status',
  recordId: 'record id, id, animal id',
  enclosureId: 'enclosure record id, enclosure id',
  taxonId: 'taxon id',
  geneData: 'gene data',
};

export type Field = keyof typeof FIELD_HEADERS;

const CARE_FIELDS: Field[] = ['animal', 'animalId', 'date', 'time'];

export const KIND_FIELDS: Record<ImportKind, Field[]> = {
  animal: [
    'name',
    'referenceCode',
    'species',
    'scientificName',
    'morph',
    'genes',
    'sex',
    'hatchDate',
    'acquiredDate',
    'status',
    'deceasedOn',
    'enclosure',
    'rack',
    'sire',
    'sireId',
    'dam',
    'damId',
    'weight',
    'unit',
    'weighedOn',
    'notes',
    'recordId',
    'enclosureId',
    'taxonId',
    'geneData',
  ],
  weight: [...CARE_FIELDS, 'weight', 'unit', 'notes', 'recordId'],
  feeding: [...CARE_FIELDS, 'food', 'quantity', 'result', 'notes', 'recordId'],
};

/** Only our own export has these, so the keeper is not offered them. */
export const EXPORT_FIELDS: Field[] = ['recordId', 'enclosureId', 'taxonId', 'geneData'];

/** An import needs one field of each group. */
export const REQUIRED_FIELDS: Record<ImportKind, [Field, ...Field[]][]> = {
  animal: [['name', 'referenceCode']],
  weight: [['animal', 'animalId'], ['date'], ['weight']],
  feeding: [['animal', 'animalId'], ['date']],
};

export const DATE_FIELDS: Field[] = [
  'hatchDate',
  'acquiredDate',
  'deceasedOn',
  'weighedOn',
  'date',
];

const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
const UNIT_SUFFIX = /[\s_/,](?:in[\s_])?(?:k?g|grams|oz|ounces|lbs?|pounds)$/;
const MAX_HEADER_LENGTH = 80;

/** "weight" for "Weight (g)", "WEIGHT_KG" and "Weight*". */
export function getHeaderKey(header: Cell): string {
  return normalizeSearchText(toHalfWidth(String(header).slice(0, MAX_HEADER_LENGTH)))
    .replace(BRACKETED_TEXT, '')
    .trim()
    .replace(UNIT_SUFFIX, '')
    .replace(/[^a-z0-9]/g, '');
}

export function listHeaderKeys(field: Field): string[] {
  return FIELD_HEADERS[field].split(',').map(getHeaderKey);
}

const KNOWN_HEADER_KEYS = new Set(Object.values(KIND_FIELDS).flat().flatMap(listHeaderKeys));

export function countKnownHeaders(cells: readonly Cell[]): number {
  return new Set(cells.map(getHeaderKey).filter((key) => KNOWN_HEADER_KEYS.has(key))).size;
}
