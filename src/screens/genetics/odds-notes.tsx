import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { findGeneNotes } from '@/domain/genetics/gene-table';
import { MAX_OUTCOME_COUNT } from '@/domain/genetics/odds';
import { useFormatters } from '@/hooks/use-formatters';
import { describeProbability } from '@/i18n/describe-genes';

import type { PairOdds } from './use-pair-odds';

/** What to know before reading the outcomes, or why there are none. */
export function OddsNotes({ table, parentGenes, odds }: PairOdds): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();

  if (odds.kind === 'tooManyOutcomes') {
    const maximum = formatters.formatNumber(MAX_OUTCOME_COUNT);
    return <Banner tone="warning" message={t('genetics.errors.tooManyOutcomes', { maximum })} />;
  }
  if (odds.kind === 'alleleConflict') {
    const names = odds.genes.map(({ name }) => name).join(', ');
    return <Banner tone="danger" message={t('genetics.errors.alleleConflict', { names })} />;
  }
  const nonViableProbability = odds.outcomes
    .filter(({ isViable }) => !isViable)
    .reduce((sum, { probability }) => sum + probability, 0);

  return (
    <>
      {nonViableProbability > 0 && (
        <Banner
          tone="danger"
          message={t('genetics.odds.notViableNote', {
            percent: describeProbability(nonViableProbability, formatters),
          })}
        />
      )}
      {odds.concerns.map((concern) => (
        <Banner key={concern} tone="warning" message={t(`genetics.concerns.${concern}.note`)} />
      ))}
      {findGeneNotes(table, parentGenes).map((note) => (
        <Banner key={note} message={t(`genetics.notes.${note}`)} />
      ))}
    </>
  );
}
