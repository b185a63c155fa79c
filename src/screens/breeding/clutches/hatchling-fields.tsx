import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MenuField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { recordSchemas } from '@/database/record-types';

import type { HatchForm } from './use-hatch-form';

const SEXES = recordSchemas.animal.shape.sex.options;

interface HatchlingFieldsProps {
  control: HatchForm['control'];
  /** In the form's `hatchlings`. */
  index: number;
  /** Whether other eggs hatch in the same form, so that this one may need its own date. */
  hasSiblings: boolean;
}

export function HatchlingFields({ control, index, hasSiblings }: HatchlingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const ownDate = useWatch({ control, name: `hatchlings.${index}.hatchDate` });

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
