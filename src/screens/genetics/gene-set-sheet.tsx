import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { ModalFormSheet } from '@/components/form/form-sheet';
import type { Species } from '@/domain/animals/animal-queries';
import type { Gene } from '@/domain/genetics/gene';

import { GeneFields } from './gene-fields';
import { useGeneForm } from './use-gene-form';

interface GeneSetSheetProps {
  subtitle?: string;
  species: Species;
  genes: Gene[];
  onChange(genes: Gene[]): void;
  onClose(): void;
}

/** Edits genes for the screen below it, and stores nothing. */
export function GeneSetSheet(props: GeneSetSheetProps): ReactNode {
  const { subtitle, species, genes, onChange, onClose } = props;
  const { t } = useTranslation();
  const form = useGeneForm(species, genes, async (editedGenes) => onChange(editedGenes));

  return (
    <ModalFormSheet
      form={form}
      title={t('genetics.genes')}
      subtitle={subtitle}
      leading={<CategoryIcon category="breeding" icon="genes" />}
      submitLabel={t('genetics.editor.use')}
      onClose={onClose}
    >
      <GeneFields form={form} />
    </ModalFormSheet>
  );
}
