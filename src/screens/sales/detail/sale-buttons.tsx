import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Button, type ButtonProps } from '@/components/button';
import { canRefund } from '@/domain/sales/refund-actions';
import { confirmSale } from '@/domain/sales/sale-actions';
import type { Sale } from '@/domain/sales/sale-queries';
import { showErrorToast } from '@/state/toast';

import { useSaleReport } from '../../reports/use-sale-report';
import { useSaleWrite } from '../use-sale-write';

/** The next step of the sale, with the likeliest alternative before it. */
export function SaleButtons({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const write = useSaleWrite();
  const { shareSale, isBusy } = useSaleReport();
  const { id, state, balance } = sale;

  const confirm: ButtonProps = {
    label: t('sales.detail.confirm'),
    onPress: () =>
      void write((writer) => confirmSale(writer, id), t('sales.detail.confirmed')).catch(
        showErrorToast,
      ),
  };
  const pay: ButtonProps = {
    label: t('sales.payment.add'),
    onPress: () => router.push({ pathname: '/sales/[id]/payment', params: { id } }),
  };
  const refund: ButtonProps = {
    label: t('sales.refund.title'),
    onPress: () => router.push({ pathname: '/sales/[id]/refund', params: { id } }),
  };
  const share: ButtonProps = {
    label: t('sales.detail.share'),
    isBusy,
    onPress: () => shareSale(sale),
  };

  const canPay = balance.gt(0);
  const [secondary, primary] =
    state === 'draft'
      ? [canPay && pay, confirm]
      : [canRefund(sale) && refund, canPay ? pay : share];

  return (
    <ButtonRow>
      {secondary && <Button {...secondary} variant="secondary" style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 6 } });
