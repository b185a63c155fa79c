import { router } from 'expo-router';
import { t } from 'i18next';

import type { AnimalSummary } from '@/domain/animals/animal-queries';
import type { MenuItem } from '@/services/controls';

/** What breeding adds to an animal's menu. An animal of unknown sex starts as the female. */
export function getBreedingMenuItems({ id, sex, status }: AnimalSummary): (MenuItem | false)[] {
  const mateIds = sex === 'male' ? { maleId: id } : { femaleId: id };
  return [
    status === 'active' && {
      label: t('breeding.plans.addForAnimal'),
      icon: 'pairing',
      onPress: () => router.push({ pathname: '/breeding/plans/new', params: mateIds }),
    },
    sex !== 'male' && {
      label: t('breeding.clutches.addForAnimal'),
      icon: 'breeding',
      onPress: () => router.push({ pathname: '/clutches/new', params: { damId: id } }),
    },
  ];
}
