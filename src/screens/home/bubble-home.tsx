import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/text';
import { MAX_FONT_SCALE, spacing, TOUCH_TARGET } from '@/constants/theme';
import { layOutBubbles } from '@/domain/layout/bubble-layout';
import { useFontScale, useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import { SettingsButton } from '@/screens/settings/settings-button';

import { Bubble } from './bubble';
import { useBubbles } from './use-bubbles';

/** Covers its parent. */
export function BubbleHome(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatWeekdayDate } = useFormatters();
  const titleVariant = useIsLargeText() ? 'title' : 'display';
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[StyleSheet.absoluteFill, styles.home]}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="label" color="textSecondary">
            {formatWeekdayDate(today)}
          </Text>
          <Text role="heading" variant={titleVariant} numberOfLines={1}>
            {t('common.appName')}
          </Text>
        </View>
        <SettingsButton />
      </View>
      <ScrollView
        testID="bubble-viewport"
        alwaysBounceVertical={false}
        // A hidden screen reports a width of 0.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      >
        {frame && <BubbleField width={frame.width} height={frame.height} />}
      </ScrollView>
    </SafeAreaView>
  );
}

function BubbleField({ width, height }: { width: number; height: number }): ReactNode {
  const marginBottom = useSafeAreaInsets().bottom + spacing.xl;
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const layout = layOutBubbles(useBubbles(), {
    width: width - 2 * spacing.lg,
    height: height - spacing.lg - marginBottom,
    fontScale,
    touchTarget: TOUCH_TARGET,
  });

  return (
    <View style={{ height: layout.height, margin: spacing.lg, marginBottom }}>
      {layout.bubbles.map((bubble, index) => (
        <Bubble key={bubble.name} index={index} {...bubble} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  home: { backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  fill: { flex: 1 },
}));
