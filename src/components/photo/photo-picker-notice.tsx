import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

import { Banner } from '../banner';
import type { PhotoPicker } from './use-photo-picker';

/** Explains a denied camera or a failed selection. Show it beside the picker's buttons. */
export function PhotoPickerNotice({ picker }: { picker: PhotoPicker }): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();

  if (picker.errorMessage) return <Banner tone="danger" message={picker.errorMessage} />;
  if (!picker.isCameraDenied) return null;
  return (
    <Banner
      tone="warning"
      icon="camera"
      message={t('detail.photos.cameraDenied')}
      action={{
        label: t('detail.photos.openSettings'),
        onPress: () => void camera.openSystemSettings(),
      }}
    />
  );
}
