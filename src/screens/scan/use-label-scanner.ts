import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadAnimalSummary, type AnimalSummary } from '@/domain/animals/animal-queries';
import { parseLabelLink } from '@/domain/labels/label-code';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';

export type CameraStatus = 'requesting' | 'ready' | 'denied' | 'unavailable';

/** Why a code was not accepted. Scanning continues below it. */
export interface ScanNotice {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Returns `null` to accept the animal, which ends the scan. */
export type ScanHandler = (animal: AnimalSummary) => ScanNotice | null;

interface LabelScannerModel {
  status: CameraStatus;
  notice: ScanNotice | null;
  handleScan(text: string): void;
  handleCameraError(): void;
  retryCamera(): void;
}

export function useLabelScanner(onAnimal: ScanHandler): LabelScannerModel {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [notice, setNotice] = useState<ScanNotice | null>(null);
  // The camera reports a code many times a second, faster than state changes.
  const lastTextRef = useRef<string>(null);
  const isLockedRef = useRef(false);

  useEffect(() => {
    if (status !== 'requesting') return;
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'ready' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera, status]);

  async function resolveText(text: string): Promise<ScanNotice | null> {
    const animalId = parseLabelLink(text);
    if (!animalId) return { message: t('labels.scan.foreignCode') };
    const animal = await loadAnimalSummary(store.database, animalId);
    return animal ? onAnimal(animal) : { message: t('labels.scan.unknownAnimal') };
  }

  async function handleScan(text: string): Promise<void> {
    if (isLockedRef.current || text === lastTextRef.current) return;
    isLockedRef.current = true;
    lastTextRef.current = text;
    const result = await resolveText(text).catch(() => ({ message: t('labels.scan.failed') }));
    const { Warning, Success } = NotificationFeedbackType;
    void notificationAsync(result ? Warning : Success);
    setNotice(result);
    isLockedRef.current = result === null;
  }

  return {
    status,
    notice,
    handleScan: (text) => void handleScan(text),
    handleCameraError: () => setStatus('unavailable'),
    retryCamera: () => setStatus('requesting'),
  };
}
