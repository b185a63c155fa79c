import { useTranslation } from 'react-i18next';

import { importPhotos } from '@/components/photo/import-photos';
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

  function savePhotos(photos: PreparedPhoto[]): Promise<unknown> {
    const undoMessage = t('detail.photos.added', { count: photos.length });
    return importPhotos(media, photos, (inputs) =>
      write((writer) => addPhotos(writer, animalId, inputs), { undoMessage }),
    );
  }

  return usePhotoPicker({
    selectionLimit: SELECTION_LIMIT,
    onPick: (photos) => savePhotos(photos).catch(showErrorToast),
  });
}
