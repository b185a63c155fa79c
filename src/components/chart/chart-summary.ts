import { t } from 'i18next';

import type { ChartAxis } from './chart-axes';
import type { ChartSeries } from './chart-geometry';

/** What a screen reader says about one line: its ends and its extremes. */
export function summarizeSeries(
  { label, points }: ChartSeries,
  xAxis: ChartAxis,
  formatValue: (value: number) => string,
): string {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return t('detail.chart.emptySeries', { label });

  let lowest = first.y;
  let highest = first.y;
  for (const { y } of points) {
    if (y < lowest) lowest = y;
    if (y > highest) highest = y;
  }
  return t('detail.chart.summary', {
    label,
    count: points.length,
    firstValue: formatValue(first.y),
    firstPosition: xAxis.formatValue(first.x),
    lastValue: formatValue(last.y),
    lastPosition: xAxis.formatValue(last.x),
    lowest: formatValue(lowest),
    highest: formatValue(highest),
  });
}
