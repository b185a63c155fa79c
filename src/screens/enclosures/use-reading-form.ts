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
import { saveReading, type ReadingInput, type ReadingSubject } from '@/domain/enclosures/readings';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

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
      write((writer) => saveReading(writer, input, reading?.id), {
        undoMessage: t('enclosures.reading.saved'),
      }),
  });
}
