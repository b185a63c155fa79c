import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { EggMark } from '@/components/egg-mark';
import { categoryColors, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

const ROW_COLORS = [categoryColors.environment, categoryColors.weight, categoryColors.feeding];
const COLUMN_OFFSETS = [30, 68, 102];

/** A spreadsheet that leads to the app's mark. */
export function SheetIllustration(): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.row}>
      <Svg width={180} height={112} viewBox="0 0 180 112">
        <Rect
          x={1}
          y={1}
          width={136}
          height={110}
          rx={14}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={1.5}
        />
        <Path d="M2 30V15A13 13 0 0 1 15 2h108a13 13 0 0 1 13 13v15Z" fill={colors.accentSurface} />
        {COLUMN_OFFSETS.map((x) => (
          <Rect key={x} x={x} y={13} width={22} height={6} rx={3} fill={colors.accent} />
        ))}
        {ROW_COLORS.map((color, index) => (
          <G key={color} transform={`translate(0 ${46 + index * 24})`}>
            <Circle cx={17} cy={0} r={6} fill={color} />
            {COLUMN_OFFSETS.map((x, columnIndex) => (
              <Rect
                key={x}
                x={x}
                y={-3}
                width={26 - ((index + columnIndex) % 3) * 5}
                height={6}
                rx={3}
                fill={colors.border}
              />
            ))}
          </G>
        ))}
        <Path
          d="M150 56h24m-8-8 8 8-8 8"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <EggMark width={80} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
