import { t } from 'i18next';

import { MigrationError, NewerDatabaseError } from '@/database/migrate';
import { MissingRecordError } from '@/database/record-writer';
import { RuleError } from '@/domain/rule-error';

/** The texts of SQLITE_FULL, of ENOSPC on Android and of NSFileWriteOutOfSpaceError on iOS. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|isn.t enough space|out of space/i;

/** What to tell the keeper about a failed action. */
export function describeError(error: unknown, defaultMessage?: string): string {
  if (error instanceof RuleError) return t(error.messageKey, error.values);
  if (error instanceof MissingRecordError) return t('common.errors.missingRecord');
  if (STORAGE_FULL_PATTERN.test(String(error))) return t('common.errors.storageFull');
  return defaultMessage ?? t('common.errors.save');
}

/** What to tell the keeper when a screen, or the account's database, fails to open. */
export function describeCrash(error: unknown): { title: string; hint: string } {
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return { title: t('common.errors.storageFullTitle'), hint: t('common.errors.storageFull') };
  }
  if (error instanceof NewerDatabaseError) {
    return { title: t('common.errors.outdatedTitle'), hint: t('common.errors.outdatedHint') };
  }
  if (error instanceof MigrationError) {
    return { title: t('common.errors.migrationTitle'), hint: t('common.errors.migrationHint') };
  }
  return { title: t('common.errors.crashTitle'), hint: t('common.errors.crashHint') };
}
