import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { RecordWriter } from '@/database/record-writer';
import type { CareType } from '@/domain/care/care-records';
import type { CareSubject } from '@/domain/care/care-subject';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { pickChangedFields } from '@/utils/changed-fields';

import type { CareKind } from './care-kinds';

interface CareFormOptions<Values extends FieldValues, Fields> {
  kind: CareKind;
  subject: CareSubject<CareType>;
  /** Its output is the record's fields. */
  schema: z.ZodType<Fields, Values>;
  defaultValues: DefaultValues<Values>;
  /** Runs before a save. Resolving to `false` keeps the form open. */
  confirm?(fields: Fields): Promise<boolean>;
  create(writer: RecordWriter, fields: Fields): Promise<unknown>;
  update(writer: RecordWriter, id: string, changes: Partial<Fields>): Promise<unknown>;
  remove(writer: RecordWriter, id: string): Promise<void>;
}

export interface CareForm<Values extends FieldValues, Fields = unknown> extends Pick<
  CareFormOptions<Values, Fields>,
  'kind' | 'subject'
> {
  form: ValidatedForm<Values, Fields>;
  deleteRecord(id: string): Promise<unknown>;
}

/** Creates, edits and deletes one care record, each with Undo. */
export function useCareForm<Values extends FieldValues, Fields extends object>(
  options: CareFormOptions<Values, Fields>,
): CareForm<Values, Fields> {
  const { kind, subject, schema, defaultValues, confirm, create, update, remove } = options;
  const { record, ownerName } = subject;
  const { t } = useTranslation();
  const write = useWrite();

  async function saveRecord(fields: Fields): Promise<unknown> {
    if (confirm && !(await confirm(fields))) return false;
    if (record) {
      return write((writer) => update(writer, record.id, pickChangedFields(record, fields)), {
        undoMessage: t('care.form.saved'),
      });
    }
    return write((writer) => create(writer, fields), {
      undoMessage: t(`care.${kind}.logged`, { name: ownerName }),
    });
  }

  function deleteRecord(id: string): Promise<void> {
    return write((writer) => remove(writer, id), { undoMessage: t(`care.${kind}.deleted`) });
  }

  const form = useValidatedForm({ schema, defaultValues, save: saveRecord });
  return { kind, subject, form, deleteRecord };
}
