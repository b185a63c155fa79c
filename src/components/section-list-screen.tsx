import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ListScreen } from './list-screen';
import { GroupedRow } from './row-group';
import { SectionHeader } from './section';

export interface ListSection {
  title: string;
  /** Each row needs a key that is unique in its section. A section without rows is left out. */
  rows: ReactElement[];
  /** Shown beside the title. The default is the number of rows. */
  count?: number;
}

type ListItem =
  | { type: 'header'; key: string; section: ListSection }
  | { type: 'row'; key: string; row: ReactElement; isFirst: boolean; isLast: boolean };

interface SectionListScreenProps {
  header?: ReactNode;
  sections: ListSection[];
  /** Scrolls below the sections. */
  trailer?: ReactNode;
}

/** A virtualized screen of titled and counted panels, whose rows may be of any kind. */
export function SectionListScreen({
  header,
  sections,
  trailer,
}: SectionListScreenProps): ReactNode {
  return (
    <ListScreen
      data={sections.flatMap(toListItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      header={header}
      ListFooterComponent={
        <View style={{ gap: spacing.md, paddingTop: spacing.sm }}>{trailer}</View>
      }
    />
  );
}

function toListItems(section: ListSection): ListItem[] {
  const { title, rows } = section;
  if (rows.length === 0) return [];
  return [
    { type: 'header', key: title, section },
    ...rows.map((row, index) => ({
      type: 'row' as const,
      key: `${title}/${row.key}`,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'header') {
    const { title, rows, count = rows.length } = item.section;
    return (
      <View style={{ paddingTop: spacing.sm }}>
        <SectionHeader title={title} detail={count} />
      </View>
    );
  }
  return (
    <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
      {item.row}
    </GroupedRow>
  );
}
