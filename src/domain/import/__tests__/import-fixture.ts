import type { TestStore } from '@dev/testing/test-store';

import { resolveColumnFormats, type Question } from '../column-formats';
import { importRows } from '../import-actions';
import type { ImportPlan } from '../import-plan';
import {
  answerQuestion,
  guessImportSetup,
  type ColumnFormat,
  type ImportSetup,
} from '../import-setup';
import { readImportFile } from '../read-file';

export async function readSetup(file: string | Uint8Array): Promise<ImportSetup> {
  const [sheet] = await readImportFile(
    typeof file === 'string' ? new TextEncoder().encode(file) : file,
  );
  return guessImportSetup(sheet!);
}

export async function listQuestions(file: string | Uint8Array): Promise<Question[]> {
  return resolveColumnFormats(await readSetup(file), 2027).questions;
}

/** Imports with the guessed columns. `answers` applies to every column. */
export async function importFile(
  store: TestStore,
  file: string | Uint8Array,
  { answers = {}, ...changes }: Partial<ImportSetup> & { answers?: ColumnFormat } = {},
): Promise<ImportPlan> {
  const guess = { ...(await readSetup(file)), ...changes };
  const setup = guess.columns.reduce(
    (next, { index }) => answerQuestion(next, index, answers),
    guess,
  );
  return store.run((writer) => importRows(writer, setup));
}

export function loadAnimals(store: TestStore) {
  return store.database.selectFrom('animal').selectAll().orderBy('name').execute();
}

export function loadWeights(store: TestStore) {
  return store.database.selectFrom('weight').selectAll().orderBy('date').orderBy('grams').execute();
}

export function listStatuses(plan: ImportPlan): string[] {
  return plan.rows.map((row) => row.status);
}

/** "3 unreadableDate" for each issue. */
export function listIssues(plan: ImportPlan): string[] {
  return plan.rows.flatMap((row) => row.issues.map((issue) => `${row.rowNumber} ${issue.cause}`));
}
