import { useValue } from '@legendapp/state/react';
import { useState, type ReactNode } from 'react';

import { syncStatus$ } from '@/state/sync-status';
import { countUnsyncedChanges } from '@/sync/sync-status';

import { FirstSyncScreen } from './first-sync-screen';

/** Shows progress on a new device in place of an app that would look empty. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const hasSynced = useValue(syncStatus$.lastSyncedAt) !== null;
  // A keeper who has already logged something here chose not to wait.
  const [isSkipped, setIsSkipped] = useState(() => countUnsyncedChanges(syncStatus$.peek()) > 0);

  return hasSynced || isSkipped ? children : <FirstSyncScreen onSkip={() => setIsSkipped(true)} />;
}
