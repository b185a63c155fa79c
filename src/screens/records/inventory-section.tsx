import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { CategoryIcon } from '@/components/category-icon';
import { FLAG_TONES } from '@/components/inventory/item-row';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { loadStockItems } from '@/domain/inventory/inventory-queries';
import { getItemFlags, ITEM_FLAGS } from '@/domain/inventory/item-flags';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinCaption } from '@/utils/text';

export function InventorySection(): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const { data: items = [] } = useRecordQuery(loadStockItems);
  const flags = items.flatMap((item) => getItemFlags(item, today));

  // The most urgent flag is the badge. Three stacked badges would triple the row's height.
  const [urgent, ...others] = ITEM_FLAGS.flatMap((flag) => {
    const count = flags.filter((other) => other === flag).length;
    return count > 0 ? { flag, label: t(`inventory.flagCounts.${flag}`, { count }) } : [];
  });

  return (
    <Section title={t('inventory.title')}>
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category="inventory" />}
          title={t('inventory.supplies')}
          subtitle={joinCaption(...others.map(({ label }) => label))}
          detail={urgent && <Badge tone={FLAG_TONES[urgent.flag]} label={urgent.label} />}
          onPress={() => router.push('/inventory')}
        />
        <ListRow
          leading={<CategoryIcon category="inventory" icon="cart" />}
          title={t('inventory.shopping.title')}
          onPress={() => router.push('/inventory/shopping-list')}
        />
      </RowGroup>
    </Section>
  );
}
