import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { getAnimalEnclosure } from '@/domain/animals/animal-caption';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { useFormatters } from '@/hooks/use-formatters';
import { describeHatchDate } from '@/i18n/describe-age';

import type { SectionProps } from './section-props';

export function AnimalFacts({ animal }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { acquiredDate, enclosureId, referenceCode, notes } = animal;
  const facts = [
    { label: t('animals.form.hatched'), value: describeHatchDate(animal, formatters) },
    {
      label: t('animals.form.acquired'),
      value: acquiredDate && formatters.formatFullDate(acquiredDate),
    },
    { label: t('detail.referenceCode'), value: referenceCode },
    { label: t('animals.form.notes'), value: notes, isFullWidth: true },
  ].filter(({ value }) => value);
  const enclosureLabel = getEnclosureLabel(getAnimalEnclosure(animal));

  return (
    <RowGroup>
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ label, value, isFullWidth }) => (
            <View key={label} accessible style={[styles.fact, isFullWidth && styles.fullWidth]}>
              <Text variant="label" color="textSecondary">
                {label}
              </Text>
              <Text selectable>{value}</Text>
            </View>
          ))}
        </View>
      )}
      {enclosureId && enclosureLabel ? (
        <ListRow
          leading={<CategoryIcon category="environment" icon="enclosure" />}
          title={enclosureLabel}
          subtitle={t('animals.form.enclosure')}
          onPress={() => router.push({ pathname: '/enclosures/[id]', params: { id: enclosureId } })}
        />
      ) : null}
      <ListRow
        title={t('detail.editProfile')}
        titleColor="accent"
        indicator={<Icon name="edit" color="accent" />}
        onPress={() => router.push({ pathname: '/animals/[id]/edit', params: { id: animal.id } })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: spacing.xl,
    padding: 14,
  },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  fullWidth: { width: '100%' },
});
