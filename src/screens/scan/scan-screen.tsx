import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet';
import type { AnimalSummary } from '@/domain/animals/animal-queries';

import { LabelScanner } from './label-scanner';

function openQuickAdd({ id }: AnimalSummary): null {
  router.replace({ pathname: '/log', params: { animalId: id } });
  return null;
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('labels.scan.title')}>
      <LabelScanner hint={t('labels.scan.hint')} onAnimal={openQuickAdd} />
    </Sheet>
  );
}
