import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { loadAgenda, type Agenda } from '@/domain/schedule/agenda';
import { getMonthRange, shiftMonth } from '@/domain/schedule/month';
import { loadMonthMarks, type DayMarks } from '@/domain/schedule/schedule-marks';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery, type RecordQuery } from '@/hooks/use-record-query';
import type { CalendarDate } from '@/utils/calendar-date';

export interface ScheduleModel {
  selectedDay: CalendarDate;
  marksByDay: Record<CalendarDate, DayMarks>;
  agendaQuery: RecordQuery<Agenda>;
  selectDay(day: CalendarDate): void;
  moveMonth(monthCount: number): void;
}

/** The selected day is the route's `day`. Without one it is today, also after midnight. */
export function useSchedule(): ScheduleModel {
  const { today } = useFormatters();
  const selectedDay = z.iso.date().safeParse(useLocalSearchParams().day).data ?? today;
  const marksQuery = useRecordQuery(loadMonthMarks, getMonthRange(selectedDay).firstDay, today);
  const agendaQuery = useRecordQuery(loadAgenda, selectedDay, today);

  function selectDay(day: CalendarDate): void {
    router.setParams({ day: day === today ? undefined : day });
  }

  function moveMonth(monthCount: number): void {
    const firstDay = shiftMonth(selectedDay, monthCount);
    selectDay(firstDay === getMonthRange(today).firstDay ? today : firstDay);
  }

  return {
    selectedDay,
    marksByDay: marksQuery.data ?? {},
    agendaQuery: {
      data: agendaQuery.data,
      isError: agendaQuery.isError || marksQuery.isError,
      refetch: () => Promise.all([agendaQuery.refetch(), marksQuery.refetch()]),
    },
    selectDay,
    moveMonth,
  };
}
