import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Tone } from '@/constants/theme';
import type { StockItem } from '@/domain/inventory/inventory-queries';
import { getItemFlags, type ItemFlag } from '@/domain/inventory/item-flags';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';

import { Badge } from '../badge';
import { CategoryIcon } from '../category-icon';
import { ListRow } from '../list-row';
import { Text } from '../text';
import { describeExpiry, describeStock, formatQuantity } from './stock-text';

const CATEGORY_ICONS: Record<StockItem['category'], IconName> = {
  food: 'feeding',
  substrate: 'shed',
  supplement: 'supplement',
  medicine: 'health',
  other: 'inventory',
};

export const FLAG_TONES: Record<ItemFlag, Tone> = {
  expired: 'danger',
  expiringSoon: 'warning',
  low: 'warning',
};

export function openItem(id: string): void {
  router.push({ pathname: '/inventory/[id]', params: { id } });
}

export function ItemIcon({
  category,
  size,
}: Pick<StockItem, 'category'> & { size?: number }): ReactNode {
  return <CategoryIcon category="inventory" icon={CATEGORY_ICONS[category]} size={size} />;
}

/** One badge for each of the item's flags. */
export function ItemBadges({ item }: { item: StockItem }): ReactNode {
  const { t } = useTranslation();
  return getItemFlags(item, useFormatters().today).map((flag) => (
    <Badge
      key={flag}
      label={t(`inventory.flags.${flag === 'low' && item.quantity === 0 ? 'empty' : flag}`)}
      tone={FLAG_TONES[flag]}
    />
  ));
}

interface ItemRowProps {
  item: StockItem;
  /** Leaves out the quantity figure, for a list of flagged items. */
  isAlert?: boolean;
}

export function ItemRow({ item, isAlert = false }: ItemRowProps): ReactNode {
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const [flag] = getItemFlags(item, formatters.today);

  return (
    <ListRow
      leading={<ItemIcon category={item.category} size={42} />}
      title={item.name}
      titleColor={flag === 'expired' ? 'danger' : undefined}
      subtitle={
        isAlert && flag === 'low'
          ? describeStock(item.quantity, item.unit, formatters)
          : describeExpiry(item, formatters)
      }
      detail={
        <View style={[styles.detail, isLargeText && styles.stackedDetail]}>
          {!isAlert && (
            <Text variant="figureSmall">
              {formatQuantity(item.quantity, item.unit, formatters)}
            </Text>
          )}
          <ItemBadges item={item} />
        </View>
      }
      indicator={null}
      onPress={() => openItem(item.id)}
    />
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xs },
  stackedDetail: { alignItems: 'flex-start' },
});
