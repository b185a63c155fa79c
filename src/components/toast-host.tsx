import { useValue } from '@legendapp/state/react';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { hideToast, toast$ } from '@/state/toast';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VISIBLE_DURATION_MS = 7000;
/** Clears a tab bar or an action bar. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useValue(toast$);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function runAction(): void {
    // A second press of a double tap finds the toast gone.
    if (toast$.peek() !== toast) return;
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.area, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Animated.View role="status" entering={FadeInDown.duration(160)} style={styles.toast}>
        <Icon name={isError ? 'error' : 'checkCircle'} size={20} color="background" />
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={runAction}>
            <Text variant="rowTitle" color="accentSurface">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    marginRight: -spacing.sm,
  },
}));
