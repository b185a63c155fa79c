import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { HeaderLeadingContext } from '@/components/pane-context';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { isBubbleHomeOpen$ } from '@/state/bubble-home';

import { useStackOptions } from './use-stack-options';

function openBubbleHome(): void {
  isBubbleHomeOpen$.set(true);
  router.navigate('/');
}

/** The stack of one tab. It gives its screen a native header, with a way home in Bubble. */
export function AreaLayout(): ReactNode {
  const { t } = useTranslation();
  const stackOptions = useStackOptions();
  const homeButton = useHomeLayout() === 'bubble' && (
    <IconButton icon="home" label={t('home.backToHome')} onPress={openBubbleHome} />
  );

  return (
    <HeaderLeadingContext value={homeButton}>
      {/* Android's tabs end above the system's bar, so the window's bottom inset does not apply. */}
      <SafeAreaProvider>
        <Stack screenOptions={stackOptions} />
      </SafeAreaProvider>
    </HeaderLeadingContext>
  );
}
