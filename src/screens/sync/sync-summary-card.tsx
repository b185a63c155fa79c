import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SUMMARY_STYLES } from '@/components/sync/summary-styles';
import { Text } from '@/components/text';
import { radius, spacing, toneColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { syncStatus$ } from '@/state/sync-status';
import { getSyncSummary } from '@/sync/sync-status';

export function SyncSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const summary = useValue(() => getSyncSummary(syncStatus$.get()));
  const failure = useValue(syncStatus$.failure);
  const { icon, tone } = SUMMARY_STYLES[summary];
  const { foreground, background } = toneColors[tone];

  return (
    <Card>
      <View style={styles.summary}>
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={32} color={foreground} />
        </View>
        <Text role="heading" aria-live="polite" variant="title" align="center">
          {t(`sync.summary.${summary}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`sync.explanation.${summary}`)}
        </Text>
      </View>
      {failure && summary !== 'offline' && (
        <Banner
          icon={failure === 'unreachable' ? 'offline' : 'warning'}
          message={t(`sync.failure.${failure}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  iconCircle: { padding: spacing.lg, marginBottom: spacing.xs, borderRadius: radius.pill },
});
