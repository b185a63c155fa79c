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

import { BadgeColumn } from './badge-column';

export function InventorySection(): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const { data: items = [] } = useRecordQuery(loadStockItems);
  const flags = items.flatMap((item) => getItemFlags(item, today));

  const badges = ITEM_FLAGS.map((flag) => {
    const count = flags.filter((other) => other === flag).length;
    const label = t(`inventory.flagCounts.${flag}`, { count });
    return count > 0 && <Badge key={flag} tone={FLAG_TONES[flag]} label={label} />;
  });

  return (
    <Section title={t('inventory.title')}>
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category="inventory" />}
          title={t('inventory.supplies')}
          detail={<BadgeColumn>{badges}</BadgeColumn>}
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
