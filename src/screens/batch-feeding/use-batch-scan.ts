import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { AnimalSummary } from '@/domain/animals/animal-queries';
import type { BatchScope } from '@/domain/care/batch-scope';

import type { ScanHandler } from '../scan/use-label-scanner';
import type { BatchItem } from './batch-items';
import type { BatchFeedingModel } from './use-batch-feeding';

interface BatchScan {
  /** The latest scanned animal, until the keeper chooses another scope. */
  scannedId: string | null;
  handleScan: ScanHandler;
}

/** Scrolls the list to a scanned animal. One outside the batch joins it only on request. */
export function useBatchScan(
  { animals, scope, setScope }: BatchFeedingModel,
  items: BatchItem[],
  listRef: RefObject<FlashListRef<BatchItem> | null>,
  closeScanner: () => void,
): BatchScan {
  const { t } = useTranslation();
  const [scan, setScan] = useState<{ animalId: string; scope: BatchScope } | null>(null);
  const scannedId = scan?.scope === scope ? scan.animalId : null;
  const index = items.findIndex(({ key }) => key === scannedId);

  useEffect(() => {
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [listRef, scan, index]);

  function showAnimal({ id, name }: AnimalSummary, nextScope: BatchScope): void {
    setScope(nextScope);
    setScan({ animalId: id, scope: nextScope });
    closeScanner();
    AccessibilityInfo.announceForAccessibility(t('labels.scan.found', { name }));
  }

  const handleScan: ScanHandler = (animal) => {
    const { id, name, status } = animal;
    const animalIds = animals.map((member) => member.id);
    if (animalIds.includes(id)) {
      showAnimal(animal, scope);
      return null;
    }
    if (status !== 'active') return { message: t('labels.scan.inactive', { name }) };
    return {
      message: t('labels.scan.outsideBatch', { name }),
      action: {
        label: t('labels.scan.addToBatch'),
        onPress: () => showAnimal(animal, { type: 'selection', animalIds: [...animalIds, id] }),
      },
    };
  };

  return { scannedId, handleScan };
}
