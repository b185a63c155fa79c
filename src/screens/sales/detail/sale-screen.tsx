import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentSection } from '@/components/document/document-section';
import { MenuButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { loadSale, type Sale } from '@/domain/sales/sale-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

import { DisclaimerFrame } from '../disclaimer-frame';
import { ConflictBanners } from './conflict-banners';
import { SaleButtons } from './sale-buttons';
import { ItemsSection, TransactionsSection } from './sale-sections';
import { SummaryCard } from './summary-card';
import { useSaleMenu } from './use-sale-menu';

export function SaleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SaleDetail key={id} saleId={id} />;
}

export function SaleDetail({ saleId }: { saleId: string }): ReactNode {
  const query = useRecordQuery(loadSale, saleId);

  return (
    <DisclaimerFrame>
      <QueryView query={query}>
        {(sale) => (
          <ScrollScreen footer={<SaleButtons sale={sale} />}>
            <ConflictBanners sale={sale} />
            <SummaryCard sale={sale} />
            <ItemsSection sale={sale} />
            <TransactionsSection sale={sale} />
            <DocumentSection owner={{ saleId }} />
          </ScrollScreen>
        )}
      </QueryView>
      <SaleHeader sale={query.data} />
    </DisclaimerFrame>
  );
}

function SaleHeader({ sale }: { sale: Sale | null | undefined }): ReactNode {
  const { t } = useTranslation();
  const getMenuItems = useSaleMenu();
  return (
    <ScreenHeader
      variant="opaque"
      title={t('sales.sale')}
      actions={sale && <MenuButton label={t('common.actions.more')} items={getMenuItems(sale)} />}
    />
  );
}
