import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { SyncSummary } from '@/sync/sync-status';

export const SUMMARY_STYLES: Record<SyncSummary, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'sync', tone: 'warning' },
  rejected: { icon: 'warning', tone: 'danger' },
  offline: { icon: 'offline', tone: 'neutral' },
  failed: { icon: 'error', tone: 'warning' },
  downloading: { icon: 'sync', tone: 'neutral' },
  synced: { icon: 'synced', tone: 'accent' },
};
