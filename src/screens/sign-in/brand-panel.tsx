import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CategoryIcon } from '@/components/category-icon';
import { EggMark } from '@/components/egg-mark';
import { createScalePath } from '@/components/scale-pattern';
import { Text } from '@/components/text';
import { brandGradient, radius, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useColors } from '@/hooks/use-theme';

const SCALE_PATH = createScalePath(720, 1400, 48);
const COMPACT_HEIGHT = 700;
const CATEGORIES = ['feeding', 'weight', 'shed', 'breeding', 'sales'] as const;

export function BrandPanel(): ReactNode {
  const { t } = useTranslation();
  const { onPhoto } = useColors();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isCompact = isLargeText || height < COMPACT_HEIGHT;

  return (
    <LinearGradient colors={brandGradient} style={styles.panel}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Path d={SCALE_PATH} fill="none" stroke={onPhoto} opacity={0.07} />
        </Svg>
      </View>
      <EggMark width={isCompact ? 56 : 124} outlineColor="onPhoto" />
      <Text role="heading" variant={isLargeText ? 'title' : 'display'} color="onPhoto">
        {t('common.appName')}
      </Text>
      {!isCompact && (
        <>
          <Text color="onPhoto" align="center" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
          <View style={styles.categories}>
            {CATEGORIES.map((category) => (
              <CategoryIcon key={category} category={category} />
            ))}
          </View>
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  tagline: { maxWidth: 260 },
  categories: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.lg },
});
