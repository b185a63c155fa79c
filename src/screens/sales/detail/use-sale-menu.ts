import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { loadDocuments } from '@/domain/documents/documents';
import { cancelSale, canCancelSale, confirmSale, deleteSale } from '@/domain/sales/sale-actions';
import { getSoldLines, type Sale } from '@/domain/sales/sale-queries';
import { useAccount } from '@/hooks/use-account';
import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useServices } from '@/hooks/use-services';
import type { MenuItem } from '@/services/controls';
import { showErrorToast } from '@/state/toast';

import { useSaleReport } from '../../reports/use-sale-report';
import { useSaleWrite } from '../use-sale-write';

export function useSaleMenu(): (sale: Sale) => MenuItem[] {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { dialogs } = useServices();
  const write = useSaleWrite();
  const confirmDeletion = useConfirmedDeletion();
  const { shareSale } = useSaleReport();

  function describeReactivation(sale: Sale): string {
    const names = getSoldLines(sale)
      .filter(({ animal, otherSaleId }) => animal && animal.status !== 'deceased' && !otherSaleId)
      .map(({ name }) => name);
    const [name] = names;
    return name ? t('sales.detail.reactivates', { name, count: names.length }) : '';
  }

  async function confirmAndCancel(sale: Sale): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('sales.detail.cancelTitle'),
      message: `${t('sales.detail.cancelMessage')} ${describeReactivation(sale)}`.trim(),
      confirmLabel: t('sales.detail.cancel'),
      cancelLabel: t('sales.detail.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write((writer) => cancelSale(writer, sale.id), t('sales.detail.cancelled'));
    }
  }

  async function requestDeletion(sale: Sale): Promise<void> {
    const documents = await loadDocuments(store.database, { saleId: sale.id });
    const { lines, payments, refunds } = sale;
    const items = [
      t('sales.detail.counts.lines', { count: lines.length }),
      payments.length > 0 && t('sales.detail.counts.payments', { count: payments.length }),
      refunds.length > 0 && t('sales.detail.counts.refunds', { count: refunds.length }),
      documents.length > 0 && t('detail.deletion.counts.document', { count: documents.length }),
    ];
    confirmDeletion({
      title: t('sales.detail.deleteTitle'),
      sentences: [
        t('detail.deletion.owned', { items: items.filter(Boolean).join(', ') }),
        describeReactivation(sale),
      ],
      undoMessage: t('sales.detail.deleted'),
      action: (writer) => deleteSale(writer, sale.id),
    });
  }

  function reopen({ id }: Sale): void {
    write((writer) => confirmSale(writer, id), t('sales.detail.confirmed')).catch(showErrorToast);
  }

  return (sale) => {
    const items: (MenuItem | false)[] = [
      {
        label: t('sales.form.editTitle'),
        icon: 'edit',
        onPress: () => router.push({ pathname: '/sales/[id]/edit', params: { id: sale.id } }),
      },
      { label: t('sales.detail.share'), icon: 'share', onPress: () => shareSale(sale) },
      sale.state === 'cancelled' && {
        label: t('sales.detail.reopen'),
        icon: 'resume',
        onPress: () => reopen(sale),
      },
      canCancelSale(sale) && {
        label: t('sales.detail.cancel'),
        icon: 'close',
        onPress: () => void confirmAndCancel(sale).catch(showErrorToast),
      },
      {
        label: t('sales.detail.delete'),
        icon: 'delete',
        isDestructive: true,
        onPress: () => void requestDeletion(sale).catch(showErrorToast),
      },
    ];
    return items.filter((item) => item !== false);
  };
}
