import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { SeasonSummary } from '@/domain/breeding/seasons';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

interface SeasonSummaryCardProps {
  /** `null` for all seasons. */
  season: string | null;
  summary: SeasonSummary;
}

export function SeasonSummaryCard({ season, summary }: SeasonSummaryCardProps): ReactNode {
  const { clutchCount, eggCount, goodCount, hatchedCount, finishedCount } = summary;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View accessible style={styles.spread}>
        <Text variant="heading" style={styles.shrink}>
          {season === null ? t('breeding.season.all') : t('breeding.season.named', { season })}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.shrink}>
          {joinCaption(
            t('breeding.clutches.count', { count: clutchCount }),
            t('breeding.season.eggCount', { count: eggCount }),
          )}
        </Text>
      </View>
      <View style={[styles.rates, !isLargeText && styles.sideBySide]}>
        <RateFigure
          label={t('breeding.season.fertility')}
          rate={summary.fertilityRate}
          caption={t('breeding.season.good', { good: goodCount, total: eggCount })}
        />
        <RateFigure
          label={t('breeding.season.hatchRate')}
          rate={summary.hatchRate}
          caption={
            finishedCount > 0
              ? t('breeding.season.hatched', { hatched: hatchedCount, total: finishedCount })
              : t('breeding.season.noHatches')
          }
        />
      </View>
    </Card>
  );
}

interface RateFigureProps {
  label: string;
  rate: number | null;
  caption: string;
}

function RateFigure({ label, rate, caption }: RateFigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View accessible style={[styles.rate, !useIsLargeText() && styles.column]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="figure">
        {rate === null
          ? t('breeding.noValue')
          : t('breeding.season.percent', { value: formatNumber(rate * 100, 0) })}
      </Text>
      <View aria-hidden>
        <ProgressBar label={label} fraction={rate ?? 0} />
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrink: { flexShrink: 1 },
  rates: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  rate: { gap: spacing.xs },
  column: { flex: 1 },
});
