import { useValue } from '@legendapp/state/react';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useIsScreenReaderOn } from '@/hooks/use-screen-reader';
import { createThemedStyles } from '@/hooks/use-theme';
import { hideToast, toast$, type Toast } from '@/state/toast';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const DURATION_MS = 7_000;
/** Reaching Undo takes several gestures with a screen reader. */
const SCREEN_READER_DURATION_MS = 20_000;
/** Clears a tab bar or an action bar. */
const DEFAULT_BOTTOM_OFFSET = 92;

interface ToastOffsets {
  bottomOffset?: number;
  /** The width of a sidebar. The toast is centred on the rest of the window. */
  leftOffset?: number;
}

export function ToastHost(offsets: ToastOffsets): ReactNode {
  const toast = useValue(toast$);
  const isScreenReaderOn = useIsScreenReaderOn();
  const durationMs = isScreenReaderOn ? SCREEN_READER_DURATION_MS : DURATION_MS;

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  if (!toast) return null;
  const card = <ToastCard toast={toast} {...offsets} />;
  // The overlay takes VoiceOver's focus when it mounts, which would lose the position in a list.
  if (Platform.OS !== 'ios' || isScreenReaderOn) return card;

  // An iOS sheet covers the root view. The overlay covers the sheets that are open when it mounts.
  return (
    <FullWindowOverlay key={toast.id} unstable_accessibilityContainerViewIsModal={false}>
      {card}
    </FullWindowOverlay>
  );
}

function ToastCard(props: ToastOffsets & { toast: Toast }): ReactNode {
  const { toast, bottomOffset = DEFAULT_BOTTOM_OFFSET, leftOffset = 0 } = props;
  const { message, isError, action } = toast;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  function runAction(): void {
    // A second press of a double tap finds the toast gone.
    if (toast$.peek() !== toast) return;
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.area, { bottom: bottom + bottomOffset, left: leftOffset + spacing.lg }]}>
      <Animated.View role="status" entering={FadeInDown.duration(160)} style={styles.toast}>
        <View style={[styles.content, isLargeText && styles.fullWidth]}>
          <Icon name={isError ? 'error' : 'checkCircle'} size={20} color="background" isInline />
          <Text color="background" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            style={[styles.action, isLargeText && styles.stackedAction]}
            onPress={runAction}
          >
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
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fullWidth: { minWidth: '100%' },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    marginRight: -spacing.sm,
  },
  stackedAction: { marginTop: -spacing.md, marginBottom: spacing.sm },
}));
