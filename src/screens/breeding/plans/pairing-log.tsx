import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { IconName } from '@/constants/icons';
import type { Row } from '@/database/record-types';
import type { EventKind } from '@/domain/breeding/plan-state';
import { useFormatters } from '@/hooks/use-formatters';
import type { CalendarDate } from '@/utils/calendar-date';

const EVENT_ICONS: Record<EventKind, IconName> = {
  introduced: 'animal',
  lock: 'pairing',
  separated: 'pause',
  ovulation: 'breeding',
  pre_lay_shed: 'shed',
};

export function PairingLog({ events }: { events: Row<'breedingEvent'>[] }): ReactNode {
  const { t } = useTranslation();
  const lockCount = events.filter(({ kind }) => kind === 'lock').length;

  return (
    <Section
      title={t('breeding.events.title')}
      detail={lockCount > 0 ? t('breeding.events.lockCount', { count: lockCount }) : undefined}
    >
      <RowGroup>
        {events.map(({ id, kind, date, note }) => (
          <ListRow
            key={id}
            leading={<CategoryIcon category="breeding" icon={EVENT_ICONS[kind]} />}
            title={t(`breeding.events.kinds.${kind}`)}
            subtitle={note}
            detail={<EventDate date={date} />}
            indicator={null}
            onPress={() => router.push({ pathname: '/log/pairing', params: { id } })}
          />
        ))}
        {events.length === 0 && (
          <ListRow
            title={t('breeding.events.emptyTitle')}
            subtitle={t('breeding.events.emptyHint')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** Breeders time a lay by the days since ovulation or the pre-lay shed. */
function EventDate({ date }: { date: CalendarDate }): ReactNode {
  const { formatDate, formatRelativeDay } = useFormatters();
  return (
    <>
      <Text variant="figureSmall">{formatDate(date)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatRelativeDay(date)}
      </Text>
    </>
  );
}
