import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type ColorName } from '@/constants/theme';
import type { Parents } from '@/domain/breeding/parents';
import { useColors } from '@/hooks/use-theme';

import { AnimalAvatar } from '../animal/animal-photo';
import { CategoryIcon } from '../category-icon';

const RING_WIDTH = 2;

interface PairAvatarsProps {
  parents: Parents;
  size?: number;
  /** The colour behind the avatars, which separates them where they overlap. */
  ringColor?: ColorName;
}

export function PairAvatars(props: PairAvatarsProps): ReactNode {
  const { parents, size = 38, ringColor = 'surface' } = props;
  const borderColor = useColors()[ringColor];

  return (
    <View aria-hidden style={styles.pair}>
      {[parents.dam, parents.sire].map((animal, index) => (
        <View key={index} style={[styles.ring, { borderColor, marginLeft: -index * size * 0.24 }]}>
          {animal ? (
            <AnimalAvatar animal={animal} size={size} isRound />
          ) : (
            <CategoryIcon category="note" icon="help" size={size} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', margin: -RING_WIDTH },
  ring: { borderWidth: RING_WIDTH, borderRadius: radius.pill },
});
