import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, ReminderService } from '../reminders';

const CHANNEL_ID = 'reminders';
const CONTENT = {
  title: 'Dia de treino?',
  body: 'Depois da aula, faça seu check-in.',
  sound: true,
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Lembretes de treino',
    importance: AndroidImportance.DEFAULT,
  });
}

async function replaceNotifications(instants: readonly Date[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (instants.length > 0) await createAndroidChannel();
  for (const date of instants) {
    await scheduleNotificationAsync({
      content: CONTENT,
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

/** Android 13 reports "denied" even before its first prompt, when it can still ask. */
function toPermission(response: NotificationPermissionsStatus): NotificationPermission {
  const status: NotificationPermission = response.status;
  return status === 'denied' && response.canAskAgain && !response.granted ? 'undetermined' : status;
}

export function createReminderService(): ReminderService {
  // Two interleaved replacements would leave reminders from both.
  const mutex = new Mutex();
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await createAndroidChannel();
      return toPermission(await requestPermissionsAsync());
    },
    replaceReminders: (instants) => mutex.runExclusive(() => replaceNotifications(instants)),
  };
}
