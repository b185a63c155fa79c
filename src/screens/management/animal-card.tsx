import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimalPhoto } from '@/components/animal/animal-photo';
import { SexIcon } from '@/components/animal/sex-icon';
import { CheckMark } from '@/components/check-mark';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { lightColors, photoScrimGradient, radius, spacing } from '@/constants/theme';
import type { AnimalGridItem } from '@/domain/animals/animal-queries';
import { useColors } from '@/hooks/use-theme';

import { useAnimalStatus } from './use-animal-status';

export interface AnimalItemProps {
  animal: AnimalGridItem;
  /** `undefined` while the grid is not selecting. */
  isSelected: boolean | undefined;
  /** The animal shows beside the grid. */
  isOpen: boolean;
  onPress(animalId: string): void;
  onLongPress(animalId: string): void;
}

export function AnimalCard({
  animal,
  isSelected,
  isOpen,
  onPress,
  onLongPress,
}: AnimalItemProps): ReactNode {
  const { t } = useTranslation();
  const { accent, background } = useColors();
  const status = useAnimalStatus(animal);
  const isSelecting = isSelected !== undefined;
  const description = animal.morph || animal.speciesName;
  const sexLabel = animal.sex !== 'unknown' && t(`animals.sex.${animal.sex}`);

  return (
    <Touchable
      // Voice control finds a card by its visible words, so they come first and in order.
      aria-label={[animal.name, description, status?.spokenLabel, sexLabel]
        .filter(Boolean)
        .join(', ')}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-selected={isOpen || undefined}
      style={styles.card}
      onPress={() => onPress(animal.id)}
      onLongPress={() => onLongPress(animal.id)}
    >
      <AnimalPhoto animal={animal} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={photoScrimGradient} locations={[0, 0.75]} style={styles.caption}>
        <View style={styles.nameRow}>
          <Text variant="heading" color="onPhoto" numberOfLines={2} style={styles.text}>
            {animal.name}
          </Text>
          <SexIcon sex={animal.sex} color="onPhoto" />
        </View>
        {description ? (
          <Text variant="caption" color="onPhoto" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
      </LinearGradient>
      {status && (
        <View
          style={[
            styles.status,
            status.isLate && styles.lateStatus,
            isSelecting && styles.besideCheckMark,
          ]}
        >
          {status.icon && !isSelecting && <Icon name={status.icon} size={13} color="onPhoto" />}
          <Text variant="captionStrong" color="onPhoto" numberOfLines={1} style={styles.text}>
            {status.label}
          </Text>
        </View>
      )}
      {isOpen && (
        <View style={[styles.selectionFrame, styles.openFrame, { borderColor: accent }]}>
          <View style={[styles.openGap, { borderColor: background }]} />
        </View>
      )}
      {isSelecting && (
        <View style={[styles.selectionFrame, isSelected && { borderColor: accent }]}>
          <CheckMark isChecked={isSelected} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 0.84, overflow: 'hidden', borderRadius: radius.card },
  status: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: lightColors.scrim,
  },
  besideCheckMark: { maxWidth: '68%' },
  lateStatus: { backgroundColor: lightColors.danger },
  caption: { marginTop: 'auto', padding: spacing.md, paddingTop: 44 },
  selectionFrame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  openFrame: { padding: 0, alignItems: 'stretch' },
  openGap: { flex: 1, borderWidth: 2, borderRadius: radius.card - 3 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
