import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useContentPadding } from '@/components/use-content-padding';
import { spacing } from '@/constants/theme';
import { countActiveAnimals, FREE_ANIMAL_LIMIT } from '@/domain/subscription/animal-limit';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { toCalendarDate } from '@/utils/calendar-date';

import { PremiumCard } from './premium-card';
import { UpgradeOptions } from './upgrade-options';
import { useUpgrade } from './use-upgrade';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { padding, onLayout } = useContentPadding();
  const upgrade = useUpgrade();
  const { status, entitlement } = upgrade;
  const date = entitlement?.expiresAt && formatFullDate(toCalendarDate(entitlement.expiresAt));

  return (
    <>
      <ScreenHeader title={t('subscription.title')} />
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { gap: spacing.md }]}
        onLayout={onLayout}
      >
        {status === 'active' ? (
          <PremiumCard
            title={t('subscription.status.active')}
            message={date ? t('subscription.activeUntil', { date }) : t('subscription.unlimited')}
          />
        ) : (
          <>
            <PremiumCard title={t('subscription.pitchTitle')} message={t('subscription.pitch')} />
            {status === 'expired' && (
              <Banner tone="warning" message={t('subscription.expiredOn', { date })} />
            )}
            <FreePlanCard />
          </>
        )}
        <UpgradeOptions upgrade={upgrade} />
      </KeyboardAwareScrollView>
    </>
  );
}

function FreePlanCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: activeCount } = useRecordQuery(countActiveAnimals);
  if (activeCount === undefined) return null;
  const usage = t('subscription.usage', {
    activeCount: formatNumber(activeCount),
    limit: FREE_ANIMAL_LIMIT,
  });

  return (
    <Card>
      <Text variant="label" color="textSecondary">
        {t('subscription.status.free')}
      </Text>
      <Text variant="heading">{usage}</Text>
      <ProgressBar label={usage} fraction={activeCount / FREE_ANIMAL_LIMIT} />
      <Text variant="caption" color="textSecondary">
        {t(activeCount < FREE_ANIMAL_LIMIT ? 'subscription.underLimit' : 'subscription.atLimit')}
      </Text>
    </Card>
  );
}
