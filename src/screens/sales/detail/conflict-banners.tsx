import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { updateAnimal } from '@/domain/animals/animal-actions';
import { findSaleConflicts, type SaleConflict } from '@/domain/sales/sale-conflicts';
import type { Sale, SaleLine } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { showErrorToast } from '@/state/toast';

import { useSaleWrite } from '../use-sale-write';

export function ConflictBanners({ sale }: { sale: Sale }): ReactNode {
  return findSaleConflicts(sale).map((conflict, index) => (
    <ConflictBanner key={index} conflict={conflict} currency={sale.currency} />
  ));
}

function ConflictBanner(props: { conflict: SaleConflict; currency: string }): ReactNode {
  const { conflict, currency } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const write = useSaleWrite();

  if (conflict.type === 'otherCurrency') {
    const values = { currency, paymentCurrency: conflict.paymentCurrency };
    return <Banner tone="danger" message={t('sales.conflicts.otherCurrency', values)} />;
  }
  if ('amount' in conflict) {
    const amount = formatMoney(conflict.amount, currency);
    return <Banner tone="danger" message={t(`sales.conflicts.${conflict.type}`, { amount })} />;
  }

  function markSold({ animalId, name }: SaleLine): void {
    if (!animalId) return;
    write(
      (writer) => updateAnimal(writer, animalId, { status: 'sold' }),
      t('detail.status.markedSold', { name }),
    ).catch(showErrorToast);
  }

  const { name, otherSaleId } = conflict.line;
  const action = otherSaleId
    ? {
        label: t('sales.conflicts.openOther'),
        onPress: () => router.push({ pathname: '/sales/[id]', params: { id: otherSaleId } }),
      }
    : { label: t('detail.status.markSold'), onPress: () => markSold(conflict.line) };
  const message = t(`sales.conflicts.${conflict.type}`, { name });
  return <Banner tone="danger" message={message} action={action} />;
}
