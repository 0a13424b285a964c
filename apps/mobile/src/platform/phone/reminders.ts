import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderService } from '../reminders';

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

export function createReminderService(): ReminderService {
  // Two interleaved replacements would leave reminders from both.
  const mutex = new Mutex();
  return {
    getPermission: async () => (await getPermissionsAsync()).status,
    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await createAndroidChannel();
      return (await requestPermissionsAsync()).status;
    },
    replaceReminders: (instants) => mutex.runExclusive(() => replaceNotifications(instants)),
  };
}
