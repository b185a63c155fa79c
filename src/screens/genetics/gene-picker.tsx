import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PickerSheet } from '@/components/picker-sheet';
import type { GeneDefinition } from '@/domain/genetics/gene';
import type { TableGene } from '@/domain/genetics/gene-table';
import { describeInheritance } from '@/i18n/describe-genes';

interface GenePickerProps {
  genes: TableGene[];
  selectedNames: string[];
  onToggle(gene: GeneDefinition): void;
  /** Runs once the picker has closed, when the keeper asks to define a gene. */
  onDefine(): void;
  onClose(): void;
}

export function GenePicker({
  genes,
  selectedNames,
  onToggle,
  onDefine,
  onClose,
}: GenePickerProps): ReactNode {
  const { t } = useTranslation();
  const [isDefining, setIsDefining] = useState(false);

  function toggleByName(name: string): void {
    const gene = genes.find((candidate) => candidate.name === name);
    if (gene) onToggle(gene);
  }

  return (
    <PickerSheet
      title={t('genetics.editor.add')}
      isMultiple
      options={genes.map((gene) => ({
        value: gene.name,
        label: gene.name,
        caption: describeInheritance(gene, genes),
        keywords: gene.aliases?.join(' '),
      }))}
      selectedValues={selectedNames}
      emptyState={
        <EmptyState
          icon="genes"
          title={t('genetics.picker.emptyTitle')}
          hint={t('genetics.picker.emptyHint')}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('genetics.custom.title')}
            style={styles.button}
            onPress={() => setIsDefining(true)}
          />
          <Button label={t('common.actions.done')} style={styles.button} onPress={onClose} />
        </ButtonRow>
      }
      isFinished={isDefining}
      onFinished={onDefine}
      onSelect={toggleByName}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
