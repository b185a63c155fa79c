import { Stack, type NativeStackHeaderItem, type NativeStackNavigationOptions } from 'expo-router';
import { use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CONTENT_MAX_WIDTH, fonts, spacing } from '@/constants/theme';

import type { HeaderProps } from './drawn-header';
import { HeaderLeadingContext, PaneHeaderContext, usePaneWidth } from './pane-context';

/** iOS 26 blurs the content below a collapsed title by itself. Earlier versions show it as it is. */
const needsHeaderBlur = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 26;

const VARIANT_OPTIONS = {
  /** The first screen of an area. Android has no collapsing title, so its title is larger. */
  large: {
    headerLargeTitleEnabled: true,
    // Resets `centered` after a rotation, because a screen's options are merged.
    headerTitleAlign: undefined,
    ...(needsHeaderBlur && {
      headerBlurEffect: 'systemChromeMaterial',
      headerLargeStyle: { backgroundColor: 'transparent' },
    }),
    ...(Platform.OS === 'android' && {
      headerTitleStyle: { fontFamily: fonts.display, fontSize: 28 },
    }),
  },
  /** The first screen of an area, above a centred column. */
  centered: {
    headerLargeTitleEnabled: false,
    headerTitleAlign: 'center',
    headerBackVisible: false,
  },
  inline: { headerTransparent: undefined },
  /** Content starts below it, so a view can stay above the scrolling content. */
  opaque: { headerTransparent: false },
  /** Floats over a photo. */
  overlay: { headerTransparent: true },
} satisfies Record<string, NativeStackNavigationOptions>;

/** A large title starts at the pane's edge, so a pane wider than its content centres the title. */
export function useColumnHeaderVariant(): 'large' | 'centered' {
  return usePaneWidth() > CONTENT_MAX_WIDTH + 2 * spacing.lg ? 'centered' : 'large';
}

/** Configures the header of the screen that renders it: the native one, or that of its pane. */
export function ScreenHeader(props: HeaderProps): ReactNode {
  const setPaneHeader = use(PaneHeaderContext);
  const defaultLeading = use(HeaderLeadingContext);
  const { title, variant, actions } = props;
  const leading = props.leading ?? defaultLeading;

  useLayoutEffect(() => {
    setPaneHeader?.({ title, variant, leading, actions });
    return () => setPaneHeader?.(null);
  }, [setPaneHeader, title, variant, leading, actions]);

  return setPaneHeader ? null : <NativeHeader {...props} leading={leading} />;
}

function NativeHeader(props: HeaderProps): ReactNode {
  const { title, variant = 'inline', leading, actions } = props;
  const left = leading ? <View style={styles.buttons}>{leading}</View> : undefined;
  const right = actions ? <View style={styles.buttons}>{actions}</View> : undefined;

  return (
    <Stack.Screen
      options={{
        title,
        ...VARIANT_OPTIONS[variant],
        headerLeft: left && (() => left),
        headerRight: right && (() => right),
        // On iOS these replace the two above, without the glass capsule around our own circles.
        unstable_headerLeftItems: left && (() => [toHeaderItem(left)]),
        unstable_headerRightItems: right && (() => [toHeaderItem(right)]),
      }}
    />
  );
}

function toHeaderItem(element: ReactElement): NativeStackHeaderItem {
  return { type: 'custom', element, hidesSharedBackground: true };
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
