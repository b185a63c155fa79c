import { z } from 'zod';

import type { RecordData } from '@/database/record-types';
import { logWeight, updateWeight } from '@/domain/care/weight-actions';
import { loadPreviousWeight } from '@/domain/care/weight-change';
import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';

import type { CareFormProps } from './care-form-route';
import {
  careFieldSchemas,
  noteTextSchema,
  toCareValues,
  type CareValues,
} from './care-form-values';
import { useCareForm, type CareForm } from './use-care-form';
import { useWeightCheck } from './use-weight-check';
import {
  createWeightSchema,
  toWeightValues,
  type WeightReading,
  type WeightValues,
} from './weight-values';

interface WeightFormValues extends CareValues {
  weight: WeightValues;
  note: string;
}

type WeightFields = RecordData<'weight'> & WeightReading;

export function useWeightForm({
  subject,
  params,
}: CareFormProps<'weight'>): CareForm<WeightFormValues, WeightFields> {
  const formatters = useFormatters();
  const { store } = useAccount();
  const checkWeight = useWeightCheck();
  const { record } = subject;
  const { weightUnit } = formatters;

  return useCareForm({
    kind: 'weight',
    subject,
    schema: z
      .object({ ...careFieldSchemas, weight: createWeightSchema(formatters), note: noteTextSchema })
      .transform(({ weight, ...fields }) => ({ ...fields, ...weight })),
    defaultValues: {
      ...toCareValues(subject),
      weight: toWeightValues(record?.grams ?? params.grams ?? null, weightUnit, formatters),
      note: record?.note ?? '',
    },
    confirm: async ({ animalId, date, grams, unit }) =>
      grams === record?.grams ||
      checkWeight(
        grams,
        unit,
        await loadPreviousWeight(store.database, animalId, date, record?.id),
      ),
    create: logWeight,
    update: updateWeight,
    remove: (writer, id) => writer.remove('weight', [id]),
  });
}
