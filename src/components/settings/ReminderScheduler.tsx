import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/hooks/useAccess';
import { useHasEntryToday } from '@/hooks/useHasEntryToday';
import { usePermission } from '@/hooks/usePermission';
import { usePreferences } from '@/hooks/usePreferences';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useToday } from '@/hooks/useToday';
import { listReminders } from '@/utils/reminders';

/** Keeps the cancellation of one schedule from overlapping the creation of the next. */
const scheduleMutex = new Mutex();

/** Keeps the device's notifications in step with the preferences while an account is signed in. */
export function ReminderScheduler(): null {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const { notifications, clock, crashReporter } = useServices();
  const { session } = useStores();
  const preferences = usePreferences((state) => state);
  const profile = useProfile();
  const { plan, hasAccess } = useAccess();
  const today = useToday();
  const hasEntryToday = useHasEntryToday();
  // iOS can reject a notification that is scheduled without permission, so a change reschedules.
  const permissionStatus = usePermission('notifications').status;
  const dailyTime =
    preferences.isDailyReminderEnabled && hasAccess ? preferences.dailyReminderTime : null;
  const trialEndsAt =
    preferences.isTrialReminderEnabled && plan === 'trial' ? profile.trialEndsAt : null;

  useEffect(() => {
    async function replaceSchedule(): Promise<void> {
      await notifications.cancelAll();
      const reminders = listReminders({ dailyTime, hasEntryToday, trialEndsAt }, clock.getNow());
      for (const { type, date } of reminders) {
        await notifications.schedule({
          id: `${type}-${date.getTime()}`,
          date,
          title: t(`${type}.title`),
          body: t(`${type}.body`),
          channelName: t('channel'),
        });
      }
    }
    scheduleMutex.runExclusive(replaceSchedule).catch(crashReporter.reportError);
  }, [
    notifications,
    clock,
    crashReporter,
    t,
    today,
    dailyTime,
    hasEntryToday,
    trialEndsAt,
    permissionStatus,
  ]);

  // Android also unmounts the app when it destroys the activity, so only a sign-out cancels.
  useEffect(
    () => () => {
      if (session.getState().status === 'signed-in') return;
      scheduleMutex.runExclusive(notifications.cancelAll).catch(crashReporter.reportError);
    },
    [session, notifications, crashReporter],
  );

  return null;
}
