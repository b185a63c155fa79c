import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { Sale } from '@/domain/sales/sale-queries';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

import { describeBuyer } from '../sale-text';
import { StatusBadge } from '../status-badge';

export function SummaryCard({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate, formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <Card testID="sale-summary">
      <View style={isLargeText ? styles.stackedHeading : styles.heading}>
        <View style={!isLargeText && styles.titles}>
          <Text role="heading" variant="title">
            {describeBuyer(sale)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatFullDate(sale.soldOn)}
          </Text>
        </View>
        <StatusBadge status={sale.status} />
      </View>
      <Text variant={isLargeText ? 'figure' : 'figureLarge'}>
        {formatMoney(sale.total, sale.currency)}
      </Text>
      {sale.state === 'confirmed' ? (
        <PaymentProgress sale={sale} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t(`sales.detail.stateHints.${sale.state}`)}
        </Text>
      )}
    </Card>
  );
}

function PaymentProgress({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency, total, paid, refunded, balance } = sale;
  const paidText = t('sales.detail.paid', { amount: formatMoney(paid, currency) });
  const outcome = joinCaption(
    refunded.gt(0) && t('sales.detail.refunded', { amount: formatMoney(refunded, currency) }),
    balance.gt(0) && t('sales.toGo', { amount: formatMoney(balance, currency) }),
  );

  return (
    <View style={styles.progress}>
      {refunded.isZero() && (
        <ProgressBar
          label={paidText}
          fraction={balance.isZero() ? 1 : paid.div(total).toNumber()}
        />
      )}
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {paidText}
        </Text>
        <Text variant="captionStrong" style={styles.outcome}>
          {outcome || t('sales.detail.paidInFull')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeading: { alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  progress: { gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  outcome: { flexShrink: 1 },
});
