import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { createTextSchema } from '@/components/form/field-schemas';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { IconButton, MenuButton } from '@/components/icon-button';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { recordSchemas } from '@/database/record-types';
import { renameEgg, type SettableEggState } from '@/domain/breeding/egg-actions';
import type { Egg } from '@/domain/breeding/egg-queries';
import { isViable } from '@/domain/breeding/egg-states';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import type { ClutchWording } from '@/i18n/describe-clutch';
import type { MenuItem } from '@/services/controls';

import type { EggSelection } from './use-egg-selection';

const SETTABLE_STATES: Record<ClutchWording, SettableEggState[]> = {
  clutch: ['fertile', 'infertile', 'died', 'slug', 'incubating'],
  litter: ['died', 'slug', 'fertile'],
};

const labelFormSchema = z.object({ label: createTextSchema(recordSchemas.egg.shape.label) });

interface EggSelectionBarProps {
  selection: EggSelection;
  wording: ClutchWording;
}

export function EggSelectionBar({ selection, wording }: EggSelectionBarProps): ReactNode {
  const { eggs, selectViable } = selection;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [renamedEgg, setRenamedEgg] = useState<Egg>();
  const viableCount = eggs.filter(isViable).length;
  const otherStates = SETTABLE_STATES[wording].filter((state) =>
    eggs.some((egg) => egg.state !== state),
  );
  const selectAllItem = selectViable !== null && {
    label: t('breeding.eggs.selectAll'),
    onPress: selectViable,
  };
  const menuItems: (MenuItem | false)[] = [
    isLargeText && selectAllItem,
    eggs.length === 1 && {
      label: t('breeding.eggs.rename'),
      icon: 'edit',
      onPress: () => setRenamedEgg(eggs[0]),
    },
    {
      label: t('common.actions.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: selection.remove,
    },
  ];

  return (
    <>
      <View style={styles.header}>
        <Text variant="rowTitle" aria-live="polite" style={styles.count}>
          {t('breeding.eggs.selected', { count: eggs.length })}
        </Text>
        {selectAllItem && !isLargeText && <Button variant="plain" isCompact {...selectAllItem} />}
        <MenuButton
          label={t('breeding.eggs.selectionMenu')}
          items={menuItems.filter((item) => item !== false)}
        />
        <IconButton
          icon="close"
          label={t('breeding.eggs.clearSelection')}
          onPress={selection.clear}
        />
      </View>
      <ChipRow>
        {otherStates.map((state) => {
          const label = t(`breeding.${wording}.states.${state}`);
          return (
            <Chip
              key={state}
              label={label}
              accessibilityLabel={t('breeding.eggs.markAs', { state: label.toLocaleLowerCase() })}
              onPress={() => selection.setState(state)}
            />
          );
        })}
      </ChipRow>
      {viableCount > 0 && (
        <Button
          icon="breeding"
          label={t(`breeding.${wording}.hatchCount`, { count: viableCount })}
          onPress={selection.hatch}
        />
      )}
      {renamedEgg && <LabelSheet egg={renamedEgg} onClose={() => setRenamedEgg(undefined)} />}
    </>
  );
}

function LabelSheet({ egg, onClose }: { egg: Egg; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useValidatedForm({
    schema: labelFormSchema,
    defaultValues: { label: egg.label },
    save: ({ label }) => write((writer) => renameEgg(writer, egg.id, label)),
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('breeding.eggs.rename')}
      submitLabel={t('breeding.eggs.saveLabel')}
      onClose={onClose}
    >
      <RowGroup>
        <TextField control={form.control} name="label" label={t('breeding.eggs.label')} autoFocus />
      </RowGroup>
    </ModalFormSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flex: 1 },
});
