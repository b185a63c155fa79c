import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** A count or a short summary. */
  detail?: string | number;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  // A count stays beside a title that wraps. A summary moves below it.
  const isCount = typeof detail === 'number';

  return (
    <View style={[styles.header, !isCount && styles.wrapped]}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textSecondary" style={!isCount && styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  /** An explanation below the content. */
  footer?: string;
  children: ReactNode;
}

export function Section({ footer, children, ...header }: SectionProps): ReactNode {
  return (
    <View>
      <SectionHeader {...header} />
      <View style={styles.content}>
        {children}
        {footer ? (
          <Text variant="caption" color="textSecondary" style={styles.footer}>
            {footer}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
  content: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.xs },
});
