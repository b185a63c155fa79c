import type { Database } from '@/database/tables';
import { toCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { selectAnimalSummaries, type AnimalSummary } from '../animals/animal-queries';
import { nextFeedingOn } from '../tasks/open-task';
import { compareByRack, type BatchScope } from './batch-scope';
import type { FeedingInput } from './feeding-actions';
import { latestFeedingId, UNSPECIFIED_MEAL, type Meal } from './meals';
import { consecutiveRefusalCount } from './refusals';

export interface BatchAnimal extends AnimalSummary {
  nextFeedingOn: CalendarDate | null;
  lastMeal: Meal;
  /** When food was last offered, whatever the result. */
  lastFedAt: string | null;
  /** The refusals in a row, up to the latest feeding. */
  refusalCount: number;
}

export type BatchResult = 'eaten' | 'refused' | 'skipped';

export interface BatchEntry {
  result: BatchResult;
  meal: Meal;
}

/** What the keeper changed, by animal id. Every other animal ate its last meal. */
export type BatchEntries = Record<string, BatchEntry | undefined>;

/** An unsaved batch. It stays on the device. */
export interface BatchDraft {
  scope: BatchScope;
  animalIds: string[];
  entries: BatchEntries;
  changedAt: string;
}

export const NEXT_RESULTS: Record<BatchResult, BatchResult> = {
  eaten: 'refused',
  refused: 'skipped',
  skipped: 'eaten',
};

/** Every active animal with its last meal, in rack order. */
export async function loadBatchAnimals(database: Database): Promise<BatchAnimal[]> {
  const rows = await selectAnimalSummaries(database)
    .leftJoin('feeding', (join) => join.on('feeding.id', '=', latestFeedingId))
    .select([
      'feeding.foodLabel',
      'feeding.quantity',
      'feeding.inventoryItemId',
      'feeding.date as lastFedAt',
      nextFeedingOn.as('nextFeedingOn'),
      consecutiveRefusalCount.as('refusalCount'),
    ])
    .where('animal.status', '=', 'active')
    .execute();

  return rows
    .map(({ foodLabel, quantity, inventoryItemId, ...animal }) => ({
      ...animal,
      lastMeal:
        foodLabel === null || quantity === null
          ? UNSPECIFIED_MEAL
          : { foodLabel, quantity, inventoryItemId },
    }))
    .sort(compareByRack);
}

export function resolveEntry(animal: BatchAnimal, entry: BatchEntry | undefined): BatchEntry {
  return entry ?? { result: 'eaten', meal: animal.lastMeal };
}

/** The feedings that saving the batch logs. A skipped animal gets none, so it stays due. */
export function buildFeedings(
  animals: readonly BatchAnimal[],
  entries: BatchEntries,
): (Omit<FeedingInput, 'date'> & Meal)[] {
  return animals.flatMap((animal) => {
    const { result, meal } = resolveEntry(animal, entries[animal.id]);
    return result === 'skipped' ? [] : { animalId: animal.id, accepted: result, ...meal };
  });
}

/** Each animal's meal. That of a skipped animal has a quantity of 0. */
export function getOfferedMeals(animals: readonly BatchAnimal[], entries: BatchEntries): Meal[] {
  return animals.map((animal) => {
    const { result, meal } = resolveEntry(animal, entries[animal.id]);
    return result === 'skipped' ? { ...meal, quantity: 0 } : meal;
  });
}

/**
 * What is left of `draft` to resume, or `null`. On the same day it loses the animals that were
 * fed since. On a later day, one such animal means that the batch was finished another way.
 */
export function getResumableDraft(
  draft: BatchDraft | null,
  animals: readonly BatchAnimal[],
  today: CalendarDate,
): BatchDraft | null {
  if (!draft) return null;
  const isFedSince = ({ lastFedAt }: BatchAnimal): boolean =>
    lastFedAt !== null && Date.parse(lastFedAt) > Date.parse(draft.changedAt);

  if (toCalendarDate(draft.changedAt) !== today) {
    const animalIds = new Set(draft.animalIds);
    if (animals.some((animal) => animalIds.has(animal.id) && isFedSince(animal))) return null;
  }
  const entries = animals
    .filter((animal) => draft.entries[animal.id] && !isFedSince(animal))
    .map(({ id }) => [id, draft.entries[id]] as const);
  return entries.length > 0 ? { ...draft, entries: Object.fromEntries(entries) } : null;
}
