import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { getSeriesColor, SeriesMarker } from '@/components/chart/series-marker';
import { Text } from '@/components/text';
import { radius, spacing } from '@/constants/theme';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles, useColors } from '@/hooks/use-theme';

interface ComparedAnimalButtonProps {
  animal: AnimalSummary;
  seriesIndex: number;
  onRemove(animalId: string): void;
}

/** The animal's entry in the chart's legend. Its menu opens or removes the animal. */
export function ComparedAnimalButton(props: ComparedAnimalButtonProps): ReactNode {
  const { animal, seriesIndex, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { Menu } = useServices().controls;
  const borderColor = useColors()[getSeriesColor(seriesIndex)];
  const { id, name } = animal;

  return (
    <Menu
      label={name}
      items={[
        {
          label: t('detail.compare.open', { name }),
          icon: 'animal',
          onPress: () => router.push({ pathname: '/animals/[id]', params: { id } }),
        },
        { label: t('detail.compare.remove'), icon: 'subtract', onPress: () => onRemove(id) },
      ]}
    >
      <View style={styles.button}>
        <View style={[styles.ring, { borderColor }]}>
          <AnimalAvatar animal={animal} size={48} isRound />
          <View style={styles.marker}>
            <SeriesMarker seriesIndex={seriesIndex} />
          </View>
        </View>
        <Text variant="captionStrong" align="center" numberOfLines={2}>
          {name}
        </Text>
      </View>
    </Menu>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: spacing.xs },
  ring: { borderWidth: 3, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
