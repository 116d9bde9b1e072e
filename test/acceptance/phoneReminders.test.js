import * as Notifications from 'expo-notifications';
import { createPhoneReminders } from '../../src/services/ReminderService';
import { launch, openHome, tap } from '../support/screens';

// A stand-in built from the library's documentation: a request replaces an earlier one with its identifier.
jest.mock('expo-notifications', () => {
  const requests = new Map();
  const channels = new Set();
  let status = 'undetermined';
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    setNotificationChannelAsync: async (id) => channels.add(id),
    getPermissionsAsync: async () => ({ status, granted: status === 'granted' }),
    requestPermissionsAsync: async () => {
      status = channels.size > 0 ? 'granted' : 'denied';
      return { status, granted: status === 'granted' };
    },
    scheduleNotificationAsync: async (request) => requests.set(request.identifier ?? requests.size, request),
    cancelScheduledNotificationAsync: async (id) => requests.delete(id),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
  };
});

const triggers = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ trigger }) => trigger);

test('scenario 16: six launches and two changes leave one reminder, at the last time', async () => {
  const services = await openHome({ reminders: createPhoneReminders() });
  for (const change of ['reminder-hour-up', null, null, 'reminder-minute-down', null]) {
    await launch(services);
    if (change) await tap('tile-settings', 'edit-time', change);
  }
  expect(await triggers()).toEqual([{ type: 'daily', hour: 21, minute: 55, channelId: 'daily-reminder' }]);

  await tap('tile-settings', 'reminder-switch');
  expect(await triggers()).toEqual([]);
});
