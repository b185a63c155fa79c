import { t } from 'i18next';
import { z } from 'zod';

import { createTextSchema, pastInstantSchema } from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import { updateCareRecord } from '@/domain/care/care-records';
import { logNote } from '@/domain/care/note-actions';

import type { CareFormProps } from './care-form-route';
import { toCareValues } from './care-form-values';
import { useCareForm, type CareForm } from './use-care-form';

export const OWNER_TYPES = ['animal', 'enclosure'] as const;

const fields = recordSchemas.note.shape;
const schema = z
  .object({
    ownerType: z.enum(OWNER_TYPES),
    animalId: fields.animalId.unwrap(),
    enclosureId: fields.enclosureId.unwrap(),
    date: pastInstantSchema,
    kind: fields.kind,
    text: createTextSchema(fields.text),
  })
  .superRefine((note, context) => {
    const ownerName = `${note.ownerType}Id` as const;
    if (note[ownerName] === null) {
      context.addIssue({
        code: 'custom',
        path: [ownerName],
        message: t('common.validation.choose'),
      });
    }
    // Any other kind says enough by itself.
    if (note.kind === 'general' && note.text === '') {
      context.addIssue({
        code: 'custom',
        path: ['text'],
        message: t('common.validation.required'),
      });
    }
  })
  .transform(({ ownerType, animalId, enclosureId, ...note }) => ({
    ...note,
    ...(ownerType === 'animal' ? { animalId } : { enclosureId }),
  }));

export function useNoteForm({
  subject,
  params,
}: CareFormProps<'note'>): CareForm<z.input<typeof schema>, z.output<typeof schema>> {
  const { record, animalId, enclosureId } = subject;
  return useCareForm({
    kind: 'note',
    subject,
    schema,
    defaultValues: {
      ...toCareValues(subject),
      ownerType: enclosureId && !animalId ? 'enclosure' : 'animal',
      enclosureId,
      kind: record?.kind ?? params.kind ?? 'general',
      text: record?.text ?? '',
    },
    create: (writer, note) => logNote(writer, note, params.taskId),
    update: (writer, id, changes) => updateCareRecord(writer, 'note', id, changes),
    remove: (writer, id) => writer.remove('note', [id]),
  });
}
