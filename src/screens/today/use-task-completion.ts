import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { appendShortages } from '@/components/inventory/stock-text';
import { loadOverdrawnItems } from '@/domain/inventory/feeding-stock';
import { completeTask } from '@/domain/tasks/complete-task';
import { isFeedingTask, type TodayTask } from '@/domain/today/today-query';
import { useFormatters } from '@/hooks/use-formatters';
import { useWrite } from '@/hooks/use-write';
import { describeMeal } from '@/i18n/describe-meal';
import { describeTask } from '@/i18n/describe-task';
import { showErrorToast } from '@/state/toast';

import { getTaskHref } from './task-href';

/** The row stays for this long, so the second press of a double tap cannot hit the next row. */
export const TICK_DURATION_MS = 280;

export interface TaskCompletion {
  isTicked: boolean;
  tick(): void;
}

export function useTaskCompletion(task: TodayTask): TaskCompletion {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const write = useWrite();
  const [isTicked, setIsTicked] = useState(false);

  async function saveCompletion(): Promise<void> {
    const meal = task.meal ? describeMeal(task.meal, formatters) : '';
    const message = meal
      ? t('tasks.toasts.fed', { name: task.animalName, meal })
      : t('tasks.toasts.completed', { title: describeTask(task).title });
    await write(
      async (writer) => {
        await completeTask(writer, task.id);
        return loadOverdrawnItems(writer.database, task.meal ? [task.meal] : []);
      },
      {
        undoMessage: (overdrawnItems) => appendShortages(message, overdrawnItems),
        // Today does not refresh while another screen is open, so this row can outlive the Undo.
        onUndo: () => setIsTicked(false),
      },
    );
  }

  function showFailure(error: unknown): void {
    setIsTicked(false);
    showErrorToast(error);
  }

  function tick(): void {
    if (isTicked) return;
    if (isFeedingTask(task) && !task.meal) return router.push(getTaskHref(task));
    setIsTicked(true);
    setTimeout(() => void saveCompletion().catch(showFailure), TICK_DURATION_MS);
  }

  return { isTicked, tick };
}
