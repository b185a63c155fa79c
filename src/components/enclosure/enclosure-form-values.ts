import { t } from 'i18next';
import { z } from 'zod';

import { recordSchemas, type RecordData } from '@/database/record-types';
import { getTargetRange, type Targets } from '@/domain/enclosures/climate';
import type { Formatters } from '@/i18n/formatters';

import { createOptionalNumberSchema } from '../form/field-schemas';
import { createTemperatureSchema, toTemperatureText } from './temperature-schema';

const fields = recordSchemas.enclosure.shape;

/** The values that the enclosure form and the rack form share. */
export interface SetupValues {
  kind: RecordData<'enclosure'>['kind'];
  targets: Record<keyof Targets, string>;
}

const NO_TARGETS: Targets = {
  targetTempMinC: null,
  targetTempMaxC: null,
  targetHumMin: null,
  targetHumMax: null,
};

const MINIMUM_FIELDS = [
  ['tempC', 'targetTempMinC'],
  ['humidity', 'targetHumMin'],
] as const;

export function toSetupValues(
  enclosure: RecordData<'enclosure'> | null,
  formatters: Formatters,
): SetupValues {
  const targets = enclosure ?? NO_TARGETS;
  return {
    kind: enclosure?.kind ?? 'tub',
    targets: {
      targetTempMinC: toTemperatureText(targets.targetTempMinC, formatters),
      targetTempMaxC: toTemperatureText(targets.targetTempMaxC, formatters),
      targetHumMin: formatters.formatNumberInput(targets.targetHumMin),
      targetHumMax: formatters.formatNumberInput(targets.targetHumMax),
    },
  };
}

export function createTargetsSchema(
  storedTargets: Targets | null,
  formatters: Formatters,
): z.ZodType<Targets, SetupValues['targets']> {
  const { targetTempMinC, targetTempMaxC } = storedTargets ?? NO_TARGETS;
  return z
    .object({
      targetTempMinC: createTemperatureSchema(targetTempMinC, formatters),
      targetTempMaxC: createTemperatureSchema(targetTempMaxC, formatters),
      targetHumMin: createOptionalNumberSchema(fields.targetHumMin, formatters),
      targetHumMax: createOptionalNumberSchema(fields.targetHumMax, formatters),
    })
    .transform((targets, context) => {
      for (const [metric, fieldName] of MINIMUM_FIELDS) {
        const { minimum, maximum } = getTargetRange(targets, metric, formatters.tempUnit);
        if (minimum === null || maximum === null || minimum <= maximum) continue;
        const message = t('enclosures.form.invertedRange');
        context.addIssue({ code: 'custom', path: [fieldName], message });
      }
      return targets;
    });
}
