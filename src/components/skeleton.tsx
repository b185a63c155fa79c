import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const APPEAR_DELAY_MS = 150;
const BLOCK_HEIGHTS = [88, 60, 60, 60];

/** Appears only when loading is slow enough to notice. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
      {BLOCK_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.surfaceInset },
}));
