import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/components/pane-context';
import type { Action } from '@/database/record-store';
import { showErrorToast } from '@/state/toast';

import { useServices } from './use-services';
import { useWrite } from './use-write';

interface Deletion {
  title: string;
  /** What goes with the record, and what stays. `false` leaves a sentence out. */
  sentences: (string | false)[];
  undoMessage: string;
  action: Action<void>;
}

/** Returns a function that asks, deletes the record that the screen shows, and leaves. */
export function useConfirmedDeletion(): (deletion: Deletion) => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const write = useWrite();
  const closeScreen = useCloseScreen();

  async function confirmAndDelete({ title, sentences, ...deletion }: Deletion): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write(deletion.action, { undoMessage: deletion.undoMessage });
    closeScreen();
  }

  return (deletion) => void confirmAndDelete(deletion).catch(showErrorToast);
}
