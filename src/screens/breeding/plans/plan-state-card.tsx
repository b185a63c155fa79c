import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { MenuChip } from '@/components/chip';
import { Text } from '@/components/text';
import { radius, spacing } from '@/constants/theme';
import { isIncubating } from '@/domain/breeding/clutch-queries';
import type { PlanDetail } from '@/domain/breeding/plan-queries';
import { PLAN_STATES } from '@/domain/breeding/plan-state';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { createThemedStyles } from '@/hooks/use-theme';

import { usePlanActions } from './use-plan-actions';

export function PlanStateCard({ plan }: { plan: PlanDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { changeState } = usePlanActions(plan);
  const stateIndex = PLAN_STATES.indexOf(plan.state);
  const isOver =
    plan.state === 'laid' && plan.clutches.length > 0 && !plan.clutches.some(isIncubating);
  const stateLabel = t(`breeding.plans.states.${plan.state}`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.season}>
          {t('breeding.season.named', { season: plan.season })}
        </Text>
        <MenuChip
          label={stateLabel}
          accessibilityLabel={`${t('breeding.plans.state')}, ${stateLabel}`}
          items={PLAN_STATES.map((state) => ({
            label: t(`breeding.plans.states.${state}`),
            isSelected: state === plan.state,
            onPress: () => changeState(state),
          }))}
        />
      </View>
      <View aria-hidden style={styles.steps}>
        {PLAN_STATES.map((state, index) => (
          <View key={state} style={styles.step}>
            <View style={[styles.bar, index <= stateIndex && styles.reached]} />
            {!isLargeText && (
              <Text
                variant={index === stateIndex ? 'captionStrong' : 'caption'}
                color={index === stateIndex ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t(`breeding.plans.states.${state}`)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {isOver && (
        <Banner
          icon="checkCircle"
          message={t('breeding.plans.closeHint')}
          action={{ label: t('breeding.plans.close'), onPress: () => changeState('closed') }}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: spacing.sm, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  season: { flexShrink: 1 },
  steps: { flexDirection: 'row', gap: 3 },
  step: { flex: 1, gap: 6 },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceInset },
  reached: { backgroundColor: colors.accent },
}));
