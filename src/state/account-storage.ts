import { observable } from '@legendapp/state';
import { t } from 'i18next';

import type { Services } from '@/services/services';

import { setBatchDraft } from './batch-feeding-drafts';
import { entitlements$ } from './entitlements';
import { insightsSentAt$ } from './insights';
import { persistState } from './persistence';

export interface AccountIdentity {
  accountId: string;
  email: string;
}

/** `storageId` names the account's database file and media directory on this device. */
type StoredAccount = AccountIdentity & { storageId: string };

type StorageServices = Pick<Services, 'dialogs' | 'deleteDatabase' | 'openMediaDirectory'>;

const storage$ = observable({ accounts: [] as StoredAccount[] });

persistState(storage$, 'account-storage');

function findStoredAccount(key: keyof AccountIdentity, value: string): StoredAccount | undefined {
  return storage$.accounts.peek().find((account) => account[key] === value);
}

function saveStoredAccount(account: StoredAccount): string {
  const otherAccounts = storage$.accounts.peek().filter(({ email }) => email !== account.email);
  storage$.accounts.set([...otherAccounts, account]);
  return account.storageId;
}

/**
 * An address gets a new `accountId` after its account was deleted on another device, or lost in a
 * server restore. Only the keeper knows whether the earlier records should then be kept. If they
 * are, sync sees a new epoch and sends them.
 */
export async function resolveStorageId(
  services: StorageServices,
  { accountId, email }: AccountIdentity,
): Promise<string> {
  const stored = findStoredAccount('email', email);
  if (stored?.accountId === accountId) return stored.storageId;
  if (!stored) return saveStoredAccount({ accountId, email, storageId: accountId });

  const shouldErase = await services.dialogs.confirm({
    title: t('sync.earlierAccount.title'),
    message: t('sync.earlierAccount.message', { email }),
    confirmLabel: t('sync.earlierAccount.erase'),
    cancelLabel: t('sync.earlierAccount.keep'),
    isDestructive: true,
  });
  if (shouldErase) await deleteAccountStorage(services, stored.accountId);
  const storageId = shouldErase ? accountId : stored.storageId;
  return saveStoredAccount({ accountId, email, storageId });
}

/** Erases all that this device holds for the account, whose database must be closed. */
export async function deleteAccountStorage(
  { deleteDatabase, openMediaDirectory }: StorageServices,
  accountId: string,
): Promise<void> {
  const storageId = findStoredAccount('accountId', accountId)?.storageId ?? accountId;
  await (await openMediaDirectory(storageId)).deleteAll();
  // Last, because it cannot be repeated after an interruption.
  await deleteDatabase(storageId);
  storage$.accounts.set((accounts) => accounts.filter((stored) => stored.accountId !== accountId));
  setBatchDraft(accountId, null);
  entitlements$[accountId]?.delete();
  insightsSentAt$[accountId]?.delete();
}
