import { useValue } from '@legendapp/state/react';
import { format } from 'date-fns/format';

import { getReminderDate } from '@/domain/reminders/reminder-plan';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { reminderPreferences$, reminderStatus$, type ReminderStatus } from '@/state/reminders';

export interface RemindersModel {
  isOn: boolean;
  isOffered: boolean;
  /** The chosen time, on today's date. */
  time: Date;
  timeLabel: string;
  status: ReminderStatus;
  /** Resolves to whether notifications are permitted. */
  turnOn(): Promise<boolean>;
  turnOff(): void;
  setTime(time: Date): void;
  dismissOffer(): void;
}

export function useReminders(): RemindersModel {
  const { notifications } = useServices();
  const { today, formatTime } = useFormatters();
  const isOn = useValue(reminderPreferences$.isOn);
  const isOfferDismissed = useValue(reminderPreferences$.isOfferDismissed);
  const time = getReminderDate(today, useValue(reminderPreferences$.time));
  const status = useValue(reminderStatus$);

  async function turnOn(): Promise<boolean> {
    const isPermitted = await notifications.requestPermission();
    // On even when denied, so that allowing it in the system's settings is the only step left.
    reminderPreferences$.assign({ isOn: true, isOfferDismissed: true });
    return isPermitted;
  }

  return {
    isOn,
    isOffered: !isOn && !isOfferDismissed,
    time,
    timeLabel: formatTime(time.toISOString()),
    status,
    turnOn,
    turnOff: () => reminderPreferences$.isOn.set(false),
    setTime: (date) => reminderPreferences$.time.set(format(date, 'HH:mm')),
    dismissOffer: () => reminderPreferences$.isOfferDismissed.set(true),
  };
}
