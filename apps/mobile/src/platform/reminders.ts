export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every scheduled reminder and schedules one at each of `instants`. */
  replaceReminders(instants: readonly Date[]): Promise<void>;
}
