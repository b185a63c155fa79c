import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Text } from '../text';
import { getMarkerPath, type ChartGeometry, type PlottedPoint } from './chart-geometry';

export const AXIS_FONT_SIZE = 11;
const X_LABEL_WIDTH = 200;

interface ChartDrawingProps {
  geometry: ChartGeometry;
  /** One for each series. */
  colorNames: ColorName[];
  /** `AXIS_FONT_SIZE` at the system's text size. */
  fontSize: number;
  hasArea: boolean;
  selectedPoint: PlottedPoint | null;
}

export function ChartDrawing(props: ChartDrawingProps): ReactNode {
  const { geometry, colorNames, fontSize, hasArea, selectedPoint } = props;
  const { plot, band, series, xTicks, yTicks } = geometry;
  const colors = useColors();

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%">
        {band && (
          <Rect y={band.top} width={plot.right} height={band.height} fill={colors.accentSurface} />
        )}
        {yTicks.map(({ top }) => (
          <Line key={top} x2={plot.right} y1={top} y2={top} stroke={colors.border} />
        ))}
        {selectedPoint && (
          <Path
            d={`M${selectedPoint.left} ${plot.top}V${plot.bottom}`}
            stroke={colors.textSecondary}
            strokeDasharray="3 3"
          />
        )}
        {series.map(({ linePath, areaPath, markers }, seriesIndex) => {
          const color = colors[colorNames[seriesIndex] ?? 'series1'];
          return (
            <G key={seriesIndex} stroke={color} strokeWidth={2} strokeLinejoin="round">
              {hasArea && <Path d={areaPath} fill={color} fillOpacity={0.12} stroke="none" />}
              {linePath !== '' && <Path testID="chart-line" d={linePath} fill="none" />}
              {markers.map(({ left, top }, index) => (
                <Path
                  key={index}
                  testID="chart-point"
                  d={getMarkerPath(seriesIndex)}
                  transform={`translate(${left} ${top})`}
                  fill={colors.surface}
                  strokeWidth={1.75}
                />
              ))}
              {selectedPoint?.seriesIndex === seriesIndex && (
                <Path
                  d={getMarkerPath(seriesIndex, 70)}
                  transform={`translate(${selectedPoint.left} ${selectedPoint.top})`}
                  fill={color}
                />
              )}
            </G>
          );
        })}
      </Svg>
      {yTicks.map(({ label, top }) => (
        <Text
          key={top}
          color="textSecondary"
          style={[styles.label, { right: 0, top: top - 0.7 * fontSize }]}
        >
          {label}
        </Text>
      ))}
      {xTicks.map(({ label, left }) => (
        <Text
          key={left}
          color="textSecondary"
          align="center"
          style={[styles.label, styles.xLabel, { left: left - X_LABEL_WIDTH / 2 }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  label: { position: 'absolute', fontSize: AXIS_FONT_SIZE, lineHeight: 1.4 * AXIS_FONT_SIZE },
  xLabel: { bottom: 0, width: X_LABEL_WIDTH },
});
