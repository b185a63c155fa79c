import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { AnimalPicker } from '@/components/animal/animal-picker';
import { Card } from '@/components/card';
import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import type { Species } from '@/domain/animals/animal-queries';
import { findGeneTable } from '@/domain/genetics/species-tables';
import { getGeneSource } from '@/domain/genetics/suggest-genes';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { createThemedStyles } from '@/hooks/use-theme';
import { describeGenes } from '@/i18n/describe-genes';
import { joinCaption } from '@/utils/text';

import { GeneSetSheet } from './gene-set-sheet';
import type { CalculatorParent } from './use-calculator';

const AVATAR_SIZE = 38;

interface CalculatorParentCardProps {
  sex: 'male' | 'female';
  parent: CalculatorParent;
  species: Species;
}

/** One side of the pairing: an animal, a set of genes, or an animal with other genes to try. */
export function CalculatorParentCard({
  sex,
  parent,
  species,
}: CalculatorParentCardProps): ReactNode {
  const { animal, genes, isEdited } = parent;
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [openSheet, setOpenSheet] = useState<'animal' | 'genes' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const label = t(`animals.sex.${sex}`);
  const name = animal?.name ?? t('common.form.choose');
  const genesText =
    animal || isEdited ? describeGenes(findGeneTable(species), genes) : t('genetics.editor.add');
  const source = animal && (isEdited ? 'edited' : getGeneSource(animal));
  const sourceText = source && source !== 'recorded' && t(`genetics.source.${source}`);

  return (
    <Card style={[styles.card, !isLargeText && styles.column]}>
      <Touchable
        aria-label={`${label}, ${name}`}
        style={styles.row}
        onPress={() => setOpenSheet('animal')}
      >
        {animal ? (
          <AnimalAvatar animal={animal} size={AVATAR_SIZE} />
        ) : (
          <CategoryIcon category="breeding" icon="animal" size={AVATAR_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="rowTitle" color={animal ? 'text' : 'accent'} numberOfLines={2}>
            {name}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={`${t(`genetics.calculator.genesOf.${sex}`)}, ${joinCaption(genesText, sourceText)}`}
        style={[styles.row, styles.genes]}
        onPress={() => setOpenSheet('genes')}
      >
        <View style={styles.texts}>
          <Text variant="control" color="accent">
            {genesText}
          </Text>
          {sourceText && (
            <Text variant="caption" color="textSecondary">
              {sourceText}
            </Text>
          )}
        </View>
        <Icon name="edit" size={18} color="accent" />
      </Touchable>
      {openSheet === 'animal' && (
        <AnimalPicker
          title={label}

          selectedId={animal?.id}
          noneLabel={t('genetics.calculator.noAnimal')}
          isEligible={(candidate) =>
            candidate.status === 'active' && (candidate.sex === sex || candidate.sex === 'unknown')
          }
          onSelect={parent.selectAnimal}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'genes' && (
        <GeneSetSheet
          subtitle={joinCaption(animal?.name ?? label, t('genetics.calculator.notSaved'))}
          species={species}
          genes={genes}
          onChange={parent.editGenes}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  column: { flex: 1 },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  genes: {
    flexGrow: 1,
    alignItems: 'flex-start',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
}));
