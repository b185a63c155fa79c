import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import {
  loadEnclosureOverviews,
  searchEnclosures,
  type EnclosureOverview,
} from '@/domain/enclosures/enclosure-overview';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useSettings } from '@/hooks/use-settings';
import { joinCaption } from '@/utils/text';

import { CategoryIcon } from '../category-icon';
import { EmptyState } from '../empty-state';
import { MenuButton } from '../icon-button';
import type { ListControls } from '../list-detail';
import { ListRow } from '../list-row';
import { ListScreen } from '../list-screen';
import { QueryView } from '../query-view';
import { GroupedRow } from '../row-group';
import { ScrollScreen } from '../scroll-screen';
import { SearchField } from '../search-field';
import { SectionHeader } from '../section';
import { useContentPadding } from '../use-content-padding';
import { buildEnclosureListItems, type EnclosureListItem } from './enclosure-list-items';
import { EnclosureRow } from './enclosure-row';
import { SlotRow } from './slot-row';

const SLOT_MIN_WIDTH = 86;

const openEnclosureForm = (): void => router.push('/enclosures/new');
const openRackForm = (): void => router.push('/racks/new');

/** The header button of a screen that shows `EnclosureList`. */
export function AddEnclosureMenu(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuButton
      icon="add"
      variant="primary"
      label={t('enclosures.addMenu')}
      items={[
        { label: t('enclosures.add'), icon: 'enclosure', onPress: openEnclosureForm },
        { label: t('enclosures.rack.add'), icon: 'rack', onPress: openRackForm },
      ]}
    />
  );
}

interface EnclosureListProps extends ListControls {
  /** Scrolls above the search field. */
  header?: ReactNode;
}

/** Every enclosure by rack, as the body of a screen. */
export function EnclosureList(props: EnclosureListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useRecordQuery(loadEnclosureOverviews, useSettings().tempUnit)}>
      {(enclosures) =>
        enclosures.length > 0 ? (
          <RackList enclosures={enclosures} {...props} />
        ) : (
          <ScrollScreen>
            {props.header}
            <EmptyState
              title={t('enclosures.empty.title')}
              hint={t('enclosures.empty.hint')}
              action={{ label: t('enclosures.add'), icon: 'add', onPress: openEnclosureForm }}
              secondaryAction={{ label: t('enclosures.rack.add'), onPress: openRackForm }}
            />
          </ScrollScreen>
        )
      }
    </QueryView>
  );
}

function RackList(props: EnclosureListProps & { enclosures: EnclosureOverview[] }): ReactNode {
  const { enclosures, header, ...controls } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { contentWidth, onLayout } = useContentPadding();
  const isSearching = query.trim() !== '';
  const isGrid = !useIsLargeText() && !isSearching;
  const columnCount = isGrid ? Math.floor(contentWidth / SLOT_MIN_WIDTH) : 1;
  const matches = isSearching ? searchEnclosures(enclosures, query) : enclosures;

  function renderItem({ item }: { item: EnclosureListItem }): ReactElement {
    switch (item.type) {
      case 'rack':
        return <RackRow rackName={item.rackName} slots={isSearching ? null : item.slots} />;
      case 'slots':
        return (
          <SlotRow
            slots={item.slots}
            columnCount={columnCount}
            isLast={item.isLast}
            {...controls}
          />
        );
      case 'heading':
        return (
          <SectionHeader title={t('enclosures.list.outsideRacks')} detail={item.enclosureCount} />
        );
      case 'enclosure':
        return (
          <View style={item.isLast && styles.panelEnd}>
            <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
              <EnclosureRow enclosure={item.enclosure} {...controls} />
            </GroupedRow>
          </View>
        );
    }
  }

  return (
    <View style={styles.list} onLayout={onLayout}>
      <ListScreen
        data={buildEnclosureListItems(matches, columnCount)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <View style={styles.header}>
            {header}
            <SearchField
              value={query}
              placeholder={t('enclosures.list.searchPlaceholder')}
              onChange={setQuery}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('common.search.noMatchesTitle')}
            hint={t('common.search.noMatchesHint')}
          />
        }
      />
    </View>
  );
}

/** `slots` is `null` during a search, when a count of the matches would misstate the rack. */
function RackRow(props: { rackName: string; slots: EnclosureOverview[] | null }): ReactNode {
  const { rackName, slots } = props;
  const { t } = useTranslation();
  const vacantCount = slots?.filter(({ animals }) => animals.length === 0).length ?? 0;
  const outOfRangeCount = slots?.filter(({ isOutOfRange }) => isOutOfRange).length ?? 0;

  return (
    <GroupedRow isFirst isLast={false}>
      <ListRow
        leading={<CategoryIcon category="environment" icon="rack" size={42} />}
        title={rackName}
        subtitle={joinCaption(
          slots && t('enclosures.rack.slots', { count: slots.length }),
          vacantCount > 0 && t('enclosures.rack.vacantCount', { count: vacantCount }),
          outOfRangeCount > 0 && t('enclosures.outOfRangeCount', { count: outOfRangeCount }),
        )}
        onPress={() => router.push({ pathname: '/rack', params: { rackName } })}
      />
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  panelEnd: { paddingBottom: spacing.md },
});
