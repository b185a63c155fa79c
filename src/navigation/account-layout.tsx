import { useValue } from '@legendapp/state/react';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { FirstSyncGate } from '@/components/sync/first-sync-gate';
import { useServices } from '@/hooks/use-services';
import { session$ } from '@/state/session';

import { AccountProvider } from './account-provider';
import { DailyRequests } from './daily-requests';
import { ExtensionMonitor } from './extension-monitor';
import { LayoutShell, PaneToastHost } from './layout-shell';
import { SettingsProvider } from './settings-provider';
import { TaskMonitor } from './task-monitor';
import { useStackOptions } from './use-stack-options';

/** The signed-in app: the tabs, with detail screens and sheets stacked above them. */
export function AccountLayout(): ReactNode {
  const session = useValue(session$);
  const stackOptions = useStackOptions();
  const sheetOptions = { headerShown: false, ...useServices().controls.sheetOptions };
  if (session.status !== 'signedIn') return null;

  return (
    <AccountProvider key={session.accountId} accountId={session.accountId} email={session.email}>
      <SettingsProvider>
        <FirstSyncGate>
          <LayoutShell>
            <Stack
              screenOptions={({ route }) =>
                route.name.startsWith('(sheets)/') ? sheetOptions : stackOptions
              }
            >
              <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            </Stack>
          </LayoutShell>
          <TaskMonitor />
          <ExtensionMonitor />
        </FirstSyncGate>
        <DailyRequests />
        <PaneToastHost />
      </SettingsProvider>
    </AccountProvider>
  );
}
