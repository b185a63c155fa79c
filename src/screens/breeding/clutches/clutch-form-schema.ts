import { z } from 'zod';

import {
  createTemperatureSchema,
  toTemperatureText,
} from '@/components/enclosure/temperature-schema';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  pastDateSchema,
} from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import type { ClutchInput, LayCounts } from '@/domain/breeding/clutch-actions';
import { MAX_EGG_COUNT } from '@/domain/breeding/egg-states';
import { DEFAULT_INCUBATION_DAYS } from '@/domain/breeding/incubation';
import type { ClutchWording } from '@/i18n/describe-clutch';
import type { Formatters } from '@/i18n/formatters';

const fields = recordSchemas.clutch.shape;

export interface ClutchValues
  extends
    Pick<ClutchInput, 'planId' | 'damId' | 'sireId' | 'layDate' | 'enclosureId'>,
    Record<keyof LayCounts, string> {
  kind: ClutchWording;
  incubationDays: string;
  incubationTempC: string;
}

export interface ClutchOutput {
  clutch: ClutchInput;
  counts: LayCounts;
}

export function toClutchValues(
  clutch: ClutchInput,
  kind: ClutchWording,
  formatters: Formatters,
): ClutchValues {
  const { planId, damId, sireId, layDate, enclosureId } = clutch;
  return {
    kind,
    planId,
    damId,
    sireId,
    layDate,
    enclosureId,
    incubationDays: formatters.formatNumberInput(clutch.incubationDays || DEFAULT_INCUBATION_DAYS),
    incubationTempC: toTemperatureText(clutch.incubationTempC, formatters),
    goodCount: '',
    lostCount: '',
    slugCount: '',
  };
}

export function createIncubationDaysSchema(formatters: Formatters): z.ZodType<number, string> {
  return createNumberSchema(z.int().min(1).pipe(fields.incubationDays), formatters);
}

export function createClutchSchema(
  storedCelsius: number | null,
  formatters: Formatters,
): z.ZodType<ClutchOutput, ClutchValues> {
  const countSchema = createOptionalNumberSchema(
    z.int().min(0).max(MAX_EGG_COUNT).nullable(),
    formatters,
  ).transform((count) => count ?? 0);
  const layFields = {
    planId: fields.planId,
    damId: fields.damId,
    sireId: fields.sireId.unwrap(),
    layDate: pastDateSchema,
    goodCount: countSchema,
    lostCount: countSchema,
    slugCount: countSchema,
  };

  return z
    .discriminatedUnion('kind', [
      z.object({
        ...layFields,
        kind: z.literal('clutch'),
        incubationDays: createIncubationDaysSchema(formatters),
        incubationTempC: createTemperatureSchema(storedCelsius, formatters),
        enclosureId: fields.enclosureId.unwrap(),
      }),
      // A litter hides the incubation fields, whatever they hold.
      z.object({
        ...layFields,
        kind: z.literal('litter'),
        incubationDays: z.string().transform(() => 0),
        incubationTempC: z.string().transform(() => null),
        enclosureId: fields.enclosureId.unwrap().transform(() => null),
      }),
    ])
    .transform(({ kind, goodCount, lostCount, slugCount, ...clutch }) => ({
      clutch,
      counts: { goodCount, lostCount, slugCount },
    }));
}
