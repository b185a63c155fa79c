import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { AREAS } from '@/constants/areas';
import { radius, spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { createThemedStyles } from '@/hooks/use-theme';

export function PreviewTabs({ isBarHidden }: { isBarHidden: boolean }): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { overflow: 'hidden' } }}
      tabBar={(props) => (isBarHidden ? null : <TabBar {...props} />)}
    >
      {AREAS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({ state }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A native tab bar's labels do not grow with the text size.
  const fontScale = useFontScale();

  return (
    <View role="tablist" style={styles.bar}>
      {AREAS.map(({ name, routeName, href }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => router.navigate(href)}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={name} color={color} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              style={{ fontSize: 12 / fontScale, lineHeight: 16 / fontScale }}
            >
              {t(`common.areas.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  indicator: { paddingHorizontal: 18, paddingVertical: spacing.xs, borderRadius: radius.pill },
  selectedIndicator: { backgroundColor: colors.accentSurface },
}));
