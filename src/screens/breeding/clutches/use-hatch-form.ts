import { t } from 'i18next';
import { z } from 'zod';

import {
  createOptionalTextSchema,
  createTextSchema,
  pastDateSchema,
} from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import { isViable } from '@/domain/breeding/egg-states';
import { hatchEggs, type HatchInput, type HatchSubject } from '@/domain/breeding/hatching';
import { isLitter } from '@/domain/breeding/incubation';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { getClutchWording } from '@/i18n/describe-clutch';
import { useLimitedWrite, type LimitedWrite } from '@/screens/subscription/use-limited-write';
import type { CalendarDate } from '@/utils/calendar-date';

const animalFields = recordSchemas.animal.shape;

/** The fields of one new animal. They reach `hatchEggs` as they are. */
const animalSchema = z.object({
  name: createTextSchema(animalFields.name),
  referenceCode: createOptionalTextSchema(animalFields.referenceCode),
  sex: animalFields.sex,
  morph: animalFields.morph,
  genes: animalFields.genes.unwrap(),
});

interface HatchlingValues {
  eggId: string;
  isSelected: boolean;
  /** `null` for the form's own date. */
  hatchDate: CalendarDate | null;
  animal: z.input<typeof animalSchema>;
}

interface HatchValues {
  hatchDate: CalendarDate;
  enclosureId: string | null;
  hatchlings: HatchlingValues[];
}

export type HatchForm = ValidatedForm<HatchValues, HatchInput[]> & Pick<LimitedWrite, 'paywall'>;

function createHatchSchema(layDate: CalendarDate): z.ZodType<HatchInput[], HatchValues> {
  const dateSchema = pastDateSchema.refine((day) => day >= layDate, {
    error: () => t('breeding.errors.hatchBeforeLay'),
  });
  const selectedSchema = z.object({
    eggId: z.string(),
    hatchDate: dateSchema.nullable(),
    animal: animalSchema,
  });
  // The hidden fields of an egg that is left out must not fail the form.
  const hatchlingSchema = z
    .custom<HatchlingValues>()
    .transform((values): z.input<typeof selectedSchema> | null =>
      values.isSelected ? values : null,
    )
    .pipe(selectedSchema.nullable());

  return z
    .object({
      hatchDate: dateSchema,
      enclosureId: animalFields.enclosureId,
      hatchlings: z.array(hatchlingSchema),
    })
    .transform(({ hatchDate, enclosureId, hatchlings }) =>
      hatchlings
        .filter((hatchling) => hatchling !== null)
        .map((hatchling) => ({
          eggId: hatchling.eggId,
          hatchDate: hatchling.hatchDate ?? hatchDate,
          animal: { ...hatchling.animal, enclosureId },
        })),
    );
}

/** `eggIds` are selected at first. Without it, every viable egg is. */
export function useHatchForm({ clutch, codesByEggId }: HatchSubject, eggIds?: string[]): HatchForm {
  const { today } = useFormatters();
  const { write, paywall } = useLimitedWrite();

  const form = useValidatedForm({
    schema: createHatchSchema(clutch.layDate),
    defaultValues: {
      hatchDate: isLitter(clutch) ? clutch.layDate : today,
      enclosureId: null,
      hatchlings: clutch.eggs.filter(isViable).map(({ id, label }): HatchlingValues => {
        const code = codesByEggId[id] ?? label;
        return {
          eggId: id,
          isSelected: eggIds?.includes(id) ?? true,
          hatchDate: null,
          animal: { name: code, referenceCode: code, sex: 'unknown', morph: null, genes: null },
        };
      }),
    },
    save: (inputs) =>
      write((writer) => hatchEggs(writer, clutch.id, inputs), {
        undoMessage: t(`breeding.${getClutchWording(clutch)}.hatched`, { count: inputs.length }),
      }),
  });
  return { ...form, paywall };
}
