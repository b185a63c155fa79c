import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { MediaImage } from '@/components/photo/media-image';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { photoScrimGradient, radius, spacing } from '@/constants/theme';
import type { Row } from '@/database/record-types';
import { useFormatters } from '@/hooks/use-formatters';
import { toCalendarDate } from '@/utils/calendar-date';

export function PhotoTile({
  photo,
  isCover,
}: {
  photo: Row<'photo'>;
  isCover: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const date = useFormatters().formatDay(toCalendarDate(photo.takenAt));

  function openViewer(): void {
    const params = { id: photo.animalId, photoId: photo.id };
    router.push({ pathname: '/animals/[id]/photos/[photoId]', params });
  }

  return (
    <Touchable
      aria-label={`${t(isCover ? 'detail.photos.cover' : 'detail.photos.photo')}, ${date}`}
      style={styles.tile}
      onPress={openViewer}
    >
      <MediaImage
        assetId={photo.thumbnailAssetId ?? photo.remoteAssetId}
        style={StyleSheet.absoluteFill}
      />
      {isCover && (
        <View style={styles.badge}>
          <Badge tone="accent" icon="star" label={t('detail.photos.cover')} />
        </View>
      )}
      <LinearGradient colors={photoScrimGradient} style={styles.caption}>
        <Text variant="captionStrong" color="onPhoto">
          {date}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: spacing.xs, overflow: 'hidden', borderRadius: radius.card },
  badge: { alignSelf: 'flex-start', margin: spacing.sm },
  caption: { marginTop: 'auto', padding: spacing.md, paddingTop: spacing.xl },
});
