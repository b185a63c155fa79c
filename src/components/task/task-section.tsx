import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { loadTaskSeries, type TaskOwner } from '@/domain/tasks/task-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { RowGroup } from '../row-group';
import { Section } from '../section';
import { SeriesRow } from './series-row';

/** The tasks of one animal, enclosure or clutch, with a row that adds one. */
export function TaskSection({ owner }: { owner: TaskOwner }): ReactNode {
  const { t } = useTranslation();
  const { data: tasks = [] } = useRecordQuery(loadTaskSeries, owner);

  return (
    <Section title={t('tasks.list.section')}>
      <RowGroup>
        {tasks.map((task) => (
          <SeriesRow key={task.id} task={task} hasTypeIcon />
        ))}
        <ListRow
          title={t('tasks.add')}
          titleColor="accent"
          indicator={<Icon name="add" color="accent" />}
          onPress={() => router.push({ pathname: '/tasks/new', params: owner })}
        />
      </RowGroup>
    </Section>
  );
}
