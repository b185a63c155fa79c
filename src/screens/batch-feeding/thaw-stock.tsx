import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { describeShortStock, describeStock } from '@/components/inventory/stock-text';
import { Text } from '@/components/text';
import type { BatchEntries, buildFeedings } from '@/domain/care/batch-feeding';
import type { Meal } from '@/domain/care/meals';
import { findItemForFood, findItemForMeal } from '@/domain/inventory/food-match';
import type { StockItem } from '@/domain/inventory/inventory-queries';
import { roundQuantity } from '@/domain/inventory/stock-level';
import { useFormatters } from '@/hooks/use-formatters';

interface ThawStockProps {
  total: Meal;
  /** Every food of the batch, because two of them can come from one item. */
  totals: Meal[];
  items: StockItem[];
}

/** "31 in stock", or "Only 2 in stock" when the batch needs more. */
export function ThawStock({ total, totals, items }: ThawStockProps): ReactNode {
  const formatters = useFormatters();
  const item = findItemForMeal(items, total);
  if (!item) return null;

  const neededQuantity = totals
    .filter((other) => findItemForMeal(items, other) === item)
    .reduce((sum, { quantity }) => sum + quantity, 0);

  return roundQuantity(neededQuantity) > item.quantity ? (
    <Text variant="captionStrong" color="warning">
      {describeShortStock(item.quantity, item.unit, formatters)}
    </Text>
  ) : (
    <Text variant="caption" color="textSecondary">
      {describeStock(item.quantity, item.unit, formatters)}
    </Text>
  );
}

interface StockOfferProps {
  feedings: ReturnType<typeof buildFeedings>;
  items: StockItem[];
  changeEntries(changes: BatchEntries): void;
}

/** Links every meal that takes no stock to the item of its name, in one step. */
export function StockOffer({ feedings, items, changeEntries }: StockOfferProps): ReactNode {
  const { t } = useTranslation();
  const itemIds = new Set<string | null>(items.map(({ id }) => id));
  const unlinkedFeedings = feedings.filter(({ inventoryItemId }) => !itemIds.has(inventoryItemId));
  const foodLabels = new Set(unlinkedFeedings.map(({ foodLabel }) => foodLabel));
  const itemsByFood = new Map(
    [...foodLabels].map((label) => [label, findItemForFood(items, label)]),
  );

  const changes: BatchEntries = {};
  for (const { animalId, accepted, foodLabel, quantity } of unlinkedFeedings) {
    const item = itemsByFood.get(foodLabel);
    if (!item) continue;
    changes[animalId] = {
      result: accepted === 'refused' ? 'refused' : 'eaten',
      meal: { foodLabel, quantity, inventoryItemId: item.id },
    };
  }
  const count = Object.keys(changes).length;
  if (count === 0) return null;

  return (
    <Banner
      icon="inventory"
      message={t('inventory.feeding.unlinked', { count })}
      action={{ label: t('inventory.feeding.item'), onPress: () => changeEntries(changes) }}
    />
  );
}
