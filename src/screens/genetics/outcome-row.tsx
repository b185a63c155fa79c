import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { findConcerns, type GeneTable } from '@/domain/genetics/gene-table';
import { getClutchProbability, getOutcomeGenes, type Outcome } from '@/domain/genetics/odds';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { describeGeneParts, describeProbability } from '@/i18n/describe-genes';
import { joinCaption } from '@/utils/text';

interface OutcomeRowProps {
  table: GeneTable | null;
  outcome: Outcome;
  /** `null` leaves out the chance for a clutch. */
  eggCount: number | null;
}

export function OutcomeRow({ table, outcome, eggCount }: OutcomeRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const genes = getOutcomeGenes(outcome);
  const { visual, carried } = describeGeneParts(table, genes);
  const percent = describeProbability(outcome.probability, formatters);
  const clutchChance =
    eggCount !== null &&
    t('genetics.odds.clutchChance', {
      count: eggCount,
      percent: describeProbability(getClutchProbability(outcome, eggCount), formatters, 0),
    });
  const warnings = outcome.isViable
    ? findConcerns(table, genes).map((concern) => t(`genetics.concerns.${concern}.label`))
    : [t('genetics.odds.notViable')];
  const eggChance = t('genetics.odds.eggChance', { percent });

  return (
    <View
      accessible
      aria-label={joinCaption(`${visual} ${carried}`.trim(), eggChance, clutchChance, ...warnings)}
      style={styles.row}
    >
      <View style={!isLargeText && styles.line}>
        <View style={!isLargeText && styles.names}>
          <Text variant="rowTitle" color={outcome.isViable ? 'text' : 'danger'}>
            {visual}
          </Text>
          {carried !== '' && <Text variant="caption">{carried}</Text>}
        </View>
        <Text variant="figure">{percent}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={eggChance} fraction={outcome.probability} />
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.clutchChance}>
          {clutchChance}
        </Text>
        {warnings.map((label) => (
          <Badge key={label} label={label} tone={outcome.isViable ? 'warning' : 'danger'} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  clutchChance: { flexGrow: 1, maxWidth: '100%' },
});
