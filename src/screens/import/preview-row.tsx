import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { ROW_MIN_HEIGHT, spacing } from '@/constants/theme';
import type { PlannedRow } from '@/domain/import/import-plan';
import { useFormatters } from '@/hooks/use-formatters';

import { describeIssue, describePlannedRow } from './describe-import';

/** Not a `ListRow`, whose caption is cut off after three lines: every cause must show in full. */
export function PreviewRow({ row }: { row: PlannedRow }): ReactNode {
  const { t } = useTranslation();
  const caption = describePlannedRow(row, useFormatters());
  const isProblem = row.status === 'problem';
  const issueColor = isProblem ? 'danger' : 'warning';

  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <Text
          variant="rowTitle"
          color={row.label ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.title}
        >
          {row.label || t('import.preview.noName')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('import.row', { rowNumber: row.rowNumber })}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
      {row.issues.map((issue) => (
        <View key={`${issue.field} ${issue.cause}`} style={styles.issue}>
          <Icon name={isProblem ? 'error' : 'warning'} size={16} color={issueColor} />
          <Text variant="caption" color={issueColor} style={styles.issueText}>
            {describeIssue(issue)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  issue: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  issueText: { flex: 1 },
});
