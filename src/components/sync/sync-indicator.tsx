import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { syncStatus$ } from '@/state/sync-status';
import { getSyncSummary } from '@/sync/sync-status';

import { Badge } from '../badge';
import { Touchable } from '../touchable';
import { SUMMARY_STYLES } from './summary-styles';

/** The sync status as a badge that opens the Sync screen. Always shown, so that no layout jumps. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const summary = useValue(() => getSyncSummary(syncStatus$.get()));
  const label = t(`sync.summary.${summary}`);

  return (
    <Touchable
      aria-label={t('sync.indicatorLabel', { summary: label })}
      onPress={() => router.push('/settings/sync')}
      style={styles.indicator}
    >
      <Badge label={label} {...SUMMARY_STYLES[summary]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
});
