import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { createAgeAxis, createTimeAxis } from '@/components/chart/chart-axes';
import { LineChart } from '@/components/chart/line-chart';
import { toPointsByAge, toPointsByDate } from '@/components/chart/weight-points';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { ComparedAnimal } from '@/domain/compare/comparison';
import { useFormatters } from '@/hooks/use-formatters';
import { convertToGrams } from '@/utils/weight-unit';

const AXES = ['date', 'age'] as const;

export function ComparisonChart({ animals }: { animals: ComparedAnimal[] }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { weightUnit, formatWeight } = formatters;
  const [axis, setAxis] = useState<(typeof AXES)[number]>('date');
  const isByAge = axis === 'age';

  const series = animals.map(({ name, weights, hatchDate }) => ({
    label: name,
    points: isByAge
      ? toPointsByAge(weights, weightUnit, hatchDate)
      : toPointsByDate(weights, weightUnit),
  }));
  const unweighedAnimals = animals.filter(({ weights }) => weights.length === 0);
  const undatedAnimals = animals.filter(({ hatchDate }) => isByAge && !hatchDate);
  const hasEnoughPoints = series.flatMap(({ points }) => points).length >= 2;
  const notes = [
    !hasEnoughPoints && t('detail.compare.needsWeights'),
    unweighedAnimals.length > 0 &&
      t('detail.compare.noWeights', { names: joinNames(unweighedAnimals) }),
    undatedAnimals.length > 0 &&
      t('detail.compare.noHatchDate', { names: joinNames(undatedAnimals) }),
  ].filter(Boolean);

  return (
    <>
      <SegmentedControl
        label={t('detail.compare.axis')}
        options={AXES.map((value) => ({ value, label: t(`detail.compare.axes.${value}`) }))}
        value={axis}
        onChange={setAxis}
      />
      <Card style={styles.card}>
        <Text role="heading" variant="label" color="textSecondary">
          {t('detail.compare.weight', { unit: t(`care.weight.units.${weightUnit}`) })}
        </Text>
        {hasEnoughPoints && (
          <LineChart
            key={axis}
            series={series}
            xAxis={isByAge ? createAgeAxis(formatters) : createTimeAxis(formatters)}
            height={225}
            formatValue={(value) => formatWeight(convertToGrams(value, weightUnit))}
          />
        )}
        {notes.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {notes.join(' ')}
          </Text>
        )}
      </Card>
    </>
  );
}

function joinNames(animals: ComparedAnimal[]): string {
  return animals.map(({ name }) => name).join(', ');
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: 14 } });
