import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { PhotoPickerNotice } from '@/components/photo/photo-picker-notice';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { SectionHeader } from '@/components/section';
import { useContentPadding } from '@/components/use-content-padding';
import type { Row } from '@/database/record-types';
import { loadPhotoGallery, type PhotoGallery } from '@/domain/photos/photos';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useRecordQuery } from '@/hooks/use-record-query';

import { PhotoTile } from './photo-tile';
import { useGalleryPicker } from './use-gallery-picker';

const TILE_MIN_WIDTH = 140;

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <>
      <ScreenHeader title={t('detail.photos.title')} />
      <QueryView query={useRecordQuery(loadPhotoGallery, id)}>
        {(gallery) => <Gallery gallery={gallery} />}
      </QueryView>
    </>
  );
}

function Gallery({ gallery }: { gallery: PhotoGallery }): ReactNode {
  const { t } = useTranslation();
  const picker = useGalleryPicker(gallery.id);
  const { contentWidth, onLayout } = useContentPadding();
  const tileMinWidth = useIsLargeText() ? 2 * TILE_MIN_WIDTH : TILE_MIN_WIDTH;
  const { name, photos, coverPhotoId } = gallery;

  function renderPhoto({ item }: ListRenderItemInfo<Row<'photo'>>): ReactElement {
    return <PhotoTile photo={item} isCover={item.id === coverPhotoId} />;
  }

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ListScreen
        data={photos}
        numColumns={Math.max(1, Math.floor(contentWidth / tileMinWidth))}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        header={photos.length > 0 && <SectionHeader title={name} detail={photos.length} />}
        isEmptyStateCentered
        ListEmptyComponent={
          <EmptyState
            title={t('detail.photos.emptyTitle')}
            hint={t('detail.photos.emptyHint', { name })}
          />
        }
        footer={
          <>
            <PhotoPickerNotice picker={picker} />
            <ButtonRow>
              <Button
                variant="secondary"
                icon="camera"
                label={t('detail.photos.take')}
                isCompact
                isDisabled={picker.isBusy}
                style={styles.button}
                onPress={picker.takePhoto}
              />
              <Button
                icon="photos"
                label={t('detail.photos.choose')}
                isCompact
                isBusy={picker.isBusy}
                style={styles.button}
                onPress={picker.choosePhotos}
              />
            </ButtonRow>
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: 50 },
});
