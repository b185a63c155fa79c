import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/choice-field';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { recordSchemas } from '@/database/record-types';

import { CareFormRoute, type CareFormProps } from './care-form-route';
import { CareFormSheet } from './care-form-sheet';
import { useNoteForm } from './use-note-form';

const NOTE_KINDS = recordSchemas.note.shape.kind.options;

export function NoteScreen(): ReactNode {
  return <CareFormRoute type="note" Form={NoteForm} />;
}

function NoteForm(props: CareFormProps<'note'>): ReactNode {
  const { t } = useTranslation();
  const model = useNoteForm(props);
  const { control } = model.form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <CareFormSheet model={model}>
      <RowGroup>
        <ChoiceField
          control={control}
          name="kind"
          label={t('care.note.kind')}
          options={NOTE_KINDS.map((value) => ({ value, label: t(`care.note.kinds.${value}`) }))}
        />
        <TextField
          control={control}
          name="text"
          label={t('care.form.note')}
          placeholder={t(kind === 'general' ? 'care.note.textPlaceholder' : 'common.form.optional')}
          multiline
        />
      </RowGroup>
    </CareFormSheet>
  );
}
