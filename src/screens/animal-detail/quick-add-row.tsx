import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryButton, CategoryButtonRow } from '@/components/category-button';

import { CARE_KINDS } from '../care/care-kinds';
import type { SectionProps } from './section-props';

export function QuickAddRow({ animal }: SectionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CategoryButtonRow>
      {CARE_KINDS.map((kind) => (
        <CategoryButton
          key={kind}
          category={kind}
          iconSize={50}
          label={t(`care.kinds.${kind}`)}
          accessibilityLabel={t(`detail.quickAdd.${kind}`)}
          onPress={() => router.push({ pathname: `/log/${kind}`, params: { animalId: animal.id } })}
        />
      ))}
    </CategoryButtonRow>
  );
}
