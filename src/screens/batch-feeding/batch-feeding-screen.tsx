import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { QueryView } from '@/components/query-view';
import { GroupedRow } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SectionHeader } from '@/components/section';
import { ModalSheet } from '@/components/sheet';
import { spacing } from '@/constants/theme';
import { loadBatchAnimals, type BatchAnimal } from '@/domain/care/batch-feeding';
import { toBatchScope, type BatchScope } from '@/domain/care/batch-scope';
import { useRecordQuery } from '@/hooks/use-record-query';
import { goBack } from '@/navigation/go-back';

import { useCareParams } from '../care/care-params';
import { LabelScanner } from '../scan/label-scanner';
import { BatchFooter } from './batch-footer';
import { toBatchItems, type BatchItem } from './batch-items';
import { BatchOptions } from './batch-options';
import { BatchRow } from './batch-row';
import { MealSheet } from './meal-sheet';
import { ScanHighlight } from './scan-highlight';
import { ThawCard } from './thaw-card';
import { useBatchFeeding } from './use-batch-feeding';
import { useBatchScan } from './use-batch-scan';

export function BatchFeedingScreen(): ReactNode {
  const { t } = useTranslation();
  const scope = toBatchScope(useCareParams()) ?? { type: 'due' };
  const query = useRecordQuery(loadBatchAnimals);
  const [isScanning, setIsScanning] = useState(false);

  return (
    <>
      <ScreenHeader
        title={t('care.batchFeeding.title')}
        leading={<IconButton icon="close" label={t('common.actions.close')} onPress={goBack} />}
        actions={
          Boolean(query.data?.length) && (
            <IconButton
              icon="scan"
              label={t('labels.scan.title')}
              onPress={() => setIsScanning(true)}
            />
          )
        }
      />
      <QueryView query={query}>
        {(animals) =>
          animals.length > 0 ? (
            <BatchList
              key={JSON.stringify(scope)}
              allAnimals={animals}
              initialScope={scope}
              isScanning={isScanning}
              onCloseScanner={() => setIsScanning(false)}
            />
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
  isScanning: boolean;
  onCloseScanner(): void;
}

function BatchList(props: BatchListProps): ReactNode {
  const { allAnimals, initialScope, isScanning, onCloseScanner } = props;
  const { t } = useTranslation();
  const model = useBatchFeeding(allAnimals, initialScope);
  const { animals, scope, setScope, entries$, changeEntries } = model;
  const [editedAnimals, setEditedAnimals] = useState<BatchAnimal[] | null>(null);
  const listRef = useRef<FlashListRef<BatchItem>>(null);
  const items = toBatchItems(animals);
  const { scannedId, handleScan } = useBatchScan(model, items, listRef, onCloseScanner);
  const hasRacks = animals.some((animal) => animal.rackName !== null);
  const emptyKey = scope.type === 'due' ? 'noneDue' : 'noneLeft';

  function renderItem({ item, index }: { item: BatchItem; index: number }): ReactElement {
    if (item.type === 'header') {
      const title = t(hasRacks ? 'care.batchFeeding.noRack' : 'care.batchFeeding.animals');
      return (
        <View style={index > 0 && styles.rackHeading}>
          <SectionHeader title={item.rackName ?? title} detail={item.animalCount} />
        </View>
      );
    }
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <BatchRow
          animal={item.animal}
          entries$={entries$}
          onChange={changeEntries}
          onEditMeal={setEditedAnimals}
        />
        {item.key === scannedId && <ScanHighlight />}
      </GroupedRow>
    );
  }

  return (
    <>
      <ListScreen
        ref={listRef}
        data={items}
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
        isEmptyStateCentered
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
      {isScanning && (
        <ModalSheet title={t('labels.scan.title')} onClose={onCloseScanner}>
          <LabelScanner hint={t('labels.scan.batchHint')} onAnimal={handleScan} />
        </ModalSheet>
      )}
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

const styles = StyleSheet.create({ rackHeading: { paddingTop: spacing.sm } });
