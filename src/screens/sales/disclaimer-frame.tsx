import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { useContentPadding } from '@/components/use-content-padding';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** Keeps the disclaimer above the scrolling content. The screen's header must be `opaque`. */
export function DisclaimerFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { padding, onLayout } = useContentPadding();

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <View style={[padding, styles.disclaimer]}>
        <Banner message={t('sales.disclaimer')} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  disclaimer: { paddingBottom: spacing.sm },
}));
