import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader, useColumnHeaderVariant } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SectionListScreen } from '@/components/section-list-screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { loadLatestReadings } from '@/domain/enclosures/enclosure-status';
import { loadToday, type Today } from '@/domain/today/today-query';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { ReminderOffer } from '@/screens/reminders/reminder-offer';

import { AllDoneCard } from './all-done-card';
import { BatchFeedingCard } from './batch-feeding-card';
import { CommandRejection } from './command-rejection';
import { DateLine } from './date-line';
import { LatestReadings } from './latest-readings';
import { useTodaySections } from './use-today-sections';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const headerVariant = useColumnHeaderVariant();
  const query = useRecordQuery(loadToday, useFormatters().today);
  const isFreshInstall = query.data?.hasAnimals === false;

  return (
    <>
      <ScreenHeader
        variant={headerVariant}
        title={t('common.areas.today')}
        actions={
          !isFreshInstall && (
            <>
              <IconButton
                icon="scan"
                label={t('labels.scan.title')}
                onPress={() => router.push('/scan')}
              />
              <IconButton
                icon="add"
                variant="primary"
                label={t('tasks.today.addRecord')}
                onPress={() => router.push('/log')}
              />
            </>
          )
        }
      />
      <QueryView query={query}>{(today) => <TodayList today={today} />}</QueryView>
    </>
  );
}

function TodayList({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const { batch, sections, hasTaskRows } = useTodaySections(today);
  const { data: readings = [] } = useRecordQuery(loadLatestReadings, useFormatters().tempUnit);
  const hasContent = readings.length > 0 || sections.some(({ rows }) => rows.length > 0);

  if (!today.hasAnimals && !today.nextDueDay && !hasContent) {
    return (
      <ScrollScreen>
        <DateLine />
        <CommandRejection />
        <FirstAnimalState />
      </ScrollScreen>
    );
  }

  return (
    <SectionListScreen
      header={
        <>
          <DateLine />
          <CommandRejection />
          {batch && <BatchFeedingCard {...batch} />}
          {today.tasks.length === 0 && <AllDoneCard today={today} />}
        </>
      }
      sections={sections}
      trailer={
        <>
          <LatestReadings statuses={readings} />
          {hasTaskRows && (
            <Text variant="caption" color="textSecondary" style={{ paddingHorizontal: spacing.xs }}>
              {t('tasks.today.gestureHint')}
            </Text>
          )}
          {(today.tasks.length > 0 || today.nextDueDay) && <ReminderOffer />}
        </>
      }
    />
  );
}
