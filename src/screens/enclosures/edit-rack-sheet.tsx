import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryIcon } from '@/components/category-icon';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { renameRack } from '@/domain/enclosures/enclosure-actions';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/state/toast';

import { rackNameSchema } from './use-rack-form';

const schema = z.object({ rackName: rackNameSchema });

interface RenameRackSheetProps {
  currentName: string;
  onClose(): void;
}

/** For the rack screen, whose `rackName` param it updates. */
export function RenameRackSheet({ currentName, onClose }: RenameRackSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();

  async function saveName({ rackName }: { rackName: string }): Promise<void> {
    await write((writer) => renameRack(writer, currentName, rackName));
    router.setParams({ rackName });
    showToast({ message: t('enclosures.rack.renamed', { rackName }) });
  }
  const form = useValidatedForm({
    schema,
    defaultValues: { rackName: currentName },
    save: saveName,
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('enclosures.rack.rename')}
      leading={<CategoryIcon category="environment" icon="rack" />}
      submitLabel={t('enclosures.rack.save')}
      onClose={onClose}
    >
      <RowGroup>
        <TextField
          control={form.control}
          name="rackName"
          label={t('enclosures.rack.name')}
          autoFocus
        />
      </RowGroup>
    </ModalFormSheet>
  );
}
