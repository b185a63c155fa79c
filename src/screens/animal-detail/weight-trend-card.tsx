import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { createTimeAxis } from '@/components/chart/chart-axes';
import { LineChart } from '@/components/chart/line-chart';
import { toPointsByDate } from '@/components/chart/weight-points';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { saveSetting } from '@/domain/settings/settings';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { useWrite } from '@/hooks/use-write';
import { describeWeightChange } from '@/i18n/describe-weight-change';
import { showErrorToast } from '@/state/toast';
import { convertToGrams, type WeightUnit } from '@/utils/weight-unit';

import { WeightUnitControl } from '../care/weight-unit-control';
import type { SectionProps } from './section-props';

export function WeightTrendCard({ animal }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const { weightUnit, formatWeight } = formatters;
  const [first] = animal.weights;
  const last = animal.weights.at(-1);
  if (!first || !last) return null;

  const title = (
    <Text role="heading" variant="label" color="textSecondary">
      {t('detail.weight.trend')}
    </Text>
  );
  if (first === last) {
    return (
      <Card style={styles.card}>
        {title}
        <Text color="textSecondary">{t('detail.weight.needsSecond')}</Text>
      </Card>
    );
  }

  function changeUnit(unit: WeightUnit): void {
    write((writer) => saveSetting(writer, 'weightUnit', unit)).catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={!isLargeText && styles.summary}>
          {title}
          <Text variant="figure" color={last.grams > first.grams ? 'accent' : 'text'}>
            {describeWeightChange(first.grams, last.grams, formatters)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('detail.weight.range', {
              first: formatWeight(first.grams),
              last: formatWeight(last.grams),
            })}
          </Text>
        </View>
        <View style={!isLargeText && styles.units}>
          <WeightUnitControl value={weightUnit} onChange={changeUnit} />
        </View>
      </View>
      <LineChart
        series={[
          { label: t('care.kinds.weight'), points: toPointsByDate(animal.weights, weightUnit) },
        ]}
        xAxis={createTimeAxis(formatters)}
        hasArea
        formatValue={(value) => formatWeight(convertToGrams(value, weightUnit))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedHeader: { gap: spacing.sm },
  summary: { flex: 1, gap: 2 },
  units: { width: 138 },
});
