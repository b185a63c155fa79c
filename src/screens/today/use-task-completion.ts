import { useState } from 'react';

import { appendShortages } from '@/components/inventory/stock-text';
import { loadOverdrawnItems } from '@/domain/inventory/feeding-stock';
import { completeTask } from '@/domain/tasks/complete-task';
import type { TodayTask } from '@/domain/today/today-query';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';

/** The row stays for this long, so the second press of a double tap cannot hit the next row. */
export const TICK_DURATION_MS = 280;

export interface TaskCompletion {
  isTicked: boolean;
  tick(): void;
}

/** Completes `tasks` in one write, and confirms it with `message` and Undo. */
export function useTaskCompletion(tasks: readonly TodayTask[], message: string): TaskCompletion {
  const write = useWrite();
  const [isTicked, setIsTicked] = useState(false);

  async function saveCompletion(): Promise<void> {
    const meals = tasks.flatMap((task) => task.meal ?? []);
    await write(
      async (writer) => {
        for (const task of tasks) await completeTask(writer, task.id);
        return loadOverdrawnItems(writer.database, meals);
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
    setIsTicked(true);
    setTimeout(() => void saveCompletion().catch(showFailure), TICK_DURATION_MS);
  }

  return { isTicked, tick };
}
