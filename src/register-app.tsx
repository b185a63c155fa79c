import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import '@/i18n';
import { ServicesContext, type Services } from '@/services/services';

const routes = require.context('./app');

export function registerApp(services: Services, wrapper?: ComponentType<PropsWithChildren>): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} wrapper={wrapper} />
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
