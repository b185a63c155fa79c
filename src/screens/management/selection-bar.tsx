import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { CategoryButton, CategoryButtonRow } from '@/components/category-button';
import { EnclosurePicker } from '@/components/enclosure/enclosure-picker';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { Action } from '@/database/record-store';
import { archiveAnimals, moveAnimals } from '@/domain/animals/animal-actions';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import { MAX_COMPARED_ANIMALS, MIN_COMPARED_ANIMALS } from '@/domain/compare/comparison';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';

interface SelectionBarProps {
  selectedAnimals: AnimalSummary[];
  isAllSelected: boolean;
  onToggleAll(): void;
  /** Ends the selection, also once an action has taken it. */
  onDone(): void;
}

export function SelectionBar(props: SelectionBarProps): ReactNode {
  const { selectedAnimals, isAllSelected, onToggleAll, onDone } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const [isMoving, setIsMoving] = useState(false);
  const ids = selectedAnimals.map(({ id }) => id);
  const activeIds = selectedAnimals.filter(({ status }) => status === 'active').map(({ id }) => id);
  const isOverCompareLimit = ids.length > MAX_COMPARED_ANIMALS;

  function openScreen(
    pathname: '/compare' | '/batch-feeding' | '/batch-weighing' | '/labels',
    animalIds: string[],
  ): void {
    router.push({ pathname, params: { animalIds: animalIds.join() } });
    onDone();
  }

  function runAction(action: Action<void>, undoMessage: string): void {
    write(action, { undoMessage }).then(onDone, showErrorToast);
  }

  return (
    <>
      <View style={styles.summary}>
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.actions.cancel')}
          onPress={onDone}
        />
        <Text variant="rowTitle" aria-live="polite" style={styles.count}>
          {t('animals.selection.count', { count: ids.length })}
        </Text>
        <IconButton
          icon="qrCode"
          variant="plain"
          label={t('labels.openMany')}
          isDisabled={ids.length === 0}
          onPress={() => openScreen('/labels', ids)}
        />
        <Button
          variant="plain"
          isCompact
          label={t(isAllSelected ? 'animals.selection.none' : 'animals.selection.all')}
          onPress={onToggleAll}
        />
      </View>
      {isOverCompareLimit && (
        <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
          {t('detail.compare.limit')}
        </Text>
      )}
      <CategoryButtonRow>
        <CategoryButton
          category="shed"
          icon="compare"
          label={t('animals.selection.compare')}
          isDisabled={ids.length < MIN_COMPARED_ANIMALS || isOverCompareLimit}
          onPress={() => openScreen('/compare', ids)}
        />
        <CategoryButton
          category="feeding"
          label={t('animals.selection.feed')}
          isDisabled={activeIds.length === 0}
          onPress={() => openScreen('/batch-feeding', activeIds)}
        />
        <CategoryButton
          category="weight"
          label={t('animals.selection.weigh')}
          isDisabled={activeIds.length === 0}
          onPress={() => openScreen('/batch-weighing', activeIds)}
        />
        <CategoryButton
          category="environment"
          icon="move"
          label={t('animals.selection.move')}
          isDisabled={ids.length === 0}
          onPress={() => setIsMoving(true)}
        />
        <CategoryButton
          category="note"
          icon="archive"
          label={t('animals.selection.archive')}
          isDisabled={activeIds.length === 0}
          onPress={() =>
            runAction(
              (writer) => archiveAnimals(writer, activeIds),
              t('animals.selection.archived', { count: activeIds.length }),
            )
          }
        />
      </CategoryButtonRow>
      {isMoving && (
        <EnclosurePicker
          title={t('animals.selection.moveTitle')}
          onSelect={(enclosureId) =>
            runAction(
              (writer) => moveAnimals(writer, ids, enclosureId),
              t('animals.selection.moved', { count: ids.length }),
            )
          }
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.md,
  },
  count: { flexGrow: 1 },
});
