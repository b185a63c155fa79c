import { t } from 'i18next';
import type { z } from 'zod';

import type { Formatters } from './formatters';

/** The message at a field for a failed check that has no message of its own. */
export function describeIssue(issue: z.core.$ZodRawIssue, { formatNumber }: Formatters): string {
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return t('common.validation.required');
    if (issue.origin === 'array') return t('common.validation.choose');
    const minimum = formatNumber(Number(issue.minimum));
    return t(issue.inclusive ? 'common.validation.atLeast' : 'common.validation.above', {
      minimum,
    });
  }
  if (issue.code === 'too_big') {
    const maximum = formatNumber(Number(issue.maximum));
    if (issue.origin === 'string') return t('common.validation.tooLong', { maximum });
    if (issue.origin === 'array') return t('common.validation.tooMany', { maximum });
    return t('common.validation.atMost', { maximum });
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return t('common.validation.wholeNumber');
  }
  return t(issue.input === null ? 'common.validation.choose' : 'common.validation.invalid');
}
