import { getIds } from '@/database/bulk-rows';
import type { RecordWriter } from '@/database/record-writer';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { deleteAnimal } from '../animals/animal-deletion';
import { DEFAULT_TASK_TITLES } from '../tasks/open-task';
import { getLaterDay } from '../tasks/recurrence';
import { createTasks } from '../tasks/task-actions';
import { setEggStates, type SettableEggState } from './egg-actions';
import { getHatchlings, loadEggs } from './egg-queries';
import { isViable } from './egg-states';
import { hatchEggs } from './hatching';
import { isLitter, type Incubation } from './incubation';

// What differs between a clutch of eggs and a litter.

const EGG_CHECK_INTERVAL_DAYS = 7;

type StoredClutch = Incubation & { id: string };

/** The state of the eggs in `LayCounts.lostCount`. */
export function getLostState(clutch: Incubation): SettableEggState {
  return isLitter(clutch) ? 'died' : 'infertile';
}

/** Creates the young of a litter, or the egg check of a clutch. */
export async function createKindRecords(writer: RecordWriter, clutch: StoredClutch): Promise<void> {
  const { id: clutchId, layDate } = clutch;
  if (isLitter(clutch)) {
    const eggs = await loadEggs(writer.database, clutchId);
    const births = eggs.filter(isViable).map(({ id }) => ({ eggId: id, hatchDate: layDate }));
    if (births.length > 0) await hatchEggs(writer, clutchId, births);
    return;
  }
  const firstCheck = addCalendarDays(layDate, EGG_CHECK_INTERVAL_DAYS);
  const eggCheck = {
    type: 'egg_check' as const,
    title: DEFAULT_TASK_TITLES.egg_check,
    dueOn: getLaterDay(firstCheck, toCalendarDate(writer.now)),
    repeatDays: EGG_CHECK_INTERVAL_DAYS,
  };
  await createTasks(writer, eggCheck, [{ clutchId }]);
}

/** For a `clutch` that was just saved with another kind than `previous`. Its animals stay. */
export async function convertKindRecords(
  writer: RecordWriter,
  previous: Incubation,
  clutch: StoredClutch,
): Promise<void> {
  const eggs = await loadEggs(writer.database, clutch.id);
  const lostEggs = eggs.filter(({ state }) => state === getLostState(previous));
  await setEggStates(writer, getIds(lostEggs), getLostState(clutch));

  const eggChecks = await writer.database
    .selectFrom('task')
    .select('id')
    .where('clutchId', '=', clutch.id)
    .where('type', '=', 'egg_check')
    .execute();
  await writer.remove('task', getIds(eggChecks));
  await createKindRecords(writer, clutch);
}

/** Deletes the animals of a clutch, with their records, and returns their eggs to incubating. */
export async function deleteHatchlings(writer: RecordWriter, clutchId: string): Promise<void> {
  const eggs = await loadEggs(writer.database, clutchId);
  for (const { id } of getHatchlings(eggs)) await deleteAnimal(writer, id);
  await setEggStates(writer, getIds(eggs.filter(({ hatchling }) => hatchling)), 'incubating');
}
