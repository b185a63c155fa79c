import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Entitlement } from '@/api/generated/types.gen';
import { getSubscriptionStatus, PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';
import { useSubscription, type Subscription } from '@/hooks/use-subscription';
import { BillingError, type BillingFailure } from '@/services/billing';

export type UpgradeMethod = 'purchase' | 'restore' | 'redeem';
type Outcome = BillingFailure | 'success' | 'timeout' | 'notFound' | 'expired' | 'emptyCode';

const OUTCOME_BY_STATUS = { active: 'success', expired: 'expired', free: 'notFound' } as const;

export interface Upgrade extends Pick<Subscription, 'entitlement' | 'status'> {
  isPurchaseAvailable: boolean;
  code: string;
  pendingMethod: UpgradeMethod | null;
  result: { method: UpgradeMethod; isSuccess: boolean; message: string } | null;
  setCode(code: string): void;
  purchase(): void;
  restore(): void;
  redeem(): void;
}

/** The view model of the paywall and the Subscription screen. One request runs at a time. */
export function useUpgrade(): Upgrade {
  const { t } = useTranslation();
  const { billing, entitlement, status, saveEntitlement, refresh } = useSubscription();
  const [code, setCode] = useState('');
  const [pendingMethod, setPendingMethod] = useState<UpgradeMethod | null>(null);
  const [result, setResult] = useState<Upgrade['result']>(null);
  // State changes too late to stop the second press of a double tap.
  const isLocked = useRef(false);

  const refreshOnce = useEffectEvent(refresh);
  useEffect(() => refreshOnce(), []);

  function showOutcome(method: UpgradeMethod, outcome: Outcome): void {
    const isSuccess = outcome === 'success';
    setResult({ method, isSuccess, message: t(`subscription.outcomes.${outcome}`) });
    if (isSuccess) setCode('');
  }

  function acceptEntitlement(nextEntitlement: Entitlement): Outcome {
    saveEntitlement(nextEntitlement);
    return OUTCOME_BY_STATUS[getSubscriptionStatus(nextEntitlement, new Date())];
  }

  async function runRequest(
    method: UpgradeMethod,
    request: () => Promise<Entitlement>,
  ): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    Keyboard.dismiss();
    setResult(null);
    setPendingMethod(method);
    showOutcome(method, await request().then(acceptEntitlement, getFailureOutcome));
    setPendingMethod(null);
    isLocked.current = false;
  }

  function redeem(): void {
    const trimmedCode = code.trim();
    if (trimmedCode) void runRequest('redeem', () => billing.redeemOfferCode(trimmedCode));
    else showOutcome('redeem', 'emptyCode');
  }

  return {
    entitlement,
    status,
    isPurchaseAvailable: billing.isPurchaseAvailable,
    code,
    pendingMethod,
    result,
    setCode,
    purchase: () => void runRequest('purchase', () => billing.purchase(PREMIUM_PRODUCT_ID)),
    restore: () => void runRequest('restore', () => billing.restore()),
    redeem,
  };
}

function getFailureOutcome(error: unknown): Outcome {
  return error instanceof BillingError ? error.reason : 'timeout';
}
