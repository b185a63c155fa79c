import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { BubbleHome } from '@/screens/home/bubble-home';
import { isBubbleHomeOpen$ } from '@/state/bubble-home';

import { AreaLayout } from './area-layout';

/** The first area. In the Bubble layout the bubbles cover it until the keeper chooses Today. */
export function TodayLayout(): ReactNode {
  const isBubbleLayout = useHomeLayout() === 'bubble';
  const isCovered = useValue(isBubbleHomeOpen$) && isBubbleLayout;
  useHardwareBack(isBubbleLayout && !isCovered, () => isBubbleHomeOpen$.set(true));

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={styles.fill}>
        <AreaLayout />
      </View>
      {isCovered && <BubbleHome />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
