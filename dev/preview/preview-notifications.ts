import type { Notifications } from '@/services/notifications';

// A browser cannot schedule notifications, so the preview keeps them in localStorage. To see the
// denied state, set `notificationPermission` there to `denied`. The window event stands in for a tap.
const PERMISSION_KEY = 'notificationPermission';
const SCHEDULED_KEY = 'scheduledNotifications';
const TAP_EVENT = 'notificationTap';

const isPermitted = async (): Promise<boolean> => localStorage.getItem(PERMISSION_KEY) !== 'denied';

export const previewNotifications: Notifications = {
  isPermitted,
  requestPermission: isPermitted,
  openSystemSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  replaceScheduled: async (notifications) =>
    localStorage.setItem(SCHEDULED_KEY, JSON.stringify(notifications)),
  clearAll: async () => localStorage.removeItem(SCHEDULED_KEY),
  subscribeToTaps(listener) {
    addEventListener(TAP_EVENT, listener);
    return () => removeEventListener(TAP_EVENT, listener);
  },
};
