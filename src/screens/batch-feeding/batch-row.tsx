import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, ROW_MIN_HEIGHT, spacing, toneColors, type Tone } from '@/constants/theme';
import {
  NEXT_RESULTS,
  resolveEntry,
  type BatchAnimal,
  type BatchEntries,
  type BatchResult,
} from '@/domain/care/batch-feeding';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { useColors } from '@/hooks/use-theme';
import { describeMeal } from '@/i18n/describe-meal';
import { toCalendarDate } from '@/utils/calendar-date';
import { joinCaption, truncateText } from '@/utils/text';

/** A longer name would push the meal and the warning out of the row. */
const MAX_ENCLOSURE_NAME_LENGTH = 24;

const RESULT_TONES: Record<BatchResult, Tone> = {
  eaten: 'accent',
  refused: 'warning',
  skipped: 'neutral',
};

interface BatchRowProps {
  animal: BatchAnimal;
  entries$: Observable<BatchEntries>;
  onChange(changes: BatchEntries): void;
  onEditMeal(animals: BatchAnimal[]): void;
}

export function BatchRow({ animal, entries$, onChange, onEditMeal }: BatchRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const storedEntry = useValue(() => entries$[animal.id]?.get());
  const { result, meal } = resolveEntry(animal, storedEntry);
  const { foreground, background } = toneColors[RESULT_TONES[result]];
  const resultLabel = t(`care.batchFeeding.results.${result}`);
  const { lastFedAt, refusalCount } = animal;

  const caption = joinCaption(
    truncateText(animal.enclosureName ?? '', MAX_ENCLOSURE_NAME_LENGTH),
    describeMeal(meal, formatters) || t('care.batchFeeding.noFood'),
  );
  const warning = joinCaption(
    refusalCount > 0 && t('care.batchFeeding.refusals', { count: refusalCount }),
    lastFedAt && toCalendarDate(lastFedAt) === formatters.today && t('care.batchFeeding.fedToday'),
  );

  const resultButton = (
    <Touchable
      aria-label={`${animal.name}, ${resultLabel}`}
      accessibilityHint={t('care.batchFeeding.resultHint')}
      style={isLargeText ? styles.stackedTarget : styles.target}
      onPress={() => {
        void selectionAsync();
        onChange({ [animal.id]: { result: NEXT_RESULTS[result], meal } });
      }}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        <Text variant="control" color={foreground} style={styles.label}>
          {resultLabel}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <>
      <ListRow
        aria-label={t('care.batchFeeding.changeFood', {
          name: animal.name,
          caption: joinCaption(caption, warning),
        })}
        leading={<AnimalAvatar animal={animal} />}
        title={animal.name}
        titleColor={result === 'skipped' ? 'textSecondary' : 'text'}
        subtitle={
          <>
            {caption}
            {warning !== '' && (
              <Text variant="captionStrong" color="warning">{`\n${warning}`}</Text>
            )}
          </>
        }
        indicator={null}
        control={isLargeText ? null : resultButton}
        onPress={() => onEditMeal([animal])}
      />
      {isLargeText && resultButton}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: ROW_MIN_HEIGHT, justifyContent: 'center', paddingRight: spacing.xs },
  stackedTarget: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  pill: {
    minWidth: 88,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { fontWeight: '600' },
});
