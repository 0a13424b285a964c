import { checkInRoutes } from '@diario/core/api/check-ins';
import { profileRoutes } from '@diario/core/api/profile';
import { Observable } from '@diario/core/sync/observable';
import { act, screen, waitFor } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createReminderService } from '../../apps/mobile/src/platform/phone/reminders';
import { buildCheckInInput } from '../support/inputs';
import { pressControl } from './support/actions';
import { renderApp } from './support/render-app';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

let scheduledTimes;

function setPermission(status) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status });
  return { status };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledTimes = [];
  setPermission('granted');
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledTimes = [];
  });
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ trigger }) => {
    scheduledTimes.push(lightFormat(trigger.date, 'dd/MM HH:mm'));
  });
});

/** The clock is at 19:00 on 12/03. */
async function renderWithReminder(reminderTime, options = {}) {
  const focusCount = new Observable(0);
  const services = { reminders: createReminderService(), subscribeToFocus: focusCount.subscribe };
  const app = await renderApp({
    path: '/ajustes',
    profile: { reminderTime },
    services,
    ...options,
  });
  return {
    ...app,
    focusApp: () => act(async () => focusCount.setValue(focusCount.getValue() + 1)),
  };
}

function waitForFirstReminders(...expectedTimes) {
  return waitFor(() => expect(scheduledTimes.slice(0, 2)).toEqual(expectedTimes));
}

async function toggleReminder() {
  await pressControl(/Lembrete diário/, 'switch');
}

test('turning the reminder on asks for permission and schedules it', async () => {
  setPermission('undetermined');
  Notifications.requestPermissionsAsync.mockImplementation(async () => setPermission('granted'));
  await renderWithReminder(null);

  await toggleReminder();

  await waitForFirstReminders('13/03 19:00', '14/03 19:00');
});

test('turning the reminder off cancels it', async () => {
  await renderWithReminder('20:00');
  await waitForFirstReminders('12/03 20:00', '13/03 20:00');

  await toggleReminder();

  await waitForFirstReminders();
});

test('after a check-in and a change of time, there is none today and exactly one tomorrow', async () => {
  const { client, services } = await renderWithReminder('19:30');
  await waitForFirstReminders('12/03 19:30', '13/03 19:30');

  await client.call(checkInRoutes.create, buildCheckInInput());
  await client.call(profileRoutes.update, { reminderTime: '20:00' });
  // A change of network triggers a pull.
  await act(async () => services.network.setValue('metered'));

  await waitForFirstReminders('13/03 20:00', '14/03 20:00');
});

test("a refused permission is explained, with a button to the system's settings", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue(setPermission('denied'));
  await renderWithReminder(null);

  await toggleReminder();
  await pressControl('Abrir configurações');

  expect(screen.getByText(/notificações estão bloqueadas/)).toBeVisible();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a permission granted in the system's settings takes effect on return, even offline", async () => {
  setPermission('denied');
  const { services, focusApp } = await renderWithReminder('20:00');
  await screen.findByText(/notificações estão bloqueadas/);
  act(() => services.network.setValue('offline'));

  setPermission('granted');
  // SWR ignores a focus event in the millisecond of the mount.
  await act(() => jest.advanceTimersByTimeAsync(1));
  await focusApp();

  await waitForFirstReminders('12/03 20:00', '13/03 20:00');
});

test('signing out cancels the reminders', async () => {
  await renderWithReminder('20:00');
  await waitForFirstReminders('12/03 20:00', '13/03 20:00');

  await pressControl('Sair');
  await pressControl('Sair da conta');

  await waitForFirstReminders();
});

test('unmounting the app keeps the reminders', async () => {
  await renderWithReminder('20:00');
  await waitForFirstReminders('12/03 20:00', '13/03 20:00');

  await screen.unmountAsync();

  expect(scheduledTimes).toHaveLength(60);
});

test('of two concurrent replacements, only the last remains', async () => {
  const reminders = createReminderService();

  await Promise.all(
    ['2026-03-13T19:00', '2026-03-13T20:00'].map((time) =>
      reminders.replaceReminders([new Date(time)]),
    ),
  );

  expect(scheduledTimes).toEqual(['13/03 20:00']);
});

test('asking for permission creates a channel only on Android', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await createReminderService().requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test.each([
  ['before the first prompt', { granted: false, canAskAgain: true }, 'undetermined'],
  ['after the last prompt', { granted: false, canAskAgain: false }, 'denied'],
  ['with notifications turned off in the settings', { granted: true, canAskAgain: true }, 'denied'],
])('the status "denied" %s maps %j to %s', async (_situation, flags, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', ...flags });

  expect(await createReminderService().getPermission()).toBe(expectedPermission);
});
