import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { getMarkerPath } from './chart-geometry';

const SERIES_COLORS = ['series1', 'series2', 'series3', 'series4'] as const;

export function getSeriesColor(seriesIndex: number): ColorName {
  return SERIES_COLORS[seriesIndex % SERIES_COLORS.length] ?? 'series1';
}

/** The shape and colour of a line's points, for a legend. */
export function SeriesMarker({ seriesIndex }: { seriesIndex: number }): ReactNode {
  const color = useColors()[getSeriesColor(seriesIndex)];
  return (
    <Svg aria-hidden width={14} height={14} viewBox="-7 -7 14 14">
      <Path d={getMarkerPath(seriesIndex, 56)} fill={color} />
    </Svg>
  );
}
