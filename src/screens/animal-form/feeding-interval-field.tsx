import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form/text-field';
import { useFormatters } from '@/hooks/use-formatters';
import { describeRecurrence } from '@/i18n/describe-task';

import type { AnimalFormProps } from './animal-form-schema';
import type { AnimalFormModel } from './use-animal-form';

const COMMON_INTERVALS = ['2', '3', '7', '10', '14'];

type FeedingIntervalFieldProps = Pick<AnimalFormModel, 'control'> &
  Pick<AnimalFormProps, 'feedSchedule'>;

export function FeedingIntervalField({
  control,
  feedSchedule,
}: FeedingIntervalFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasValue = useWatch({ control, name: 'feedingInterval' }) !== '';

  return (
    <NumberField
      control={control}
      name="feedingInterval"
      kind="integer"
      label={t('tasks.form.feedEvery')}
      placeholder={t('animals.form.intervalPlaceholder')}
      unit={hasValue ? t('tasks.form.dayUnit') : undefined}
      suggestions={COMMON_INTERVALS}
      hint={
        feedSchedule?.repeatWeekdays
          ? t('tasks.form.feedWeekdaysHint', {
              schedule: describeRecurrence(feedSchedule, formatters),
            })
          : t('tasks.form.feedEveryHint')
      }
    />
  );
}
