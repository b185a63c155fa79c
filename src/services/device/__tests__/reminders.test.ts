import { openTestStore, type TestStore } from '@dev/testing/test-store';
import * as expoNotifications from 'expo-notifications';

import { addTask, completeOpenTask } from '@/domain/tasks/__tests__/task-fixture';
import '@/i18n';
import { deviceNotifications } from '@/services/device/device-notifications';
import { reminderPreferences$, reminderStatus$, startReminders } from '@/state/reminders';
import { session$ } from '@/state/session';

const mockPending = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockPending.clear(),
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockPending.set(request.identifier, request),
}));

let store: TestStore;
let stop: () => void;

async function start(isGranted: boolean) {
  (expoNotifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: isGranted });
  stop = startReminders(deviceNotifications, store);
  await jest.advanceTimersByTimeAsync(0);
}

describe('the scheduler', () => {
  beforeEach(async () => {
    store = await openTestStore('2027-05-09T07:00');
    jest.useFakeTimers({ now: store.getNow() });
    await addTask(store, { type: 'mist', title: 'Mist' }, { animalId: await store.addAnimal() });
    reminderPreferences$.isOn.set(true);
    mockPending.clear();
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('schedules a summary at the chosen time', async () => {
    await start(true);
    expect(mockPending.get('2027-05-09')).toMatchObject({
      content: { title: '1 task due today', body: 'Mist Juniper' },
      trigger: { date: new Date('2027-05-09T09:00'), channelId: 'daily-reminder' },
    });
  });

  test('removes the summary once its task is done', async () => {
    await start(true);
    await completeOpenTask(store);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(mockPending.size).toBe(0);
  });

  test('reports a denied permission', async () => {
    await start(false);
    expect(reminderStatus$.peek()).toEqual({ kind: 'denied' });
  });

  test('clears every reminder on sign-out', async () => {
    await start(true);
    session$.set({ status: 'signedOut', expiredEmail: null });
    stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(mockPending.size).toBe(0);
  });
});

test('a tap that launched the app is reported', () => {
  (expoNotifications.getLastNotificationResponse as jest.Mock).mockReturnValue({});
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
