import type { NativeStackNavigationOptions } from 'expo-router';

import { fonts, typography } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';

/** The header style that every stack shares. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { text } = useColors();

  return {
    title: '',
    headerShadowVisible: false,
    headerLargeTitleShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: text,
    headerTitleStyle: { fontFamily: fonts.heading, fontSize: typography.heading.fontSize },
    headerLargeTitleStyle: { fontFamily: fonts.display, color: text },
    ...useServices().controls.stackOptions,
  };
}
