import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/icon-button';
import { OptionList } from '@/components/option-list';
import { PickerSheet } from '@/components/picker-sheet';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { MIN_COMPARED_ANIMALS } from '@/domain/compare/comparison';

import { ComparisonChart } from './comparison-chart';
import { ComparisonTable } from './comparison-table';
import { useComparison } from './use-comparison';
import { useComparisonOptions } from './use-comparison-options';

/** With too few animals the screen is their list, which stays until the keeper presses Compare. */
export function CompareScreen(): ReactNode {
  const { t } = useTranslation();
  const comparison = useComparison();
  const [chooser, setChooser] = useState<'screen' | 'sheet' | null>(null);
  const closeChooser = (): void => setChooser(null);
  const listProps = useComparisonOptions(comparison, closeChooser);
  const { query, selectedIds, isOverLimit, toggleAnimal } = comparison;

  if (chooser === null && selectedIds.length < MIN_COMPARED_ANIMALS) setChooser('screen');
  if (chooser === 'screen') {
    return (
      <>
        <ScreenHeader title={t('detail.compare.title')} />
        <OptionList {...listProps} emptyState={<FirstAnimalState />} />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        title={t('detail.compare.title')}
        actions={
          <IconButton
            icon="add"
            label={t('detail.compare.change')}
            onPress={() => setChooser('sheet')}
          />
        }
      />
      <QueryView query={query}>
        {(animals) => (
          <ScrollScreen>
            {isOverLimit && chooser === null && (
              <Banner tone="warning" message={t('detail.compare.limit')} />
            )}
            <ComparisonChart animals={animals} />
            <ComparisonTable animals={animals} onRemove={toggleAnimal} />
          </ScrollScreen>
        )}
      </QueryView>
      {chooser === 'sheet' && (
        <PickerSheet {...listProps} title={t('detail.compare.choose')} onClose={closeChooser} />
      )}
    </>
  );
}
