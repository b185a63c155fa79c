import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AREAS } from '@/constants/areas';
import { icons } from '@/constants/icons';
import { useColors } from '@/hooks/use-theme';

export function NativeTabBar({ isBarHidden }: { isBarHidden: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <NativeTabs
      hidden={isBarHidden}
      backgroundColor={colors.surface}
      indicatorColor={colors.accentSurface}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.accent } }}
      // Before iOS 26, the bar stays transparent over a list that UIKit fails to detect.
      disableTransparentOnScrollEdge
      labelVisibilityMode="labeled"
    >
      {AREAS.map(({ name, routeName }) => (
        <NativeTabs.Trigger key={name} name={routeName}>
          <NativeTabs.Trigger.Label>{t(`common.areas.${name}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={icons[name].ios} md={icons[name].material} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
