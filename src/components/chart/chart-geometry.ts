import { scaleLinear } from 'd3-scale';
import {
  area,
  line,
  symbol,
  symbolCircle,
  symbolDiamond,
  symbolSquare,
  symbolTriangle,
} from 'd3-shape';

import type { ChartAxis } from './chart-axes';
import { downsamplePoints, type ChartPoint } from './downsample';

export interface ChartSeries {
  label: string;
  /** In ascending order of `x`, with `y` in the unit that the chart shows. */
  points: readonly ChartPoint[];
}

/** A target range of `y`. A `null` bound leaves that side open. */
export interface ChartBand {
  minimum: number | null;
  maximum: number | null;
}

export interface ChartOptions {
  series: readonly ChartSeries[];
  xAxis: ChartAxis;
  band?: ChartBand;
  width: number;
  height: number;
  /** The size of the axis labels. */
  fontSize: number;
  formatYTick(value: number): string;
}

export interface PlottedPoint extends ChartPoint {
  seriesIndex: number;
  left: number;
  top: number;
}

export interface PlottedSeries {
  points: PlottedPoint[];
  /** Every point of a sparse series, or the last one of a dense series. */
  markers: PlottedPoint[];
  linePath: string;
  areaPath: string;
}

export interface ChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  series: PlottedSeries[];
  /** `left` is the centre of the label. */
  xTicks: { label: string; left: number }[];
  yTicks: { label: string; top: number }[];
  band: { top: number; height: number } | null;
}

interface AxisLabel {
  label: string;
  left: number;
  halfWidth: number;
}

/** An upper estimate of a character's width, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.6;
const MARKER_INSET = 7;
const MIN_MARKER_SPACING = 12;
const BUCKET_WIDTH = 2;
const MIN_VALUE_SPAN_FRACTION = 0.1;
const MARKER_SHAPES = [symbolCircle, symbolSquare, symbolTriangle, symbolDiamond];

/** Each series has its own marker, centred on the origin, so colour is not the only signal. */
export function getMarkerPath(seriesIndex: number, markerArea = 38): string {
  return symbol(MARKER_SHAPES[seriesIndex % MARKER_SHAPES.length], markerArea)() ?? '';
}

/** Lays out a line chart in pixels. It uses no React, so screens and PDFs draw the same chart. */
export function buildChartGeometry(options: ChartOptions): ChartGeometry {
  const { xAxis, band, width, height, fontSize, formatYTick } = options;
  const bucketCount = Math.max(1, Math.round(width / BUCKET_WIDTH));
  const seriesPoints = options.series.map(({ points }) => downsamplePoints(points, bucketCount));
  const allPoints = seriesPoints.flat();
  const bandBounds = [band?.minimum, band?.maximum].filter((bound) => typeof bound === 'number');
  const measureLabel = (label: string): number => label.length * fontSize * CHARACTER_WIDTH;

  const top = Math.max(fontSize, MARKER_INSET);
  const bottom = height - 2 * fontSize;
  const yTickCount = Math.max(2, Math.round((bottom - top) / (4 * fontSize)));
  const yScale = scaleLinear()
    .domain(getValueDomain([...allPoints.map(({ y }) => y), ...bandBounds]))
    .range([bottom, top])
    .nice(yTickCount);
  const yTicks = yScale
    .ticks(yTickCount)
    .map((value) => ({ label: formatYTick(value), top: yScale(value) }));

  const right = width - Math.max(...yTicks.map(({ label }) => measureLabel(label))) - MARKER_INSET;
  const [xStart, xEnd] = getExtent(allPoints.map(({ x }) => x));
  const xScale = scaleLinear([xStart, xEnd], [MARKER_INSET, right - MARKER_INSET]);
  const axisTicks = xAxis.createTicks(xStart, xEnd, Math.max(2, right / (6 * fontSize)));
  const xLabels = (xStart < xEnd ? axisTicks : [createOnlyTick(xAxis, xStart)]).map((tick) => {
    const halfWidth = measureLabel(tick.label) / 2;
    const left = Math.min(Math.max(xScale(tick.value), halfWidth), width - halfWidth);
    return { label: tick.label, left, halfWidth };
  });
  const xTicks = selectSpacedLabels(xLabels, fontSize / 2);

  const series = seriesPoints.map((points, seriesIndex) => {
    const plottedPoints = points.map(({ x, y }) => {
      return { x, y, seriesIndex, left: xScale(x), top: yScale(y) };
    });
    return plotSeries(plottedPoints, bottom);
  });

  const bandTop = typeof band?.maximum === 'number' ? yScale(band.maximum) : top;
  const bandBottom = typeof band?.minimum === 'number' ? yScale(band.minimum) : bottom;
  return {
    plot: { left: 0, right, top, bottom },
    series,
    xTicks,
    yTicks,
    band: bandBounds.length > 0 ? { top: bandTop, height: bandBottom - bandTop } : null,
  };
}

/** The point closest to a touch. Horizontal distance counts more, as a finger moves along `x`. */
export function findNearestPoint(
  geometry: ChartGeometry,
  left: number,
  top: number,
): PlottedPoint | null {
  const measureDistance = (point: PlottedPoint): number =>
    Math.hypot(point.left - left, (point.top - top) * (geometry.series.length > 1 ? 0.5 : 0.01));

  let nearest: PlottedPoint | null = null;
  for (const point of geometry.series.flatMap(({ points }) => points)) {
    if (!nearest || measureDistance(point) < measureDistance(nearest)) nearest = point;
  }
  return nearest;
}

/** Every `stride`th label, for the smallest stride at which none overlap, so the steps are even. */
function selectSpacedLabels(labels: AxisLabel[], minimumGap: number, stride = 1): AxisLabel[] {
  const selected = labels.filter((_, index) => index % stride === 0);
  const hasOverlap = selected.some(({ left, halfWidth }, index) => {
    const next = selected[index + 1];
    return next !== undefined && next.left - next.halfWidth < left + halfWidth + minimumGap;
  });
  return hasOverlap ? selectSpacedLabels(labels, minimumGap, stride + 1) : selected;
}

function plotSeries(points: PlottedPoint[], baseline: number): PlottedSeries {
  const coordinates = points.map(({ left, top }): [number, number] => [left, top]);
  const [start, end] = getExtent(points.map(({ left }) => left));
  const isSparse = (points.length - 2) * MIN_MARKER_SPACING <= end - start;
  return {
    points,
    markers: isSparse ? points : points.slice(-1),
    linePath: line().digits(1)(coordinates) ?? '',
    areaPath:
      area()
        .y0(baseline)
        .y1(([, top]) => top)
        .digits(1)(coordinates) ?? '',
  };
}

function createOnlyTick(axis: ChartAxis, value: number): { value: number; label: string } {
  return { value, label: axis.formatValue(value) };
}

function getExtent(values: number[]): [number, number] {
  return values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
}

/** Close or equal values get a margin, so that a change of 1% does not fill the chart's height. */
function getValueDomain(values: number[]): [number, number] {
  const [minimum, maximum] = getExtent(values);
  const minimumSpan = Math.abs(maximum) * MIN_VALUE_SPAN_FRACTION || 1;
  const margin = Math.max(minimumSpan - (maximum - minimum), 0) / 2;
  return [minimum - margin, maximum + margin];
}
