import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

/** A titled paragraph in a `RowGroup`. Unlike a `ListRow`, it is never truncated. */
export function TextRow({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      <Text selectable color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, padding: spacing.lg } });
