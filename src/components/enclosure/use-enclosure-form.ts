import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { recordSchemas, type RecordData, type Row } from '@/database/record-types';
import { createEnclosure, updateEnclosure } from '@/domain/enclosures/enclosure-actions';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { pickChangedFields } from '@/utils/changed-fields';

import { createOptionalTextSchema, createTextSchema } from '../form/field-schemas';
import { createTargetsSchema, toSetupValues, type SetupValues } from './enclosure-form-values';

const fields = recordSchemas.enclosure.shape;

export interface EnclosureValues extends SetupValues {
  name: string;
  rackName: string;
}

export type EnclosureForm = ValidatedForm<EnclosureValues, RecordData<'enclosure'>>;

/** Edits `enclosure`, or creates one. `onSaved` takes the place of the toast that offers Undo. */
export function useEnclosureForm(
  enclosure: Row<'enclosure'> | null,
  onSaved?: (enclosureId: string) => void,
): EnclosureForm {
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();

  async function saveEnclosure(values: RecordData<'enclosure'>): Promise<void> {
    const { name } = values;
    const message = t(enclosure ? 'enclosures.form.saved' : 'enclosures.form.added', { name });
    const enclosureId = await write(
      async (writer) => {
        if (!enclosure) return createEnclosure(writer, values);
        await updateEnclosure(writer, enclosure.id, pickChangedFields(enclosure, values));
        return enclosure.id;
      },
      { undoMessage: onSaved ? undefined : message },
    );
    onSaved?.(enclosureId);
  }

  return useValidatedForm({
    schema: z
      .object({
        name: createTextSchema(fields.name),
        rackName: createOptionalTextSchema(fields.rackName),
        kind: fields.kind,
        targets: createTargetsSchema(enclosure, formatters),
      })
      .transform(({ targets, ...values }) => ({ ...values, ...targets })),
    defaultValues: {
      name: enclosure?.name ?? '',
      rackName: enclosure?.rackName ?? '',
      ...toSetupValues(enclosure, formatters),
    },
    save: saveEnclosure,
  });
}
