import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/inventory/item-row';
import type { ListSection } from '@/components/section-list-screen';
import { loadStockItems } from '@/domain/inventory/inventory-queries';
import { getFlaggedItems } from '@/domain/inventory/item-flags';
import { groupByRackTask } from '@/domain/today/rack-groups';
import { groupTodayTasks } from '@/domain/today/today-groups';
import type { Today, TodayTask } from '@/domain/today/today-query';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { toggleItem } from '@/utils/toggle-item';

import { AttentionRow } from './attention-row';
import type { BatchFeedingCardProps } from './batch-feeding-card';
import { RackTaskRow } from './rack-task-row';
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
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const { data: stockItems = [] } = useRecordQuery(loadStockItems);
  const { batch, overdue, due, followUps } = groupTodayTasks(tasks, today, isExpanded);
  const attentionRows = attentionItems.map((item) => <AttentionRow key={item.id} item={item} />);
  const stockRows = getFlaggedItems(stockItems, today).map((item) => (
    <ItemRow key={item.id} item={item} isAlert />
  ));

  function buildTaskSection(title: string, sectionTasks: TodayTask[]): ListSection {
    const rows = groupByRackTask(sectionTasks).flatMap((entry) => {
      if (!('tasks' in entry)) return renderTask(entry);
      const key = title + entry.key;
      const isGroupExpanded = expandedKeys.includes(key);
      return [
        <RackTaskRow
          key={`rack:${entry.tasks[0].id}`}
          group={entry}
          isExpanded={isGroupExpanded}
          onToggle={() => setExpandedKeys(toggleItem(expandedKeys, key))}
        />,
        ...(isGroupExpanded ? entry.tasks.map(renderTask) : []),
      ];
    });
    return { title, rows, count: sectionTasks.length };
  }

  return {
    batch: batch.length > 0 ? { tasks: batch, isExpanded, onExpand: setIsExpanded } : null,
    sections: [
      buildTaskSection(t('tasks.today.overdue'), overdue),
      buildTaskSection(t('tasks.today.due'), due),
      { title: t('tasks.today.attention'), rows: [...followUps.map(renderTask), ...attentionRows] },
      { title: t('inventory.supplies'), rows: stockRows },
    ],
    hasTaskRows: overdue.length + due.length + followUps.length > 0,
  };
}
