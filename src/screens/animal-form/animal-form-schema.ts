import { t } from 'i18next';
import { z } from 'zod';

import {
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  pastDateSchema,
} from '@/components/form/field-schemas';
import { recordSchemas, type Row } from '@/database/record-types';
import { truncateHatchDate } from '@/domain/animals/hatch-date';
import type { Recurrence } from '@/domain/tasks/recurrence';
import type { Formatters } from '@/i18n/formatters';
import type { PreparedPhoto } from '@/services/camera';

const fields = recordSchemas.animal.shape;

const detailsSchema = z
  .object({
    /** A new cover. Its files stay in the system's cache until the form is saved. */
    photo: z.custom<PreparedPhoto | null>(),
    name: createTextSchema(fields.name),
    species: z.object({
      speciesName: fields.speciesName,
      scientificName: fields.scientificName.unwrap(),
      taxonId: fields.taxonId,
    }),
    morph: createOptionalTextSchema(fields.morph),
    sex: fields.sex,
    hatchDate: pastDateSchema.nullable(),
    hatchDatePrecision: fields.hatchDatePrecision.unwrap().unwrap(),
    acquiredDate: pastDateSchema.nullable(),
    enclosureId: fields.enclosureId,
    referenceCode: createOptionalTextSchema(fields.referenceCode),
    notes: createOptionalTextSchema(fields.notes),
  })
  .transform(({ species, hatchDate, hatchDatePrecision, ...values }) => ({
    ...values,
    ...species,
    hatchDate: hatchDate && truncateHatchDate(hatchDate, hatchDatePrecision),
    hatchDatePrecision: hatchDate === null ? null : hatchDatePrecision,
  }))
  .refine(
    ({ hatchDate, acquiredDate }) => !hatchDate || !acquiredDate || hatchDate <= acquiredDate,
    {
      path: ['acquiredDate'],
      error: () => t('animals.form.beforeHatch'),
    },
  );

export type AnimalFormValues = z.input<typeof detailsSchema> & { feedingInterval: string };
export type AnimalFormOutput = z.output<typeof detailsSchema> & { feedingInterval: number | null };

export function createAnimalFormSchema(
  formatters: Formatters,
): z.ZodType<AnimalFormOutput, AnimalFormValues> {
  const feedingInterval = createOptionalNumberSchema(
    recordSchemas.task.shape.repeatDays,
    formatters,
  );
  return detailsSchema.and(z.object({ feedingInterval }));
}

export interface AnimalFormProps {
  /** `null` for a new animal. */
  animal: Row<'animal'> | null;
  feedSchedule: Recurrence | null;
  /** The initial enclosure of a new animal. */
  enclosureId?: string;
}

export function toAnimalFormValues(props: AnimalFormProps): AnimalFormValues {
  const { animal, feedSchedule, enclosureId } = props;
  return {
    photo: null,
    name: animal?.name ?? '',
    species: {
      speciesName: animal?.speciesName ?? '',
      scientificName: animal?.scientificName ?? null,
      taxonId: animal?.taxonId ?? null,
    },
    morph: animal?.morph ?? '',
    sex: animal?.sex ?? 'unknown',
    hatchDate: animal?.hatchDate ?? null,
    hatchDatePrecision: animal?.hatchDatePrecision ?? 'day',
    acquiredDate: animal?.acquiredDate ?? null,
    enclosureId: animal?.enclosureId ?? enclosureId ?? null,
    referenceCode: animal?.referenceCode ?? '',
    notes: animal?.notes ?? '',
    feedingInterval: String(feedSchedule?.repeatDays ?? ''),
  };
}
