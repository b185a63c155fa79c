import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { SalePeriod } from '@/domain/sales/sale-period';
import { loadSaleTotals, type CurrencyTotals } from '@/domain/sales/sale-totals';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { createThemedStyles } from '@/hooks/use-theme';

const FIGURE_NAMES = ['received', 'refunded', 'outstanding'] as const;

/** One card for each currency, because currencies are never added together. */
export function TotalsCards({ firstDay, lastDay }: SalePeriod): ReactNode {
  const { data: allTotals } = useRecordQuery(loadSaleTotals, { firstDay, lastDay });
  return allTotals?.map((totals) => <TotalsCard key={totals.currency} totals={totals} />);
}

function TotalsCard({ totals }: { totals: CurrencyTotals }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { currency, saleCount, sold, outstanding } = totals;

  return (
    <Card testID={`totals-${currency}`} style={styles.card}>
      <View accessible style={styles.heading}>
        <Text variant="label" color="textSecondary">
          {t('sales.totals.sold', { count: saleCount })}
        </Text>
        <Text variant="figure">{formatMoney(sold, currency)}</Text>
      </View>
      <View style={styles.figures}>
        {FIGURE_NAMES.map((name) => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="caption" color="textSecondary">
              {t(`sales.totals.${name}`)}
            </Text>
            <Text
              variant="figureSmall"
              color={name === 'outstanding' && outstanding.gt(0) ? 'warning' : 'text'}
            >
              {formatMoney(totals[name], currency)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  figure: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
}));
