import type { NativeStackHeaderProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { spacing, typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useColors } from '@/hooks/use-theme';

export function PreviewHeader({ options, back, navigation }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { background } = useColors();
  const isLarge = options.headerLargeTitleEnabled;
  const variant = isLarge ? 'display' : 'heading';
  // A native header's title does not grow with the text size.
  const fontScale = useFontScale();
  const titleSize = {
    fontSize: (isLarge ? 30 : typography.heading.fontSize) / fontScale,
    lineHeight: typography[variant].lineHeight / fontScale,
  };
  const backButton = back && !isLarge && (
    <IconButton icon="back" label={t('common.actions.back')} onPress={navigation.goBack} />
  );

  return (
    <View style={[styles.header, !options.headerTransparent && { backgroundColor: background }]}>
      {options.headerLeft && isLarge ? options.headerLeft({}) : null}
      {!isLarge && <View style={styles.side}>{options.headerLeft?.({}) ?? backButton}</View>}
      <Text
        role={options.title ? 'heading' : undefined}
        variant={variant}
        numberOfLines={1}
        style={[titleSize, isLarge ? styles.largeTitle : styles.inlineTitle]}
      >
        {options.title}
      </Text>
      <View style={!isLarge && [styles.side, styles.rightSide]}>{options.headerRight?.({})}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  side: { flexGrow: 1, flexBasis: 'auto', minWidth: 44, alignItems: 'flex-start' },
  rightSide: { alignItems: 'flex-end' },
  largeTitle: { flex: 1 },
  inlineTitle: { flexShrink: 1 },
});
