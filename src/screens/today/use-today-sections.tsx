import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/inventory/item-row';
import type { ListSection } from '@/components/section-list-screen';
import { loadStockItems } from '@/domain/inventory/inventory-queries';
import { getFlaggedItems } from '@/domain/inventory/item-flags';
import { groupTodayTasks } from '@/domain/today/today-groups';
import type { Today, TodayTask } from '@/domain/today/today-query';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

import { AttentionRow } from './attention-row';
import type { BatchFeedingCardProps } from './batch-feeding-card';
import { TaskRow } from './task-row';

export interface TodaySections {
  batch: BatchFeedingCardProps | null;
  sections: ListSection[];
  hasTaskRows: boolean;
}

function renderTask(task: TodayTask): ReactElement {
  return <TaskRow key={task.id} task={task} />;
}

/** An area adds to Today by reading its own query here and appending rows or a section. */
export function useTodaySections({ tasks, attentionItems }: Today): TodaySections {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: stockItems = [] } = useRecordQuery(loadStockItems);
  const { batch, overdue, due, followUps } = groupTodayTasks(tasks, today, isExpanded);
  const attentionRows = attentionItems.map((item) => <AttentionRow key={item.id} item={item} />);
  const stockRows = getFlaggedItems(stockItems, today).map((item) => (
    <ItemRow key={item.id} item={item} isAlert />
  ));

  return {
    batch: batch.length > 0 ? { tasks: batch, isExpanded, onExpand: setIsExpanded } : null,
    sections: [
      { title: t('tasks.today.overdue'), rows: overdue.map(renderTask) },
      { title: t('tasks.today.due'), rows: due.map(renderTask) },
      { title: t('tasks.today.attention'), rows: [...followUps.map(renderTask), ...attentionRows] },
      { title: t('inventory.supplies'), rows: stockRows },
    ],
    hasTaskRows: overdue.length + due.length + followUps.length > 0,
  };
}
