import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { ComparedAnimal } from '@/domain/compare/comparison';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import { describeNearDate } from '@/i18n/describe-near-date';
import { toCalendarDate } from '@/utils/calendar-date';

import { ComparedAnimalButton } from './compared-animal-button';

interface ComparisonTableProps {
  animals: ComparedAnimal[];
  onRemove(animalId: string): void;
}

interface Metric {
  label: string;
  /** `null` when the animal has no such record. */
  format(animal: ComparedAnimal): string | null;
}

function useMetrics(): Metric[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { weightUnit, formatNumber, formatWeightValue } = formatters;
  const formatInstant = (instant: string | null): string | null =>
    instant && describeNearDate(toCalendarDate(instant), formatters);

  return [
    {
      label: t('detail.compare.weight', { unit: t(`care.weight.units.${weightUnit}`) }),
      format({ weights }) {
        const lastWeight = weights.at(-1);
        return lastWeight ? formatWeightValue(lastWeight.grams) : null;
      },
    },
    { label: t('detail.figures.lastAte'), format: ({ lastAteAt }) => formatInstant(lastAteAt) },
    {
      label: t('detail.compare.meals'),
      format: ({ mealCount30Days, mealCount90Days }) =>
        `${formatNumber(mealCount30Days)} / ${formatNumber(mealCount90Days)}`,
    },
    { label: t('detail.figures.lastShed'), format: ({ lastShedAt }) => formatInstant(lastShedAt) },
  ];
}

/** A column for each animal. At large text sizes each figure is a line that names its animal. */
export function ComparisonTable({ animals, onRemove }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const metrics = useMetrics();

  return (
    <Card style={styles.card}>
      <View style={styles.legend}>
        {animals.map((animal, index) => (
          <View key={animal.id} style={isLargeText ? styles.halfColumn : styles.column}>
            <ComparedAnimalButton animal={animal} seriesIndex={index} onRemove={onRemove} />
          </View>
        ))}
      </View>
      {metrics.map(({ label, format }) => (
        <View key={label} style={styles.metric}>
          <Text role="heading" variant="label" color="textSecondary">
            {label}
          </Text>
          <View style={!isLargeText && styles.row}>
            {animals.map((animal) => (
              <View
                key={animal.id}
                accessible
                aria-label={`${animal.name}, ${format(animal) ?? t('detail.figures.none')}`}
                style={isLargeText ? styles.line : styles.column}
              >
                {isLargeText && <Text style={styles.name}>{animal.name}</Text>}
                <Text variant="figureSmall" align="center">
                  {format(animal) ?? '–'}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10, padding: 14 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1, paddingHorizontal: 2 },
  halfColumn: { width: '50%' },
  metric: { gap: spacing.xs, paddingTop: 10, borderTopWidth: 1, borderColor: colors.border },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  name: { flexShrink: 1, paddingRight: spacing.sm },
}));
