import { t } from 'i18next';
import { z } from 'zod';

import {
  createOptionalTextSchema,
  createTextSchema,
  pastDateSchema,
} from '@/components/form/field-schemas';
import { recordSchemas, type Row } from '@/database/record-types';
import { truncateHatchDate } from '@/domain/animals/hatch-date';
import type { PreparedPhoto } from '@/services/camera';

const fields = recordSchemas.animal.shape;

export const animalFormSchema = z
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
      error: () => t('animals.form.acquiredBeforeHatch'),
    },
  );

export type AnimalFormValues = z.input<typeof animalFormSchema>;
export type AnimalFormOutput = z.output<typeof animalFormSchema>;

export function toAnimalFormValues(animal: Row<'animal'> | null): AnimalFormValues {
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
    enclosureId: animal?.enclosureId ?? null,
    referenceCode: animal?.referenceCode ?? '',
    notes: animal?.notes ?? '',
  };
}
