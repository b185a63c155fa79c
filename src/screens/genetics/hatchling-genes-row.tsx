import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/form/picker-row';
import type { Gene } from '@/domain/genetics/gene';
import { loadGeneticProfile } from '@/domain/genetics/gene-records';
import { findGeneTable } from '@/domain/genetics/species-tables';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describeGenes } from '@/i18n/describe-genes';

import { GeneSetSheet } from './gene-set-sheet';
import { OutcomePicker } from './outcome-picker';

interface HatchlingGenesRowProps {
  sireId: string | null;
  damId: string;
  genes: Gene[] | null;
  error?: string;
  /** `morph` is `genes` in the trade's words. */
  onChange(genes: Gene[], morph: string): void;
}

/** Picks one of the pair's outcomes, or genes that no outcome has, as when a het proves out. */
export function HatchlingGenesRow(props: HatchlingGenesRowProps): ReactNode {
  const { sireId, damId, genes, error, onChange } = props;
  const { t } = useTranslation();
  const { data: dam } = useRecordQuery(loadGeneticProfile, damId);
  const [openSheet, setOpenSheet] = useState<'outcomes' | 'editor' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const table = findGeneTable(dam ?? {});
  const morph = genes && describeGenes(table, genes);

  function changeGenes(nextGenes: Gene[]): void {
    onChange(nextGenes, describeGenes(table, nextGenes));
  }

  return (
    <>
      <PickerRow
        label={t('genetics.genes')}
        value={morph}
        placeholder={t('common.form.optional')}
        error={error}
        onPress={() => setOpenSheet('outcomes')}
      />
      {openSheet === 'outcomes' && (
        <OutcomePicker
          sireId={sireId}
          damId={damId}
          selectedLabel={morph}
          onSelect={changeGenes}
          onEnterGenes={dam ? () => setOpenSheet('editor') : undefined}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'editor' && dam && (
        <GeneSetSheet
          species={dam}
          genes={genes ?? []}
          onChange={changeGenes}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
