import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { describeHatchDate } from '@/i18n/describe-age';

import type { SectionProps } from './section-props';

export function AnimalFacts({ animal }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { acquiredDate, referenceCode, notes } = animal;
  const facts = [
    { label: t('animals.form.hatched'), value: describeHatchDate(animal, formatters) },
    {
      label: t('animals.form.acquired'),
      value: acquiredDate && formatters.formatFullDate(acquiredDate),
    },
    { label: t('detail.referenceCode'), value: referenceCode },
    { label: t('animals.form.notes'), value: notes, isFullWidth: true },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;

  return (
    <Card style={styles.card}>
      {facts.map(({ label, value, isFullWidth }) => (
        <View key={label} accessible style={[styles.fact, isFullWidth && styles.fullWidth]}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, padding: 14 },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  fullWidth: { width: '100%' },
});
