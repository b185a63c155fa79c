import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { FLAG_TONES, ItemBadges, ItemIcon } from '@/components/inventory/item-row';
import { formatQuantity } from '@/components/inventory/stock-text';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { loadShoppingList } from '@/domain/inventory/food-forecast';
import type { StockItem } from '@/domain/inventory/inventory-queries';
import { getItemFlags } from '@/domain/inventory/item-flags';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinCaption } from '@/utils/text';

/** The quantity with its flags, the expiry, and how long scheduled meals make it last. */
export function ItemSummary({ item }: { item: StockItem }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { today, formatDate, formatDay, formatRelativeDay } = formatters;
  const { data: shoppingList } = useRecordQuery(loadShoppingList, today);
  const forecast = shoppingList?.foods.find((food) => food.item?.id === item.id);
  const [flag] = getItemFlags(item, today);
  const shortageKey = item.quantity > 0 ? 'runsOut' : 'neededBy';
  const format = (quantity: number): string => formatQuantity(quantity, item.unit, formatters);

  return (
    <>
      <Card accessible>
        <View style={styles.heading}>
          <View style={styles.texts}>
            <Text variant="label" color="textSecondary">
              {t('inventory.form.quantity')}
            </Text>
            <Text variant="figureLarge">{format(item.quantity)}</Text>
            <Text variant="caption" color="textSecondary">
              {joinCaption(
                t(`inventory.categories.${item.category}`),
                item.lowThreshold !== null &&
                  t('inventory.detail.lowAt', { quantity: format(item.lowThreshold) }),
              )}
            </Text>
          </View>
          <ItemIcon category={item.category} size={52} />
        </View>
        {flag && (
          <View style={styles.badges}>
            <ItemBadges item={item} />
          </View>
        )}
      </Card>
      {(forecast ?? item.expiresOn) && (
        <FigureGrid>
          {forecast && (
            <FigureTile
              label={t(`inventory.detail.${forecast.runsOutOn ? shortageKey : 'lasts'}`)}
              value={
                forecast.runsOutOn ? formatDay(forecast.runsOutOn) : t('inventory.detail.lastsLong')
              }
              caption={t('inventory.detail.needed', { quantity: format(forecast.neededQuantity) })}
              tone={forecast.purchaseQuantity > 0 ? 'warning' : undefined}
            />
          )}
          {item.expiresOn && (
            <FigureTile
              label={t('inventory.detail.expires')}
              value={formatDate(item.expiresOn)}
              caption={formatRelativeDay(item.expiresOn)}
              tone={flag && flag !== 'low' ? FLAG_TONES[flag] : undefined}
            />
          )}
        </FigureGrid>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
