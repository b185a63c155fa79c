import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '@/components/form/date-field';
import { pastInstantSchema } from '@/components/form/field-schemas';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { RowGroup } from '@/components/row-group';
import type { Row } from '@/database/record-types';
import { changePhotoDate } from '@/domain/photos/photos';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

const schema = z.object({ takenAt: pastInstantSchema });

interface PhotoDateSheetProps {
  photo: Row<'photo'>;
  onClose(): void;
}

export function PhotoDateSheet({ photo, onClose }: PhotoDateSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useValidatedForm({
    schema,
    defaultValues: { takenAt: photo.takenAt },
    save: ({ takenAt }) =>
      write((writer) => changePhotoDate(writer, photo.id, takenAt), {
        undoMessage: t('detail.photos.dateChanged'),
      }),
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('detail.photos.changeDate')}
      submitLabel={t('detail.saveDate')}
      onClose={onClose}
    >
      <RowGroup>
        <DateTimeField control={form.control} name="takenAt" label={t('detail.photos.takenAt')} />
      </RowGroup>
    </ModalFormSheet>
  );
}
