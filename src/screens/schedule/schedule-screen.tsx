import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { PaneWidthContext, usePaneWidth } from '@/components/pane-context';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { SectionListScreen } from '@/components/section-list-screen';
import { Text } from '@/components/text';
import type { Agenda } from '@/domain/schedule/agenda';
import { getLaterDay } from '@/domain/tasks/recurrence';
import { useFormatters } from '@/hooks/use-formatters';
import type { CalendarDate } from '@/utils/calendar-date';

import { ClosedTaskRow, PlannedTaskRow } from './agenda-rows';
import { ExpectedHatchRow, PairingRow } from './breeding-rows';
import { MonthCalendar } from './month-calendar';
import { useSchedule, type ScheduleModel } from './use-schedule';

const CALENDAR_WIDTH = 420;

function openNewTask(dueOn: CalendarDate): void {
  router.push({ pathname: '/tasks/new', params: { dueOn } });
}

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const schedule = useSchedule();

  return (
    <>
      <ScreenHeader
        variant="large"
        title={t('common.areas.schedule')}
        actions={
          <>
            <IconButton
              icon="task"
              label={t('tasks.list.title')}
              onPress={() => router.push('/tasks')}
            />
            <IconButton
              icon="add"
              variant="primary"
              label={t('tasks.add')}
              onPress={() => openNewTask(getLaterDay(schedule.selectedDay, today))}
            />
          </>
        }
      />
      <QueryView query={schedule.agendaQuery}>
        {(agenda) => <ScheduleList schedule={schedule} agenda={agenda} />}
      </QueryView>
    </>
  );
}

function ScheduleList({
  schedule,
  agenda,
}: {
  schedule: ScheduleModel;
  agenda: Agenda;
}): ReactNode {
  const { formatWeekdayDate } = useFormatters();
  const width = usePaneWidth();
  const { day, hatches, pairings, plannedTasks, closedTasks } = agenda;
  const rows = [
    ...hatches.map((clutch) => <ExpectedHatchRow key={clutch.id} clutch={clutch} />),
    ...pairings.map((event) => <PairingRow key={event.id} event={event} />),
    ...plannedTasks.map((task) => <PlannedTaskRow key={task.id} task={task} day={day} />),
    ...closedTasks.map((task) => <ClosedTaskRow key={task.id} task={task} />),
  ];

  const calendar = <MonthCalendar {...schedule} />;
  const isSideBySide = width >= 2 * CALENDAR_WIDTH;

  return (
    <View style={styles.columns}>
      {isSideBySide && (
        <PaneWidthContext value={CALENDAR_WIDTH}>
          <View style={styles.calendar}>
            <ScrollScreen>{calendar}</ScrollScreen>
          </View>
        </PaneWidthContext>
      )}
      <PaneWidthContext value={isSideBySide ? width - CALENDAR_WIDTH : width}>
        <SectionListScreen
          header={!isSideBySide && calendar}
          sections={[{ title: formatWeekdayDate(day), rows }]}
          trailer={rows.length === 0 && <EmptyAgenda day={day} />}
        />
      </PaneWidthContext>
    </View>
  );
}

function EmptyAgenda({ day }: { day: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { today, formatWeekdayDate } = useFormatters();
  const isPast = day < today;

  return (
    <Section title={formatWeekdayDate(day)}>
      <Card>
        <Text color="textSecondary" align="center">
          {t(isPast ? 'tasks.schedule.nothingDone' : 'tasks.schedule.nothingPlanned')}
        </Text>
        {!isPast && (
          <Button
            variant="secondary"
            icon="add"
            label={t('tasks.schedule.planTask')}
            onPress={() => openNewTask(day)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  calendar: { width: CALENDAR_WIDTH },
});
