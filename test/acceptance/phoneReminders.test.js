import { createPhoneReminders } from '../../src/services/ReminderService';
import { isShown, launch, openHome, setForeground, tap, the } from '../support/screens';

let mockPhone;

// A stand-in for Android 13, built from the library's source. The library itself does not load in the Android preset.
jest.mock('expo-notifications', () => {
  const AndroidImportance = { NONE: 2, DEFAULT: 5 };
  const getPermissionsAsync = async () => ({
    status: mockPhone.isGranted && mockPhone.isEnabled ? 'granted' : 'denied',
    granted: mockPhone.isGranted,
  });
  return {
    AndroidImportance,
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    getNotificationChannelAsync: async (id) => {
      const channel = mockPhone.channels.get(id) ?? null;
      return channel && !mockPhone.isChannelOn ? { ...channel, importance: AndroidImportance.NONE } : channel;
    },
    setNotificationChannelAsync: async (id, channel) => mockPhone.channels.set(id, channel),
    getPermissionsAsync,
    requestPermissionsAsync: () => {
      mockPhone.isGranted = mockPhone.channels.size > 0;
      return getPermissionsAsync();
    },
    scheduleNotificationAsync: async (request) =>
      mockPhone.requests.set(request.identifier ?? mockPhone.requests.size, request),
    cancelScheduledNotificationAsync: async (id) => mockPhone.requests.delete(id),
  };
});

beforeEach(() => {
  mockPhone = {
    requests: new Map(),
    channels: new Map(),
    isGranted: false,
    isEnabled: true,
    isChannelOn: true,
  };
});

const triggers = () => [...mockPhone.requests.values()].map(({ trigger }) => trigger);

test('scenario 16: six launches and two changes leave one reminder, at the last time', async () => {
  const services = await openHome({ reminders: createPhoneReminders() });
  for (const change of ['reminder-hour-up', null, null, 'reminder-minute-down', null]) {
    await launch(services);
    if (change) await tap('tile-settings', 'edit-time', change);
  }
  expect(triggers()).toEqual([{ type: 'daily', hour: 21, minute: 55, channelId: 'daily-reminder' }]);

  await tap('tile-settings', 'reminder-switch');
  expect(triggers()).toEqual([]);
});

test.each([
  ["the app's notifications", 'isEnabled'],
  ["the reminder's channel", 'isChannelOn'],
])('with %s switched off in the system, the switch stays off and says why', async (_, systemSwitch) => {
  await openHome({ reminders: createPhoneReminders() });
  await tap('tile-settings');
  mockPhone[systemSwitch] = false;
  await setForeground(true);
  expect(the('reminder-switch')).not.toBeChecked();

  await tap('reminder-switch');
  expect(the('reminder-switch')).not.toBeChecked();
  expect(isShown('reminder-hint')).toBe(true);
  expect(triggers()).toEqual([]);

  mockPhone[systemSwitch] = true;
  await tap('reminder-switch');
  expect(isShown('reminder-hint')).toBe(false);
  expect(triggers()).toHaveLength(1);
});
