import useSWR from 'swr';
import type { ReminderService } from '../../platform/reminders';

// The user can change the permission in the system's settings, so every focus reads it again.
const SWR_OPTIONS = { focusThrottleInterval: 0, dedupingInterval: 0, isOnline: () => true };

export function useNotificationPermission(reminders: ReminderService) {
  const { data, mutate } = useSWR(
    'notification-permission',
    () => reminders.getPermission(),
    SWR_OPTIONS,
  );
  return { permission: data, requestPermission: () => mutate(reminders.requestPermission()) };
}
