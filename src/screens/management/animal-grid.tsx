import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import type { ListControls } from '@/components/list-detail';
import { ListScreen } from '@/components/list-screen';
import { GroupedRow } from '@/components/row-group';
import { useContentPadding } from '@/components/use-content-padding';
import { spacing } from '@/constants/theme';
import type { AnimalGridItem } from '@/domain/animals/animal-queries';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { AnimalCard } from './animal-card';
import { AnimalFilterBar } from './animal-filter-bar';
import { AnimalListRow } from './animal-list-row';
import { SelectionBar } from './selection-bar';
import { useAnimalGrid } from './use-animal-grid';
import { useAnimalSelection } from './use-animal-selection';

const GRID_MAX_WIDTH = 1100;
const CARD_GAP = spacing.md;
const CARD_MIN_WIDTH = 180;

interface AnimalGridProps extends ListControls {
  animals: AnimalGridItem[];
  /** Scrolls above the search field. */
  header: ReactNode;
}

export function AnimalGrid({ animals, header, openId, onOpen }: AnimalGridProps): ReactNode {
  const { t } = useTranslation();
  const { filter, visibleAnimals, isListView, changeFilter, showAllAnimals } =
    useAnimalGrid(animals);
  const { selectedIds, selectAnimals, toggleAnimal, endSelection } = useAnimalSelection();
  const { contentWidth, onLayout } = useContentPadding(GRID_MAX_WIDTH);
  const cardColumnCount = useIsLargeText()
    ? Math.max(1, Math.floor(contentWidth / (2 * CARD_MIN_WIDTH)))
    : Math.max(2, Math.floor(contentWidth / CARD_MIN_WIDTH));
  const columnCount = isListView ? 1 : cardColumnCount;
  const isAllSelected = visibleAnimals.every(({ id }) => selectedIds?.has(id));

  function renderAnimal({ item, index }: ListRenderItemInfo<AnimalGridItem>): ReactElement {
    const itemProps = {
      animal: item,
      isSelected: selectedIds?.has(item.id),
      isOpen: !selectedIds && item.id === openId,
      onPress: selectedIds ? toggleAnimal : onOpen,
      onLongPress: toggleAnimal,
    };
    if (isListView) {
      return (
        <GroupedRow isFirst={index === 0} isLast={index === visibleAnimals.length - 1}>
          <AnimalListRow {...itemProps} />
        </GroupedRow>
      );
    }
    // Each column gives up the same total padding, so that all cards have one width.
    const paddingLeft = ((index % columnCount) * CARD_GAP) / columnCount;
    const paddingRight = CARD_GAP - CARD_GAP / columnCount - paddingLeft;
    return (
      <View style={{ paddingLeft, paddingRight, paddingBottom: CARD_GAP }}>
        <AnimalCard {...itemProps} />
      </View>
    );
  }

  return (
    <View style={styles.grid} onLayout={onLayout}>
      <ListScreen
        // FlashList would keep the cards' heights for the rows.
        key={isListView ? 'list' : 'grid'}
        data={visibleAnimals}
        numColumns={columnCount}
        maxWidth={isListView ? undefined : GRID_MAX_WIDTH}
        keyExtractor={(animal) => animal.id}
        renderItem={renderAnimal}
        header={
          <>
            {header}
            <AnimalFilterBar
              animals={animals}
              filter={filter}
              onChange={changeFilter}
              isSelecting={selectedIds !== null}
              onToggleSelecting={selectedIds ? endSelection : () => selectAnimals([])}
            />
          </>
        }
        footer={
          selectedIds && (
            <SelectionBar
              selectedAnimals={animals.filter(({ id }) => selectedIds.has(id))}
              isAllSelected={isAllSelected}
              onToggleAll={() =>
                selectAnimals(isAllSelected ? [] : visibleAnimals.map(({ id }) => id))
              }
              onDone={endSelection}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('common.search.noMatchesTitle')}
            hint={t('animals.grid.noMatchesHint')}
            action={{ label: t('animals.grid.showAll'), onPress: showAllAnimals }}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
