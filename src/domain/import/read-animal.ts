import { recordSchemas, type RecordInput } from '@/database/record-types';

import { buildAnimal } from '../animals/animal-actions';
import type { Gene } from '../genetics/gene';
import { suggestGenes } from '../genetics/suggest-genes';
import { mapInBatches, type ProgressOptions } from '../progress';
import { getMatchKey } from './animal-index';
import { findColumn, type ImportSetup } from './import-setup';
import type { SpeciesLinker } from './link-species';
import { isTradeNotation, parseSex, parseStatus } from './parse-choice';
import type { IdAllocator } from './record-ids';
import type { RowReader } from './row-reader';
import type { Cell } from './sheet';
import { MAX_LENGTHS, shortenText } from './text-limits';

/** A row as an animal, before it is compared with the collection and linked. */
export interface AnimalDraft {
  reader: RowReader;
  animal: RecordInput<'animal'>;
  enclosure: { recordId: string | null; name: string; rackName: string | null } | null;
  weight: { grams: number; date: string } | null;
}

interface AnimalContext {
  setup: ImportSetup;
  now: Date;
  allocateId: IdAllocator;
  linkSpecies: SpeciesLinker;
}

const SUMMARY_LABEL = /^(?:(?:sub|grand )?totals?|sum|average)(?:\s*:.*|\s+\d.*)?$/i;

export function readAnimals(
  readers: readonly RowReader[],
  context: AnimalContext,
  options: ProgressOptions,
): Promise<AnimalDraft[]> {
  const { setup, now, allocateId, linkSpecies } = context;
  const isOneMale = isTradeNotation(findColumn(setup, 'sex')?.values ?? []);
  const isOwnExport = setup.source === 'scutebook';
  const morphField = findColumn(setup, 'morph') ? 'morph' : 'genes';

  return mapInBatches(readers, options, (reader) => {
    const referenceCode = reader.readLabel('referenceCode', MAX_LENGTHS.referenceCode);
    const fullName = reader.readLabel('name') ?? referenceCode ?? '';
    if (!fullName) reader.report('missing', 'name');
    if (fullName.length > MAX_LENGTHS.name) reader.report('shortenedName', 'name');
    if ((reader.readNotes() ?? '').length > MAX_LENGTHS.notes) reader.report('tooLong', 'notes');
    if (!isOwnExport && SUMMARY_LABEL.test(fullName)) reader.report('summaryRow', 'name', fullName);

    const speciesText = reader.readLabel('species', MAX_LENGTHS.species) ?? '';
    const scientificName = reader.readLabel('scientificName', MAX_LENGTHS.species);
    const species = isOwnExport
      ? {
          speciesName: speciesText,
          scientificName,
          taxonId: reader.readText('taxonId', MAX_LENGTHS.species),
        }
      : linkSpecies(speciesText, scientificName);
    const morph = reader.readLabel(morphField, MAX_LENGTHS.morph);
    const geneText = [morph, reader.readLabel('genes', MAX_LENGTHS.notes)].join(', ');
    const suggestedGenes = isOwnExport ? [] : suggestGenes(species, geneText);
    const genes = reader.readChoice('geneData', parseGeneData);
    const sex = reader.readChoice('sex', (cell) =>
      parseSex(isOneMale && String(cell) === '1' ? '1.0' : cell),
    );
    const hatchDate = reader.readPartialDate('hatchDate');
    const deceasedOn = reader.readDate('deceasedOn')?.day ?? null;

    const identity = referenceCode ? [referenceCode] : [speciesText, sex, hatchDate?.day, morph];
    const id = allocateId(reader.recordId, [fullName, ...identity].map(getMatchKey).join('\n'));
    const fields = {
      ...species,
      name: shortenText(fullName, MAX_LENGTHS.name),
      referenceCode,
      morph,
      genes: genes ?? (suggestedGenes.length > 0 ? suggestedGenes : null),
      sex: sex ?? 'unknown',
      hatchDate: hatchDate?.day ?? null,
      hatchDatePrecision: hatchDate?.precision ?? null,
      acquiredDate: reader.readDate('acquiredDate')?.day ?? null,
      status: reader.readChoice('status', parseStatus) ?? (deceasedOn ? 'deceased' : 'active'),
      deceasedOn,
    };
    return {
      reader,
      animal: buildAnimal(id, fields, now),
      enclosure: readEnclosure(reader),
      weight: readWeight(reader, now),
    };
  });
}

function parseGeneData(cell: Cell): Gene[] | null {
  try {
    return recordSchemas.animal.shape.genes.parse(JSON.parse(String(cell))) ?? null;
  } catch {
    return null;
  }
}

function readEnclosure(reader: RowReader): AnimalDraft['enclosure'] {
  const name = reader.readLabel('enclosure', MAX_LENGTHS.enclosure);
  const rackName = reader.readLabel('rack', MAX_LENGTHS.enclosure);
  return name ? { recordId: reader.readUuid('enclosureId'), name, rackName } : null;
}

function readWeight(reader: RowReader, now: Date): AnimalDraft['weight'] {
  const grams = reader.readGrams();
  return grams === null
    ? null
    : { grams, date: reader.readInstant('weighedOn') ?? now.toISOString() };
}
