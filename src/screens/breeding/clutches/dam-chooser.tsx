import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnimalOptions } from '@/components/animal/animal-picker';
import { EmptyState } from '@/components/empty-state';
import { OptionList } from '@/components/option-list';
import { Sheet } from '@/components/sheet';

export function DamChooser({ onSelect }: { onSelect(damId: string): void }): ReactNode {
  const { t } = useTranslation();
  const options = useAnimalOptions(({ status, sex }) => status === 'active' && sex !== 'male');
  const emptyState = (
    <EmptyState
      icon="animal"
      title={t('breeding.clutches.noDamsTitle')}
      hint={t('breeding.clutches.noDamsHint')}
      action={{ label: t('animals.add'), icon: 'add', onPress: () => router.push('/animals/new') }}
    />
  );

  return (
    <Sheet
      title={t('breeding.clutches.add')}
      subtitle={t('breeding.clutches.chooseDam')}
      isFullHeight
    >
      <OptionList options={options} emptyState={emptyState} onSelect={onSelect} />
    </Sheet>
  );
}
