import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ScrollScreen } from '@/components/scroll-screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <EmptyState
        title={t('common.errors.notFoundTitle')}
        hint={t('common.errors.notFoundHint')}
        action={{ label: t('common.errors.goHome'), onPress: () => router.replace('/') }}
      />
    </ScrollScreen>
  );
}
