import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row } from '@/database/record-types';
import { deletePhoto, setCoverPhoto, type PhotoGallery } from '@/domain/photos/photos';
import { useWrite } from '@/hooks/use-write';
import { goBack } from '@/navigation/go-back';
import { showErrorToast } from '@/state/toast';

interface PhotoViewer {
  index: number;
  /** `undefined` when the gallery is empty. */
  photo: Row<'photo'> | undefined;
  showPhoto(index: number): void;
  chooseCover(photoId: string): void;
  removePhoto(photoId: string): void;
}

export function usePhotoViewer(gallery: PhotoGallery, initialPhotoId: string): PhotoViewer {
  const { t } = useTranslation();
  const write = useWrite();
  const { photos } = gallery;
  const findIndex = (photoId: string): number => photos.findIndex(({ id }) => id === photoId);
  const [position, setPosition] = useState({
    photoId: initialPhotoId,
    index: Math.max(findIndex(initialPhotoId), 0),
  });
  // The viewer follows its photo to a new date. After a deletion the next photo takes its index.
  const photoIndex = findIndex(position.photoId);
  const index = photoIndex >= 0 ? photoIndex : Math.min(position.index, photos.length - 1);

  function showPhoto(nextIndex: number): void {
    const photo = photos[nextIndex];
    if (photo && photo.id !== position.photoId)
      setPosition({ photoId: photo.id, index: nextIndex });
  }

  function chooseCover(photoId: string): void {
    const undoMessage = t('detail.photos.coverChanged');
    write((writer) => setCoverPhoto(writer, gallery.id, photoId), { undoMessage }).catch(
      showErrorToast,
    );
  }

  function removePhoto(photoId: string): void {
    const undoMessage = t('detail.photos.deleted');
    write((writer) => deletePhoto(writer, photoId), { undoMessage }).then(() => {
      if (photos.length === 1) goBack();
    }, showErrorToast);
  }

  return { index, photo: photos[index], showPhoto, chooseCover, removePhoto };
}
