import { useValue } from '@legendapp/state/react';
import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { startExtensions } from '@/state/extensions';
import { pendingLink$ } from '@/state/pending-link';

import { openToday } from './open-today';

function openPendingLink(): void {
  const route = pendingLink$.peek();
  if (route === null) return;
  pendingLink$.set(null);
  if (route === '/') openToday();
  // A route that does not exist opens the not-found screen.
  else router.push(route as Href);
}

/** Connects the account to widgets, the watch and shortcuts, and opens deep links. */
export function ExtensionMonitor(): ReactNode {
  const { extensions } = useServices();
  const account = useAccount();
  const formatters = useFormatters();
  const pendingLink = useValue(pendingLink$);

  useEffect(
    () => startExtensions(extensions, account, formatters),
    [extensions, account, formatters],
  );
  useEffect(openPendingLink, [pendingLink]);
  return null;
}
