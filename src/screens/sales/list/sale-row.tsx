import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { Badge } from '@/components/badge';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { findSaleConflicts } from '@/domain/sales/sale-conflicts';
import type { Sale } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import { joinCaption } from '@/utils/text';

import { StatusBadge } from '../status-badge';

interface SaleRowProps {
  sale: Sale;
  isOpen: boolean;
  onPress(): void;
}

export function SaleRow({ sale, isOpen, onPress }: SaleRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateParts, formatMoney } = useFormatters();
  const animal = sale.lines.find((line) => line.animal)?.animal;
  const day = formatDateParts(sale.soldOn, { day: 'numeric', month: 'short' });

  return (
    <View style={isOpen && styles.open}>
      <ListRow
        leading={
          animal ? <AnimalAvatar animal={animal} /> : <CategoryIcon category="sales" size={42} />
        }
        title={sale.lines.map(({ name }) => name).join(', ') || t('sales.sale')}
        subtitle={joinCaption(day, sale.buyerLabel)}
        detail={
          <>
            <Text
              variant="figureSmall"
              style={[styles.total, sale.state === 'cancelled' && styles.cancelled]}
            >
              {formatMoney(sale.total, sale.currency)}
            </Text>
            <SaleBadge sale={sale} />
          </>
        }
        indicator={null}
        onPress={onPress}
      />
    </View>
  );
}

/** What the seller still has to do, or else the status. */
function SaleBadge({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (findSaleConflicts(sale).length > 0) {
    return <Badge tone="danger" label={t('sales.list.needsFixing')} />;
  }
  if (sale.status !== 'confirmed') return <StatusBadge status={sale.status} />;
  const amount = formatMoney(sale.balance, sale.currency);
  return <Badge tone="warning" label={t('sales.toGo', { amount })} />;
}

const useStyles = createThemedStyles((colors) => ({
  open: { backgroundColor: colors.accentSurface },
  total: { paddingBottom: 2 },
  cancelled: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
