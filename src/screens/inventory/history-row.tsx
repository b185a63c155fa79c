import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatQuantity } from '@/components/inventory/stock-text';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { readAdjustment } from '@/domain/inventory/inventory-actions';
import type { StockHistoryEntry } from '@/domain/inventory/stock-history';
import { useFormatters } from '@/hooks/use-formatters';

/** What a feeding took changes with that feeding, so its row opens the feeding. */
function openEntry({ id, inventoryItemId, feedingId, animalName }: StockHistoryEntry): void {
  if (feedingId !== null && animalName !== null) {
    router.push({ pathname: '/log/feeding', params: { id: feedingId } });
  } else {
    const params = { id: inventoryItemId, adjustmentId: id };
    router.push({ pathname: '/inventory/[id]/adjust', params });
  }
}

export function HistoryRow({ entry, unit }: { entry: StockHistoryEntry; unit: string }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { kind, quantity } = readAdjustment(entry);
  const feedingTitle =
    entry.animalName === null
      ? t('inventory.history.fedUnknown')
      : t('inventory.history.fed', { name: entry.animalName });

  return (
    <ListRow
      title={entry.feedingId === null ? t(`inventory.history.${kind}`) : feedingTitle}
      subtitle={formatters.formatDayAndTime(entry.adjustedAt)}
      detail={
        <Text variant="figureSmall" color={kind === 'restock' ? 'accent' : 'text'}>
          {t(`inventory.history.figures.${kind}`, {
            quantity: formatQuantity(quantity, unit, formatters),
          })}
        </Text>
      }
      indicator={null}
      onPress={() => openEntry(entry)}
    />
  );
}
