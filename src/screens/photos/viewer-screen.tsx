import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/badge';
import { EmptyState } from '@/components/empty-state';
import { IconButton, MenuButton } from '@/components/icon-button';
import { LightStatusBar } from '@/components/light-status-bar';
import { OverlayStateFrame } from '@/components/overlay-state-frame';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { darkColors, spacing } from '@/constants/theme';
import { loadPhotoGallery, type PhotoGallery } from '@/domain/photos/photos';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { goBack } from '@/navigation/go-back';
import type { MenuItem } from '@/services/controls';
import { toCalendarDate } from '@/utils/calendar-date';

import { PhotoDateSheet } from './photo-date-sheet';
import { PhotoPager } from './photo-pager';
import { usePhotoViewer } from './use-photo-viewer';

export function ViewerScreen(): ReactNode {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId: string }>();
  return (
    <QueryView query={useRecordQuery(loadPhotoGallery, id)} Frame={OverlayStateFrame}>
      {(gallery) => <Viewer gallery={gallery} initialPhotoId={photoId} />}
    </QueryView>
  );
}

function Viewer(props: { gallery: PhotoGallery; initialPhotoId: string }): ReactNode {
  const { gallery, initialPhotoId } = props;
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const insets = useSafeAreaInsets();
  const viewer = usePhotoViewer(gallery, initialPhotoId);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { photos, name } = gallery;
  const { photo, index, showPhoto } = viewer;

  if (!photo) {
    return (
      <OverlayStateFrame>
        <EmptyState
          title={t('detail.photos.emptyTitle')}
          hint={t('common.errors.notFoundHint')}
          action={{ label: t('common.actions.back'), onPress: goBack }}
        />
      </OverlayStateFrame>
    );
  }

  const isCover = photo.id === gallery.coverPhotoId;
  const coverItem: MenuItem = {
    label: t('detail.photos.makeCover'),
    icon: 'star',
    onPress: () => viewer.chooseCover(photo.id),
  };
  const menuItems: MenuItem[] = [
    ...(isCover ? [] : [coverItem]),
    {
      label: t('detail.photos.changeDate'),
      icon: 'schedule',
      onPress: () => setIsDateSheetOpen(true),
    },
    {
      label: t('detail.photos.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => viewer.removePhoto(photo.id),
    },
  ];

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {/* A swipe to the previous photo must not leave the screen. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScreenHeader
        variant="overlay"
        title=""
        leading={<IconButton icon="back" label={t('common.actions.back')} onPress={goBack} />}
        actions={<MenuButton label={t('common.actions.more')} items={menuItems} />}
      />
      <View style={styles.fill} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        {layout && layout.width > 0 && (
          <PhotoPager
            key={[layout.width, ...photos.map(({ id }) => id)].join()}
            photos={photos}
            index={index}
            label={t('detail.photos.photoOf', { name })}
            width={layout.width}
            height={layout.height}
            onIndexChange={showPhoto}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <IconButton
          icon="previous"
          label={t('detail.photos.previous')}
          isDisabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <View accessible aria-live="polite" style={styles.caption}>
          <Text variant="heading" color="onPhoto" align="center">
            {formatFullDate(toCalendarDate(photo.takenAt))}
          </Text>
          <View style={styles.position}>
            <Text variant="caption" color="onPhoto">
              {t('detail.photos.position', { number: index + 1, total: photos.length })}
            </Text>
            {isCover && <Badge tone="accent" icon="star" label={t('detail.photos.coverBadge')} />}
          </View>
        </View>
        <IconButton
          icon="next"
          label={t('detail.photos.next')}
          isDisabled={index === photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
      {isDateSheetOpen && (
        <PhotoDateSheet photo={photo} onClose={() => setIsDateSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  fill: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  caption: { flex: 1, gap: spacing.xs },
  // Tall enough for the badge, so that the pager keeps its height from photo to photo.
  position: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
