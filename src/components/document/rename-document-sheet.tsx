import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { recordSchemas, type Row } from '@/database/record-types';
import { renameDocument } from '@/domain/documents/documents';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

import { CategoryIcon } from '../category-icon';
import { createTextSchema } from '../form/field-schemas';
import { ModalFormSheet } from '../form/form-sheet';
import { TextField } from '../form/text-field';
import { RowGroup } from '../row-group';

const titleSchema = z.object({ title: createTextSchema(recordSchemas.document.shape.title) });

interface RenameDocumentSheetProps {
  document: Row<'document'>;
  onClose(): void;
}

export function RenameDocumentSheet({ document, onClose }: RenameDocumentSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useValidatedForm({
    schema: titleSchema,
    defaultValues: { title: document.title },
    save: ({ title }) => write((writer) => renameDocument(writer, document.id, title)),
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('documents.rename')}
      leading={<CategoryIcon category="note" icon="document" />}
      submitLabel={t('documents.saveTitle')}
      onClose={onClose}
    >
      <RowGroup>
        <TextField
          control={form.control}
          name="title"
          label={t('documents.titleField')}
          autoFocus
        />
      </RowGroup>
    </ModalFormSheet>
  );
}
