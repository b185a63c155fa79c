import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { archiveAnimals, reactivateAnimal } from '@/domain/animals/animal-actions';
import type { AnimalDetail } from '@/domain/animals/animal-detail';
import type { MenuItem } from '@/services/controls';
import { showErrorToast } from '@/state/toast';

import { getBreedingMenuItems } from '../breeding/animal-menu-items';
import { AnimalReportSheet } from '../reports/animal-report-sheet';
import { useLimitedWrite } from '../subscription/use-limited-write';
import { DeceasedSheet } from './deceased-sheet';
import { useAnimalDeletion } from './use-animal-deletion';

interface AnimalMenu {
  items: MenuItem[];
  /** The sheets that the items open. */
  sheets: ReactNode;
}

export function useAnimalMenu(animal: AnimalDetail): AnimalMenu {
  const { t } = useTranslation();
  const { write, paywall } = useLimitedWrite();
  const [isDeceasedSheetOpen, setIsDeceasedSheetOpen] = useState(false);
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const requestDeletion = useAnimalDeletion(animal, archive);
  const { id, name, status, isInSale } = animal;

  function archive(): void {
    const undoMessage = t('detail.status.archived', { name });
    write((writer) => archiveAnimals(writer, [id]), { undoMessage }).catch(showErrorToast);
  }

  function reactivate(): void {
    const undoMessage = t(isInSale ? 'detail.status.markedSold' : 'detail.status.reactivated', {
      name,
    });
    write((writer) => reactivateAnimal(writer, id), { undoMessage }).catch(showErrorToast);
  }

  const items: (MenuItem | false)[] = [
    {
      label: t('common.actions.edit'),
      icon: 'edit',
      onPress: () => router.push({ pathname: '/animals/[id]/edit', params: { id } }),
    },
    {
      label: t('detail.compare.title'),
      icon: 'compare',
      onPress: () => router.push({ pathname: '/compare', params: { animalIds: id } }),
    },
    ...getBreedingMenuItems(animal),
    { label: t('reports.animal.share'), icon: 'share', onPress: () => setIsReportSheetOpen(true) },
    {
      label: t('labels.openOne'),
      icon: 'qrCode',
      onPress: () => router.push({ pathname: '/labels', params: { animalIds: id } }),
    },
    status !== 'deceased' &&
      !isInSale && {
        label: t('sales.animal.sell'),
        icon: 'sales',
        onPress: () => router.push({ pathname: '/sales/new', params: { animalId: id } }),
      },
    status === 'active' && { label: t('detail.status.archive'), icon: 'archive', onPress: archive },
    // An animal in a sale comes back through that sale's return or cancellation.
    status !== (isInSale ? 'sold' : 'active') && {
      label: t(isInSale ? 'detail.status.markSold' : 'detail.status.reactivate'),
      icon: isInSale ? 'sales' : 'resume',
      onPress: reactivate,
    },
    {
      label: t(status === 'deceased' ? 'detail.status.changeDate' : 'detail.status.markDeceased'),
      icon: 'schedule',
      onPress: () => setIsDeceasedSheetOpen(true),
    },
    {
      label: t('common.actions.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => void requestDeletion().catch(showErrorToast),
    },
  ];

  return {
    items: items.filter((item) => item !== false),
    sheets: (
      <>
        {isDeceasedSheetOpen && (
          <DeceasedSheet animal={animal} onClose={() => setIsDeceasedSheetOpen(false)} />
        )}
        {isReportSheetOpen && (
          <AnimalReportSheet animal={animal} onClose={() => setIsReportSheetOpen(false)} />
        )}
        {paywall}
      </>
    ),
  };
}
