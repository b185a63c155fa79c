import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createNumberSchema, createTextSchema } from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import { DEFAULT_TASK_TITLES } from '@/domain/tasks/open-task';
import type { Recurrence } from '@/domain/tasks/recurrence';
import type { TaskInput, TaskSubject } from '@/domain/tasks/task-actions';
import type { TaskSummary } from '@/domain/tasks/task-queries';
import type { Formatters } from '@/i18n/formatters';
import type { CalendarDate } from '@/utils/calendar-date';

const fields = recordSchemas.task.shape;
const DEFAULT_REPEAT_DAYS = 7;

export const TASK_TYPES = fields.type.options;
export const REPEAT_MODES = ['never', 'days', 'weekdays'] as const;
/** The kinds that the keeper can choose. A clutch comes from a link only. */
export const SUBJECT_KINDS = ['animal', 'enclosure', 'none'] as const;

const subjectFields = z.object({
  kind: z.enum([...SUBJECT_KINDS, 'clutch']),
  animal: z.array(z.string()),
  enclosure: z.array(z.string()),
  clutch: z.array(z.string()),
});

const repeatFields = z.object({
  mode: z.enum(REPEAT_MODES),
  days: z.string(),
  weekdays: z.array(z.number()),
});

export interface TaskFormValues extends Pick<TaskInput, 'type' | 'title' | 'dueOn'> {
  subject: z.infer<typeof subjectFields>;
  repeat: z.infer<typeof repeatFields>;
  isPaused: boolean;
}

export interface TaskFormOutput extends Omit<TaskFormValues, 'subject' | 'repeat'> {
  subject: TaskSubject[];
  repeat: Recurrence;
}

export interface TaskFieldProps {
  control: Control<TaskFormValues, unknown, TaskFormOutput>;
}

const subjectSchema = subjectFields.transform(({ kind, ...idsByKind }, context): TaskSubject[] => {
  if (kind === 'none') return [{}];
  if (idsByKind[kind].length === 0) {
    context.addIssue({ code: 'custom', path: [kind], message: t('tasks.form.chooseAtLeastOne') });
  }
  return idsByKind[kind].map((id) => ({ [`${kind}Id`]: id }));
});

export function createTaskFormSchema(
  formatters: Formatters,
): z.ZodType<TaskFormOutput, TaskFormValues> {
  // Only the field of the chosen mode is checked.
  const repeatSchema = repeatFields
    .transform(({ mode, days, weekdays }) => ({
      days: mode === 'days' ? days : null,
      weekdays: mode === 'weekdays' ? weekdays : null,
    }))
    .pipe(
      z.object({
        days: createNumberSchema(fields.repeatDays.unwrap(), formatters).nullable(),
        weekdays: z.array(z.number()).min(1, t('tasks.form.chooseAtLeastOne')).nullable(),
      }),
    )
    .transform(({ days, weekdays }) => ({ repeatDays: days, repeatWeekdays: weekdays }));

  return z.object({
    type: fields.type,
    title: createTextSchema(fields.title),
    dueOn: z.iso.date(),
    subject: subjectSchema,
    repeat: repeatSchema,
    isPaused: z.boolean(),
  });
}

/** The parameters of `/tasks/new`. A link can hold anything, so an invalid one is ignored. */
const paramsSchema = z.object({
  type: fields.type.optional().catch(undefined),
  dueOn: z.iso.date().optional().catch(undefined),
  animalId: z.uuid().optional().catch(undefined),
  enclosureId: z.uuid().optional().catch(undefined),
  clutchId: z.uuid().optional().catch(undefined),
});

const DEFAULT_TYPES = { animal: 'feed', enclosure: 'clean', clutch: 'egg_check' } as const;

export function getNewTaskValues(params: unknown, today: CalendarDate): TaskFormValues {
  const { dueOn = today, animalId, enclosureId, clutchId, ...rest } = paramsSchema.parse(params);
  const kind = (clutchId && 'clutch') || (enclosureId && 'enclosure') || 'animal';
  const type = rest.type ?? DEFAULT_TYPES[kind];

  return {
    type,
    title: DEFAULT_TASK_TITLES[type],
    dueOn,
    subject: {
      kind,
      animal: animalId ? [animalId] : [],
      enclosure: enclosureId ? [enclosureId] : [],
      clutch: clutchId ? [clutchId] : [],
    },
    repeat: { mode: 'days', days: String(DEFAULT_REPEAT_DAYS), weekdays: [] },
    isPaused: false,
  };
}

export function getEditTaskValues(task: TaskSummary): TaskFormValues {
  const { type, title, dueOn, repeatDays, repeatWeekdays } = task;
  const intervalMode = repeatDays === null ? 'never' : 'days';
  return {
    type,
    title,
    dueOn,
    subject: { kind: 'none', animal: [], enclosure: [], clutch: [] },
    repeat: {
      mode: repeatWeekdays === null ? intervalMode : 'weekdays',
      days: String(repeatDays ?? DEFAULT_REPEAT_DAYS),
      weekdays: repeatWeekdays ?? [],
    },
    isPaused: task.pausedAt !== null,
  };
}
