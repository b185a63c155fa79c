import {
  createOptionalTextSchema,
  pastInstantSchema,
  requiredIdSchema,
} from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import type { CareType } from '@/domain/care/care-records';
import type { CareSubject } from '@/domain/care/care-subject';

/** The values of every care form. */
export interface CareValues {
  animalId: string | null;
  date: string;
}

export const careFieldSchemas = { animalId: requiredIdSchema, date: pastInstantSchema };

export const noteTextSchema = createOptionalTextSchema(recordSchemas.feeding.shape.note);

export function toCareValues({ animalId, record }: CareSubject<CareType>): CareValues {
  return { animalId, date: record?.date ?? new Date().toISOString() };
}
