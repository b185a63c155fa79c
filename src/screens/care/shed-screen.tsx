import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/form/choice-field';
import { RowGroup } from '@/components/row-group';
import { recordSchemas } from '@/database/record-types';
import { createCareRecords, updateCareRecord } from '@/domain/care/care-records';

import { CareFormRoute, type CareFormProps } from './care-form-route';
import { CareFormSheet } from './care-form-sheet';
import { careFieldSchemas, noteTextSchema, toCareValues } from './care-form-values';
import { useCareForm } from './use-care-form';

const { quality } = recordSchemas.shed.shape;
const schema = z.object({ ...careFieldSchemas, quality, note: noteTextSchema });

export function ShedScreen(): ReactNode {
  return <CareFormRoute type="shed" Form={ShedForm} />;
}

function ShedForm({ subject }: CareFormProps<'shed'>): ReactNode {
  const { t } = useTranslation();
  const model = useCareForm({
    kind: 'shed',
    subject,
    schema,
    defaultValues: {
      ...toCareValues(subject),
      quality: subject.record?.quality ?? 'complete',
      note: subject.record?.note ?? '',
    },
    create: (writer, fields) => createCareRecords(writer, 'shed', [fields]),
    update: (writer, id, changes) => updateCareRecord(writer, 'shed', id, changes),
    remove: (writer, id) => writer.remove('shed', [id]),
  });

  return (
    <CareFormSheet model={model} noteName="note">
      <RowGroup>
        <ChoiceField
          control={model.form.control}
          name="quality"
          label={t('care.shed.quality')}
          options={quality.options.map((value) => ({
            value,
            label: t(`care.shed.qualities.${value}`),
          }))}
        />
      </RowGroup>
    </CareFormSheet>
  );
}
