import { useEffect, type ReactNode } from 'react';

import { repairRecords } from '@/domain/repair-records';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { startReminders } from '@/state/reminders';
import { syncStatus$ } from '@/state/sync-status';

import { openToday } from './open-today';

/** Schedules reminders, opens Today on a tap of one, and repairs records after each sync. */
export function TaskMonitor(): ReactNode {
  const { notifications } = useServices();
  const { store } = useAccount();

  useEffect(() => startReminders(notifications, store), [notifications, store]);
  useEffect(() => notifications.subscribeToTaps(openToday), [notifications]);
  useEffect(() => {
    // The next sync repeats a repair that failed.
    return syncStatus$.lastSyncedAt.onChange(() => void store.write(repairRecords).catch(() => {}));
  }, [store]);
  return null;
}
