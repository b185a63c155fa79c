import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { DayPicker } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet, StateSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { TaskIcon } from '@/components/task/task-icon';
import { getLaterDay, getNextDueOn } from '@/domain/tasks/recurrence';
import { loadCurrentTaskSummary, type TaskSummary } from '@/domain/tasks/task-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useTaskActions } from '@/hooks/use-task-actions';
import { describeError } from '@/i18n/describe-error';
import { describeRecurrence, describeTask } from '@/i18n/describe-task';
import { goBack } from '@/navigation/go-back';
import { addCalendarDays } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

const SUGGESTED_DAY_COUNTS = [1, 3, 7];

export function SnoozeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadCurrentTaskSummary, id)} Frame={StateSheet}>
      {(task) => <SnoozeSheet task={task} />}
    </QueryView>
  );
}

function SnoozeSheet({ task }: { task: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { today, formatDate } = formatters;
  const { rowStyle } = useFieldAlignment();
  const [dueOn, setDueOn] = useState(addCalendarDays(today, 1));
  const [errorMessage, setErrorMessage] = useState<string>();
  const isLocked = useRef(false);
  const { title, detail } = describeTask(task);
  const { snooze, skip } = useTaskActions([task], title);
  const nextDueOn = getNextDueOn(task, getLaterDay(task.dueOn, today));

  function runOnce(action: () => Promise<void>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    action().then(goBack, (error: unknown) => {
      isLocked.current = false;
      setErrorMessage(describeError(error));
    });
  }

  const durations = SUGGESTED_DAY_COUNTS.map((count) => ({
    value: addCalendarDays(today, count),
    label: t('tasks.snooze.days', { count }),
  }));

  return (
    <Sheet
      title={title}
      subtitle={joinCaption(detail, describeRecurrence(task, formatters))}
      leading={<TaskIcon task={task} />}
    >
      <SheetBody
        footer={
          <Button label={t('tasks.actions.snooze')} onPress={() => runOnce(() => snooze(dueOn))} />
        }
      >
        <RowGroup>
          <FieldRow label={t('tasks.snooze.duration')} isStacked>
            <SegmentedControl
              label={t('tasks.snooze.duration')}
              options={durations}
              value={dueOn}
              onChange={setDueOn}
            />
          </FieldRow>
          <FieldRow label={t('tasks.snooze.until')} error={errorMessage}>
            <View style={rowStyle}>
              <DayPicker label={t('tasks.snooze.until')} value={dueOn} onChange={setDueOn} />
            </View>
          </FieldRow>
        </RowGroup>
        <RowGroup>
          <ListRow
            leading={<Icon name="skip" />}
            title={t('tasks.actions.skip')}
            subtitle={nextDueOn && t('tasks.snooze.skipHint', { date: formatDate(nextDueOn) })}
            indicator={null}
            onPress={() => runOnce(skip)}
          />
          <ListRow
            leading={<Icon name="edit" />}
            title={t('tasks.actions.edit')}
            onPress={() => router.replace(`/tasks/${task.id}`)}
          />
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
