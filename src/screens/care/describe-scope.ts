import { t } from 'i18next';

import type { BatchScope } from '@/domain/care/batch-scope';

export function describeScope(scope: BatchScope): string {
  return scope.type === 'rack' ? scope.rackName : t(`care.scopes.${scope.type}`);
}
