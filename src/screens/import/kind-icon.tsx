import type { ReactNode } from 'react';

import { CategoryIcon } from '@/components/category-icon';
import type { ImportKind } from '@/domain/import/fields';

export function KindIcon({ kind }: { kind: ImportKind }): ReactNode {
  return <CategoryIcon category={kind === 'animal' ? 'environment' : kind} icon={kind} />;
}
