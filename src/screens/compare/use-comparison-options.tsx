import { useTranslation } from 'react-i18next';

import { useAnimalOptions } from '@/components/animal/animal-picker';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import type { OptionListProps } from '@/components/option-list';
import { Text } from '@/components/text';
import { MIN_COMPARED_ANIMALS } from '@/domain/compare/comparison';

import type { Comparison } from './use-comparison';

/** The list that chooses the animals, for the screen's first step and for its picker. */
export function useComparisonOptions(
  comparison: Comparison,
  onSubmit: () => void,
): OptionListProps<string> {
  const { t } = useTranslation();
  const { selectedIds, isOverLimit, toggleAnimal } = comparison;
  // A sold or deceased animal's growth is still worth comparing with.
  const options = useAnimalOptions(() => true);
  const isIncomplete = selectedIds.length < MIN_COMPARED_ANIMALS;

  return {
    options,
    isMultiple: true,
    selectedValues: selectedIds,
    onSelect: toggleAnimal,
    footer: Boolean(options?.length) && (
      <>
        {isOverLimit && <Banner tone="warning" message={t('detail.compare.limit')} />}
        {isIncomplete && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('detail.compare.hint')}
          </Text>
        )}
        <Button label={t('detail.compare.title')} isDisabled={isIncomplete} onPress={onSubmit} />
      </>
    ),
  };
}
