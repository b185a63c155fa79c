import { t } from 'i18next';
import { z } from 'zod';

import { createTextSchema, pastInstantSchema } from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import { updateCareRecord } from '@/domain/care/care-records';
import { logNote } from '@/domain/care/note-actions';

import type { CareFormProps } from './care-form-route';
import { toCareValues } from './care-form-values';
import { useCareForm, type CareForm } from './use-care-form';

const fields = recordSchemas.note.shape;
const schema = z
  .object({
    animalId: fields.animalId.unwrap(),
    date: pastInstantSchema,
    kind: fields.kind,
    text: createTextSchema(fields.text),
  })
  // Any other kind says enough by itself.
  .refine(({ kind, text }) => kind !== 'general' || text !== '', {
    path: ['text'],
    error: () => t('common.validation.required'),
  });

export function useNoteForm({
  subject,
  params,
}: CareFormProps<'note'>): CareForm<z.input<typeof schema>, z.output<typeof schema>> {
  const { record, enclosureId } = subject;
  return useCareForm({
    kind: 'note',
    subject,
    schema,
    defaultValues: {
      ...toCareValues(subject),
      kind: record?.kind ?? params.kind ?? 'general',
      text: record?.text ?? '',
    },
    create: (writer, note) => logNote(writer, { ...note, enclosureId }, params.taskId),
    update: (writer, id, changes) => updateCareRecord(writer, 'note', id, changes),
    remove: (writer, id) => writer.remove('note', [id]),
  });
}
