import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { buildFeedings, type BatchAnimal } from '@/domain/care/batch-feeding';
import { sumMeals } from '@/domain/care/meals';
import { loadStockItems } from '@/domain/inventory/inventory-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describeFood } from '@/i18n/describe-meal';

import { StockOffer, ThawStock } from './thaw-stock';
import type { BatchFeedingModel } from './use-batch-feeding';

interface ThawCardProps extends Pick<BatchFeedingModel, 'animals' | 'entries$' | 'changeEntries'> {
  onEditMeal(animals: BatchAnimal[]): void;
}

/** The food of every animal that is not skipped, and an offer for those without one. */
export function ThawCard(props: ThawCardProps): ReactNode {
  const { animals, entries$, changeEntries, onEditMeal } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const feedings = useValue(() => buildFeedings(animals, entries$.get()));
  const { data: items = [] } = useRecordQuery(loadStockItems);
  const totals = sumMeals(feedings);
  const idsWithoutFood = new Set(
    feedings.filter((feeding) => feeding.foodLabel === '').map((feeding) => feeding.animalId),
  );

  return (
    <>
      {totals.length > 0 && (
        <Card style={styles.card}>
          <Text role="heading" variant="label" color="textSecondary">
            {t('care.batchFeeding.toThaw')}
          </Text>
          <View style={styles.totals}>
            {totals.map((total) => (
              <View key={total.foodLabel} accessible style={styles.total}>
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
      {idsWithoutFood.size > 0 && (
        <Banner
          message={t('care.batchFeeding.withoutFood', { count: idsWithoutFood.size })}
          action={{
            label: t('care.batchFeeding.chooseFood'),
            onPress: () => onEditMeal(animals.filter(({ id }) => idsWithoutFood.has(id))),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.xs },
  total: { maxWidth: '100%' },
});
