import { useTranslation } from 'react-i18next';

import { useServices } from './use-services';

/** Returns a function that asks whether to drop unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return () =>
    dialogs.confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      isDestructive: true,
    });
}
