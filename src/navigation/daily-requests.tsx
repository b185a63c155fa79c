import { useValue } from '@legendapp/state/react';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useSubscription } from '@/hooks/use-subscription';
import { startInsightsReports } from '@/state/insights';
import { today$ } from '@/state/today';

/** Refreshes the entitlement at launch and on each new day, and sends the optional insights. */
export function DailyRequests(): ReactNode {
  const account = useAccount();
  const today = useValue(today$);
  const refreshEntitlement = useEffectEvent(useSubscription().refresh);

  useEffect(() => refreshEntitlement(), [today]);
  useEffect(() => startInsightsReports(account), [account]);
  return null;
}
