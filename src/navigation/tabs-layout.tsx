import type { ReactNode } from 'react';

import { useServices } from '@/hooks/use-services';

export function TabsLayout(): ReactNode {
  const { Tabs } = useServices().controls;
  return <Tabs isBarHidden={false} />;
}
