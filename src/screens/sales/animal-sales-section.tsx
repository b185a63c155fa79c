import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { loadAnimalSales, type Sale } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinCaption } from '@/utils/text';

import { describeBuyer } from './sale-text';

/** Links an animal to the sales that reserve it, sold it or took it back. */
export function AnimalSalesSection({ animalId }: { animalId: string }): ReactNode {
  const { data: sales } = useRecordQuery(loadAnimalSales, animalId);
  if (!sales?.length) return null;

  return (
    <RowGroup>
      {sales.map((sale) => (
        <AnimalSaleRow key={sale.id} sale={sale} animalId={animalId} />
      ))}
    </RowGroup>
  );
}

function AnimalSaleRow({ sale, animalId }: { sale: Sale; animalId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const line = sale.lines.find((item) => item.animalId === animalId);
  if (!line) return null;

  const badge =
    sale.state === 'draft' ? (
      <Badge tone="warning" label={t('sales.animal.reserved')} />
    ) : (
      <Badge label={t(line.isReturned ? 'sales.detail.returned' : 'animals.status.sold')} />
    );

  return (
    <ListRow
      leading={<CategoryIcon category="sales" />}
      title={describeBuyer(sale)}
      subtitle={joinCaption(formatDate(sale.soldOn), formatMoney(line.price, sale.currency))}
      detail={badge}
      onPress={() => router.push({ pathname: '/sales/[id]', params: { id: sale.id } })}
    />
  );
}
