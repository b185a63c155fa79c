import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Category } from '@/constants/theme';
import type { TaskType } from '@/domain/tasks/open-task';
import type { TaskSummary } from '@/domain/tasks/task-queries';

import { AnimalAvatar } from '../animal/animal-photo';
import { CategoryIcon } from '../category-icon';

const ICON_SIZE = 42;

const TYPE_ICONS: Record<TaskType, { category: Category; icon?: IconName }> = {
  feed: { category: 'feeding' },
  clean: { category: 'environment', icon: 'clean' },
  mist: { category: 'environment', icon: 'mist' },
  egg_check: { category: 'breeding' },
  custom: { category: 'note', icon: 'task' },
};

export function TaskTypeIcon({ type }: { type: TaskType }): ReactNode {
  return <CategoryIcon {...TYPE_ICONS[type]} size={ICON_SIZE} />;
}

/** The photo of the task's animal, or else the icon of its type. */
export function TaskIcon({ task }: { task: TaskSummary }): ReactNode {
  const { animalId: id, animalName: name, coverAssetId } = task;
  if (id === null || name === null) return <TaskTypeIcon type={task.type} />;
  return <AnimalAvatar animal={{ id, name, coverAssetId }} size={ICON_SIZE} />;
}
