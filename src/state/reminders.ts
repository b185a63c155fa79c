import { observable } from '@legendapp/state';
import { AppState } from 'react-native';

import type { RecordStore } from '@/database/record-store';
import type { TableName } from '@/database/tables';
import { planReminders } from '@/domain/reminders/reminder-plan';
import { describeReminder } from '@/i18n/describe-reminder';
import type { LocalNotification, Notifications } from '@/services/notifications';

import { persistState } from './persistence';
import { session$ } from './session';

/** These belong to this device and never sync. `time` is a local `HH:mm`. */
export const reminderPreferences$ = observable({
  isOn: false,
  time: '09:00',
  isOfferDismissed: false,
});

persistState(reminderPreferences$, 'reminders');

export type ReminderStatus =
  { kind: 'off' | 'denied' | 'failed' } | { kind: 'scheduled'; next: LocalNotification | null };

/** The result of the latest refresh. */
export const reminderStatus$ = observable<ReminderStatus>({ kind: 'off' });

/** Several ticks in a row, or the pages of one sync, cause one refresh. */
const REFRESH_DELAY_MS = 1_000;
const SOURCE_TABLES: TableName[] = ['task', 'animal', 'enclosure', 'clutch'];

/** Refreshes run one at a time, also across accounts, so that the last one decides. */
let queue: Promise<void> = Promise.resolve();

function enqueue(operation: () => Promise<ReminderStatus>): void {
  queue = queue
    .then(operation)
    .catch((): ReminderStatus => ({ kind: 'failed' }))
    .then((status) => reminderStatus$.set(status));
}

/** Keeps the pending notifications in step with the account's tasks. Returns a function that stops. */
export function startReminders(notifications: Notifications, store: RecordStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduledJson: string | undefined;

  async function scheduleReminders(): Promise<ReminderStatus> {
    const { isOn, time } = reminderPreferences$.peek();
    const isDenied = isOn && !(await notifications.isPermitted());
    const plan = isOn && !isDenied ? await planReminders(store.database, new Date(), time) : [];
    const pending = plan.map(({ day, date, tasks }) => ({
      id: day,
      date,
      ...describeReminder(tasks),
    }));

    const json = JSON.stringify(pending);
    if (json !== scheduledJson) {
      scheduledJson = undefined;
      await notifications.replaceScheduled(pending);
      scheduledJson = json;
    }
    if (!isOn) return { kind: 'off' };
    return isDenied ? { kind: 'denied' } : { kind: 'scheduled', next: pending[0] ?? null };
  }

  function refresh(): void {
    clearTimeout(timer);
    enqueue(scheduleReminders);
  }

  const stopPreferences = reminderPreferences$.onChange(refresh);
  const stopChanges = store.subscribe((changedTables) => {
    if (!SOURCE_TABLES.some((table) => changedTables.has(table))) return;
    clearTimeout(timer);
    timer = setTimeout(refresh, REFRESH_DELAY_MS);
  });
  // Timers stop in the background, and the permission or time zone may differ on return.
  const appStateSubscription = AppState.addEventListener('change', refresh);
  refresh();

  return () => {
    clearTimeout(timer);
    stopPreferences();
    stopChanges();
    appStateSubscription.remove();
    // Android also unmounts the app when it closes, and its reminders must outlast that.
    if (session$.status.peek() !== 'signedOut') return;
    enqueue(async () => {
      await notifications.clearAll();
      return { kind: 'off' };
    });
  };
}
