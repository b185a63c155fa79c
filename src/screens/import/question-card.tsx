import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Chip, ChipGroup } from '@/components/chip';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { isAnswered, type Question } from '@/domain/import/column-formats';
import type { ColumnFormat } from '@/domain/import/import-setup';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';

import { describeColumn, listAnswerOptions } from './describe-import';

interface QuestionCardProps {
  question: Question;
  onAnswer(answer: ColumnFormat): void;
}

export function QuestionCard({ question, onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { topic, column, example } = question;
  const title = t(`import.questions.${topic}`, { example: String(example) });

  return (
    <Card style={[styles.card, !isAnswered(question) && styles.unanswered]}>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {t('import.questions.hint', { column: describeColumn(column) })}
      </Text>
      <View role="radiogroup" aria-label={title}>
        <ChipGroup>
          {listAnswerOptions(question, formatters).map(({ label, answer }) => (
            <Chip
              key={answer[topic]}
              role="radio"
              label={label}
              isSelected={column.answers[topic] === answer[topic]}
              onPress={() => onAnswer(answer)}
            />
          ))}
        </ChipGroup>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  unanswered: { backgroundColor: colors.warningSurface, borderColor: colors.warningSurface },
}));
