import '@/i18n';
import { createFormatters } from '@/i18n/formatters';

import { createAgeAxis, createTimeAxis } from '../chart-axes';
import { buildChartGeometry, findNearestPoint } from '../chart-geometry';
import { summarizeSeries } from '../chart-summary';
import { toPointsByAge } from '../weight-points';

const formatters = createFormatters({
  locale: 'en-US',
  separators: { decimal: '.', group: ',' },
  today: '2027-05-09',
  weightUnit: 'g',
});
const timeAxis = createTimeAxis(formatters);

function createSeries(valuesByDay) {
  const points = Object.entries(valuesByDay).map(([day, y]) => ({
    x: new Date(`${day}T12:00`).getTime(),
    y,
  }));
  return { label: 'Weight', points };
}

function buildGeometry(series, options = {}) {
  const layout = { width: 320, height: 160, fontSize: 11, formatYTick: String };
  return buildChartGeometry({ series, xAxis: timeAxis, ...layout, ...options });
}

const getLabels = (ticks) => ticks.map((tick) => tick.label);

test('points are spaced by time, not by index', () => {
  const series = createSeries({ '2027-05-01': 100, '2027-05-02': 110, '2027-05-11': 120 });

  const [first, second, third] = buildGeometry([series]).series[0].points;

  expect((second.left - first.left) / (third.left - first.left)).toBeCloseTo(0.1);
});

test('equal values draw a line through the middle', () => {
  const { plot, series } = buildGeometry([createSeries({ '2027-05-01': 100, '2027-05-02': 100 })]);

  expect(series[0].points[0].top).toBeCloseTo((plot.top + plot.bottom) / 2);
});

test('a change of 1% takes a small part of the height', () => {
  const { plot, series } = buildGeometry([createSeries({ '2027-05-01': 100, '2027-05-02': 99 })]);
  const [first, second] = series[0].points;

  expect((second.top - first.top) / (plot.bottom - plot.top)).toBeLessThan(0.15);
});

test.each([
  ['no points', {}],
  ['one point', { '2027-05-01': 100 }],
])('a series with %s has finite geometry', (_name, values) => {
  const geometry = buildGeometry([createSeries(values)]);

  expect(JSON.stringify({ ...geometry, band: 0 })).not.toMatch(/NaN|null/);
});

test('a target band outside the values is inside the plot', () => {
  const series = createSeries({ '2027-05-01': 20, '2027-05-02': 21 });

  const { band, plot } = buildGeometry([series], { band: { minimum: 30, maximum: 32 } });

  expect(band.top).toBeGreaterThanOrEqual(plot.top);
});

test('a band without a maximum reaches the top', () => {
  const series = createSeries({ '2027-05-01': 20, '2027-05-02': 31 });

  const { band, plot } = buildGeometry([series], { band: { minimum: 25, maximum: null } });

  expect(band.top).toBe(plot.top);
});

test('a month axis names the year in January', () => {
  const { xTicks } = buildGeometry([createSeries({ '2026-05-20': 100, '2027-05-01': 120 })]);

  expect(getLabels(xTicks)).toEqual(['Jul', 'Oct', '2027', 'Apr']);
});

test('an axis within an earlier year names that year once', () => {
  const { xTicks } = buildGeometry([createSeries({ '2025-01-20': 100, '2025-12-20': 120 })]);

  expect(getLabels(xTicks)).toEqual(['Apr 2025', 'Jul', 'Oct']);
});

test('large text gets fewer labels', () => {
  const series = [createSeries({ '2027-04-01': 100, '2027-05-01': 120 })];

  expect(buildGeometry(series, { fontSize: 22 }).xTicks.length).toBeLessThan(
    buildGeometry(series).xTicks.length,
  );
});

test('labels that would overlap are left out at an even step', () => {
  const series = [createSeries({ '2026-12-12': 100, '2027-01-10': 120 })];

  const { xTicks } = buildGeometry(series, { width: 620 });

  expect(getLabels(xTicks).slice(-4)).toEqual(['Dec 29', 'Jan 1', 'Jan 5', 'Jan 9']);
});

test('an age axis counts months for a young animal', () => {
  const ticks = createAgeAxis(formatters).createTicks(0, 330, 2);

  expect(getLabels(ticks)).toEqual(['0 mo', '5 mo', '10 mo']);
});

test('a weight from before the hatch date has no age', () => {
  const weights = ['2027-04-30T12:00', '2027-05-11T00:00'].map((localTime) => ({
    date: new Date(localTime).toISOString(),
    grams: 50,
  }));

  expect(toPointsByAge(weights, 'g', '2027-05-01')).toEqual([{ x: 10, y: 50 }]);
});

test('a touch selects the nearest of several lines', () => {
  const geometry = buildGeometry([
    createSeries({ '2027-05-01': 100, '2027-05-09': 110 }),
    createSeries({ '2027-05-01': 900, '2027-05-09': 950 }),
  ]);

  expect(findNearestPoint(geometry, geometry.plot.right, geometry.plot.top).y).toBe(950);
});

test('the spoken summary gives the ends and the extremes', () => {
  const series = createSeries({ '2027-05-01': 100, '2027-05-04': 90, '2027-05-09': 120 });

  expect(summarizeSeries(series, timeAxis, formatters.formatWeight)).toBe(
    'Weight: 3 points, from 100 g (May 1) to 120 g (May 9). Lowest 90 g, highest 120 g.',
  );
});
