import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryIcon } from '@/components/category-icon';
import { TargetFields } from '@/components/enclosure/enclosure-fields';
import { createTargetsSchema, toSetupValues } from '@/components/enclosure/enclosure-form-values';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import type { Row } from '@/database/record-types';
import { pickChangedRanges } from '@/domain/enclosures/changed-targets';
import type { Targets } from '@/domain/enclosures/climate';
import { updateRack } from '@/domain/enclosures/enclosure-actions';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';

import { rackNameSchema } from './use-rack-form';

interface EditRackSheetProps {
  currentName: string;
  /** As it was when the sheet opened. The form starts from its targets. */
  firstSlot: Row<'enclosure'>;
  onClose(): void;
}

/** For the rack screen, whose `rackName` param it updates. */
export function EditRackSheet({ currentName, firstSlot, onClose }: EditRackSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();
  const navigation = useNavigation<{ setParams(params: { rackName: string }): void }>();

  async function saveRack(values: { rackName: string; targets: Targets }): Promise<void> {
    const { rackName, targets } = values;
    const changes = { rackName, ...pickChangedRanges(firstSlot, targets) };
    await write((writer) => updateRack(writer, currentName, changes), {
      undoMessage:
        rackName === currentName
          ? t('enclosures.form.saved', { name: rackName })
          : t('enclosures.rack.renamed', { rackName }),
      onUndo: () => navigation.setParams({ rackName: currentName }),
    });
    navigation.setParams({ rackName });
  }

  const form = useValidatedForm({
    schema: z.object({
      rackName: rackNameSchema,
      targets: createTargetsSchema(firstSlot, formatters),
    }),
    defaultValues: {
      rackName: currentName,
      targets: toSetupValues(firstSlot, formatters).targets,
    },
    save: saveRack,
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('enclosures.rack.edit')}
      leading={<CategoryIcon category="environment" icon="rack" />}
      submitLabel={t('enclosures.rack.save')}
      onClose={onClose}
    >
      <RowGroup>
        <TextField control={form.control} name="rackName" label={t('enclosures.rack.name')} />
      </RowGroup>
      <TargetFields control={form.control} hint={t('enclosures.rack.targetsHint')} />
    </ModalFormSheet>
  );
}
