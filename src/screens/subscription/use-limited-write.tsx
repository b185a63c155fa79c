import { useState, type ReactNode } from 'react';

import type { Action } from '@/database/record-store';
import { AnimalLimitError, applyAnimalLimit } from '@/domain/subscription/animal-limit';
import { useSubscription } from '@/hooks/use-subscription';
import { useWrite, type WriteOptions } from '@/hooks/use-write';

import { PaywallSheet } from './paywall-sheet';

export interface LimitedWrite {
  /**
   * Like `useWrite`, but resolves to `false`, with nothing written, when the keeper declines the
   * paywall. After an upgrade `action` runs a second time, so it must have no other side effects.
   */
  write<Result>(action: Action<Result>, options?: WriteOptions<Result>): Promise<Result | false>;
  /** Render it inside the form or screen: iOS presents a sheet only from the topmost one. */
  paywall: ReactNode;
}

interface UpgradeRequest {
  activeCount: number;
  resolve(isUpgraded: boolean): void;
}

/** The write for every action that can add an active animal: add, reactivate, hatch and import. */
export function useLimitedWrite(): LimitedWrite {
  const writeWithoutLimit = useWrite();
  const { getCurrentStatus } = useSubscription();
  const [request, setRequest] = useState<UpgradeRequest | null>(null);

  function write<Result>(
    action: Action<Result>,
    options?: WriteOptions<Result>,
  ): Promise<Result | false> {
    if (getCurrentStatus() === 'active') return writeWithoutLimit(action, options);

    return writeWithoutLimit(applyAnimalLimit(action), options).catch(async (error: unknown) => {
      if (!(error instanceof AnimalLimitError)) throw error;
      const { activeCount } = error;
      const isUpgraded = await new Promise((resolve) => setRequest({ activeCount, resolve }));
      return isUpgraded ? writeWithoutLimit(action, options) : false;
    });
  }

  function closePaywall(): void {
    setRequest(null);
    request?.resolve(getCurrentStatus() === 'active');
  }

  return {
    write,
    paywall: request && <PaywallSheet activeCount={request.activeCount} onClose={closePaywall} />,
  };
}
