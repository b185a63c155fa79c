import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { createTimeAxis } from '@/components/chart/chart-axes';
import { LineChart } from '@/components/chart/line-chart';
import { formatMeasurement } from '@/components/enclosure/climate-text';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { getTargetRange, METRICS, toDisplayValue } from '@/domain/enclosures/climate';
import type { EnclosureStatus } from '@/domain/enclosures/enclosure-status';
import {
  CHART_PERIODS,
  getDefaultPeriod,
  loadClimateSeries,
  type ChartPeriod,
} from '@/domain/enclosures/reading-series';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

const CHART_HEIGHT = 170;

/** For an enclosure that has readings. */
export function ClimateChart({ enclosure }: { enclosure: EnclosureStatus }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { today, tempUnit } = formatters;
  const [metric, setMetric] = useState(enclosure.measurements[0]?.metric ?? 'tempC');
  const [period, setPeriod] = useState<ChartPeriod>(getDefaultPeriod(enclosure.lastReadAt, today));
  const { data: series } = useRecordQuery(loadClimateSeries, enclosure.id, metric, period, today);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('enclosures.chart.metric')}
        options={METRICS.map((value) => ({ value, label: t(`enclosures.climate.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      {series && series.points.length >= 2 ? (
        <LineChart
          series={[
            {
              label: t(`enclosures.climate.${series.metric}`),
              points: series.points.map(({ at, value }) => ({
                x: Date.parse(at),
                y: toDisplayValue(series.metric, value, tempUnit),
              })),
            },
          ]}
          xAxis={createTimeAxis(formatters, { hasTime: true })}
          band={getTargetRange(enclosure, series.metric, tempUnit)}
          height={CHART_HEIGHT}
          formatValue={(value) => formatMeasurement(series.metric, value, formatters)}
        />
      ) : (
        <View style={styles.placeholder}>
          <Text color="textSecondary" align="center">
            {series && t('enclosures.chart.tooFewPoints')}
          </Text>
        </View>
      )}
      <SegmentedControl
        label={t('enclosures.chart.period')}
        options={CHART_PERIODS.map((value) => ({
          value,
          label: t(`enclosures.chart.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  placeholder: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
