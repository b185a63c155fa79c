import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncIndicator } from '@/components/sync/sync-indicator';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useHomeLayout } from '@/hooks/use-home-layout';

export function DateLine(): ReactNode {
  const { today, formatWeekdayDate } = useFormatters();
  // The sidebar has its own indicator.
  const hasSidebar = useHomeLayout() === 'split';
  return (
    <View style={[styles.line, !hasSidebar && styles.withIndicator]}>
      <Text variant="label" color="textSecondary" style={styles.date}>
        {formatWeekdayDate(today)}
      </Text>
      {!hasSidebar && <SyncIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  withIndicator: { marginBottom: -spacing.sm },
  date: { flexShrink: 1 },
});
