import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { CategoryIcon } from '@/components/category-icon';
import { formatQuantity } from '@/components/inventory/stock-text';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import type { IconName } from '@/constants/icons';
import { readAdjustment, type AdjustmentKind } from '@/domain/inventory/inventory-actions';
import type { StockHistoryEntry } from '@/domain/inventory/stock-history';
import { useFormatters } from '@/hooks/use-formatters';

const KIND_ICONS: Record<AdjustmentKind, IconName> = {
  restock: 'cart',
  use: 'inventory',
  count: 'task',
};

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
  const { animalId: id, animalName: name, coverAssetId } = entry;
  const feedingTitle =
    name === null ? t('inventory.history.fedUnknown') : t('inventory.history.fed', { name });

  return (
    <ListRow
      leading={
        id !== null && name !== null ? (
          <AnimalAvatar animal={{ id, name, coverAssetId }} />
        ) : (
          <CategoryIcon category="inventory" icon={KIND_ICONS[kind]} size={42} />
        )
      }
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
