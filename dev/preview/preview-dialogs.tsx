import { observable, ObservableHint, type OpaqueObject } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ConfirmOptions, Dialogs } from '@/services/dialogs';

type OpenDialog = ConfirmOptions & { resolve(isConfirmed: boolean): void };

const dialog$ = observable<OpaqueObject<OpenDialog> | null>(null);

export const previewDialogs: Dialogs = {
  confirm: (options) =>
    new Promise((resolve) => dialog$.set(ObservableHint.opaque({ ...options, resolve }))),
};

export function PreviewDialogHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useValue(dialog$);
  if (!dialog) return null;

  function answer(isConfirmed: boolean): void {
    dialog$.set(null);
    dialog?.resolve(isConfirmed);
  }

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => answer(false)}>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <Text variant="heading">{dialog.title}</Text>
          {dialog.message ? <Text color="textSecondary">{dialog.message}</Text> : null}
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            style={styles.confirmButton}
            onPress={() => answer(true)}
          />
          <Button
            label={dialog.cancelLabel ?? t('common.actions.cancel')}
            variant="plain"
            onPress={() => answer(false)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.4)',
    backgroundColor: colors.surface,
  },
  confirmButton: { marginTop: spacing.sm },
}));
