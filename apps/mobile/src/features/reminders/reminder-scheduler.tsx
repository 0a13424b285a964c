import { toLocalDate } from '@diario/core/rules/dates';
import { planReminders } from '@diario/core/rules/reminders';
import { useEffect } from 'react';
import { useServices } from '../../data/contexts';
import { useProfile } from '../../data/use-diary';
import { useCurrentMinute } from '../../data/use-today';
import type { ReminderService } from '../../platform/reminders';
import { useTrainedDates } from '../check-ins/use-trained-dates';
import { useNotificationPermission } from './use-notification-permission';

/** Keeps the device's notifications consistent with the diary. Mounted once while signed in. */
export function ReminderScheduler() {
  const { reminders } = useServices();
  return reminders && <ActiveScheduler reminders={reminders} />;
}

function ActiveScheduler({ reminders }: { reminders: ReminderService }) {
  const { clock } = useServices();
  const { permission } = useNotificationPermission(reminders);
  const reminderTime = useProfile()?.reminderTime ?? null;
  const currentMinute = useCurrentMinute();
  const today = toLocalDate(currentMinute);
  const utcOffsetMin = currentMinute.getTimezoneOffset();
  const hasTrainedToday = useTrainedDates().has(today);

  // `today` and `utcOffsetMin` renew the plan after midnight and after a change of time zone.
  useEffect(() => {
    if (!permission) return;
    const instants = planReminders({ reminderTime, hasTrainedToday, now: clock.now() });
    void reminders.replaceReminders(permission === 'granted' ? instants : []);
  }, [reminders, clock, permission, reminderTime, hasTrainedToday, today, utcOffsetMin]);
  return null;
}
