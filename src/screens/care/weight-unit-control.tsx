import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/segmented-control';
import { WEIGHT_UNITS, type WeightUnit } from '@/utils/weight-unit';

interface WeightUnitControlProps {
  value: WeightUnit;
  onChange(unit: WeightUnit): void;
}

export function WeightUnitControl(props: WeightUnitControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('care.weight.unit')}
      options={WEIGHT_UNITS.map((value) => ({ value, label: t(`care.weight.units.${value}`) }))}
      {...props}
    />
  );
}
