import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { buildFeedings, getOfferedMeals, type BatchAnimal } from '@/domain/care/batch-feeding';
import { sumMeals } from '@/domain/care/meals';
import { loadStockItems } from '@/domain/inventory/inventory-queries';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describeFood, getPreparationVerb } from '@/i18n/describe-meal';

import { StockOffer, ThawStock } from './thaw-stock';
import type { BatchFeedingModel } from './use-batch-feeding';

interface ThawCardProps extends Pick<BatchFeedingModel, 'animals' | 'entries$' | 'changeEntries'> {
  onEditMeal(animals: BatchAnimal[]): void;
}

/**
 * The sum of each food, and an offer for the animals without one. A skipped food stays listed at
 * 0, because a card that shrank would move the rows under the keeper's finger.
 */
export function ThawCard(props: ThawCardProps): ReactNode {
  const { animals, entries$, changeEntries, onEditMeal } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const feedings = useValue(() => buildFeedings(animals, entries$.get()));
  const { data: items = [] } = useRecordQuery(loadStockItems);
  const meals = useValue(() => getOfferedMeals(animals, entries$.get()));
  const totals = sumMeals(meals);
  const animalsWithoutFood = animals.filter((_, index) => meals[index]?.foodLabel === '');

  return (
    <>
      {totals.length > 0 && (
        <Card style={styles.card}>
          <Text role="heading" variant="label" color="textSecondary">
            {t(`care.batchFeeding.totals.${getPreparationVerb(totals)}`)}
          </Text>
          <View style={styles.totals}>
            {totals.map((total) => (
              <View
                key={total.foodLabel}
                accessible
                style={isLargeText ? styles.wideTotal : styles.total}
              >
                <Text>
                  <Text variant="figure">{formatNumber(total.quantity)}</Text> {describeFood(total)}
                </Text>
                <ThawStock total={total} totals={totals} items={items} />
              </View>
            ))}
          </View>
        </Card>
      )}
      <StockOffer feedings={feedings} items={items} changeEntries={changeEntries} />
      {animalsWithoutFood.length > 0 && (
        <Banner
          message={t('care.batchFeeding.withoutFood', { count: animalsWithoutFood.length })}
          action={{
            label: t('care.batchFeeding.chooseFood'),
            onPress: () => onEditMeal(animalsWithoutFood),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  total: { width: '50%', paddingRight: spacing.sm },
  wideTotal: { width: '100%' },
});
