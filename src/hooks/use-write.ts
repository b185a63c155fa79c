import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { Action, Commit } from '@/database/record-store';
import { showErrorToast, showToast } from '@/state/toast';

import { useAccount } from './use-account';

export interface WriteOptions<Result> {
  /** Confirms the write in a toast that offers Undo. */
  undoMessage?: string | ((result: Result) => string);
  /** Runs after a successful Undo. */
  onUndo?(): void;
  /** For a screen that offers Undo itself, for longer than a toast lasts. */
  onCommit?(commit: Commit<Result>): void;
}

export type Write = <Result>(
  action: Action<Result>,
  options?: WriteOptions<Result>,
) => Promise<Result>;

/** Runs a domain action. It rejects on failure: a form shows that, and others use `showErrorToast`. */
export function useWrite(): Write {
  const { t } = useTranslation();
  const { store } = useAccount();

  return async (action, { undoMessage, onUndo, onCommit } = {}) => {
    const { result, undo } = await store.write(action);
    onCommit?.({ result, undo });
    if (undoMessage) {
      void impactAsync(ImpactFeedbackStyle.Light);
      showToast({
        message: typeof undoMessage === 'string' ? undoMessage : undoMessage(result),
        action: {
          label: t('common.actions.undo'),
          onPress: () => {
            undo().then(() => {
              onUndo?.();
              showToast({ message: t('common.undone') });
            }, showErrorToast);
          },
        },
      });
    }
    return result;
  };
}
