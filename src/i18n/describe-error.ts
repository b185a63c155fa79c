import { t } from 'i18next';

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
