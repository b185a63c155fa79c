import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SearchField } from '@/components/search-field';
import { SectionListScreen } from '@/components/section-list-screen';
import { SeriesRow } from '@/components/task/series-row';
import { isRecurring } from '@/domain/tasks/recurrence';
import { loadTaskSeries, type TaskSummary } from '@/domain/tasks/task-queries';
import { useRecordQuery } from '@/hooks/use-record-query';
import { createSearchMatcher } from '@/utils/text';

function openNewTask(): void {
  router.push('/tasks/new');
}

function renderRow(task: TaskSummary): ReactElement {
  return <SeriesRow key={task.id} task={task} />;
}

export function TaskListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader
        title={t('tasks.list.title')}
        actions={
          <IconButton icon="add" variant="primary" label={t('tasks.add')} onPress={openNewTask} />
        }
      />
      <QueryView query={useRecordQuery(loadTaskSeries, null)}>
        {(tasks) => <TaskList tasks={tasks} />}
      </QueryView>
    </>
  );
}

function TaskList({ tasks }: { tasks: TaskSummary[] }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  if (tasks.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          title={t('tasks.list.emptyTitle')}
          hint={t('tasks.list.emptyHint')}
          action={{ label: t('tasks.schedule.planTask'), icon: 'add', onPress: openNewTask }}
        />
      </ScrollScreen>
    );
  }

  const matchesQuery = createSearchMatcher(query);
  const matches = tasks.filter((task) =>
    matchesQuery(task.title, task.animalName, task.damName, task.enclosureName, task.rackName),
  );
  const paused = matches.filter((task) => task.pausedAt !== null);
  const running = matches.filter((task) => task.pausedAt === null);
  const oneOff = running.filter((task) => !isRecurring(task));

  return (
    <SectionListScreen
      header={<SearchField value={query} onChange={setQuery} />}
      sections={[
        { title: t('tasks.status.paused'), rows: paused.map(renderRow) },
        { title: t('tasks.list.oneOff'), rows: oneOff.map(renderRow) },
        { title: t('tasks.list.repeating'), rows: running.filter(isRecurring).map(renderRow) },
      ]}
      trailer={
        matches.length === 0 && (
          <EmptyState
            icon="search"
            title={t('common.search.noMatchesTitle')}
            hint={t('common.search.noMatchesHint')}
          />
        )
      }
    />
  );
}
