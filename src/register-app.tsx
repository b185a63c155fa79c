import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import '@/i18n';
import { AppearanceProvider } from '@/navigation/appearance-provider';
import { ServicesContext, type Services } from '@/services/services';

const routes = require.context('./app');

export function registerApp(services: Services, wrapper?: ComponentType<PropsWithChildren>): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <AppearanceProvider>
          <ExpoRoot context={routes} wrapper={wrapper} />
        </AppearanceProvider>
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
