import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radius, ROW_MIN_HEIGHT, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { RowGroup } from './row-group';

const APPEAR_DELAY_MS = 150;
const TITLE_WIDTHS = ['55%', '70%', '45%', '62%', '50%'] as const;
const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Appears only when loading is slow enough to notice. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={!isMotionReduced && PULSE}>
        <View style={[styles.line, styles.label]} />
        <RowGroup>
          {TITLE_WIDTHS.map((width) => (
            <View key={width} style={styles.row}>
              <View style={styles.avatar} />
              <View style={styles.lines}>
                <View style={[styles.line, { width }]} />
                <View style={[styles.line, styles.caption]} />
              </View>
            </View>
          ))}
        </RowGroup>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  avatar: {
    width: 38,
    height: 38,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.surfaceInset },
  label: { width: 96, marginHorizontal: spacing.xs, marginVertical: 10 },
  caption: { width: '32%', height: 9 },
}));
