import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { SwitchField } from '@/components/form/switch-field';
import { describeShortage } from '@/components/inventory/stock-text';
import { RowGroup } from '@/components/row-group';
import { usesStock } from '@/domain/inventory/feeding-stock';
import { loadStockItems } from '@/domain/inventory/inventory-queries';
import { getStockOutlook } from '@/domain/inventory/stock-level';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { parseDecimal } from '@/utils/parse-decimal';

import type { FeedingFormModel } from './use-feeding-form';

/** What the feeding does to its stock item: the choice for refused food, and any warning. */
export function FeedingStockFields({ model }: { model: FeedingFormModel }): ReactNode {
  const { control } = model.form;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [meal, accepted, isRefusalCounted, usedAt] = useWatch({
    control,
    name: ['meal', 'accepted', 'isRefusalCounted', 'date'],
  });
  const item = useRecordQuery(loadStockItems).data?.find(({ id }) => id === meal.inventoryItemId);
  if (!item) return null;

  const { stockAdjustment } = model.subject;
  const previous = stockAdjustment?.inventoryItemId === item.id ? stockAdjustment : null;
  const quantity = Number(parseDecimal(meal.quantity, formatters.separators));
  const outlook = usesStock({ accepted, quantity, isFoodReturned: !isRefusalCounted })
    ? getStockOutlook(item, { quantity, usedAt }, previous)
    : null;
  const shortage = describeShortage(outlook, item.unit, formatters);

  return (
    <>
      {accepted === 'refused' && (
        <RowGroup>
          <SwitchField
            control={control}
            name="isRefusalCounted"
            label={t('inventory.feeding.isStockUsed')}
            hint={t('inventory.feeding.isStockUsedHint')}
          />
        </RowGroup>
      )}
      {shortage && <Banner tone="warning" message={shortage} />}
      {outlook?.type === 'counted' && <Banner message={t('inventory.counted')} />}
    </>
  );
}
