import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { ModalSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { FREE_ANIMAL_LIMIT } from '@/domain/subscription/animal-limit';

import { PremiumCard } from './premium-card';
import { UpgradeOptions } from './upgrade-options';
import { useUpgrade } from './use-upgrade';

const SUCCESS_DURATION_MS = 900;

interface PaywallSheetProps {
  /** How many animals the refused write would leave active. */
  activeCount: number;
  /** Also runs by itself shortly after an upgrade. */
  onClose(): void;
}

export function PaywallSheet({ activeCount, onClose }: PaywallSheetProps): ReactNode {
  const { t } = useTranslation();
  const upgrade = useUpgrade();
  const isUpgraded = upgrade.status === 'active';
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (!isUpgraded) return;
    const timer = setTimeout(() => setIsFinished(true), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isUpgraded]);

  return (
    <ModalSheet
      title={t('subscription.paywall.title')}
      isFinished={isFinished}
      onFinished={onClose}
      onClose={() => setIsFinished(true)}
    >
      <SheetBody>
        <PremiumCard
          title={t('subscription.pitchTitle')}
          message={t('subscription.paywall.reason', { limit: FREE_ANIMAL_LIMIT, activeCount })}
        />
        {isUpgraded ? (
          <Banner tone="accent" message={t('subscription.paywall.continuing')} />
        ) : (
          <>
            {upgrade.status === 'expired' && (
              <Banner tone="warning" message={t('subscription.paywall.expired')} />
            )}
            <Text variant="caption" color="textSecondary" align="center">
              {t('subscription.paywall.alternative')}
            </Text>
            <UpgradeOptions upgrade={upgrade} />
          </>
        )}
      </SheetBody>
    </ModalSheet>
  );
}
