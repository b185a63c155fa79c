import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { MIN_COMPARED_ANIMALS } from '@/domain/compare/comparison';

import { ComparisonChart } from './comparison-chart';
import { ComparisonPicker } from './comparison-picker';
import { ComparisonTable } from './comparison-table';
import { useComparison } from './use-comparison';

export function CompareScreen(): ReactNode {
  const { t } = useTranslation();
  const comparison = useComparison();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <>
      <ScreenHeader
        title={t('detail.compare.title')}
        actions={<IconButton icon="add" label={t('detail.compare.change')} onPress={openPicker} />}
      />
      <QueryView query={comparison.query}>
        {(animals) => (
          <ScrollScreen>
            {comparison.isOverLimit && !isPickerOpen && (
              <Banner tone="warning" message={t('detail.compare.limit')} />
            )}
            {animals.length >= MIN_COMPARED_ANIMALS ? (
              <>
                <ComparisonChart animals={animals} />
                <ComparisonTable animals={animals} onRemove={comparison.toggleAnimal} />
              </>
            ) : (
              <EmptyState
                icon="compare"
                title={t('detail.compare.emptyTitle')}
                hint={
                  animals[0]
                    ? t('detail.compare.oneAnimalHint', { name: animals[0].name })
                    : t('detail.compare.emptyHint')
                }
                action={{ label: t('detail.compare.choose'), icon: 'add', onPress: openPicker }}
              />
            )}
          </ScrollScreen>
        )}
      </QueryView>
      {isPickerOpen && (
        <ComparisonPicker comparison={comparison} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
