import { useTranslation } from 'react-i18next';

import { importPhoto } from '@/components/photo/import-photo';
import { usePhotoPicker, type PhotoPicker } from '@/components/photo/use-photo-picker';
import { addPhotos } from '@/domain/photos/photos';
import { useAccount } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import type { PreparedPhoto } from '@/services/camera';
import { showErrorToast } from '@/state/toast';

const SELECTION_LIMIT = 30;

/** A picker whose photos go straight into the animal's gallery. */
export function useGalleryPicker(animalId: string): PhotoPicker {
  const { t } = useTranslation();
  const { media } = useAccount();
  const write = useWrite();

  async function savePhotos(photos: PreparedPhoto[]): Promise<void> {
    const inputs = await Promise.all(photos.map((photo) => importPhoto(media, photo)));
    await write((writer) => addPhotos(writer, animalId, inputs), {
      undoMessage: t('detail.photos.added', { count: inputs.length }),
    });
  }

  return usePhotoPicker({
    selectionLimit: SELECTION_LIMIT,
    onPick: (photos) => savePhotos(photos).catch(showErrorToast),
  });
}
