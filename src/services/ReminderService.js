import { splitTime } from '../domain/days';

// Scheduling under one id replaces the earlier reminder, so there is never more than one.
const REMINDER_ID = 'daily-reminder';

/**
 * The daily local reminder. `schedule(time, message)` takes "HH:mm".
 * No notification handler is set, so it stays silent while the app is in front, as during an exam.
 */
export const createPhoneReminders = () => {
  const library = () => import('expo-notifications');

  const ensureChannel = (Notifications) =>
    Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: 'Hedef 84',
      importance: Notifications.AndroidImportance.DEFAULT,
    });

  // On Android `granted` stays true when the app's notifications, or this one channel, are switched off.
  const canShow = async (Notifications, { status }) => {
    if (status !== Notifications.PermissionStatus.GRANTED) return false;
    const channel = await Notifications.getNotificationChannelAsync(REMINDER_ID);
    return channel?.importance !== Notifications.AndroidImportance.NONE;
  };

  return {
    isAvailable: true,

    isPermitted: async () => {
      const Notifications = await library();
      return canShow(Notifications, await Notifications.getPermissionsAsync());
    },

    requestPermission: async () => {
      const Notifications = await library();
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel(Notifications);
      const request = { ios: { allowAlert: true, allowSound: true } };
      return canShow(Notifications, await Notifications.requestPermissionsAsync(request));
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
