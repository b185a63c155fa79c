import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createTargetsSchema,
  toSetupValues,
  type SetupValues,
} from '@/components/enclosure/enclosure-form-values';
import { createNumberSchema, createTextSchema } from '@/components/form/field-schemas';
import { recordSchemas, type Row } from '@/database/record-types';
import {
  addRackSlots,
  getSlotPrefix,
  MAX_SLOT_PREFIX_LENGTH,
  MAX_SLOTS_PER_STEP,
  type RackInput,
} from '@/domain/enclosures/enclosure-actions';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

const fields = recordSchemas.enclosure.shape;

export const rackNameSchema = createTextSchema(fields.rackName.unwrap());

interface RackValues extends SetupValues {
  rackName: string;
  slotCount: string;
  slotPrefix: string;
}

/** Creates a rack, or adds slots like `lastSlot` to its rack. */
export function useRackForm(
  lastSlot: Row<'enclosure'> | null,
): ValidatedForm<RackValues, RackInput> {
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();

  return useValidatedForm({
    schema: z
      .object({
        rackName: rackNameSchema,
        slotCount: createNumberSchema(z.int().min(1).max(MAX_SLOTS_PER_STEP), formatters),
        slotPrefix: createTextSchema(z.string().max(MAX_SLOT_PREFIX_LENGTH)),
        kind: fields.kind,
        targets: createTargetsSchema(lastSlot, formatters),
      })
      .transform(({ targets, ...values }): RackInput => ({ ...values, ...targets })),
    defaultValues: {
      rackName: lastSlot?.rackName ?? '',
      slotCount: '',
      slotPrefix: lastSlot ? getSlotPrefix(lastSlot.name) : t('enclosures.rack.defaultSlotPrefix'),
      ...toSetupValues(lastSlot, formatters),
    },
    save: (input) =>
      write((writer) => addRackSlots(writer, input), {
        undoMessage: (rackName) =>
          t('enclosures.rack.slotsAdded', { count: input.slotCount, rackName }),
      }),
  });
}
