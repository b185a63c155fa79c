import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnimalOptions } from '@/components/animal/animal-picker';
import { NoAnimalsState } from '@/components/animal/no-animals-state';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { PickerSheet } from '@/components/picker-sheet';
import { MIN_COMPARED_ANIMALS } from '@/domain/compare/comparison';

import type { Comparison } from './use-comparison';

interface ComparisonPickerProps {
  comparison: Comparison;
  onClose(): void;
}

export function ComparisonPicker({ comparison, onClose }: ComparisonPickerProps): ReactNode {
  const { t } = useTranslation();
  const { selectedIds, isOverLimit, toggleAnimal } = comparison;
  // A sold or deceased animal's growth is still worth comparing with.
  const options = useAnimalOptions(() => true);

  return (
    <PickerSheet
      title={t('detail.compare.choose')}
      isMultiple
      options={options}
      selectedValues={selectedIds}
      emptyState={<NoAnimalsState />}
      footer={
        <>
          {isOverLimit && <Banner tone="warning" message={t('detail.compare.limit')} />}
          <Button
            label={t('detail.compare.title')}
            isDisabled={selectedIds.length < MIN_COMPARED_ANIMALS}
            onPress={onClose}
          />
        </>
      }
      onSelect={toggleAnimal}
      onClose={onClose}
    />
  );
}
