import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/form-sheet';
import { SwitchField } from '@/components/form/switch-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { TaskIcon } from '@/components/task/task-icon';
import type { RecordWriter } from '@/database/record-writer';
import { loadCurrentTask } from '@/domain/tasks/open-task';
import { isRecurring, isSameRecurrence } from '@/domain/tasks/recurrence';
import { endTask, pauseTask, resumeTask, updateTask } from '@/domain/tasks/task-actions';
import { loadCurrentTaskSummary, type TaskSummary } from '@/domain/tasks/task-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { describeTask } from '@/i18n/describe-task';
import { joinCaption } from '@/utils/text';

import { TimingFields, TitleField } from './task-fields';
import { createTaskFormSchema, getEditTaskValues, type TaskFormOutput } from './task-form-schema';

export function EditTaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadCurrentTaskSummary, id)} Frame={StateSheet}>
      {(task) => <EditTaskForm task={task} />}
    </QueryView>
  );
}

/** A field that the keeper left alone keeps what sync changed while the form was open. */
async function saveTask(
  writer: RecordWriter,
  task: TaskSummary,
  { title, dueOn, repeat, isPaused }: TaskFormOutput,
): Promise<void> {
  const wasPaused = task.pausedAt !== null;
  if (wasPaused && !isPaused) await resumeTask(writer, task.id);
  if (!wasPaused && isPaused) await pauseTask(writer, task.id);

  const current = (await loadCurrentTask(writer.database, task.id)) ?? task;
  const { repeatDays, repeatWeekdays } = isSameRecurrence(repeat, task) ? current : repeat;
  await updateTask(writer, task.id, {
    title: title === task.title ? current.title : title,
    repeatDays,
    repeatWeekdays,
    dueOn: dueOn === task.dueOn ? undefined : dueOn,
  });
}

function EditTaskForm({ task }: { task: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useValidatedForm({
    schema: createTaskFormSchema(useFormatters()),
    defaultValues: getEditTaskValues(task),
    save: (values) =>
      write((writer) => saveTask(writer, task, values), { undoMessage: t('tasks.toasts.saved') }),
  });
  const { title, detail } = describeTask(task);
  const isSeries = isRecurring(task);

  return (
    <FormSheet
      form={form}
      title={t('tasks.form.editTitle')}
      subtitle={joinCaption(title, detail)}
      leading={<TaskIcon task={task} />}
      submitLabel={t('tasks.form.save')}
      deletion={{
        label: t(isSeries ? 'tasks.form.end' : 'tasks.form.delete'),
        run: () =>
          write((writer) => endTask(writer, task.id), {
            undoMessage: t(isSeries ? 'tasks.toasts.ended' : 'tasks.toasts.deleted'),
          }),
      }}
    >
      <RowGroup>
        <TitleField control={form.control} />
      </RowGroup>
      <TimingFields control={form.control} canRepeat={task.healthEventId === null} />
      {(isSeries || task.pausedAt !== null) && (
        <RowGroup>
          <SwitchField
            control={form.control}
            name="isPaused"
            label={t('tasks.form.paused')}
            hint={t('tasks.form.pausedHint')}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
