import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { DateField } from '@/components/form/date-field';
import { pastDateSchema } from '@/components/form/field-schemas';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { RowGroup } from '@/components/row-group';
import { markAnimalDeceased } from '@/domain/animals/animal-actions';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

import type { SectionProps } from './section-props';

export function DeceasedSheet({ animal, onClose }: SectionProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const { today } = useFormatters();
  const form = useValidatedForm({
    schema: z.object({
      deceasedOn: pastDateSchema.refine(
        (day) => day >= (animal.hatchDate ?? day),
        t('animals.form.beforeHatch'),
      ),
    }),
    defaultValues: { deceasedOn: animal.deceasedOn ?? today },
    save: ({ deceasedOn }) =>
      write((writer) => markAnimalDeceased(writer, animal.id, deceasedOn), {
        undoMessage: t('detail.status.markedDeceased', { name: animal.name }),
      }),
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('detail.status.markDeceased')}
      subtitle={animal.name}
      leading={<AnimalAvatar animal={animal} />}
      submitLabel={t('detail.saveDate')}
      onClose={onClose}
    >
      <RowGroup>
        <DateField
          control={form.control}
          name="deceasedOn"
          label={t('detail.status.dateOfDeath')}
          hint={t('detail.status.deceasedHint')}
        />
      </RowGroup>
    </ModalFormSheet>
  );
}
