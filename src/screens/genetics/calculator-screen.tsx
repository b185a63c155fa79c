import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { GroupedRow } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { SectionHeader } from '@/components/section';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

import { PairingWarnings } from '../breeding/pairing-warnings';
import { CalculatorForm } from './calculator-form';
import { OddsNotes } from './odds-notes';
import { OutcomeRow } from './outcome-row';
import { useCalculator } from './use-calculator';

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const calculator = useCalculator();
  const { sire, dam, table, parentGenes, odds, eggCount } = calculator;
  const hasGenes = parentGenes.length > 0;
  const outcomes = hasGenes && odds.kind === 'outcomes' ? odds.outcomes : [];

  return (
    <>
      <ScreenHeader title={t('genetics.calculator.title')} />
      <ListScreen
        data={outcomes}
        keyboardDismissMode="on-drag"
        header={
          <>
            <CalculatorForm calculator={calculator} />
            <PairingWarnings femaleId={dam.animal?.id ?? null} maleId={sire.animal?.id ?? null} />
            <OddsNotes table={table} parentGenes={parentGenes} odds={odds} />
            {outcomes.length > 0 && (
              <SectionHeader
                title={t('genetics.odds.outcomes', { count: outcomes.length })}
                detail={t('genetics.odds.eachEgg')}
              />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === outcomes.length - 1}>
            <OutcomeRow table={table} outcome={item} eggCount={eggCount} />
          </GroupedRow>
        )}
        ListFooterComponent={
          hasGenes ? (
            <Text variant="caption" color="textSecondary" style={styles.disclaimer}>
              {t('genetics.odds.disclaimer')}
            </Text>
          ) : (
            <EmptyState
              icon="genes"
              title={t('genetics.calculator.emptyTitle')}
              hint={t('genetics.calculator.emptyHint')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
