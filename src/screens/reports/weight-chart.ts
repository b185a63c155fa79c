import { createTimeAxis } from '@/components/chart/chart-axes';
import { buildChartGeometry } from '@/components/chart/chart-geometry';
import { toPointsByDate } from '@/components/chart/weight-points';
import { lightColors as colors } from '@/constants/theme';
import type { WeightPoint } from '@/domain/care/weight-change';
import type { Formatters } from '@/i18n/formatters';
import { html, type TrustedHtml } from '@/utils/html';
import { convertToGrams } from '@/utils/weight-unit';

const WIDTH = 680;
const HEIGHT = 190;
const FONT_SIZE = 11;

/** The app's weight chart as inline SVG. `weights` are oldest first, and it needs two. */
export function renderWeightChart(
  weights: readonly WeightPoint[],
  formatters: Formatters,
): TrustedHtml | null {
  if (weights.length < 2) return null;
  const { weightUnit, formatWeight } = formatters;
  const { plot, series, xTicks, yTicks } = buildChartGeometry({
    series: [{ label: '', points: toPointsByDate(weights, weightUnit) }],
    xAxis: createTimeAxis(formatters),
    width: WIDTH,
    height: HEIGHT,
    fontSize: FONT_SIZE,
    formatYTick: (value) => formatWeight(convertToGrams(value, weightUnit)),
  });

  const gridLines = yTicks.map(
    ({ label, top }) =>
      html`<path d="M0 ${top}H${plot.right}" stroke="${colors.border}" />
        <text x="${WIDTH}" y="${top + FONT_SIZE / 3}" text-anchor="end">${label}</text>`,
  );
  const dates = xTicks.map(
    ({ label, left }) =>
      html`<text x="${left}" y="${HEIGHT - FONT_SIZE / 2}" text-anchor="middle">${label}</text>`,
  );
  const lines = series.map(
    ({ linePath, areaPath, markers }) =>
      html`<g stroke="${colors.series1}" stroke-width="2" stroke-linejoin="round">
        <path d="${areaPath}" fill="${colors.series1}" fill-opacity="0.12" stroke="none" />
        <path d="${linePath}" fill="none" />
        ${markers.map(
          ({ left, top }) =>
            html`<circle cx="${left}" cy="${top}" r="3" fill="${colors.surface}" />`,
        )}
      </g>`,
  );

  return html`<svg
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    font-size="${FONT_SIZE}"
    fill="${colors.textSecondary}"
  >
    ${gridLines}${dates}${lines}
  </svg>`;
}
