import { t } from 'i18next';
import { Alert } from 'react-native';

import type { Dialogs } from '../dialogs';

export const deviceDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel ?? t('common.actions.cancel'), style: 'cancel', onPress: cancel },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
