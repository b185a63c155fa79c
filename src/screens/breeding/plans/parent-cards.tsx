import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimalPhoto } from '@/components/animal/animal-photo';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import type { Parents } from '@/domain/breeding/parents';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { joinCaption } from '@/utils/text';

export function ParentCards({ parents }: { parents: Parents }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.cards, !useIsLargeText() && styles.sideBySide]}>
      <ParentCard label={t('breeding.plans.female')} animal={parents.dam} />
      <ParentCard label={t('breeding.plans.male')} animal={parents.sire} />
    </View>
  );
}

function ParentCard({ label, animal }: { label: string; animal: AnimalSummary | null }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = animal?.name ?? t('breeding.unknownParent');
  const caption = animal?.morph || animal?.speciesName;

  return (
    <Touchable
      aria-label={joinCaption(label, name, caption)}
      disabled={!animal}
      style={!isLargeText && styles.column}
      onPress={() => animal && router.push(`/animals/${animal.id}`)}
    >
      <Card style={[styles.card, isLargeText && styles.sideBySide]}>
        {animal && (
          <AnimalPhoto
            animal={animal}
            size="medium"
            style={isLargeText ? styles.thumbnail : styles.photo}
          />
        )}
        <View style={[styles.texts, isLargeText && styles.column]}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {caption ? (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 1.35, maxHeight: 200 },
  thumbnail: { width: '30%' },
  texts: { gap: 2, padding: spacing.md },
});
