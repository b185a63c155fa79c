import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { MAX_FONT_SCALE, radius, spacing, type ColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import { joinCaption } from '@/utils/text';

import { Text } from '../text';
import type { ChartAxis } from './chart-axes';
import { AXIS_FONT_SIZE, ChartDrawing } from './chart-drawing';
import {
  buildChartGeometry,
  findNearestPoint,
  type ChartBand,
  type ChartSeries,
} from './chart-geometry';
import { summarizeSeries } from './chart-summary';
import { getSeriesColor } from './series-marker';

const DRAG_THRESHOLD = 8;

interface LineChartProps {
  /** A series without a `color` takes the one of its index. */
  series: readonly (ChartSeries & { color?: ColorName })[];
  /** From `createTimeAxis` or `createAgeAxis`. */
  xAxis: ChartAxis;
  band?: ChartBand;
  hasArea?: boolean;
  /** At the default text size. The chart grows with the text. */
  height?: number;
  /** A `y` value with its unit, for the touched point and the spoken summary. */
  formatValue(value: number): string;
}

/** A tap or a sideways drag shows a value. A vertical drag scrolls the screen as usual. */
export function LineChart(props: LineChartProps): ReactNode {
  const { series, xAxis, band, hasArea = false, height: baseHeight = 150, formatValue } = props;
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [touch, setTouch] = useState<{ x: number; y: number } | null>(null);

  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x, y }) => setTouch({ x, y }),
  });
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x, y }) => setTouch({ x, y }),
    onDeactivate: () => setTouch(null),
  });
  const gesture = useCompetingGestures(pan, tap);

  const fontSize = AXIS_FONT_SIZE * fontScale;
  const height = baseHeight * (1 + (fontScale - 1) / 2);
  const formatYTick = (value: number): string => formatNumber(value, 6);
  const summary = series.map((line) => summarizeSeries(line, xAxis, formatValue)).join(' ');
  const geometry = buildChartGeometry({
    series,
    xAxis,
    band,
    width,
    height,
    fontSize,
    formatYTick,
  });
  const point = touch && findNearestPoint(geometry, touch.x, touch.y);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <ChartDrawing
            geometry={geometry}
            colorNames={series.map(({ color }, index) => color ?? getSeriesColor(index))}
            fontSize={fontSize}
            hasArea={hasArea}
            selectedPoint={point}
          />
        )}
        {point && (
          <View style={[styles.readout, getReadoutPosition(point.left, width)]}>
            <Text variant="figureSmall" color="background">
              {formatValue(point.y)}
            </Text>
            <Text variant="caption" color="background" numberOfLines={2}>
              {joinCaption(
                series.length > 1 && series[point.seriesIndex]?.label,
                xAxis.formatValue(point.x),
              )}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

/** Beside the selected point, on the side with more room. */
function getReadoutPosition(pointLeft: number, width: number): ViewStyle {
  const offset = Math.min(pointLeft, width - pointLeft) + spacing.md;
  const maxWidth = width - offset;
  return pointLeft < width / 2 ? { left: offset, maxWidth } : { right: offset, maxWidth };
}

const useStyles = createThemedStyles((colors) => ({
  readout: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
