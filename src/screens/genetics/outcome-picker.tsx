import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PickerSheet } from '@/components/picker-sheet';
import type { Gene } from '@/domain/genetics/gene';
import { getOutcomeGenes } from '@/domain/genetics/odds';
import { useFormatters } from '@/hooks/use-formatters';
import { describeGenes, describeProbability } from '@/i18n/describe-genes';

import { usePairOdds } from './use-pair-odds';

/** A longer list is slow to name, and slower to search than entering the genes. */
const MAX_OPTION_COUNT = 1024;

interface OutcomePickerProps {
  sireId: string | null;
  damId: string | null;
  /** The description of the current genes. */
  selectedLabel?: string | null;
  onSelect(genes: Gene[]): void;
  /** Adds a button for other genes, and runs once that button has closed the picker. */
  onEnterGenes?(): void;
  onClose(): void;
}

/** The viable outcomes of a pair, to choose the genes of one of its offspring from. */
export function OutcomePicker(props: OutcomePickerProps): ReactNode {
  const { sireId, damId, selectedLabel, onSelect, onEnterGenes, onClose } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isEnteringGenes, setIsEnteringGenes] = useState(false);
  const pair = usePairOdds(sireId, damId);
  const outcomes = pair?.odds.kind === 'outcomes' ? pair.odds.outcomes : [];
  const options = (outcomes.length > MAX_OPTION_COUNT ? [] : outcomes)
    .filter(({ isViable }) => isViable)
    .map((outcome, index) => {
      const genes = getOutcomeGenes(outcome);
      const percent = describeProbability(outcome.probability, formatters);
      return {
        genes,
        value: String(index),
        label: describeGenes(pair?.table ?? null, genes),
        caption: t('genetics.outcomePicker.share', { percent }),
        keywords: genes.map(({ name }) => name).join(' '),
      };
    });

  return (
    <PickerSheet
      title={t('genetics.outcomePicker.title')}
      options={pair && options}
      selectedValues={options
        .filter(({ label }) => label === selectedLabel)
        .map(({ value }) => value)}
      emptyState={
        <EmptyState
          icon="genes"
          title={t('genetics.outcomePicker.emptyTitle')}
          hint={t('genetics.outcomePicker.emptyHint')}
        />
      }
      footer={
        onEnterGenes && (
          <Button
            variant="secondary"
            label={t('genetics.outcomePicker.enterGenes')}
            onPress={() => setIsEnteringGenes(true)}
          />
        )
      }
      isFinished={isEnteringGenes}
      onFinished={onEnterGenes}
      onSelect={(value) => {
        onClose();
        onSelect(options[Number(value)]?.genes ?? []);
      }}
      onClose={onClose}
    />
  );
}
