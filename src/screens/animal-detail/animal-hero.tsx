import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnimalPhoto } from '@/components/animal/animal-photo';
import { SexIcon } from '@/components/animal/sex-icon';
import { usePaneWidth } from '@/components/pane-context';
import { Text } from '@/components/text';
import { lightColors, photoScrimGradient, spacing } from '@/constants/theme';
import { getAnimalEnclosure } from '@/domain/animals/animal-caption';
import type { AnimalDetail } from '@/domain/animals/animal-detail';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { useMediaUri } from '@/hooks/use-media-uri';
import { describeAge } from '@/i18n/describe-age';
import { joinCaption } from '@/utils/text';

const MIN_HEIGHT = 300;
/** The part of the photo that the caption never covers, at any text size. */
const CLEAR_HEIGHT = 130;
const STATUS_BAR_SCRIM = [lightColors.scrim, photoScrimGradient[0]] as const;
const FADE_IN_SCRIM = [photoScrimGradient[0], lightColors.scrim] as const;
/** Dark from its first line, so that a caption of any length keeps its contrast. */
const CAPTION_SCRIM = [lightColors.scrim, photoScrimGradient[1]] as const;
const LONG_NAME_LENGTH = 24;
/** The initial grows with the width, and a wider hero would crop that of a `large` cover. */
const LARGE_COVER_MAX_WIDTH = 600;

interface AnimalHeroProps {
  animal: AnimalDetail;
  /** The list's side padding, which the photo extends over. */
  gutter: number;
}

export function AnimalHero({ animal, gutter }: AnimalHeroProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const formatters = useFormatters();
  const fullCoverUri = useMediaUri(animal.fullCoverAssetId);
  const isNameCompact = useIsLargeText() || animal.name.length > LONG_NAME_LENGTH;
  const coverSize = usePaneWidth() > LARGE_COVER_MAX_WIDTH ? 'wide' : 'large';
  const description = joinCaption(animal.morph, animal.speciesName);
  const scientificName = animal.scientificName !== animal.speciesName && animal.scientificName;
  const facts = joinCaption(
    describeAge(animal, formatters),
    getEnclosureLabel(getAnimalEnclosure(animal)),
  );

  return (
    <View style={[styles.hero, { minHeight: MIN_HEIGHT + top / 2, marginHorizontal: -gutter }]}>
      <AnimalPhoto
        animal={animal}
        size={coverSize}
        hasInitial={!isNameCompact}
        style={StyleSheet.absoluteFill}
      />
      {fullCoverUri && (
        <Image source={fullCoverUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      <LinearGradient colors={STATUS_BAR_SCRIM} style={[styles.topScrim, { height: 2 * top }]} />
      <LinearGradient colors={FADE_IN_SCRIM} style={styles.fade} />
      <LinearGradient
        colors={CAPTION_SCRIM}
        style={[styles.caption, { paddingHorizontal: gutter }]}
      >
        <View style={styles.nameRow}>
          <Text
            role="heading"
            variant={isNameCompact ? 'title' : 'display'}
            color="onPhoto"
            style={styles.name}
          >
            {animal.name}
          </Text>
          <SexIcon sex={animal.sex} size={24} color="onPhoto" />
        </View>
        {description ? <Text color="onPhoto">{description}</Text> : null}
        {scientificName || facts ? (
          <Text variant="caption" color="onPhoto">
            {scientificName ? (
              <Text variant="caption" color="onPhoto" style={styles.italic}>
                {scientificName}
              </Text>
            ) : null}
            {scientificName && facts ? ` · ${facts}` : facts}
          </Text>
        ) : null}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', paddingTop: CLEAR_HEIGHT },
  topScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  fade: { height: 64 },
  caption: { paddingBottom: spacing.lg },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  italic: { fontStyle: 'italic' },
});
