import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/list-row';
import { Text } from '@/components/text';
import { RECORD_TYPES, type RecordType } from '@/database/record-types';
import type { RecordCounts } from '@/domain/export/record-pages';
import { useFormatters } from '@/hooks/use-formatters';

import { RowIcon, type RowIconProps } from '../settings/link-row';

const TYPE_ICONS: Record<RecordType, RowIconProps> = {
  animal: { icon: 'animal', category: 'environment' },
  photo: { icon: 'photos', category: 'weight' },
  document: { icon: 'document', category: 'note' },
  feeding: { icon: 'feeding', category: 'feeding' },
  weight: { icon: 'weight', category: 'weight' },
  shed: { icon: 'shed', category: 'shed' },
  healthEvent: { icon: 'health', category: 'health' },
  note: { icon: 'note', category: 'note' },
  task: { icon: 'task', category: 'note' },
  breedingPlan: { icon: 'pairing', category: 'breeding' },
  breedingEvent: { icon: 'history', category: 'breeding' },
  clutch: { icon: 'breeding', category: 'breeding' },
  egg: { icon: 'breeding', category: 'breeding' },
  enclosure: { icon: 'enclosure', category: 'environment' },
  envReading: { icon: 'environment', category: 'environment' },
  inventoryItem: { icon: 'inventory', category: 'inventory' },
  stockAdjustment: { icon: 'history', category: 'inventory' },
  sale: { icon: 'sales', category: 'sales' },
  saleLine: { icon: 'list', category: 'sales' },
  payment: { icon: 'payment', category: 'sales' },
  refund: { icon: 'refund', category: 'sales' },
  setting: { icon: 'settings', category: 'note' },
};

/** The types that have records, with their counts. */
export function listCounts(counts: RecordCounts): { type: RecordType; count: number }[] {
  return RECORD_TYPES.map((type) => ({ type, count: counts[type] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}

interface RecordTypeRowProps extends Pick<ListRowProps, 'indicator' | 'onPress'> {
  type: RecordType;
  count: number;
}

export function RecordTypeRow({ type, count, ...rowProps }: RecordTypeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <ListRow
      leading={<RowIcon {...TYPE_ICONS[type]} />}
      title={t(`data.types.${type}`)}
      detail={
        <Text variant="figureSmall" color="textSecondary">
          {formatNumber(count)}
        </Text>
      }
      {...rowProps}
    />
  );
}
