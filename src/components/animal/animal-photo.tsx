import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { coverColors, fonts, lightColors } from '@/constants/theme';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import { useMediaUri } from '@/hooks/use-media-uri';

import { createScalePath } from '../scale-pattern';
import { getAnimalInitial } from './animal-initial';

export type AnimalCover = Pick<AnimalSummary, 'id' | 'name' | 'coverAssetId'>;

interface CoverStyle {
  scalePath: string;
  strokeWidth: number;
  initialSize: number;
  initialBaseline: number;
}

const LARGE_COVER: CoverStyle = {
  scalePath: createScalePath(100, 100, 16),
  strokeWidth: 0.6,
  initialSize: 30,
  initialBaseline: 54,
};

/** In a view box of 100 by 100. `large` and `wide` leave room for text below the initial. */
const COVER_STYLES = {
  small: {
    scalePath: createScalePath(100, 100, 44),
    strokeWidth: 2,
    initialSize: 50,
    initialBaseline: 67,
  },
  medium: { ...LARGE_COVER, initialBaseline: 60 },
  large: LARGE_COVER,
  wide: {
    scalePath: createScalePath(100, 100, 7),
    strokeWidth: 0.26,
    initialSize: 12,
    initialBaseline: 50,
  },
} satisfies Record<string, CoverStyle>;

/** Three digits fit the width at this fraction of `initialSize`. */
const LONG_INITIAL_SCALE = 0.76;

interface AnimalPhotoProps {
  animal: AnimalCover;
  size?: keyof typeof COVER_STYLES;
  /** Turn it off where the initial would be covered or cropped. */
  hasInitial?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The animal's cover photo, or its initial on a scale pattern until there is one. */
export function AnimalPhoto(props: AnimalPhotoProps): ReactNode {
  const { animal, size = 'large', hasInitial = true, style } = props;
  const uri = useMediaUri(animal.coverAssetId);
  const { scalePath, strokeWidth, initialSize, initialBaseline } = COVER_STYLES[size];
  const initial = hasInitial ? getAnimalInitial(animal.name) : '';
  const fontSize = initial.length > 2 ? initialSize * LONG_INITIAL_SCALE : initialSize;
  const colorIndex = parseInt(animal.id.slice(-4), 16) % coverColors.length;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: coverColors[colorIndex] }, style]}>
      {uri ? (
        <Image source={uri} recyclingKey={animal.id} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Path
            d={scalePath}
            fill="none"
            stroke={lightColors.onPhoto}
            strokeWidth={strokeWidth}
            opacity={0.2}
          />
          <SvgText
            x={50}
            y={initialBaseline - (initialSize - fontSize) / 3}
            textAnchor="middle"
            fontFamily={fonts.display}
            fontSize={fontSize}
            fill={lightColors.onPhoto}
          >
            {initial}
          </SvgText>
        </Svg>
      )}
    </View>
  );
}

interface AnimalAvatarProps {
  animal: AnimalCover;
  size?: number;
  isRound?: boolean;
}

export function AnimalAvatar({ animal, size = 42, isRound }: AnimalAvatarProps): ReactNode {
  const borderRadius = isRound ? size / 2 : size * 0.27;
  return (
    <AnimalPhoto animal={animal} size="small" style={{ width: size, height: size, borderRadius }} />
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
