import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListDetail, type ListControls } from '@/components/list-detail';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { countSales } from '@/domain/sales/sale-list';
import { useRecordQuery, type RecordQuery } from '@/hooks/use-record-query';

import { SaleDetail } from '../detail/sale-screen';
import { DisclaimerFrame } from '../disclaimer-frame';
import { SaleList } from './sale-list';

const openSaleForm = (): void => router.push('/sales/new');

export function SalesScreen(): ReactNode {
  const { t } = useTranslation();
  const countQuery = useRecordQuery(countSales);
  const placeholder = Boolean(countQuery.data) && (
    <ScrollScreen>
      <EmptyState title={t('sales.list.chooseTitle')} hint={t('sales.list.chooseHint')} />
    </ScrollScreen>
  );

  return (
    <ListDetail
      renderList={(controls) => <ListPane countQuery={countQuery} {...controls} />}
      renderDetail={(id) => <SaleDetail saleId={id} />}
      getHref={(id) => ({ pathname: '/sales/[id]', params: { id } })}
      placeholder={placeholder}
    />
  );
}

interface ListPaneProps extends ListControls {
  countQuery: RecordQuery<number>;
}

function ListPane({ countQuery, ...controls }: ListPaneProps): ReactNode {
  const { t } = useTranslation();
  const label = t('sales.form.newTitle');
  const emptyState = (
    <ScrollScreen>
      <EmptyState
        title={t('sales.list.emptyTitle')}
        hint={t('sales.list.emptyHint')}
        action={{ label, icon: 'add', onPress: openSaleForm }}
      />
    </ScrollScreen>
  );

  return (
    <DisclaimerFrame>
      <ScreenHeader
        variant="opaque"
        title={t('sales.title')}
        actions={<IconButton icon="add" variant="primary" label={label} onPress={openSaleForm} />}
      />
      <QueryView query={countQuery}>
        {(saleCount) => (saleCount > 0 ? <SaleList {...controls} /> : emptyState)}
      </QueryView>
    </DisclaimerFrame>
  );
}
