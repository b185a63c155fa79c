import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/choice-field';
import { RowGroup } from '@/components/row-group';
import { recordSchemas } from '@/database/record-types';

import { CareFormRoute, type CareFormProps } from './care-form-route';
import { CareFormSheet } from './care-form-sheet';
import { FeedingStockFields } from './feeding-stock-fields';
import { MealField } from './meal-field';
import { useFeedingForm } from './use-feeding-form';

const RESULTS = recordSchemas.feeding.shape.accepted.options;

export function FeedingScreen(): ReactNode {
  return <CareFormRoute type="feeding" Form={FeedingForm} />;
}

function FeedingForm(props: CareFormProps<'feeding'>): ReactNode {
  const { t } = useTranslation();
  const model = useFeedingForm(props);
  const { control } = model.form;
  const animalId = useWatch({ control, name: 'animalId' });

  return (
    <CareFormSheet model={model} noteName="note">
      <MealField control={control} name="meal" animalId={animalId} />
      <RowGroup>
        <ChoiceField
          control={control}
          name="accepted"
          label={t('care.feeding.result')}
          options={RESULTS.map((value) => ({ value, label: t(`care.feeding.results.${value}`) }))}
        />
      </RowGroup>
      <FeedingStockFields model={model} />
    </CareFormSheet>
  );
}
