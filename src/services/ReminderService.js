import { splitTime } from '../domain/days';

// Scheduling under one id replaces the earlier reminder, so there is never more than one.
const REMINDER_ID = 'daily-reminder';

/** The daily local reminder. `schedule(time, message)` takes "HH:mm". */
export const createPhoneReminders = () => {
  const library = () => import('expo-notifications');

  const ensureChannel = (Notifications) =>
    Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: 'Hedef 84',
      importance: Notifications.AndroidImportance.DEFAULT,
    });

  return {
    isAvailable: true,

    isPermitted: async () => (await (await library()).getPermissionsAsync()).granted,

    requestPermission: async () => {
      const Notifications = await library();
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel(Notifications);
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    schedule: async (time, { title, body }) => {
      const Notifications = await library();
      await ensureChannel(Notifications);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_ID,
          ...splitTime(time),
        },
      });
    },

    cancel: async () => (await library()).cancelScheduledNotificationAsync(REMINDER_ID),
  };
};

/** A browser cannot show a notification once its tab is closed. */
export const createBrowserReminders = () => ({ isAvailable: false });
