import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { deleteAccount as requestAccountDeletion } from '@/api/generated/sdk.gen';
import { RuleError } from '@/domain/rule-error';
import { deleteAccountStorage } from '@/state/account-storage';
import { showToast } from '@/state/toast';
import { countUnsyncedChanges, loadQueueStatus } from '@/sync/sync-status';

import { useAccount } from './use-account';
import { useServices } from './use-services';

/** Each action asks first and does nothing if declined. */
export interface AccountActions {
  /** Works offline. The account's records, unsynced ones included, stay on this device. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, and only then its records and files on this device. */
  deleteAccount(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const services = useServices();
  const { session, dialogs } = services;
  const account = useAccount();

  async function signOut(): Promise<void> {
    const count = countUnsyncedChanges(await loadQueueStatus(account.store.database));
    const isConfirmed = await dialogs.confirm({
      title: t('sync.signOut.title'),
      message: count > 0 ? t('sync.signOut.unsynced', { count }) : t('sync.signOut.synced'),
      confirmLabel: t('sync.signOut.confirm'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await session.signOut();
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('sync.deleteAccount.title'),
      message: t('sync.deleteAccount.message'),
      confirmLabel: t('sync.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await requestAccountDeletion({ client: account.client }).catch((error: unknown) => {
      throw error instanceof ApiError ? new RuleError('sync.deleteAccount.failed') : error;
    });
    await session.signOut();
    await account.close();
    await deleteAccountStorage(services, account.accountId);
    showToast({ message: t('sync.deleteAccount.done') });
  }

  return { signOut, deleteAccount };
}
