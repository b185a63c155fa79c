import { router, SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ScrollScreen } from '@/components/scroll-screen';
import { describeCrash } from '@/i18n/describe-error';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);

  function restartAtToday(): void {
    router.replace('/');
    void retry();
  }

  return (
    <ScrollScreen>
      <EmptyState
        icon="warning"
        {...describeCrash(error)}
        action={{ label: t('common.actions.retry'), onPress: () => void retry() }}
        secondaryAction={{ label: t('common.errors.goHome'), onPress: restartAtToday }}
      />
    </ScrollScreen>
  );
}
