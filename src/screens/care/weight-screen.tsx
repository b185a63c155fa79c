import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { loadPreviousWeight } from '@/domain/care/weight-change';
import { useSnapshotQuery } from '@/hooks/use-record-query';

import { CareFormRoute, type CareFormProps } from './care-form-route';
import { CareFormSheet } from './care-form-sheet';
import { useWeightForm } from './use-weight-form';
import { WeightField } from './weight-field';

export function WeightScreen(): ReactNode {
  return <CareFormRoute type="weight" Form={WeightForm} />;
}

function WeightForm(props: CareFormProps<'weight'>): ReactNode {
  const { subject } = props;
  const model = useWeightForm(props);
  const { control } = model.form;
  const [animalId, date] = useWatch({ control, name: ['animalId', 'date'] });
  const previous = useSnapshotQuery(loadPreviousWeight, animalId, date, subject.record?.id).data;

  return (
    <CareFormSheet model={model} noteName="note">
      <WeightField
        control={control}
        name="weight"
        previous={previous}
        autoFocus={!subject.record}
      />
    </CareFormSheet>
  );
}
