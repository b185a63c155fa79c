import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnimalField } from '@/components/animal/animal-picker';
import { CategoryIcon } from '@/components/category-icon';
import { DateTimeField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';

import type { CareValues } from './care-form-values';
import type { CareForm } from './use-care-form';

interface CareFormSheetProps<Values extends CareValues> {
  model: CareForm<Values>;
  /** The value that holds the optional note, for a record that has one. */
  noteName?: FieldPathByValue<Values, string>;
  /** A further row below the date. */
  dateRow?: ReactNode;
  /** The fields particular to this kind of record. */
  children: ReactNode;
}

/** The frame of the five record forms: owner, own fields, date, note, Save and Delete. */
export function CareFormSheet<Values extends CareValues>(
  props: CareFormSheetProps<Values>,
): ReactNode {
  const { model, noteName, dateRow, children } = props;
  const { kind, subject, form, deleteRecord } = model;
  const { record, ownerName } = subject;
  const { control } = form;
  const { t } = useTranslation();

  // TypeScript cannot resolve the paths of a generic type. `CareValues` guarantees these two.
  const animalName = 'animalId' as FieldPathByValue<Values, string | null>;
  const dateName = 'date' as FieldPathByValue<Values, string>;
  const hasSavedNote = record !== null && 'note' in record && Boolean(record.note);
  // A record that was logged for the wrong animal can move to the right one.
  const hasAnimalField = record !== null && subject.animalId !== null;

  return (
    <FormSheet
      form={form}
      title={t(`care.kinds.${kind}`)}
      subtitle={hasAnimalField ? undefined : (ownerName ?? undefined)}
      leading={<CategoryIcon category={kind} />}
      submitLabel={t(`care.${kind}.save`)}
      deletion={
        record ? { label: t(`care.${kind}.delete`), run: () => deleteRecord(record.id) } : undefined
      }
    >
      {hasAnimalField && (
        <RowGroup>
          <AnimalField control={control} name={animalName} label={t('care.form.animal')} />
        </RowGroup>
      )}
      {children}
      <RowGroup>
        <DateTimeField control={control} name={dateName} label={t('care.form.date')} />
        {dateRow}
        {noteName && (
          <TextField
            control={control}
            name={noteName}
            label={t('care.form.note')}
            placeholder={t('common.form.optional')}
            multiline={hasSavedNote}
          />
        )}
      </RowGroup>
    </FormSheet>
  );
}
