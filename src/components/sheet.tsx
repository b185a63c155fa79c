import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { goBack } from '@/navigation/go-back';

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

  return (
    <SheetFrame isFullHeight={isFullHeight} onDismiss={onClose}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          {title !== '' && (
            <Text role="heading" variant="title" numberOfLines={2}>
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

/** A sheet that shows while it is mounted, above the screen or sheet that renders it. */
export function ModalSheet(props: SheetProps & { onClose(): void }): ReactNode {
  const { modalProps } = useServices().controls;

  function close(): void {
    Keyboard.dismiss();
    props.onClose();
  }

  return (
    <Modal aria-label={props.title} {...modalProps} onRequestClose={close}>
      <Sheet {...props} onClose={close} />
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
});
