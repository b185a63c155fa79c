import { observable } from '@legendapp/state';
import { Platform } from 'react-native';

import { submitInsights } from '@/api/generated/sdk.gen';
import { APP_VERSION } from '@/constants/app-info';
import {
  isInsightsReportDue,
  loadSharedInsights,
  type DeviceFacts,
} from '@/domain/insights/insights';
import type { Account } from '@/hooks/use-account';

import { persistState } from './persistence';
import { preferences$ } from './preferences';
import { syncStatus$ } from './sync-status';
import { today$ } from './today';

/** When this device last tried to send a report, by account id. */
export const insightsSentAt$ = observable<Record<string, string | undefined>>({});

persistState(insightsSentAt$, 'insights-sent-at');

export function getDeviceFacts(): DeviceFacts {
  return {
    appVersion: APP_VERSION,
    platform: Platform.select({ ios: 'ios', android: 'android', default: 'other' } as const),
    layout: preferences$.layout.get(),
  };
}

async function sendInsightsIfDue({ accountId, client, store }: Account): Promise<void> {
  const isDue = (): boolean => isInsightsReportDue(insightsSentAt$.peek()[accountId], new Date());
  if (!isDue()) return;
  const body = await loadSharedInsights(store.database, getDeviceFacts(), today$.peek());
  // Another call can have sent the report while this one was reading.
  if (!body || !isDue()) return;
  // Recorded before the request, so that a lost reply cannot cause a second report.
  insightsSentAt$.assign({ [accountId]: new Date().toISOString() });
  await submitInsights({ client, body });
}

/**
 * Reports only right after a completed pull, when a toggle that another device turned off has
 * arrived. A failed report is dropped. Returns a function that stops.
 */
export function startInsightsReports(account: Account): () => void {
  return syncStatus$.lastSyncedAt.onChange(() => void sendInsightsIfDue(account).catch(() => {}));
}
