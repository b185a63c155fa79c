import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MenuField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { recordSchemas } from '@/database/record-types';

import { HatchlingGenesRow } from '../../genetics/hatchling-genes-row';
import type { HatchForm } from './use-hatch-form';

const SEXES = recordSchemas.animal.shape.sex.options;

interface HatchlingFieldsProps {
  control: HatchForm['control'];
  clutch: { sireId: string | null; damId: string };
  /** In the form's `hatchlings`. */
  index: number;
  /** Whether other eggs hatch in the same form, so that this one may need its own date. */
  hasSiblings: boolean;
}

export function HatchlingFields(props: HatchlingFieldsProps): ReactNode {
  const { control, clutch, index, hasSiblings } = props;
  const { t } = useTranslation();
  const ownDate = useWatch({ control, name: `hatchlings.${index}.hatchDate` });
  const genes = useController({ control, name: `hatchlings.${index}.animal.genes` });
  const morph = useController({ control, name: `hatchlings.${index}.animal.morph` });

  return (
    <RowGroup>
      <TextField
        control={control}
        name={`hatchlings.${index}.animal.name`}
        label={t('animals.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name={`hatchlings.${index}.animal.referenceCode`}
        label={t('animals.form.referenceCode')}
        placeholder={t('common.form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <MenuField
        control={control}
        name={`hatchlings.${index}.animal.sex`}
        label={t('animals.form.sex')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`animals.sex.${sex}`) }))}
      />
      <HatchlingGenesRow
        sireId={clutch.sireId}
        damId={clutch.damId}
        genes={genes.field.value}
        error={(genes.fieldState.error ?? morph.fieldState.error)?.message}
        onChange={(pickedGenes, morphText) => {
          genes.field.onChange(pickedGenes);
          morph.field.onChange(morphText);
        }}
      />
      {(hasSiblings || ownDate !== null) && (
        <DateField
          control={control}
          name={`hatchlings.${index}.hatchDate`}
          label={t('breeding.eggs.otherDay')}
          isOptional
        />
      )}
    </RowGroup>
  );
}
