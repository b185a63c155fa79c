import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { createScalePath } from './scale-pattern';

const EGG_PATH =
  'M60 12C85 12 108 52 108 84C108 113 87 134 60 134C33 134 12 113 12 84C12 52 35 12 60 12Z';
const SHADOW_PATH = 'M96 44C108 92 88 132 34 124L60 146L120 120V44Z';
const SCALE_PATH = createScalePath(120, 146, 26);

interface EggMarkProps {
  width?: number;
  outlineColor?: ColorName;
}

export function EggMark({ width = 156, outlineColor = 'accentSurface' }: EggMarkProps): ReactNode {
  const colors = useColors();
  const clipId = useId();

  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 146) / 120} viewBox="0 0 120 146">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={EGG_PATH} />
          </ClipPath>
        </Defs>
        <Path d={EGG_PATH} fill="#5F7F5A" stroke={colors[outlineColor]} strokeWidth={18} />
        <G clipPath={`url(#${clipId})`}>
          <Path d={EGG_PATH} fill="#5F7F5A" />
          <Path d={SHADOW_PATH} fill="#12200F" opacity={0.18} />
          <Path d={SCALE_PATH} fill="none" stroke="#A9C59C" strokeWidth={1.1} opacity={0.7} />
        </G>
      </Svg>
    </View>
  );
}
