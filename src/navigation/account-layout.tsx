import { useValue } from '@legendapp/state/react';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ToastHost } from '@/components/toast-host';
import { useServices } from '@/hooks/use-services';
import { session$ } from '@/state/session';

import { AccountProvider } from './account-provider';
import { SettingsProvider } from './settings-provider';
import { useStackOptions } from './use-stack-options';

/** The signed-in app: the tabs, with detail screens and sheets stacked above them. */
export function AccountLayout(): ReactNode {
  const accountId = useValue(session$.accountId);
  const stackOptions = useStackOptions();
  const sheetOptions = { headerShown: false, ...useServices().controls.sheetOptions };
  if (!accountId) return null;

  return (
    <AccountProvider key={accountId} accountId={accountId}>
      <SettingsProvider>
        <Stack
          screenOptions={({ route }) =>
            route.name.startsWith('(sheets)/') ? sheetOptions : stackOptions
          }
        >
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        </Stack>
        <ToastHost />
      </SettingsProvider>
    </AccountProvider>
  );
}
