import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/form/field-row';
import { NumberField } from '@/components/form/text-field';
import { IconButton } from '@/components/icon-button';
import { RowGroup } from '@/components/row-group';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { hasPercent, listZygosities } from '@/domain/genetics/zygosity';

import type { GeneValues } from './gene-form-schema';
import type { GeneForm } from './use-gene-form';

interface GeneCardProps {
  control: GeneForm['control'];
  index: number;
  /** The values with which the gene was added. */
  gene: GeneValues;
  caption: string;
  onRemove(): void;
}

export function GeneCard({ control, index, gene, caption, onRemove }: GeneCardProps): ReactNode {
  const { t } = useTranslation();
  const { name } = gene.definition;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: `genes.${index}.zygosity`,
    // Changing one gene can resolve the error of another gene of its locus.
    rules: { deps: ['genes'] },
  });

  return (
    <RowGroup>
      <View style={styles.body}>
        <View style={styles.header}>
          <View accessible style={styles.titles}>
            <Text variant="heading" color={error ? 'danger' : 'text'}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
          <IconButton
            icon="delete"
            variant="plain"
            label={t('genetics.editor.remove', { name })}
            onPress={onRemove}
          />
        </View>
        <SegmentedControl
          label={name}
          value={value}
          options={listZygosities(gene.definition, gene.zygosity).map((zygosity) => ({
            value: zygosity,
            label: t(`genetics.zygosity.${zygosity}`),
          }))}
          onChange={onChange}
        />
        <FieldMessage error={error?.message} />
      </View>
      {hasPercent(value) && (
        <NumberField
          control={control}
          name={`genes.${index}.percent`}
          label={t('genetics.editor.chance')}
          unit="%"
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1 },
});
