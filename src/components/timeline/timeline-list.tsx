import type { ListRenderItemInfo } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { loadTimeline, type TimelineEntry, type TimelineFilter } from '@/domain/timeline/timeline';
import { TIMELINE_TYPES } from '@/domain/timeline/timeline-sources';
import { useFormatters } from '@/hooks/use-formatters';
import { usePagedRecordQuery } from '@/hooks/use-record-query';
import { toCalendarDate } from '@/utils/calendar-date';

import { Chip, ChipRow } from '../chip';
import { EmptyState } from '../empty-state';
import { ListScreen, type ListScreenProps } from '../list-screen';
import { QueryView } from '../query-view';
import { GroupedRow } from '../row-group';
import { SectionHeader } from '../section';
import { DayRangeFilter } from './day-range-filter';
import { ENTRY_TYPES } from './entry-types';
import { TimelineRow } from './timeline-row';

const NO_FILTER: Omit<TimelineFilter, 'animalId'> = { type: null, firstDay: null, lastDay: null };

interface TimelineListProps extends Omit<ListScreenProps<TimelineEntry>, 'data' | 'renderItem'> {
  /** `null` lists the records of all animals, grouped by day instead of by month. */
  animalId: string | null;
  /** Shown when there are no records at all. */
  emptyState: ReactNode;
  /** Shown in place of the filters and records. The list keeps its scroll position. */
  replacement?: ReactNode;
}

/** The body of a screen: `header`, then the filters, then the paged records. */
export function TimelineList(props: TimelineListProps): ReactNode {
  const { animalId, emptyState, header, replacement, ...listProps } = props;
  const { t } = useTranslation();
  const { formatDay, formatMonth } = useFormatters();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = usePagedRecordQuery(loadTimeline, { ...filter, animalId });
  const entries = query.data ?? [];
  const isFiltered = filter.type !== null || filter.firstDay !== null;

  function getGroupTitle(index: number): string | undefined {
    const entry = entries[index];
    return entry && (animalId ? formatMonth : formatDay)(toCalendarDate(entry.date));
  }

  function renderEntry({ item, index }: ListRenderItemInfo<TimelineEntry>): ReactElement {
    const groupTitle = getGroupTitle(index);
    const isFirst = getGroupTitle(index - 1) !== groupTitle;
    return (
      <>
        {isFirst && groupTitle && (
          <View style={index > 0 && styles.groupHeading}>
            <SectionHeader title={groupTitle} />
          </View>
        )}
        <GroupedRow isFirst={isFirst} isLast={getGroupTitle(index + 1) !== groupTitle}>
          <TimelineRow entry={item} />
        </GroupedRow>
      </>
    );
  }

  const filterBar = (
    <ChipRow>
      <DayRangeFilter range={filter} onChange={(range) => setFilter({ ...filter, ...range })} />
      {[null, ...TIMELINE_TYPES].map((type) => (
        <Chip
          key={type}
          role="radio"
          label={t(type ? ENTRY_TYPES[type].labelKey : 'detail.timeline.allTypes')}
          isSelected={type === filter.type}
          onPress={() => setFilter({ ...filter, type })}
        />
      ))}
    </ChipRow>
  );
  const noMatchesState = (
    <EmptyState
      icon="search"
      title={t('common.search.noMatchesTitle')}
      hint={t('detail.timeline.noMatchesHint')}
      action={{ label: t('detail.timeline.showAll'), onPress: () => setFilter(NO_FILTER) }}
    />
  );

  return (
    <ListScreen
      {...listProps}
      data={replacement ? [] : entries}
      keyExtractor={(entry) => `${entry.animalId}:${entry.id}`}
      renderItem={renderEntry}
      onEndReached={replacement ? undefined : query.loadNextPage}
      header={
        <>
          {header}
          {replacement ?? ((isFiltered || entries.length > 0) && filterBar)}
        </>
      }
      ListEmptyComponent={
        replacement ? null : (
          <QueryView query={query} Frame={Fragment}>
            {() => (isFiltered ? noMatchesState : emptyState)}
          </QueryView>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ groupHeading: { paddingTop: spacing.md } });
