import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../empty-state';

/** What a screen shows while the collection has no animal. */
export function FirstAnimalState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('animals.empty.title')}
      hint={t('animals.empty.hint')}
      action={{ label: t('animals.add'), icon: 'add', onPress: () => router.push('/animals/new') }}
      secondaryAction={{ label: t('import.entry'), onPress: () => router.push('/import') }}
    />
  );
}
