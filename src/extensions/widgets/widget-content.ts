import { t } from 'i18next';

import { addCalendarDays, parseCalendarDate } from '@/utils/calendar-date';

import type { Snapshot, SnapshotDay } from '../contract';
import {
  buildMessage,
  buildSignedOutMessage,
  DUE_TODAY_HEADER,
  QUICK_WEIGHT_HEADER,
  type WidgetContent,
  type WidgetEntry,
  type WidgetHeader,
} from './widget-props';

const MAX_ROW_COUNT = 4;

/** An entry for each local midnight of the snapshot, then one that asks to open the app. */
export function buildDueTodayTimeline(snapshot: Snapshot): [WidgetEntry, ...WidgetEntry[]] {
  const [firstEntry, ...laterEntries] = snapshot.days.map((day) => ({
    startMs: parseCalendarDate(day.date).getTime(),
    content: buildDayContent(snapshot, day),
  }));
  const lastDay = snapshot.days.at(-1);
  if (!firstEntry || !lastDay) {
    return [{ startMs: Date.now(), content: buildSignedOutMessage(DUE_TODAY_HEADER) }];
  }

  const expiredEntry = {
    startMs: parseCalendarDate(addCalendarDays(lastDay.date, 1)).getTime(),
    content: buildMessage(
      DUE_TODAY_HEADER,
      t('extensions.widgets.expired'),
      t('extensions.widgets.expiredHint'),
    ),
  };
  return [firstEntry, ...laterEntries, expiredEntry];
}

export function buildQuickWeightContent({ accountId, animalCount }: Snapshot): WidgetContent {
  if (accountId === null) return buildSignedOutMessage(QUICK_WEIGHT_HEADER);
  if (animalCount === 0) return buildNoAnimalsMessage(QUICK_WEIGHT_HEADER);
  return buildMessage(
    QUICK_WEIGHT_HEADER,
    t('extensions.widgets.weighIn'),
    t('extensions.widgets.animals', { count: animalCount }),
    'scutebook://batch-weighing',
  );
}

function buildDayContent(snapshot: Snapshot, day: SnapshotDay): WidgetContent {
  const { dueCount, overdueCount } = day;
  if (dueCount === 0 && snapshot.animalCount === 0) return buildNoAnimalsMessage(DUE_TODAY_HEADER);
  if (dueCount === 0) {
    const headline = t('extensions.widgets.nothingDue');
    return buildMessage(DUE_TODAY_HEADER, headline, t('extensions.widgets.nothingDueHint'));
  }

  const rows = snapshot.tasks
    .slice(0, Math.min(dueCount, MAX_ROW_COUNT))
    .map(({ title }, index) => ({ title, isOverdue: index < overdueCount }));
  const caption =
    overdueCount > 0
      ? t('extensions.widgets.overdue', { count: overdueCount })
      : t('extensions.widgets.tasks', { count: dueCount });
  const hiddenCount = dueCount - rows.length;

  return {
    ...buildMessage(DUE_TODAY_HEADER, String(dueCount), caption),
    isWarning: overdueCount > 0,
    rows,
    footer: hiddenCount > 0 ? t('extensions.widgets.more', { count: hiddenCount }) : '',
  };
}

function buildNoAnimalsMessage(header: WidgetHeader): WidgetContent {
  return buildMessage(
    header,
    t('extensions.widgets.noAnimals'),
    t('extensions.widgets.noAnimalsHint'),
    'scutebook://animals/new',
  );
}
