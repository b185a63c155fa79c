import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { useServices } from '@/hooks/use-services';

import { useLabelScanner, type ScanHandler } from './use-label-scanner';
import { Viewfinder } from './viewfinder';

interface LabelScannerProps {
  /** Says what scanning a label does. */
  hint: string;
  onAnimal: ScanHandler;
}

/** The body of a sheet that scans one label. */
export function LabelScanner({ hint, onAnimal }: LabelScannerProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { status, notice, handleScan, handleCameraError, retryCamera } = useLabelScanner(onAnimal);

  if (status === 'denied' || status === 'unavailable') {
    const retry = { label: t('common.actions.retry'), onPress: retryCamera };
    const openSettings = {
      label: t('detail.photos.openSettings'),
      onPress: () => void camera.openSystemSettings(),
    };
    return (
      <SheetBody>
        <EmptyState
          icon="camera"
          title={t(`labels.scan.${status}.title`)}
          hint={t(`labels.scan.${status}.hint`)}
          action={status === 'denied' ? openSettings : retry}
          secondaryAction={status === 'denied' ? retry : undefined}
        />
      </SheetBody>
    );
  }

  return (
    <SheetBody>
      <Viewfinder isActive={status === 'ready'} onScan={handleScan} onError={handleCameraError} />
      {notice && <Banner tone="warning" {...notice} />}
      <Text color="textSecondary" align="center">
        {hint}
      </Text>
    </SheetBody>
  );
}
