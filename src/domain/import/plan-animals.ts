import type { Database } from '@/database/tables';
import { deriveId } from '@/utils/id';

import { loadCollectionSpecies } from '../animals/animal-queries';
import { mapInBatches, scaleProgress, type ProgressOptions } from '../progress';
import type { Field } from './fields';
import type { ImportPlan, IssueCause, PlannedRow } from './import-plan';
import { findColumn, type ImportSetup } from './import-setup';
import { linkEnclosures } from './link-enclosures';
import { linkParents } from './link-parents';
import { createSpeciesLinker } from './link-species';
import { findExistingDrafts } from './match-animals';
import { readAnimals, type AnimalDraft } from './read-animal';
import { createIdAllocator } from './record-ids';
import { createRowReaders } from './row-reader';
import { MAX_LENGTHS, shortenText } from './text-limits';

/** These are reported, and the row is still imported. */
const WARNINGS: IssueCause[] = ['repeatedName', 'shortenedName'];
/** These leave the row out whatever the keeper chooses. */
const FATAL_CAUSES: IssueCause[] = ['missing', 'extraCells', 'repeatedId', 'summaryRow'];
/** These are not about a value that the animal lacks, so nothing goes to its notes. */
const MATCH_CAUSES: IssueCause[] = ['repeatedName', 'nameInUse', 'codeInUse'];

export async function planAnimals(
  database: Database,
  setup: ImportSetup,
  now: Date,
  options: ProgressOptions,
): Promise<ImportPlan> {
  const readers = await createRowReaders(setup, now, scaleProgress(options, 0, 0.05));
  const stored = await database.selectFrom('animal').selectAll().execute();
  const recordIds = readers.map((reader) => reader.recordId);
  const context = {
    setup,
    now,
    allocateId: await createIdAllocator(database, 'animal', recordIds),
    linkSpecies: createSpeciesLinker(await loadCollectionSpecies(database), setup.source),
  };
  const drafts = await readAnimals(readers, context, scaleProgress(options, 0.05, 0.8));

  const existingDrafts = findExistingDrafts(drafts, stored);
  const entries = drafts.map((draft) => ({
    draft,
    row: classifyRow(draft, existingDrafts.has(draft), setup),
  }));
  const newDrafts = entries.filter(({ row }) => row.status === 'new').map(({ draft }) => draft);
  const enclosures = await linkEnclosures(database, setup, newDrafts);
  linkParents(newDrafts, stored);

  const rows = await mapInBatches(entries, scaleProgress(options, 0.8, 1), ({ draft, row }) =>
    row.status === 'new' ? { ...row, ...buildRecords(draft, setup) } : row,
  );
  return { rows, enclosures };
}

function buildRecords(
  draft: AnimalDraft,
  setup: ImportSetup,
): Pick<PlannedRow, 'animal' | 'weight'> {
  const animal = { ...draft.animal, notes: composeNotes(draft, setup) };
  if (!draft.weight) return { animal };
  const id = deriveId('import:firstWeight', animal.id);
  return { animal, weight: { ...draft.weight, id, animalId: animal.id } };
}

function classifyRow(
  { reader, animal }: AnimalDraft,
  isExisting: boolean,
  setup: ImportSetup,
): PlannedRow {
  const row = { rowNumber: reader.rowNumber, label: animal.name, issues: reader.issues };
  const problems = reader.issues.filter(({ cause }) => !WARNINGS.includes(cause));
  if (problems.some(({ cause }) => FATAL_CAUSES.includes(cause))) {
    return { ...row, status: 'problem' };
  }
  if (isExisting) return { ...row, status: 'existing', issues: [] };
  if (problems.length === 0) return { ...row, status: 'new' };
  return { ...row, status: setup.isOverridingProblems ? 'new' : 'problem', isOverridable: true };
}

/** Adds to the notes every value that has no other field in the record, so that none is lost. */
function composeNotes({ reader, enclosure }: AnimalDraft, setup: ImportSetup): string | null {
  const keptFields: Field[] = reader.issues
    .filter(({ cause }) => !MATCH_CAUSES.includes(cause))
    .map(({ field }) => (field === 'unit' ? 'weight' : field));
  if (keptFields.includes('weight')) keptFields.push('unit');
  if (!enclosure) keptFields.push('rack');
  if (setup.source !== 'scutebook' && findColumn(setup, 'morph')) keptFields.push('genes');
  const notes = reader.readNotes(keptFields);
  return notes && shortenText(notes, MAX_LENGTHS.notes);
}
