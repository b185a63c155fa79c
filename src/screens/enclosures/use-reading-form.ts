import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createTemperatureSchema,
  toTemperatureText,
} from '@/components/enclosure/temperature-schema';
import {
  createOptionalNumberSchema,
  pastInstantSchema,
  requiredIdSchema,
} from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import {
  saveReading,
  updateReading,
  type ReadingInput,
  type ReadingSubject,
} from '@/domain/enclosures/readings';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { pickChangedFields } from '@/utils/changed-fields';

interface ReadingValues {
  enclosureId: string | null;
  tempC: string;
  humidity: string;
  at: string;
}

export function useReadingForm({
  reading,
  enclosure,
}: ReadingSubject): ValidatedForm<ReadingValues, ReadingInput> {
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();
  const storedCelsius = reading?.tempC ?? null;

  async function saveInput(writer: RecordWriter, input: ReadingInput): Promise<void> {
    if (reading) await updateReading(writer, reading.id, pickChangedFields(reading, input));
    else await saveReading(writer, input);
  }

  return useValidatedForm({
    schema: z.object({
      enclosureId: requiredIdSchema,
      tempC: createTemperatureSchema(storedCelsius, formatters),
      humidity: createOptionalNumberSchema(recordSchemas.envReading.shape.humidity, formatters),
      at: pastInstantSchema,
    }),
    defaultValues: {
      enclosureId: enclosure?.id ?? null,
      tempC: toTemperatureText(storedCelsius, formatters),
      humidity: formatters.formatNumberInput(reading?.humidity ?? null),
      at: reading?.at ?? new Date().toISOString(),
    },
    save: (input) =>
      write((writer) => saveInput(writer, input), { undoMessage: t('enclosures.reading.saved') }),
  });
}
