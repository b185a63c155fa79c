import { BATCH_THRESHOLD } from './today-groups';
import { isFeedingTask, type TodayTask } from './today-query';

/** The same task for several slots of one rack, or for the animals in them. */
export interface RackGroup {
  key: string;
  tasks: [TodayTask, ...TodayTask[]];
}

/** A feeding has a result to record, so it belongs to the feeding round instead. */
function getGroupKey(task: TodayTask): string {
  if (task.rackName === null || isFeedingTask(task)) return task.id;
  return JSON.stringify([task.rackName, task.type, task.title]);
}

/** Each large enough group takes the position of its first task. Other tasks stay as they are. */
export function groupByRackTask(tasks: readonly TodayTask[]): (TodayTask | RackGroup)[] {
  const groups = new Map<string, RackGroup>();
  const memberships = tasks.map((task) => {
    const key = getGroupKey(task);
    const existingGroup = groups.get(key);
    existingGroup?.tasks.push(task);
    const group = existingGroup ?? { key, tasks: [task] };
    groups.set(key, group);
    return { task, group };
  });

  return memberships.flatMap(({ task, group }): (TodayTask | RackGroup)[] => {
    if (group.tasks.length < BATCH_THRESHOLD) return [task];
    return task === group.tasks[0] ? [group] : [];
  });
}
