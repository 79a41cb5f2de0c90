import type { Notifications } from '@/services/notifications';

const STORAGE_KEY = 'dev.notifications';

/** Nothing is delivered. A test reads the schedule, keyed by id, from `localStorage`. */
export const notifications: Notifications = {
  async schedule(notification) {
    const scheduleById = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
    scheduleById[notification.id] = notification;
    localStorage.setItem(STORAGE_KEY, JSON.stringify(scheduleById));
  },
  cancelAll: async () => localStorage.removeItem(STORAGE_KEY),
};
