import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing, toneColors } from '@/constants/theme';
import type { RowStatus } from '@/domain/import/import-plan';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { useColors } from '@/hooks/use-theme';

const STATUSES = ['new', 'existing', 'problem'] as const;
const STATUS_TONES = { new: 'accent', existing: 'neutral', problem: 'danger' } as const;
/** At full size, five digits do not fit a tab on a small phone. */
const MIN_LONG_COUNT = 10_000;

interface StatusTabsProps {
  counts: Record<RowStatus, number>;
  value: RowStatus;
  onChange(status: RowStatus): void;
}

/** The three totals of a preview. Each one shows its rows. */
export function StatusTabs({ counts, value, onChange }: StatusTabsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const hasLongCount = Math.max(...Object.values(counts)) >= MIN_LONG_COUNT;

  return (
    <View
      role="radiogroup"
      aria-label={t('import.preview.filter')}
      style={[styles.tabs, !isLargeText && styles.row]}
    >
      {STATUSES.map((status) => {
        const { foreground, background } =
          toneColors[counts[status] > 0 ? STATUS_TONES[status] : 'neutral'];
        const isSelected = status === value;
        const label = t(`import.preview.groups.${status}`);
        const count = formatNumber(counts[status]);
        const tint = {
          backgroundColor: colors[isSelected ? background : 'surface'],
          borderColor: colors[isSelected ? foreground : 'border'],
        };
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}, ${count}`}
            style={[styles.tab, isLargeText ? styles.wideTab : styles.narrowTab, tint]}
            onPress={() => onChange(status)}
          >
            <Text variant={hasLongCount ? 'figureSmall' : 'figure'} color={foreground}>
              {count}
            </Text>
            <Text variant="captionStrong" color={foreground} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tab: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  narrowTab: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  wideTab: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
