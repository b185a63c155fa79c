import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/choice-field';
import { FormSheet } from '@/components/form/form-sheet';
import { RowGroup } from '@/components/row-group';
import { TaskTypeIcon } from '@/components/task/task-icon';
import { DEFAULT_TASK_TITLES } from '@/domain/tasks/open-task';
import { createTasks } from '@/domain/tasks/task-actions';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

import { SubjectFields } from './subject-fields';
import { TimingFields, TitleField } from './task-fields';
import { createTaskFormSchema, getNewTaskValues, TASK_TYPES } from './task-form-schema';

export function NewTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const write = useWrite();
  const form = useValidatedForm({
    schema: createTaskFormSchema(formatters),
    defaultValues: getNewTaskValues(useLocalSearchParams(), formatters.today),
    save: ({ type, title, dueOn, repeat, subject: subjects }) =>
      write((writer) => createTasks(writer, { type, title, dueOn, ...repeat }, subjects), {
        undoMessage: t('tasks.toasts.added', { count: subjects.length }),
      }),
  });
  const { control, getValues, setValue } = form;
  const type = useWatch({ control, name: 'type' });
  const previousType = useRef(type);

  // The title follows the type until the keeper writes their own.
  useEffect(() => {
    const isDefaultTitle = getValues('title') === DEFAULT_TASK_TITLES[previousType.current];
    if (isDefaultTitle) setValue('title', DEFAULT_TASK_TITLES[type]);
    previousType.current = type;
  }, [type, getValues, setValue]);

  return (
    <FormSheet
      form={form}
      title={t('tasks.form.newTitle')}
      leading={<TaskTypeIcon type={type} />}
      submitLabel={t('tasks.form.save')}
    >
      <RowGroup>
        <ChoiceField
          control={control}
          name="type"
          label={t('tasks.form.type')}
          options={TASK_TYPES.map((value) => ({ value, label: t(`tasks.types.${value}`) }))}
        />
        <TitleField control={control} />
      </RowGroup>
      <SubjectFields control={control} />
      <TimingFields control={control} isNew />
    </FormSheet>
  );
}
