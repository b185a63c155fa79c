import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { completeTask } from '@/domain/tasks/complete-task';
import { loadTaskSeries } from '@/domain/tasks/task-queries';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';

/** An egg check on Today opens its clutch, so the keeper can finish it here. */
export function DueEggCheck({ clutchId }: { clutchId: string }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const isLargeText = useIsLargeText();
  const write = useWrite();
  const { data: tasks = [] } = useRecordQuery(loadTaskSeries, { clutchId });
  const dueTask = tasks.find(
    ({ type, pausedAt, dueOn }) => type === 'egg_check' && pausedAt === null && dueOn <= today,
  );
  if (!dueTask) return null;

  function finishCheck(taskId: string): void {
    const undoMessage = t('breeding.eggs.checked');
    write((writer) => completeTask(writer, taskId), { undoMessage }).catch(showErrorToast);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<CategoryIcon category="breeding" />}
        title={t('breeding.eggs.checkDue')}
        subtitle={!isLargeText && t('breeding.eggs.checkHint')}
        control={
          <Button
            variant="plain"
            isCompact
            label={t('common.actions.done')}
            onPress={() => finishCheck(dueTask.id)}
          />
        }
      />
    </RowGroup>
  );
}
