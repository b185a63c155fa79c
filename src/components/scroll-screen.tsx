import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { ActionBar } from './action-bar';
import { useContentPadding } from './use-content-padding';

interface ScrollScreenProps {
  /** The content of the action bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The body of a screen with a bounded amount of content. */
export function ScrollScreen({ footer, children }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const { padding, onLayout } = useContentPadding();

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ScrollView
        // A keyboard can then scroll content that has no control in it.
        tabIndex={0}
        contentInsetAdjustmentBehavior="automatic"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollView>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md },
}));
