import { z } from 'zod';

import type { RecordData } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { createCareRecords, updateCareRecord } from '@/domain/care/care-records';
import { loadPreviousWeight } from '@/domain/care/weight-change';
import { saveSetting } from '@/domain/settings/settings';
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

  async function saveUnit(writer: RecordWriter, unit = weightUnit): Promise<void> {
    if (unit !== weightUnit) await saveSetting(writer, 'weightUnit', unit);
  }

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
    async create(writer, { unit, ...fields }) {
      await createCareRecords(writer, 'weight', [fields]);
      await saveUnit(writer, unit);
    },
    async update(writer, id, { unit, ...changes }) {
      await updateCareRecord(writer, 'weight', id, changes);
      await saveUnit(writer, unit);
    },
    remove: (writer, id) => writer.remove('weight', [id]),
  });
}
