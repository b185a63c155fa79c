import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { brandGradient, lightColors, radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import type { TodayTask } from '@/domain/today/today-query';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { describeThawList } from '@/i18n/describe-meal';
import { joinCaption } from '@/utils/text';

export interface BatchFeedingCardProps {
  tasks: TodayTask[];
  isExpanded: boolean;
  onExpand(isExpanded: boolean): void;
}

export function BatchFeedingCard({
  tasks,
  isExpanded,
  onExpand,
}: BatchFeedingCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const lateCount = tasks.filter((task) => task.dueOn < formatters.today).length;
  const thawList = describeThawList(
    tasks.flatMap((task) => task.meal ?? []),
    formatters,
  );

  return (
    <LinearGradient colors={brandGradient} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View style={[styles.summary, !isLargeText && styles.inline]}>
        <View accessible style={!isLargeText && styles.texts}>
          <Text variant="title" color="onPhoto">
            {t('tasks.today.round.title', { count: tasks.length })}
          </Text>
          {thawList !== '' && (
            <Text variant="caption" color="onPhoto">
              {thawList}
            </Text>
          )}
        </View>
        <Touchable
          aria-label={t('tasks.today.round.startLabel')}
          style={styles.start}
          onPress={() => router.push('/batch-feeding')}
        >
          <Text variant="rowTitle" align="center" style={styles.startLabel}>
            {t('tasks.today.round.start')}
          </Text>
        </Touchable>
      </View>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => onExpand(!isExpanded)}
      >
        <Text variant="captionStrong" color="onPhoto" style={styles.texts}>
          {joinCaption(
            lateCount > 0 && t('tasks.today.round.late', { count: lateCount }),
            t(isExpanded ? 'tasks.today.round.collapse' : 'tasks.today.round.expand'),
          )}
        </Text>
        <View style={isExpanded && styles.flipped}>
          <Icon name="expand" size={18} color="onPhoto" />
        </View>
      </Touchable>
    </LinearGradient>
  );
}

// The gradient is the same in both themes, so the colours on it are too.
const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  summary: { gap: spacing.md, padding: spacing.lg },
  inline: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  start: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: lightColors.surface,
  },
  startLabel: { color: lightColors.accent },
  toggle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: brandGradient[1],
  },
  flipped: { transform: [{ rotate: '180deg' }] },
});
