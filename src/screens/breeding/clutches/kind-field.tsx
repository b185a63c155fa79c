import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/choice-field';

import type { ClutchValues } from './clutch-form-schema';

const KINDS = ['clutch', 'litter'] as const;

interface KindFieldProps {
  control: Control<ClutchValues, unknown, unknown>;
  hint?: string;
}

export function KindField({ control, hint }: KindFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      control={control}
      name="kind"
      label={t('breeding.clutches.kind')}
      hint={hint}
      options={KINDS.map((value) => ({ value, label: t(`breeding.${value}.kind`) }))}
    />
  );
}
