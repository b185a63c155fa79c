import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { QueryView } from '@/components/query-view';
import { GroupedRow } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SectionHeader } from '@/components/section';
import { loadBatchAnimals, type BatchAnimal } from '@/domain/care/batch-feeding';
import { toBatchScope, type BatchScope } from '@/domain/care/batch-scope';
import { useRecordQuery } from '@/hooks/use-record-query';
import { goBack } from '@/navigation/go-back';

import { useCareParams } from '../care/care-params';
import { BatchFooter } from './batch-footer';
import { toBatchItems, type BatchItem } from './batch-items';
import { BatchOptions } from './batch-options';
import { BatchRow } from './batch-row';
import { MealSheet } from './meal-sheet';
import { ThawCard } from './thaw-card';
import { useBatchFeeding } from './use-batch-feeding';

export function BatchFeedingScreen(): ReactNode {
  const { t } = useTranslation();
  const scope = toBatchScope(useCareParams()) ?? { type: 'due' };

  return (
    <>
      <ScreenHeader
        title={t('care.batchFeeding.title')}
        leading={<IconButton icon="close" label={t('common.actions.close')} onPress={goBack} />}
      />
      <QueryView query={useRecordQuery(loadBatchAnimals)}>
        {(animals) =>
          animals.length > 0 ? (
            <BatchList key={JSON.stringify(scope)} allAnimals={animals} initialScope={scope} />
          ) : (
            <ScrollScreen>
              <FirstAnimalState />
            </ScrollScreen>
          )
        }
      </QueryView>
    </>
  );
}

interface BatchListProps {
  allAnimals: BatchAnimal[];
  initialScope: BatchScope;
}

function BatchList({ allAnimals, initialScope }: BatchListProps): ReactNode {
  const { t } = useTranslation();
  const model = useBatchFeeding(allAnimals, initialScope);
  const { animals, scope, setScope, entries$, changeEntries } = model;
  const [editedAnimals, setEditedAnimals] = useState<BatchAnimal[] | null>(null);
  const hasRacks = animals.some((animal) => animal.rackName !== null);
  const emptyKey = scope.type === 'due' ? 'noneDue' : 'noneLeft';

  function renderItem({ item }: { item: BatchItem }): ReactElement {
    if (item.type === 'header') {
      const title = t(hasRacks ? 'care.batchFeeding.noRack' : 'care.batchFeeding.animals');
      return <SectionHeader title={item.rackName ?? title} detail={item.animalCount} />;
    }
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <BatchRow
          animal={item.animal}
          entries$={entries$}
          onChange={changeEntries}
          onEditMeal={setEditedAnimals}
        />
      </GroupedRow>
    );
  }

  return (
    <>
      <ListScreen
        data={toBatchItems(animals)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <>
            <BatchOptions model={model} />
            <ThawCard
              animals={animals}
              entries$={entries$}
              changeEntries={changeEntries}
              onEditMeal={setEditedAnimals}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            title={t(`care.batchFeeding.${emptyKey}.title`)}
            hint={t(`care.batchFeeding.${emptyKey}.hint`)}
            action={{
              label: t('care.batchFeeding.showAll'),
              onPress: () => setScope({ type: 'all' }),
            }}
          />
        }
        footer={animals.length > 0 && <BatchFooter model={model} />}
      />
      {editedAnimals && (
        <MealSheet
          animals={editedAnimals}
          entries$={entries$}
          changeEntries={changeEntries}
          onClose={() => setEditedAnimals(null)}
        />
      )}
    </>
  );
}
