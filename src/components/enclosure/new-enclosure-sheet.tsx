import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { recordSchemas, type Row } from '@/database/record-types';
import { createEnclosure } from '@/domain/enclosures/enclosure-actions';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

import { CategoryIcon } from '../category-icon';
import { ChoiceField } from '../form/choice-field';
import { createOptionalTextSchema, createTextSchema } from '../form/field-schemas';
import { ModalFormSheet } from '../form/form-sheet';
import { TextField } from '../form/text-field';
import { RowGroup } from '../row-group';

const fields = recordSchemas.enclosure.shape;
const schema = z.object({
  name: createTextSchema(fields.name),
  rackName: createOptionalTextSchema(fields.rackName),
  kind: fields.kind,
});

interface NewEnclosureSheetProps {
  /** The existing enclosures, whose racks are suggested. */
  enclosures: Row<'enclosure'>[];
  onCreate(enclosureId: string): void;
  onClose(): void;
}

export function NewEnclosureSheet({
  enclosures,
  onCreate,
  onClose,
}: NewEnclosureSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const rackNames = new Set(enclosures.flatMap(({ rackName }) => rackName ?? []));
  const form = useValidatedForm({
    schema,
    defaultValues: { name: '', rackName: '', kind: 'tub' },
    save: async (values) => onCreate(await write((writer) => createEnclosure(writer, values))),
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('animals.enclosure.new')}
      leading={<CategoryIcon category="environment" icon="enclosure" />}
      submitLabel={t('animals.enclosure.save')}
      onClose={onClose}
    >
      <RowGroup>
        <TextField
          control={form.control}
          name="name"
          label={t('animals.enclosure.name')}
          placeholder={t('animals.enclosure.namePlaceholder')}
          autoFocus
        />
        <TextField
          control={form.control}
          name="rackName"
          label={t('animals.enclosure.rack')}
          placeholder={t('common.form.optional')}
          suggestions={[...rackNames]}
        />
        <ChoiceField
          control={form.control}
          name="kind"
          label={t('animals.enclosure.kind')}
          options={fields.kind.options.map((kind) => ({
            value: kind,
            label: t(`animals.enclosure.kinds.${kind}`),
          }))}
        />
      </RowGroup>
    </ModalFormSheet>
  );
}
