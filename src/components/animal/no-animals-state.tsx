import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../empty-state';

/** What a picker shows when no animal is eligible. */
export function NoAnimalsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="animal"
      title={t('animals.picker.emptyTitle')}
      hint={t('animals.picker.emptyHint')}
    />
  );
}
