import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow, MenuChip } from '@/components/chip';
import { SearchField } from '@/components/search-field';
import { DayRangeFilter } from '@/components/timeline/day-range-filter';
import { spacing } from '@/constants/theme';
import { SALE_STATUSES, type SaleStatus } from '@/domain/sales/sale-figures';
import type { SaleFilter } from '@/domain/sales/sale-list';
import { getSalePeriod, PERIOD_NAMES } from '@/domain/sales/sale-period';
import { useFormatters } from '@/hooks/use-formatters';

interface SaleFilterBarProps {
  filter: SaleFilter;
  onChange(filter: SaleFilter): void;
}

export function SaleFilterBar({ filter, onChange }: SaleFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const describeStatus = (status: SaleStatus | null): string =>
    status ? t(`sales.statuses.${status}`) : t('sales.list.anyStatus');

  return (
    <View style={styles.bar}>
      <SearchField
        value={filter.query}
        placeholder={t('sales.list.searchPlaceholder')}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <DayRangeFilter
          range={filter}
          presets={PERIOD_NAMES.map((name) => ({
            label: t(`sales.list.periods.${name}`),
            ...getSalePeriod(name, today),
          }))}
          onChange={(period) => onChange({ ...filter, ...period })}
        />
        <MenuChip
          label={describeStatus(filter.status)}
          accessibilityLabel={`${t('sales.list.status')}, ${describeStatus(filter.status)}`}
          isSelected={filter.status !== null}
          items={[null, ...SALE_STATUSES].map((status) => ({
            label: describeStatus(status),
            isSelected: status === filter.status,
            onPress: () => onChange({ ...filter, status }),
          }))}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.xs } });
