import { t } from 'i18next';

import type { Database, TableName } from '@/database/tables';
import { loadLastMeals } from '@/domain/care/meals';
import { loadSettings } from '@/domain/settings/settings';
import { loadDueDays, type DueDay, type TaskSummary } from '@/domain/tasks/task-queries';
import { isFeedingTask } from '@/domain/today/today-query';
import { describeMeal } from '@/i18n/describe-meal';
import { describeReminder } from '@/i18n/describe-reminder';
import { describeTask } from '@/i18n/describe-task';
import type { Formatters } from '@/i18n/formatters';
import { compareNaturally } from '@/utils/text';

import {
  CONTRACT_VERSION,
  type Snapshot,
  type SnapshotAnimal,
  type SnapshotDay,
  type SnapshotTask,
} from './contract';

/** For this long, extensions stay correct without the app being opened. */
const SNAPSHOT_DAY_COUNT = 14;

/** The watch, which lists the most, has room for about this many. Describing a task is slow. */
const MAX_TASK_COUNT = 250;

export const SNAPSHOT_TABLES: readonly TableName[] = [
  'task',
  'animal',
  'enclosure',
  'clutch',
  'egg',
  'feeding',
  'setting',
];

export type SnapshotFormatters = Pick<Formatters, 'today' | 'formatNumber'>;

export async function loadSnapshot(
  database: Database,
  accountId: string,
  formatters: SnapshotFormatters,
): Promise<Snapshot> {
  const dueDays = await loadDueDays(database, formatters.today, SNAPSHOT_DAY_COUNT);
  const animals = await loadSnapshotAnimals(database, formatters);
  const mealsByAnimalId = new Map(animals.map(({ id, meal }) => [id, meal]));
  // Nothing closes a task in the meantime, so the last day has them all.
  const tasks = dueDays.at(-1)?.tasks.slice(0, MAX_TASK_COUNT) ?? [];

  return {
    version: CONTRACT_VERSION,
    accountId,
    weightUnit: (await loadSettings(database)).weightUnit,
    days: dueDays.map(buildSnapshotDay),
    tasks: tasks.map((task) => buildSnapshotTask(task, mealsByAnimalId)),
    animals,
    animalCount: animals.length,
  };
}

function buildSnapshotDay({ day, tasks }: DueDay): SnapshotDay {
  return {
    date: day,
    dueCount: tasks.length,
    overdueCount: tasks.filter((task) => task.dueOn < day).length,
    spokenSummary:
      tasks.length === 0
        ? t('extensions.spoken.nothingDue')
        : t('extensions.spoken.due', describeReminder(tasks)),
  };
}

function buildSnapshotTask(task: TaskSummary, mealsByAnimalId: Map<string, string>): SnapshotTask {
  const { title, detail } = describeTask(task);
  const meal = isFeedingTask(task) ? mealsByAnimalId.get(task.animalId) : '';
  return {
    id: task.id,
    title,
    detail: [detail, meal].filter(Boolean).join(' · '),
    animalId: task.animalId,
    isFeeding: isFeedingTask(task),
  };
}

async function loadSnapshotAnimals(
  database: Database,
  formatters: SnapshotFormatters,
): Promise<SnapshotAnimal[]> {
  const animals = await database
    .selectFrom('animal')
    .select(['id', 'name', 'speciesName'])
    .where('status', '=', 'active')
    .execute();
  const meals = await loadLastMeals(
    database,
    animals.map((animal) => animal.id),
  );
  // Describing a meal is slow, and a collection has few distinct meals.
  const descriptions = new Map<string, string>();

  function describeLastMeal(animalId: string): string {
    const meal = meals.get(animalId);
    if (!meal) return '';
    const key = `${meal.quantity} ${meal.foodLabel}`;
    const description = descriptions.get(key) ?? describeMeal(meal, formatters);
    descriptions.set(key, description);
    return description;
  }

  return animals
    .map((animal) => ({ ...animal, meal: describeLastMeal(animal.id) }))
    .sort((left, right) => compareNaturally(left.name, right.name));
}
