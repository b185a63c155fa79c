import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { CategoryIcon } from '@/components/category-icon';
import { FieldMessage } from '@/components/form/field-row';
import { IconButton } from '@/components/icon-button';
import { usePaneWidth } from '@/components/pane-context';
import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { fonts, radius, spacing } from '@/constants/theme';
import { loadLineAnimal } from '@/domain/sales/form-subjects';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { createThemedStyles } from '@/hooks/use-theme';

import type { SaleValues } from './use-sale-form';

/** On a narrower screen the description needs the picture's width. */
const PICTURE_MIN_WIDTH = 360;
const PICTURE_SIZE = 38;

interface LineFieldsProps {
  control: Control<SaleValues, unknown, SaleValues>;
  index: number;
  animalId: string | null;
  /** Whether the stored sale lists this animal already, which accounts for its reservation. */
  isStored: boolean;
  onRemove(): void;
}

/** One line of a sale: its animal or its description, and its price. */
export function LineFields(props: LineFieldsProps): ReactNode {
  const { control, index, animalId, isStored, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { data: animal } = useSnapshotQuery(loadLineAnimal, animalId);
  const {
    field: { ref: descriptionRef, value: description, onChange: setDescription },
    fieldState: { error: descriptionError },
  } = useController({ control, name: `lines.${index}.description` });
  const {
    field: { ref: priceRef, value: price, onChange: setPrice },
    fieldState: { error: priceError },
  } = useController({ control, name: `lines.${index}.price` });
  const hasPicture = usePaneWidth() >= PICTURE_MIN_WIDTH && !isLargeText;
  const picture = animalId ? (
    animal && <AnimalAvatar animal={animal} size={PICTURE_SIZE} />
  ) : (
    <CategoryIcon category="inventory" size={PICTURE_SIZE} />
  );
  const name = description || t('sales.form.item');

  return (
    <View style={styles.line}>
      <View style={styles.controls}>
        {hasPicture && <View style={styles.picture}>{picture}</View>}
        <View style={isLargeText ? styles.stackedFields : styles.fields}>
          <View style={!isLargeText && styles.description}>
            {animalId ? (
              <Text variant="rowTitle" numberOfLines={2}>
                {name}
              </Text>
            ) : (
              <TextInput
                ref={descriptionRef}
                aria-label={t('sales.form.item')}
                placeholder={t('sales.form.item')}
                value={description}
                style={[styles.input, descriptionError && styles.invalid]}
                onChangeText={setDescription}
              />
            )}
          </View>
          <TextInput
            ref={priceRef}
            aria-label={t('sales.form.priceOf', { name })}
            placeholder={t('sales.form.price')}
            keyboardType="decimal-pad"
            value={price}
            style={[
              styles.input,
              !isLargeText && styles.price,
              price !== '' && styles.figure,
              priceError && styles.invalid,
            ]}
            onChangeText={setPrice}
          />
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('sales.form.remove', { name })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.message}>
        <FieldMessage
          error={(descriptionError ?? priceError)?.message}
          hint={animal?.isReserved && !isStored ? t('sales.form.reserved', { name }) : undefined}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { paddingRight: 14 },
  line: { gap: 2, paddingLeft: 14, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: PICTURE_SIZE, marginRight: spacing.md },
  fields: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedFields: { flex: 1, gap: spacing.sm },
  description: { flex: 1 },
  input: {
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  price: { width: 104, textAlign: 'right' },
  figure: { fontFamily: fonts.figure },
  invalid: { borderColor: colors.danger },
}));
