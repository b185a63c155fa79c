import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '../category-icon';
import { ModalFormSheet } from '../form/form-sheet';
import { EnclosureFields } from './enclosure-fields';
import { useEnclosureForm } from './use-enclosure-form';

interface NewEnclosureSheetProps {
  onCreate(enclosureId: string): void;
  onClose(): void;
}

/** The enclosure form without its targets, for creating one from a picker. */
export function NewEnclosureSheet({ onCreate, onClose }: NewEnclosureSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createdId, setCreatedId] = useState<string | null>(null);
  const form = useEnclosureForm(null, setCreatedId);

  return (
    <ModalFormSheet
      form={form}
      title={t('animals.enclosure.new')}
      leading={<CategoryIcon category="environment" icon="enclosure" />}
      submitLabel={t('animals.enclosure.save')}
      onSaved={() => createdId && onCreate(createdId)}
      onClose={onClose}
    >
      <EnclosureFields control={form.control} isNew />
    </ModalFormSheet>
  );
}
