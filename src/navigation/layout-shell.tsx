import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PaneWidthContext } from '@/components/pane-context';
import { ToastHost } from '@/components/toast-host';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { Sidebar, useSidebarWidth } from '@/screens/home/sidebar';
import { useCurrentSection } from '@/screens/home/use-current-section';
import { useHomeCounts } from '@/screens/home/use-home-counts';

import { TouchBlocker } from './touch-blocker';

/** Puts the Split sidebar beside the account's stack, which keeps its place in the tree. */
export function LayoutShell({ children }: { children: ReactNode }): ReactNode {
  const hasSidebar = useHomeLayout() === 'split';
  const sidebarWidth = useSidebarWidth();
  const paneWidth = useWindowDimensions().width - (hasSidebar ? sidebarWidth : 0);
  // Observed in every layout, so that changing the layout reads no record.
  const counts = useHomeCounts();
  // Tracked in every layout, so that the sidebar marks the right area after a rotation.
  const currentSection = useCurrentSection();

  return (
    <View style={styles.shell}>
      {hasSidebar && <Sidebar currentSection={currentSection} dueCount={counts?.dueCount} />}
      <View style={styles.pane}>
        <PaneWidthContext value={paneWidth}>{children}</PaneWidthContext>
      </View>
      <TouchBlocker />
    </View>
  );
}

/** Centres toasts on the pane beside the Split sidebar. */
export function PaneToastHost(): ReactNode {
  const hasSidebar = useHomeLayout() === 'split';
  const sidebarWidth = useSidebarWidth();
  return <ToastHost leftOffset={hasSidebar ? sidebarWidth : 0} />;
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
