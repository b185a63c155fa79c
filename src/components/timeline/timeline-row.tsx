import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import type { TimelineEntry } from '@/domain/timeline/timeline';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import { toCalendarDate } from '@/utils/calendar-date';

import { AnimalAvatar } from '../animal/animal-photo';
import { CategoryIcon } from '../category-icon';
import { ListRow } from '../list-row';
import { MediaImage } from '../photo/media-image';
import { Text } from '../text';
import { describeEntry, ENTRY_TYPES } from './entry-types';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;

/** In one animal's timeline a row leads with its type. Among all animals it leads with its animal. */
export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const { category, icon, isAllDay } = ENTRY_TYPES[entry.type];
  const { title, subtitle, aside, isNotable, assetId, href } = describeEntry(entry, formatters);
  const rowProps = { indicator: null, onPress: () => router.push(href) };

  if (entry.animal) {
    return (
      <ListRow
        {...rowProps}
        leading={
          <View>
            <AnimalAvatar animal={entry.animal} />
            <View style={styles.badge}>
              <CategoryIcon category={category} icon={icon} size={22} />
            </View>
          </View>
        }
        title={entry.animal.name}
        subtitle={
          <>
            <Text variant="captionStrong" color={isNotable ? 'warning' : 'text'}>
              {title}
            </Text>
            {subtitle ? ` · ${subtitle}` : null}
          </>
        }
        detail={
          !isAllDay && (
            <Text variant="caption" color="textSecondary">
              {formatters.formatTime(entry.date)}
            </Text>
          )
        }
      />
    );
  }

  return (
    <ListRow
      {...rowProps}
      leading={
        assetId ? (
          <MediaImage assetId={assetId} style={styles.thumbnail} />
        ) : (
          <CategoryIcon category={category} icon={icon} />
        )
      }
      title={title}
      titleColor={isNotable ? 'warning' : undefined}
      subtitle={subtitle}
      detail={
        <>
          <Text variant="figureSmall">
            {formatters.formatDateParts(toCalendarDate(entry.date), DAY_AND_MONTH)}
          </Text>
          {aside ? (
            <Text variant="caption" color="textSecondary">
              {aside}
            </Text>
          ) : null}
        </>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: 38, height: 38, borderRadius: 10 },
  badge: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.surface,
  },
}));
