import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/use-services';
import type { PickedImage, PreparedPhoto } from '@/services/camera';

interface PhotoPickerOptions {
  selectionLimit: number;
  /** Receives the readable photos of one selection, at least one. It must not reject. */
  onPick(photos: PreparedPhoto[]): unknown;
}

export interface PhotoPicker {
  isBusy: boolean;
  isCameraDenied: boolean;
  /** Why the last selection failed, in whole or in part. */
  errorMessage: string | null;
  takePhoto(): void;
  choosePhotos(): void;
}

export function usePhotoPicker({ selectionLimit, onPick }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const { camera } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State changes too late to stop the second press of a double tap.
  const isLocked = useRef(false);

  async function prepareImages(images: PickedImage[]): Promise<void> {
    if (images.length === 0) return;
    setIsBusy(true);
    setIsCameraDenied(false);
    const photos: PreparedPhoto[] = [];
    // One at a time, so that only one full-size image is in memory.
    for (const image of images) {
      const photo = await camera.preparePhoto(image).catch(() => null);
      if (photo) photos.push(photo);
    }
    const count = images.length - photos.length;
    if (count > 0) setErrorMessage(t('detail.photos.unreadable', { count }));
    if (photos.length > 0) await onPick(photos);
  }

  async function pickImages(openPicker: () => Promise<PickedImage[]>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    Keyboard.dismiss();
    setErrorMessage(null);
    await openPicker()
      .then(prepareImages)
      .catch(() => setErrorMessage(t('detail.photos.pickerFailed')));
    setIsBusy(false);
    isLocked.current = false;
  }

  async function openCamera(): Promise<PickedImage[]> {
    const isGranted = await camera.requestPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? camera.takePhoto() : [];
  }

  return {
    isBusy,
    isCameraDenied,
    errorMessage,
    takePhoto: () => void pickImages(openCamera),
    choosePhotos: () => void pickImages(() => camera.choosePhotos(selectionLimit)),
  };
}
