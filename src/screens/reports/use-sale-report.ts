import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sale } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { showToast } from '@/state/toast';

import { buildSaleReport } from './sale-report';
import { useShareReport } from './use-share-report';

export function useSaleReport(): { isBusy: boolean; shareSale(sale: Sale): void } {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const shareReport = useShareReport();
  const [isBusy, setIsBusy] = useState(false);
  // State changes too late to stop the second press of a double tap.
  const isLocked = useRef(false);

  async function shareSale(sale: Sale): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsBusy(true);
    await shareReport(buildSaleReport(sale, formatters)).catch(() =>
      showToast({ message: t('reports.failed'), isError: true }),
    );
    setIsBusy(false);
    isLocked.current = false;
  }

  return { isBusy, shareSale: (sale) => void shareSale(sale) };
}
