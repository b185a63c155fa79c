import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useRunWhen } from '@/hooks/use-run-when';
import { useServices } from '@/hooks/use-services';
import { goBack } from '@/navigation/go-back';
import { hideToast } from '@/state/toast';

import { IconButton } from './icon-button';
import { SheetBody } from './sheet-body';
import { Text } from './text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** A category icon or an avatar. */
  leading?: ReactNode;
  /** Icon buttons before Close. */
  actions?: ReactNode;
  /** Set it when the body is a `ListScreen`. */
  isFullHeight?: boolean;
  onClose?(): void;
  /** A `SheetBody` or a `ListScreen`. */
  children: ReactNode;
}

/** The root of a route under `(sheets)`. */
export function Sheet(props: SheetProps): ReactNode {
  const {
    title,
    subtitle,
    leading,
    actions,
    isFullHeight = false,
    onClose = goBack,
    children,
  } = props;
  const { t } = useTranslation();
  const { SheetFrame } = useServices().controls;
  // An earlier toast would cover the controls, with its Undo under the finger. A `StateSheet`
  // keeps it, because a deletion can bring up both.
  useRunWhen(title !== '', hideToast);
  const isLargeText = useIsLargeText();

  return (
    <SheetFrame isFullHeight={isFullHeight} onDismiss={onClose}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          {title !== '' && (
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              style={isLargeText && styles.reducedTitle}
            >
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
      </View>
      {children}
    </SheetFrame>
  );
}

interface ModalSheetProps extends SheetProps {
  /**
   * Closes the sheet and then runs `onFinished`. Use it when the sheet below closes next: iOS
   * ignores a dismissal that starts during another one, which would leave that sheet on screen.
   */
  isFinished?: boolean;
  onFinished?(): void;
  onClose(): void;
}

/** A sheet that shows while it is mounted, above the screen or sheet that renders it. */
export function ModalSheet(props: ModalSheetProps): ReactNode {
  const { isFinished = false, onClose, onFinished = onClose, ...sheetProps } = props;
  const { modalProps } = useServices().controls;
  // Only iOS reports the end of a dismissal.
  const isDismissing = isFinished && Platform.OS === 'ios';

  useRunWhen(isFinished, () => {
    Keyboard.dismiss();
    if (!isDismissing) onFinished();
  });

  function close(): void {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <Modal
      aria-label={props.title}
      {...modalProps}
      visible={!isDismissing}
      onDismiss={isDismissing ? onFinished : undefined}
      onRequestClose={close}
    >
      {/* A modal covers the tab bar, so the insets of the screen below do not apply. */}
      <SafeAreaProvider>
        <Sheet {...sheetProps} onClose={close} />
      </SafeAreaProvider>
    </Modal>
  );
}

/** The `Frame` of a `QueryView` in a sheet route. */
export function StateSheet({ children }: { children: ReactNode }): ReactNode {
  return (
    <Sheet title="">
      <SheetBody>{children}</SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  /** The header does not scroll, so at large text sizes it must leave room for the content. */
  reducedTitle: { fontSize: 16, lineHeight: 20 },
});
