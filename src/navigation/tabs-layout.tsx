import type { ReactNode } from 'react';

import { useHomeLayout } from '@/hooks/use-home-layout';
import { useServices } from '@/hooks/use-services';

export function TabsLayout(): ReactNode {
  const { Tabs } = useServices().controls;
  return <Tabs isBarHidden={useHomeLayout() !== 'tab'} />;
}
