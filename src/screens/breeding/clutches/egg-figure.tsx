import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/text';
import { eggColors } from '@/constants/theme';
import { isViable, type EggState } from '@/domain/breeding/egg-states';
import { useFontScale } from '@/hooks/use-font-scale';

const WIDTH = 44;
const HEIGHT = 56;
const SHELL_PATH = 'M22 0C34 0 44 17 44 33C44 47 34 56 22 56C10 56 0 47 0 33C0 17 10 0 22 0Z';
const SHADE_PATH =
  'M40 16C42.5 21 44 27 44 33C44 47 34 56 22 56C15 56 9 53 5 48C24 59 44 45 40 16Z';
const OPEN_SHELL_PATH =
  'M3 18L10 11L16 18L22 9L28 18L34 11L41 18C43 23 44 28 44 33C44 47 34 56 22 56C10 56 0 47 0 33C0 28 1 23 3 18Z';

interface EggFigureProps {
  label: string;
  state: EggState;
  /** The young of a litter are drawn as discs. */
  hasShell: boolean;
}

export function EggFigure({ label, state, hasShell }: EggFigureProps): ReactNode {
  const scale = Math.min(useFontScale(), 1.5);
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  const isHatched = state === 'hatched';
  const unhatchedColors = isViable({ state }) ? eggColors.viable : eggColors.lost;
  const { shell, shade } = isHatched ? eggColors.hatched : unhatchedColors;

  return (
    <View aria-hidden style={[styles.figure, size]}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        {hasShell ? (
          <>
            <Path d={isHatched ? OPEN_SHELL_PATH : SHELL_PATH} fill={shell} />
            <Path d={SHADE_PATH} fill={shade} />
          </>
        ) : (
          <Circle cx={22} cy={31} r={22} fill={shell} />
        )}
      </Svg>
      <Text
        variant="figureSmall"
        color="onCategory"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={{ marginTop: 6 * scale }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'center', justifyContent: 'center' } });
